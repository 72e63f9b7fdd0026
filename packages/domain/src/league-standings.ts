// A private league's tables, as sums of its members' picks.
import type { Score } from "./api/matches";
import { groupBy } from "./groups";
import { compareTallies, type Tally, withRanks } from "./player-rank";
import { isSameScore, type PickedGoals, scoreOfPick, tierOf, tierPoints } from "./points";

export interface CountedPick extends PickedGoals {
  matchId: string;
  userId: string;
}

/** By user id. A member with no scored pick has none, and so is unranked. */
export type Tallies = ReadonlyMap<string, Tally>;

export const noPoints: Tally = { points: 0, exactScores: 0 };

function add(tallies: Map<string, Tally>, userId: string, { points, exactScores }: Tally): void {
  const sum = tallies.get(userId);
  if (!sum) return void tallies.set(userId, { points, exactScores });
  sum.points += points;
  sum.exactScores += exactScores;
}

export function tallyOf(pick: PickedGoals, score: Score): Tally {
  const tier = tierOf(scoreOfPick(pick), score);
  return { points: tierPoints[tier], exactScores: Number(tier === "exact") };
}

/** Picks of a match that has no score are left out. */
export function tallyPicks(
  picks: readonly CountedPick[],
  scores: ReadonlyMap<string, Score | null>,
): Tallies {
  const tallies = new Map<string, Tally>();
  for (const pick of picks) {
    const score = scores.get(pick.matchId);
    if (score) add(tallies, pick.userId, tallyOf(pick, score));
  }
  return tallies;
}

export function sumTallies(parts: readonly Tallies[]): Tallies {
  const sum = new Map<string, Tally>();
  for (const part of parts) for (const [userId, tally] of part) add(sum, userId, tally);
  return sum;
}

export function ranksOf(tallies: Tallies): Map<string, number> {
  const ranked = withRanks(Array.from(tallies, ([userId, tally]) => ({ userId, ...tally })));
  return new Map(ranked.map(({ userId, rank }) => [userId, rank]));
}

/** A shared first place is a shared win. Nobody wins without a point. */
export function winnersOf(tallies: Tallies): string[] {
  let best = noPoints;
  for (const tally of tallies.values()) if (compareTallies(tally, best) < 0) best = tally;
  if (best.points === 0) return [];
  return [...tallies].flatMap(([userId, tally]) => (compareTallies(tally, best) ? [] : userId));
}

/** Whoever gained the most places from one table to the next; of those, the best placed. */
export function biggestClimber(
  before: Tallies,
  after: Tallies,
): { userId: string; places: number } | null {
  const earlier = ranksOf(before);
  let best = null;
  for (const [userId, rank] of ranksOf(after)) {
    const places = (earlier.get(userId) ?? rank) - rank;
    if (places > (best?.places ?? 0)) best = { userId, places };
  }
  return best;
}

/** An exact score that nobody else had, though others tried. Of several, the one with most goals. */
export function loneExactScore(
  picks: readonly CountedPick[],
  scores: ReadonlyMap<string, Score | null>,
): CountedPick | null {
  const goalsOf = (pick: PickedGoals | null): number =>
    pick ? pick.homeGoals + pick.awayGoals : -1;
  let best: CountedPick | null = null;
  for (const [matchId, ofMatch] of groupBy(picks, (pick) => pick.matchId)) {
    const score = scores.get(matchId);
    if (!score || ofMatch.length < 2) continue;
    const [lone, other] = ofMatch.filter((pick) => isSameScore(scoreOfPick(pick), score));
    if (lone && !other && goalsOf(lone) > goalsOf(best)) best = lone;
  }
  return best;
}

/** How a row stands to those on the same points: apart by its exact scores, or sharing its place. */
export function tieOf(row: Tally, table: readonly Tally[]): "ahead" | "behind" | "shared" | null {
  const level = table.filter((other) => other !== row && other.points === row.points);
  if (level.length === 0) return null;
  if (level.some(({ exactScores }) => exactScores === row.exactScores)) return "shared";
  return level.some(({ exactScores }) => exactScores > row.exactScores) ? "behind" : "ahead";
}
