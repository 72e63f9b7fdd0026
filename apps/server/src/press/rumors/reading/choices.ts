import { groupBy } from "@football/domain/groups";
import { createScorer, softmax, type Weights } from "../../../platform/linear-model";

/** What speaks for or against an answer. Each question has its own weights for the features. */
export interface Evidence {
  question: string;
  features: readonly string[];
}

/** One possible answer to a question about an article. Options may share evidence. */
export interface Option<Answer> {
  answer: Answer;
  evidence: Evidence[];
}

export type Scorer = (evidence: Evidence) => number;

const SEPARATOR = ": ";

/** The names under which the evidence's weights are learned and stored. */
export function weightNames({ question, features }: Evidence): string[] {
  return features.map((feature) => question + SEPARATOR + feature);
}

/** Sorts the weights by question once, so that reading an article builds no names. */
export function scorerOf(weights: Weights): Scorer {
  const byQuestion = groupBy(Object.entries(weights), ([name]) => name.split(SEPARATOR)[0]);
  const scorers = new Map(
    [...byQuestion].map(([question = "", entries]) => {
      const start = question.length + SEPARATOR.length;
      const own = entries.map(([name, weight]) => [name.slice(start), weight] as const);
      return [question, createScorer(Object.fromEntries(own))];
    }),
  );
  return ({ question, features }) => scorers.get(question)?.(features) ?? 0;
}

export interface Belief<Answer> {
  answer: Answer;
  probability: number;
}

export function weigh<Answer>(
  options: readonly Option<Answer>[],
  scoreOf: Scorer,
): Belief<Answer>[] {
  const scores = new Map<Evidence, number>();
  for (const { evidence } of options) {
    for (const each of evidence) if (!scores.has(each)) scores.set(each, scoreOf(each));
  }
  const probabilities = softmax(
    options.map(({ evidence }) => evidence.reduce((sum, each) => sum + (scores.get(each) ?? 0), 0)),
  );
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

/** A feature counts once, however often the article shows it. */
export function option<Answer>(
  answer: Answer,
  question: string,
  features: string[],
): Option<Answer> {
  return { answer, evidence: [{ question, features: [...new Set(features)] }] };
}
