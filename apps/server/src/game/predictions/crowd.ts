import type { Crowd } from "@football/domain/api/predictions";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { isCountedRevision } from "./counted-revision";
import { inRange, playerRanges } from "./player-ranges";

const PLAYERS_PER_STEP = 5000;
const SCORES_SHOWN = 5;

type ScoreCount = Crowd["scores"][number];

interface BegunMatch {
  id: string;
  startedAt: number | null;
}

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

async function countCrowd(db: Database, { id: matchId, startedAt }: BegunMatch): Promise<Crowd> {
  const counts = new Map<string, ScoreCount>();
  for await (const range of playerRanges(db, { matchId }, PLAYERS_PER_STEP)) {
    const groups = await db
      .selectFrom("picks")
      .select(({ fn }) => [
        "homeGoals as home",
        "awayGoals as away",
        fn.countAll<number>().as("picks"),
      ])
      .where("matchId", "=", matchId)
      .where(inRange(range))
      .where(isCountedRevision(startedAt))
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
export function createCrowdReader({ db, changes }: DataContext): (id: string) => Promise<Crowd> {
  const crowds = new LRUCache<string, Crowd, BegunMatch>({
    max: 10_000,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => countCrowd(db, context),
  });

  return async (matchId) => {
    const match = await db
      .selectFrom("matches")
      .select(["id", "playSeenAt", "startedAt"])
      .where("id", "=", matchId)
      .executeTakeFirst();
    if (!match) throw notFound("match");
    if (match.playSeenAt === null) return summarise([]);
    const key = `${matchId} ${match.startedAt} ${changes.version(["picks"])}`;
    return crowds.forceFetch(key, { context: match });
  };
}
