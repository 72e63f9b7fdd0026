import type { LeagueRow, LeagueTable } from "@football/domain/api/league-tables";
import { ranksOf } from "@football/domain/league-standings";
import type { DataContext } from "../../../platform/context";
import { totalOf, winnerIdsOf } from "./count-rounds";
import { latestRecapped, readRecap } from "./recap";
import { stakesOf } from "./stakes";
import { liveTotalOf, narrowTo, placesIn, type Standings } from "./standings";

/** Best first, then by name. Those with no scored pick come last. */
export function rowsOf(standings: Standings): LeagueRow[] {
  const { season, rounds, live } = standings;
  const placeOf = placesIn(totalOf(rounds));
  const livePlaceOf = placesIn(liveTotalOf(standings));
  const latest = rounds.findLastIndex(
    ({ round, tallies }) =>
      round.state !== "upcoming" &&
      (tallies.size > 0 || live.some(({ roundId }) => roundId === round.id)),
  );
  const previousRanks = ranksOf(totalOf(rounds.slice(0, Math.max(latest, 0))));
  const wins = rounds.flatMap(winnerIdsOf);
  const rows = season.members.map(({ userId, displayName }) => {
    const { rank: liveRank, points: livePoints, exactScores } = livePlaceOf(userId);
    return {
      userId,
      displayName,
      ...placeOf(userId),
      livePoints,
      liveExactScores: exactScores,
      liveRank,
      previousRank: previousRanks.get(userId) ?? null,
      roundWins: wins.filter((winnerId) => winnerId === userId).length,
    };
  });
  return rows.sort((one, other) => (one.rank ?? rows.length + 1) - (other.rank ?? rows.length + 1));
}

/** The season's table or, with `roundId`, a round's. */
export async function readTable(
  context: DataContext,
  standings: Standings,
  { userId, roundId }: { userId: string; roundId?: string },
): Promise<LeagueTable> {
  const shown = narrowTo(standings, roundId);
  const recapped = latestRecapped(shown.rounds);
  return {
    items: rowsOf(shown),
    live: shown.live.length > 0,
    stakes: stakesOf(standings, shown.live, { userId, roundId }),
    recap: recapped ? (await readRecap(context, standings, recapped))(userId) : null,
  };
}
