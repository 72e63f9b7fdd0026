import type { Match } from "@football/domain/api/matches";
import type { MemberPick } from "@football/domain/api/predictions";
import { pointsFor, scoreOfPick } from "@football/domain/points";

export type NamedPick = Omit<MemberPick, "points">;

/** The one place where a pick is handed to another user: only once play has been seen. */
export function visibleTo(viewerId: string, match: Match, picks: NamedPick[]): MemberPick[] {
  const result = match.status === "finished" ? match.regularScore : null;
  return picks
    .filter(({ userId }) => match.playSeen || userId === viewerId)
    .map(({ userId, displayName, homeGoals, awayGoals }) => ({
      userId,
      displayName,
      homeGoals,
      awayGoals,
      points: result && pointsFor(scoreOfPick({ homeGoals, awayGoals }), result),
    }));
}
