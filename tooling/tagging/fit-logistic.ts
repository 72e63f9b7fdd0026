import { BIAS, sigmoid, type Features, type Weights } from "@football/server/platform/linear-model";
import { tally } from "./tally";

export interface Example {
  features: Features;
  /** The size of each feature, where it is not simply present. */
  values?: number[];
  positive: boolean;
  weight?: number;
}

export interface Fitting {
  /** What we believe before any example. Other weights start from zero. */
  priors?: Weights;
  /** How hard a feature's weight is pulled towards its prior. */
  penaltyOf: (feature: string) => number;
  /** Rarer features are left out. */
  leastUses: number;
  steps?: number;
}

const STEPS = 250;
const STEP_SIZE = 0.5;
const SMALLEST_WEIGHT = 0.03;

/** L2-regularised logistic regression by full-batch AdaGrad, so the result is repeatable. */
export function fitLogistic(examples: readonly Example[], fitting: Fitting): Weights {
  const uses = tally(examples.flatMap(({ features }) => features));
  const priorOf = new Map(Object.entries(fitting.priors ?? {}));
  const frequent = [...uses]
    .filter(([, count]) => count >= fitting.leastUses)
    .map(([name]) => name);
  const names = [...new Set([BIAS, ...[...priorOf.keys(), ...frequent].sort()])];
  const indexOf = new Map(names.map((name, index) => [name, index]));
  const rows = examples.map(({ features, values, positive, weight = 1 }) => {
    const kept = [...features.keys()].filter((index) => indexOf.has(features[index]!));
    return {
      columns: Int32Array.from([0, ...kept.map((index) => indexOf.get(features[index]!)!)]),
      sizes: Float64Array.from([1, ...kept.map((index) => values?.[index] ?? 1)]),
      target: Number(positive),
      weight,
    };
  });
  const penalties = Float64Array.from(names, (name) =>
    name === BIAS ? 0 : fitting.penaltyOf(name),
  );
  const priors = Float64Array.from(names, (name) => priorOf.get(name) ?? 0);
  const weights = priors.slice();
  const squares = new Float64Array(names.length).fill(1);

  for (let step = 0; step < (fitting.steps ?? STEPS); step++) {
    const slopes = weights.map((weight, column) => (weight - priors[column]!) * penalties[column]!);
    for (const { columns, sizes, target, weight } of rows) {
      let score = 0;
      for (let at = 0; at < columns.length; at++) score += weights[columns[at]!]! * sizes[at]!;
      const error = weight * (sigmoid(score) - target);
      for (let at = 0; at < columns.length; at++) slopes[columns[at]!]! += error * sizes[at]!;
    }
    slopes.forEach((slope, column) => {
      squares[column]! += slope * slope;
      weights[column]! -= (STEP_SIZE * slope) / Math.sqrt(squares[column]!);
    });
  }
  return Object.fromEntries(
    names
      .map((name, column) => [name, Number(weights[column]!.toFixed(2))] as const)
      .filter(([, weight]) => Math.abs(weight) >= SMALLEST_WEIGHT),
  );
}
