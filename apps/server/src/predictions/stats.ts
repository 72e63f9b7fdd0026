import type { PredictionStats } from "@football/domain/api/predictions";
import { WEEK, weekStart } from "@football/domain/game-week";
import { isoTime } from "@football/domain/time";
import { outcomeOf, type StoredPick } from "./read-picks";

const CHART_WEEKS = 8;

/** Takes a user's picks in kickoff order. Void picks count in no figure, and break no streak. */
export function statsOf(picks: StoredPick[], now: number): PredictionStats {
  const stats = { points: 0, scored: 0, exactScores: 0, hits: 0, streak: 0, bestStreak: 0 };
  const pointsByWeek = new Map<number, number>();
  for (const pick of picks) {
    const { tier, points } = outcomeOf(pick, now);
    if (tier === null || points === null) continue;
    stats.points += points;
    stats.scored += 1;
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
