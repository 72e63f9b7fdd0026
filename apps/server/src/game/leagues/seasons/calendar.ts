import { hash } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import type { Score } from "@football/domain/api/matches";
import {
  type CalendarRound,
  type Fixture,
  type Matchday,
  matchdaysOf,
  type RoundState,
  roundsFrom,
  roundState,
} from "@football/domain/league-calendar";
import type { LockFacts } from "@football/domain/pick-lock";
import { scoreOf } from "../../../football/matches/match-state";
import { cachedByKey, cachedValue } from "../../../platform/cache";
import type { DataContext } from "../../../platform/context";
import { byKey } from "../../../platform/database/rows";
import type { Database } from "../../../platform/database/schema";
import type { Season } from "../../../provider/reports";
import { lockColumns, lockFactsOf } from "../../predictions/lock-facts";
import { includes, type Scope } from "./scope";

export interface LeagueFixture extends Fixture, LockFacts {
  /** The 90-minute score of a finished match, and the one that it corrected. */
  result: Score | null;
  earlierResult: Score | null;
  /** Changes with anything that its picks' points depend on. */
  stamp: string;
}

export interface Round extends CalendarRound<LeagueFixture> {
  state: RoundState;
  /** Two rounds with the same stamp give the same points and winners. */
  stamp: string;
}

const topics = ["fixtures", "leaderboard"] as const;
const MATCHES_KEPT = 500_000;

async function loadFixtures(db: Database, season: Season): Promise<LeagueFixture[]> {
  const rows = await db
    .selectFrom("matches")
    .leftJoin("settlements", "settlements.matchId", "matches.id")
    .leftJoin("postponements", "postponements.matchId", "matches.id")
    .select(["id", "round", "matches.homeTeamId", "matches.awayTeamId", ...lockColumns])
    .select(["matches.startedAt", "regularHomeScore", "regularAwayScore"])
    .select(["earlierHomeScore", "earlierAwayScore", "settlements.homeTeamId as settledHomeId"])
    .select("postponements.matchId as postponedId")
    .where("competitionId", "=", season.competitionId)
    .where("matches.season", "=", season.season)
    .execute();
  return rows.map((row) => {
    const { id, round, homeTeamId, awayTeamId, status, startedAt } = row;
    const result =
      status === "finished" ? scoreOf(row.regularHomeScore, row.regularAwayScore) : null;
    const isSettled = result !== null && row.settledHomeId === homeTeamId;
    const earlierResult = isSettled ? scoreOf(row.earlierHomeScore, row.earlierAwayScore) : null;
    return {
      id,
      season: season.season,
      round,
      homeTeamId,
      awayTeamId,
      ...lockFactsOf(row),
      wasPostponed: status === "postponed" || row.postponedId !== null,
      result,
      earlierResult,
      stamp: JSON.stringify([id, homeTeamId, awayTeamId, startedAt, result, earlierResult]),
    };
  });
}

/** Leagues differ, but they are made of the same matchdays. */
const matchdaysIn = cachedByKey(
  {
    topics,
    limit: 100,
    keyOf: ({ competitionId, season }: Season) => `${competitionId} ${season}`,
  },
  async ({ db }, season): Promise<Matchday<LeagueFixture>[]> => {
    // A league of all competitions loads twenty of these in a row.
    await setImmediate();
    return matchdaysOf(await loadFixtures(db, season));
  },
);

/** By competition, oldest first. */
export const storedSeasons = cachedValue(["fixtures"], ({ db }) =>
  db
    .selectFrom("matches")
    .select(["competitionId", "season"])
    .select(({ fn }) => [fn.min("kickoff").as("firstKickoff"), fn.max("kickoff").as("lastKickoff")])
    .groupBy(["competitionId", "season"])
    .orderBy("competitionId")
    .orderBy("season")
    .execute(),
);

function stampOf({ matches, endsAt }: CalendarRound<LeagueFixture>): string {
  const scored = matches.filter(({ result }) => result !== null);
  return hash("sha1", scored.map(({ stamp, kickoff }) => `${stamp}${kickoff > endsAt}`).join());
}

async function loadRounds(context: DataContext, scope: Scope): Promise<Round[]> {
  const { competitionIds, competitionSeasons, startsAt, endsAt } = scope;
  const matchdays: Matchday<LeagueFixture>[] = [];
  const stored = await storedSeasons(context);
  const latest = byKey(stored, "competitionId");
  for (const { competitionId, season, lastKickoff } of stored) {
    const first = competitionSeasons[competitionId] ?? latest.get(competitionId)?.season ?? season;
    const isReached = startsAt === null ? season >= first : lastKickoff >= startsAt;
    if (isReached && includes(competitionIds, competitionId)) {
      matchdays.push(...(await matchdaysIn(context, { competitionId, season })));
    }
  }
  const weekly = competitionIds?.length !== 1;
  return roundsFrom(matchdays, { weekly, from: startsAt ?? -Infinity, until: endsAt ?? Infinity })
    .filter(({ matches }) => matches.some(({ status }) => status !== "cancelled"))
    .map((round) => ({ ...round, state: roundState(round.matches), stamp: stampOf(round) }));
}

/** The rounds of a league's season, in playing order. */
export const roundsOf = cachedByKey(
  {
    topics,
    keyOf: (scope: Scope) => JSON.stringify(scope),
    limit: MATCHES_KEPT,
    sizeOf: (rounds: Round[]) => rounds.reduce((size, { matches }) => size + matches.length, 1),
  },
  loadRounds,
);

export async function notePostponements({ db, changes }: DataContext): Promise<void> {
  const unnoted = await db
    .selectFrom("matches")
    .select("id as matchId")
    .where("status", "=", "postponed")
    .where("id", "not in", db.selectFrom("postponements").select("matchId"))
    .limit(1000)
    .execute();
  if (unnoted.length === 0) return;
  await db
    .insertInto("postponements")
    .values(unnoted)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await changes.announce("fixtures");
}
