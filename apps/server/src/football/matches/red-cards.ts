import type { TrackedEvent } from "./events/identity";
import type { MatchRow, ReportedColumns } from "./tables";

/** Kept on the match, so that a list need not read its events. */
export function countRedCards(
  { homeTeamId, awayTeamId }: ReportedColumns,
  events: TrackedEvent[],
): Pick<MatchRow, "homeRedCards" | "awayRedCards"> {
  const countFor = (id: string): number =>
    events.filter(({ kind, hidden, teamId }) => kind === "red" && !hidden && teamId === id).length;
  return { homeRedCards: countFor(homeTeamId), awayRedCards: countFor(awayTeamId) };
}
