import type { PredictionStats } from "@football/domain/api/predictions";
import { WEEK, weekStart } from "@football/domain/game-week";
import { scoreOfPick, tierOf, tierPoints } from "@football/domain/points";
import { isoTime } from "@football/domain/time";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import { type ScoredPick, scoredPicks } from "./counted-picks";

const CHART_WEEKS = 8;

/** Takes picks in kickoff order. Void ones are not among them, so they break no streak. */
function statsOf(picks: ScoredPick[], now: number): PredictionStats {
  const stats = {
    points: 0,
    scored: picks.length,
    exactScores: 0,
    hits: 0,
    streak: 0,
    bestStreak: 0,
  };
  const pointsByWeek = new Map<number, number>();
  for (const pick of picks) {
    const tier = tierOf(scoreOfPick(pick), pick);
    const points = tierPoints[tier];
    stats.points += points;
    if (tier === "exact") stats.exactScores += 1;
    if (points > 0) stats.hits += 1;
    stats.streak = points > 0 ? stats.streak + 1 : 0;
    stats.bestStreak = Math.max(stats.bestStreak, stats.streak);
    const week = weekStart(pick.kickoff);
    pointsByWeek.set(week, (pointsByWeek.get(week) ?? 0) + points);
  }
  const weeks = Array.from({ length: CHART_WEEKS }, (_, index) => {
    const start = weekStart(now) - (CHART_WEEKS - 1 - index) * WEEK;
    return { start: isoTime(start), points: pointsByWeek.get(start) ?? 0 };
  });
  return { ...stats, weeks };
}

export function createStatsReader({
  db,
  now,
}: DataContext): (userId: string) => Promise<PredictionStats> {
  const picksOf = prepared(db, ({ userId }: { userId: string }) =>
    scoredPicks(db).where("userId", "=", userId).orderBy("kickoff").orderBy("picks.matchId"),
  );
  return async (userId) => statsOf(await picksOf({ userId }), now());
}
