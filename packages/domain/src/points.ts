import type { Match, Score } from "./api/matches";
import { isInPlay } from "./match-polling";

export const tiers = ["exact", "difference", "outcome", "miss"] as const;
export type Tier = (typeof tiers)[number];

export const tierPoints: Record<Tier, number> = { exact: 5, difference: 3, outcome: 2, miss: 0 };

export const MAX_PICK_GOALS = 20;

export interface PickedGoals {
  homeGoals: number;
  awayGoals: number;
}

/** The best tier that a pick reaches. Goal difference is signed, so any two draws share it. */
export function tierOf(pick: Score, result: Score): Tier {
  if (isSameScore(pick, result)) return "exact";
  const picked = pick.home - pick.away;
  const actual = result.home - result.away;
  if (picked === actual) return "difference";
  return Math.sign(picked) === Math.sign(actual) ? "outcome" : "miss";
}

export function pointsFor(pick: Score, result: Score): number {
  return tierPoints[tierOf(pick, result)];
}

export function isSameScore(one: Score, other: Score): boolean {
  return one.home === other.home && one.away === other.away;
}

export function isSamePick(one: PickedGoals, other: PickedGoals | undefined): boolean {
  return one.homeGoals === other?.homeGoals && one.awayGoals === other.awayGoals;
}

export function scoreOfPick(pick: PickedGoals): Score {
  return { home: pick.homeGoals, away: pick.awayGoals };
}

/** The score that a pick is held against so far. Goals in extra time do not move it. */
export function countingScore(match: Match): Score | null {
  const { status, detail, regularScore, homeScore, awayScore } = match;
  if (!isInPlay(match) && status !== "finished") return null;
  if (status === "finished" || detail === "extra_time" || detail === "shoot_out")
    return regularScore;
  return homeScore === null || awayScore === null ? null : { home: homeScore, away: awayScore };
}
