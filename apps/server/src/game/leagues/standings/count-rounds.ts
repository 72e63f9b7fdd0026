import { hash } from "node:crypto";
import type { LeagueRound } from "@football/domain/api/league-tables";
import {
  type CountedPick,
  loneExactScore,
  sumTallies,
  type Tallies,
  tallyPicks,
  winnersOf,
} from "@football/domain/league-standings";
import { isoTime } from "@football/domain/time";
import { cachedByKey } from "../../../platform/cache";
import type { DataContext } from "../../../platform/context";
import type { Round } from "../seasons/calendar";
import type { LeagueSeason } from "../seasons/open-season";
import { picksInTurn } from "./member-picks";

/** About 20 MB of members' sums. */
const SUMS_KEPT = 200_000;

interface RoundSums {
  tallies: Tallies;
  leaderIds: string[];
  /** Who would lead without the round's rearranged matches and corrections, if others would. */
  formerLeaderIds: string[];
  loneExact: CountedPick | null;
}

export interface CountedRound extends RoundSums {
  round: Round;
}

interface RoundOfMembers {
  round: Round;
  members: LeagueSeason["members"];
  /** Names the set of members. */
  roster: string;
}

async function sumRound({ db }: DataContext, input: RoundOfMembers): Promise<RoundSums> {
  const { round, members } = input;
  const scored = round.matches.filter(({ result }) => result !== null);
  const picks = await picksInTurn(db, members, scored);
  const results = new Map(scored.map(({ id, result }) => [id, result]));
  const firstResults = new Map(
    scored
      .filter(({ kickoff }) => kickoff <= round.endsAt)
      .map(({ id, result, earlierResult }) => [id, earlierResult ?? result]),
  );
  const tallies = tallyPicks(picks, results);
  const leaderIds = winnersOf(tallies).sort();
  const firstLeaderIds = winnersOf(tallyPicks(picks, firstResults)).sort();
  return {
    tallies,
    leaderIds,
    formerLeaderIds: firstLeaderIds.join() === leaderIds.join() ? [] : firstLeaderIds,
    loneExact: loneExactScore(picks, results),
  };
}

/**
 * A full league's season is 60,000 picks, too many to read at each look. A finished match's picks
 * cannot be edited, so a round's sums follow from its key, and a result has one round read again.
 */
const sumsOf = cachedByKey(
  {
    topics: ["picks"],
    limit: SUMS_KEPT,
    sizeOf: ({ tallies }: RoundSums) => tallies.size + 5,
    keyOf: ({ round, roster }: RoundOfMembers) => `${roster} ${round.stamp}`,
  },
  sumRound,
);

/** The members' points from the finished matches of each round. */
export async function countSeason(
  context: DataContext,
  { members, rounds }: Pick<LeagueSeason, "members" | "rounds">,
): Promise<CountedRound[]> {
  const userIds = members.map(({ userId }) => userId).sort();
  const roster = hash("sha1", userIds.join());
  const counted: CountedRound[] = [];
  for (const round of rounds) {
    counted.push({ round, ...(await sumsOf(context, { round, members, roster })) });
  }
  return counted;
}

export function totalOf(rounds: CountedRound[]): Tallies {
  return sumTallies(rounds.map(({ tallies }) => tallies));
}

export function winnerIdsOf({ round, leaderIds }: CountedRound): string[] {
  return round.state === "finished" ? leaderIds : [];
}

export function serveRound(counted: CountedRound): LeagueRound {
  const { id, name, leg, startsAt, endsAt, state } = counted.round;
  return {
    id,
    name,
    leg,
    startsAt: isoTime(startsAt),
    endsAt: isoTime(endsAt),
    state,
    winnerIds: winnerIdsOf(counted),
    formerWinnerIds: state === "finished" ? counted.formerLeaderIds : [],
  };
}
