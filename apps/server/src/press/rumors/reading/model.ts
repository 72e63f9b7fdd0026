/** One possible answer to a question about an article, with what speaks for or against it. */
export interface Option<Answer> {
  answer: Answer;
  features: string[];
}

export type Weights = ReadonlyMap<string, number>;

export interface Belief<Answer> {
  answer: Answer;
  probability: number;
}

export function softmax(scores: readonly number[]): number[] {
  const highest = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - highest));
  const total = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / total);
}

/** A log-linear model: each option is as likely as the sum of its features' weights makes it. */
export function weigh<Answer>(
  options: readonly Option<Answer>[],
  weights: Weights,
): Belief<Answer>[] {
  const probabilities = softmax(
    options.map(({ features }) =>
      features.reduce((sum, name) => sum + (weights.get(name) ?? 0), 0),
    ),
  );
  return options.map(({ answer }, index) => ({ answer, probability: probabilities[index] ?? 0 }));
}

/** The likeliest answer other than null, if it is likely enough. Equal answers add up. */
export function likeliest<Answer>(
  beliefs: readonly Belief<Answer | null>[],
  floor: number,
): Answer | null {
  const totals = new Map<Answer, number>();
  for (const { answer, probability } of beliefs) {
    if (answer !== null) totals.set(answer, (totals.get(answer) ?? 0) + probability);
  }
  const [best] = [...totals].sort(([, one], [, other]) => other - one);
  return best && best[1] >= floor ? best[0] : null;
}

/** Each question has its own weights, so its name goes before each feature. */
export function option<Answer>(
  answer: Answer,
  question: string,
  features: string[],
): Option<Answer> {
  return { answer, features: [...new Set(features)].map((feature) => `${question}: ${feature}`) };
}
