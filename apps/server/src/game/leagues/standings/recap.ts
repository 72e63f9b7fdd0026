import type { Recap } from "@football/domain/api/league-tables";
import { biggestClimber, ranksOf, sumTallies } from "@football/domain/league-standings";
import type { DataContext } from "../../../platform/context";
import { lookUpMatches } from "../../predictions/match-cache";
import { named } from "../seasons/open-season";
import { type CountedRound, serveRound, totalOf } from "./count-rounds";
import { placesIn, type Standings } from "./standings";

/** The last finished round that anyone played. */
export function latestRecapped(rounds: CountedRound[]): CountedRound | undefined {
  return rounds.findLast(({ round, tallies }) => round.state === "finished" && tallies.size > 0);
}

/** A finished round's story, which differs between members only in their own place. */
export async function readRecap(
  context: DataContext,
  { season, rounds }: Pick<Standings, "season" | "rounds">,
  counted: CountedRound,
): Promise<(userId: string) => Recap> {
  const { tallies, loneExact } = counted;
  const round = serveRound(counted);
  const before = totalOf(rounds.slice(0, rounds.indexOf(counted)));
  const after = sumTallies([before, tallies]);
  const climb = biggestClimber(before, after);
  const [climber] = named(season, climb ? [climb.userId] : []);
  const [prophet] = named(season, loneExact ? [loneExact.userId] : []);
  const [match] = (await lookUpMatches(context, loneExact ? [loneExact.matchId] : [])).values();
  const [placeOf, seasonRanks] = [placesIn(tallies), ranksOf(after)];
  const shared = {
    round,
    winners: named(season, round.winnerIds),
    winningPoints: placeOf(round.winnerIds[0] ?? "").points,
    formerWinners: named(season, round.formerWinnerIds),
    outstanding: counted.round.matches.filter(
      ({ result, status }) => !result && status !== "cancelled",
    ).length,
    climber: climb && climber ? { ...climber, places: climb.places } : null,
    loneExact: prophet && match ? { ...prophet, match } : null,
    players: tallies.size,
  };
  return (userId) => ({
    ...shared,
    me: { ...placeOf(userId), seasonRank: seasonRanks.get(userId) ?? null },
  });
}
