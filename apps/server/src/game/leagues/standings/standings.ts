import type { Place } from "@football/domain/api/leaderboard";
import type { Match, Score } from "@football/domain/api/matches";
import { groupBy } from "@football/domain/groups";
import {
  type CountedPick,
  noPoints,
  ranksOf,
  sumTallies,
  type Tallies,
  tallyPicks,
} from "@football/domain/league-standings";
import { isInPlay } from "@football/domain/match-polling";
import { countingScore } from "@football/domain/points";
import type { DataContext } from "../../../platform/context";
import { lookUpMatches } from "../../predictions/match-cache";
import type { LeagueSeason } from "../seasons/open-season";
import { type CountedRound, countSeason, totalOf } from "./count-rounds";
import { picksOf } from "./member-picks";

/** A match in play that a member picked. */
export interface LiveMatch {
  match: Match;
  roundId: string;
  score: Score;
  picks: CountedPick[];
}

/** A season as it stands. Every table, recap and export is a view of this. */
export interface Standings {
  season: LeagueSeason;
  rounds: CountedRound[];
  live: LiveMatch[];
}

async function readLive(context: DataContext, season: LeagueSeason): Promise<LiveMatch[]> {
  const inPlay = season.rounds.flatMap(({ id: roundId, matches }) =>
    matches.filter((match) => isInPlay(match) && match.playSeen).map(({ id }) => ({ id, roundId })),
  );
  const ids = inPlay.map(({ id }) => id);
  const matches = await lookUpMatches(context, ids);
  const picksByMatch = groupBy(
    await picksOf(context.db, season.members, inPlay),
    ({ matchId }) => matchId,
  );
  return inPlay.flatMap(({ id, roundId }) => {
    const [match, picks] = [matches.get(id), picksByMatch.get(id)];
    const score = match && countingScore(match);
    return match && score && picks ? { match, roundId, score, picks } : [];
  });
}

export async function readStandings(
  context: DataContext,
  season: LeagueSeason,
): Promise<Standings> {
  const rounds = await countSeason(context, season);
  return { season, rounds, live: await readLive(context, season) };
}

/** One round's standings, or with no id the season's. */
export function narrowTo(standings: Standings, roundId: string | undefined): Standings {
  if (roundId === undefined) return standings;
  return {
    season: standings.season,
    rounds: standings.rounds.filter(({ round }) => round.id === roundId),
    live: standings.live.filter((match) => match.roundId === roundId),
  };
}

export function liveTotalOf({ rounds, live }: Standings): Tallies {
  const provisional = live.map(({ match, score, picks }) =>
    tallyPicks(picks, new Map([[match.id, score]])),
  );
  return sumTallies([totalOf(rounds), ...provisional]);
}

export function placesIn(tallies: Tallies): (userId: string) => Place {
  const ranks = ranksOf(tallies);
  return (userId) => ({ rank: ranks.get(userId) ?? null, ...(tallies.get(userId) ?? noPoints) });
}
