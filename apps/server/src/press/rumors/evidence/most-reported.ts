import { groupBy } from "@football/domain/groups";

/** The answer that most reports give; the first of them on a tie. */
export function mostReported<Answer>(
  answers: readonly Answer[],
  keyOf: (answer: Answer) => string,
): Answer | null {
  const groups = [...groupBy(answers, keyOf).values()];
  return groups.sort((one, other) => other.length - one.length)[0]?.[0] ?? null;
}
