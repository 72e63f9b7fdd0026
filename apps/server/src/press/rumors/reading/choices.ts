import { softmax } from "../../../platform/linear-model";

/** One possible answer to a question about an article, with what speaks for or against it. */
export interface Option<Answer> {
  answer: Answer;
  features: string[];
}

export type Scorer = (features: readonly string[]) => number;

export interface Belief<Answer> {
  answer: Answer;
  probability: number;
}

export function weigh<Answer>(
  options: readonly Option<Answer>[],
  scoreOf: Scorer,
): Belief<Answer>[] {
  const probabilities = softmax(options.map(({ features }) => scoreOf(features)));
  return options.map(({ answer }, index) => ({ answer, probability: probabilities[index] ?? 0 }));
}

export function chanceOf<Answer>(
  beliefs: readonly Belief<Answer>[],
  holds: (answer: Answer) => boolean,
): number {
  return beliefs.reduce(
    (sum, { answer, probability }) => sum + (holds(answer) ? probability : 0),
    0,
  );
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
