import { softmax, type Weights } from "@football/server/platform/linear-model";
import type { Lesson } from "./lessons";

const ROUNDS = 50;
const LEARNING_RATE = 0.3;
const SHRINKAGE = 5;
/** A feature of a single article says more about that article than about the language. */
const MIN_LESSONS = 2;
const SMALLEST_WEIGHT = 0.02;

function numberFeatures(lessons: Lesson[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const options of lessons) {
    for (const name of new Set(options.flatMap(({ features }) => features))) {
      counts.set(name, (counts.get(name) ?? 0) + 1);
    }
  }
  const kept = [...counts].flatMap(([name, count]) => (count >= MIN_LESSONS ? name : []));
  return new Map(kept.sort().map((name, index) => [name, index]));
}

/** Maximum likelihood with an L2 penalty, by full-batch AdaGrad, so the same lessons give the same weights. */
export function fitWeights(lessons: Lesson[]): Weights {
  const numbers = numberFeatures(lessons);
  const numbered = lessons.map((options) =>
    options.map(({ features, right }) => ({
      features: Int32Array.from(features.flatMap((name) => numbers.get(name) ?? [])),
      right,
    })),
  );
  const weights = new Float64Array(numbers.size);
  const squares = new Float64Array(numbers.size).fill(1);

  for (let round = 0; round < ROUNDS; round++) {
    const gradient = weights.map((weight) => -SHRINKAGE * weight);
    for (const options of numbered) {
      const likelihoods = softmax(
        options.map(({ features }) => features.reduce((sum, at) => sum + weights[at]!, 0)),
      );
      const rightShare = options.reduce(
        (sum, { right }, index) => sum + (right ? likelihoods[index]! : 0),
        0,
      );
      options.forEach(({ features, right }, index) => {
        const likelihood = likelihoods[index]!;
        const error = (right ? likelihood / (rightShare || 1) : 0) - likelihood;
        for (const at of features) gradient[at]! += error;
      });
    }
    gradient.forEach((slope, at) => {
      squares[at]! += slope ** 2;
      weights[at]! += (LEARNING_RATE * slope) / Math.sqrt(squares[at]!);
    });
  }
  return Object.fromEntries(
    [...numbers]
      .filter(([, at]) => Math.abs(weights[at]!) >= SMALLEST_WEIGHT)
      .map(([name, at]) => [name, Number(weights[at]!.toFixed(2))]),
  );
}
