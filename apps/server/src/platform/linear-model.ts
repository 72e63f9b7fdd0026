/** The names of the signs that are present. */
export type Features = string[];
/** Signs that have a size. */
export type Measures = Record<string, number>;
export type Weights = Record<string, number>;

/** Logistic regression: the probability that the features give. */
export type Model = (features: Features) => number;

export const BIAS = "bias";
export const LIKELY = 0.5;
export const SURE = 0.9;

export function sigmoid(score: number): number {
  return 1 / (1 + Math.exp(-score));
}

/** The probability of each of several options that exclude one another, from their scores. */
export function softmax(scores: readonly number[]): number[] {
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / total);
}

/** The sum of the features' weights, in log-odds. */
export function createScorer(weights: Weights): (features: readonly string[]) => number {
  const weightOf = new Map(Object.entries(weights));
  const bias = weightOf.get(BIAS) ?? 0;
  return (features) => features.reduce((sum, feature) => sum + (weightOf.get(feature) ?? 0), bias);
}

export function createModel(weights: Weights): Model {
  const scoreOf = createScorer(weights);
  return (features) => sigmoid(scoreOf(features));
}

/** Logistic regression over measures, each weighed by its size. */
export function chanceFrom(measures: Measures, weights: Weights): number {
  let score = weights[BIAS] ?? 0;
  for (const name in measures) score += measures[name]! * (weights[name] ?? 0);
  return sigmoid(score);
}

/** The names of the conditions that hold. */
export function present(conditions: Record<string, boolean | undefined>): Features {
  const features: Features = [];
  for (const name in conditions) if (conditions[name]) features.push(name);
  return features;
}

/** A count as steps ("fame>0", "fame>3"), so that a rare size borrows from the smaller ones. */
export function steps(name: string, value: number, limits: readonly number[]): Features {
  return limits.filter((limit) => value > limit).map((limit) => `${name}>${limit}`);
}

/** Several scorers of the same features, with one look-up of each feature for them all. */
export function createScorers(models: readonly Weights[]): (features: Features) => number[] {
  const names = new Set(models.flatMap((weights) => Object.keys(weights)));
  const weightsOf = new Map(
    [...names].map((name) => [
      name,
      models.map((weights) => (Object.hasOwn(weights, name) ? (weights[name] ?? 0) : 0)),
    ]),
  );
  return (features) => {
    const scores = models.map((weights) => weights[BIAS] ?? 0);
    for (const feature of features) {
      weightsOf.get(feature)?.forEach((weight, index) => (scores[index]! += weight));
    }
    return scores;
  };
}
