import type { RouteOutput } from "@football/domain/api";
import type { Stake } from "@football/domain/api/league-tables";
import { afterOneMoreGoal } from "@football/domain/league-stakes";
import type { Tallies } from "@football/domain/league-standings";
import { isInPlay } from "@football/domain/match-polling";
import type { DataContext } from "../../../platform/context";
import { notFound } from "../../../platform/http/api-error";
import { lookUpMatches } from "../../predictions/match-cache";
import { currentSeasonRows, loadSeason, named } from "../seasons/open-season";
import { includes, readCompetitionIds } from "../seasons/scope";
import { type LiveMatch, liveTotalOf, narrowTo, readStandings, type Standings } from "./standings";

const sides = ["home", "away"] as const;

/** A goal in extra time moves no points. */
function countsGoals({ match }: LiveMatch): boolean {
  return isInPlay(match) && match.detail !== "extra_time" && match.detail !== "shoot_out";
}

/** Good news first, then the lead, the round before the season, and the most rivals. */
function byInterest(one: Stake, other: Stake): number {
  return (
    Number(other.kind === "pass") - Number(one.kind === "pass") ||
    Number(other.takesLead) - Number(one.takesLead) ||
    Number(one.roundId === null) - Number(other.roundId === null) ||
    other.rivals.length - one.rivals.length
  );
}

/**
 * What the next goal of each of these matches would do to the user, in its round and the season.
 * "The round" would be taken for the one being played, so another speaks only where it is on show.
 */
export function stakesOf(
  standings: Standings,
  matches: LiveMatch[],
  { userId, roundId: shownId }: { userId: string; roundId?: string },
): Stake[] {
  const plainIds = standings.season.rounds
    .filter(({ id, state }) => state === "under_way" || id === shownId)
    .map(({ id }) => id);
  const tables = new Map<string | null, Tallies>();
  function tableOf(roundId: string | null): Tallies {
    const table = tables.get(roundId) ?? liveTotalOf(narrowTo(standings, roundId ?? undefined));
    tables.set(roundId, table);
    return table;
  }

  const stakes = matches.filter(countsGoals).flatMap(({ match, score, picks, roundId: ownRound }) =>
    sides.flatMap((side) =>
      (plainIds.includes(ownRound) ? [ownRound, null] : [null]).flatMap((roundId) => {
        const goal = { side, score, picks };
        const overtaking = afterOneMoreGoal(tableOf(roundId), goal, userId);
        if (!overtaking) return [];
        const { kind, takesLead, rivalIds } = overtaking;
        const rivals = named(standings.season, rivalIds);
        const team = match[`${side}Team`];
        return { matchId: match.id, side, team, roundId, kind, rivals, takesLead };
      }),
    ),
  );
  return stakes.sort(byInterest);
}

export async function readMatchStakes(
  context: DataContext,
  matchId: string,
  userId: string,
): Promise<RouteOutput<"GET /predictions/:matchId/stakes">> {
  const match = (await lookUpMatches(context, [matchId])).get(matchId);
  if (!match) throw notFound("match");
  const items = [];
  for (const row of isInPlay(match) ? await currentSeasonRows(context.db, userId) : []) {
    if (!includes(readCompetitionIds(row.competitionIds), match.competitionId)) continue;
    const standings = await readStandings(context, await loadSeason(context, row));
    const ofMatch = standings.live.filter((live) => live.match.id === matchId);
    const league = { leagueId: row.leagueId, leagueName: row.name };
    items.push(
      ...stakesOf(standings, ofMatch, { userId }).map((stake) => ({ ...stake, ...league })),
    );
  }
  return { items };
}
