import type { Probabilities } from "@football/domain/api/matches";

const MOST_GOALS = 10;

export interface ExpectedGoals {
  home: number;
  away: number;
}

export interface ScoreChance extends ExpectedGoals {
  probability: number;
}

function poisson(mean: number): number[] {
  const chances = [Math.exp(-mean)];
  for (let goals = 1; goals <= MOST_GOALS; goals++) {
    chances.push(((chances[goals - 1] ?? 0) * mean) / goals);
  }
  return chances;
}

/** The chance of every score. Teams that are level settle for it, so draws get `drawBoost` more. */
export function scoreChances(expected: ExpectedGoals, drawBoost: number): ScoreChance[] {
  const awayChances = poisson(expected.away);
  const scores = poisson(expected.home).flatMap((homeChance, home) =>
    awayChances.map((awayChance, away) => ({
      home,
      away,
      probability: homeChance * awayChance * (home === away ? 1 + drawBoost : 1),
    })),
  );
  const total = scores.reduce((sum, { probability }) => sum + probability, 0);
  for (const score of scores) score.probability /= total;
  return scores;
}

export function outcomeChances(scores: ScoreChance[]): Probabilities {
  const chances = { home: 0, draw: 0, away: 0 };
  for (const { home, away, probability } of scores) {
    chances[home > away ? "home" : home < away ? "away" : "draw"] += probability;
  }
  return chances;
}
