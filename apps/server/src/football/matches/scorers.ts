import type { RouteOutput } from "@football/domain/api";
import type { Scorer } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import { groupBy } from "@football/domain/groups";
import type { DataContext } from "../../platform/context";
import { catalogOf } from "../catalog/catalog";
import { summaryOf } from "../catalog/teams";

const LIST_LENGTH = 20;

type Result = Pick<Match, "id" | "homeScore" | "awayScore">;

/**
 * Every scorer and provider of goals in some finished matches, which are given by kickoff, and how
 * many of those matches have all their goals reported.
 */
export async function countScorers(
  context: DataContext,
  matches: Result[],
  onlyTeamId?: string,
): Promise<{ scorers: Scorer[]; counted: number }> {
  const ids = matches.map(({ id }) => id);
  if (ids.length === 0) return { scorers: [], counted: 0 };
  const { teams, players } = await catalogOf(context);
  const events = await context.db
    .selectFrom("matchEvents")
    .select(["matchId", "kind", "teamId", "playerId", "playerName"])
    .select(["otherPlayerId", "otherPlayerName"])
    .where("matchId", "in", ids)
    .where("kind", "in", ["goal", "penalty_goal", "own_goal"])
    .where("hidden", "=", 0)
    .execute();

  const scorers = new Map<string, Scorer>();
  function credit(
    { id, name, teamId }: Record<"id" | "name" | "teamId", string | null>,
    figure: "goals" | "penalties" | "assists",
  ): void {
    const team = teams.get(teamId ?? "");
    const listed = players.get(id ?? "");
    const known = listed?.name ?? name;
    if (!id || !known || !team) return;
    const scorer = {
      ...(scorers.get(id) ?? { goals: 0, penalties: 0, assists: 0 }),
      playerId: id,
      name: known,
      photoUrl: listed?.photoUrl ?? null,
      listed: listed !== undefined,
      team: summaryOf(team),
    };
    scorers.set(id, { ...scorer, [figure]: scorer[figure] + 1 });
  }

  const byMatch = groupBy(events, ({ matchId }) => matchId);
  for (const { kind, teamId, ...goal } of ids.flatMap((id) => byMatch.get(id) ?? [])) {
    if (kind === "own_goal" || teamId !== (onlyTeamId ?? teamId)) continue;
    const scorer = { id: goal.playerId, name: goal.playerName, teamId };
    credit(scorer, "goals");
    if (kind === "penalty_goal") credit(scorer, "penalties");
    else credit({ id: goal.otherPlayerId, name: goal.otherPlayerName, teamId }, "assists");
  }
  const counted = matches.filter(
    ({ id, homeScore, awayScore }) =>
      (byMatch.get(id)?.length ?? 0) === (homeScore ?? 0) + (awayScore ?? 0),
  );
  return { scorers: [...scorers.values()], counted: counted.length };
}

export function leadersBy(figure: "goals" | "assists", scorers: Scorer[]): Scorer[] {
  const other = figure === "goals" ? "assists" : "goals";
  return scorers
    .filter((scorer) => scorer[figure] > 0)
    .sort((a, b) => b[figure] - a[figure] || b[other] - a[other] || a.name.localeCompare(b.name));
}

export async function readScorers(
  context: DataContext,
  season: Match[],
): Promise<RouteOutput<"GET /competitions/:id/scorers">> {
  const finished = season.filter(({ status }) => status === "finished");
  const { scorers, counted } = await countScorers(context, finished);
  return {
    items: leadersBy("goals", scorers).slice(0, LIST_LENGTH),
    assists: leadersBy("assists", scorers).slice(0, LIST_LENGTH),
    matchesPlayed: finished.length,
    matchesCounted: counted,
  };
}
