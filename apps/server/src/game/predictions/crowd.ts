import type { Crowd } from "@football/domain/api/predictions";
import { cachedByKey } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { countsIn, type Fixture, goalsIn } from "./counted-picks";
import { inRange, playerRanges } from "./player-ranges";

const PLAYERS_PER_STEP = 5000;
const SCORES_SHOWN = 5;

type ScoreCount = Crowd["scores"][number];

type BegunMatch = Fixture & { id: string };

function summarise(scores: ScoreCount[]): Crowd {
  const picksWhere = (holds: (score: ScoreCount) => boolean): number =>
    scores.filter(holds).reduce((sum, { picks }) => sum + picks, 0);
  return {
    total: picksWhere(() => true),
    homeWins: picksWhere(({ home, away }) => home > away),
    draws: picksWhere(({ home, away }) => home === away),
    awayWins: picksWhere(({ home, away }) => home < away),
    scores: scores
      .toSorted((a, b) => b.picks - a.picks || a.home - b.home || a.away - b.away)
      .slice(0, SCORES_SHOWN),
  };
}

async function countCrowd({ db }: DataContext, match: BegunMatch): Promise<Crowd> {
  const counts = new Map<string, ScoreCount>();
  for await (const range of playerRanges(db, { matchId: match.id }, PLAYERS_PER_STEP)) {
    const counted = db
      .selectFrom("picks")
      .select(goalsIn(match))
      .where("matchId", "=", match.id)
      .where(inRange(range))
      .where(countsIn(match));
    const groups = await db
      .selectFrom(counted.as("counted"))
      .select(({ fn }) => [
        "homeGoals as home",
        "awayGoals as away",
        fn.countAll<number>().as("picks"),
      ])
      .groupBy(["homeGoals", "awayGoals"])
      .execute();
    for (const { home, away, picks } of groups) {
      const key = `${home}-${away}`;
      counts.set(key, { home, away, picks: picks + (counts.get(key)?.picks ?? 0) });
    }
  }
  return summarise([...counts.values()]);
}

/** Picks cannot change once play is seen, so each server counts a match once. */
const crowdOf = cachedByKey(
  { topics: ["picks"], keyOf: (match: BegunMatch) => JSON.stringify(match), limit: 10_000 },
  countCrowd,
);

export async function readCrowd(context: DataContext, matchId: string): Promise<Crowd> {
  const match = await context.db
    .selectFrom("matches")
    .select(["id", "playSeenAt", "startedAt", "homeTeamId", "awayTeamId"])
    .where("id", "=", matchId)
    .executeTakeFirst();
  if (!match) throw notFound("match");
  return match.playSeenAt === null ? summarise([]) : crowdOf(context, match);
}
