import { languages } from "@football/domain/languages";
import type { Tags } from "@football/server/press/tagging/types";
import type { ArticleRow, Labels } from "./material";

export interface Measure {
  precision: number;
  recall: number;
  f1: number;
}

export function measure(correct: number, found: number, expected: number): Measure {
  const share = (part: number, whole: number): number =>
    whole === 0 ? 1 : Number((part / whole).toFixed(3));
  return {
    precision: share(correct, found),
    recall: share(correct, expected),
    f1: share(2 * correct, found + expected),
  };
}

export interface Outcome {
  expected: ArticleRow;
  found: Labels;
}

/** Each measure as the set of things that an article has, or undefined where it is not labelled. */
const aspects: Record<string, (labels: Partial<Labels>) => string[] | undefined> = {
  teams: ({ teams }) => teams,
  players: ({ players }) => players,
  transfer: ({ category }) => category && (category === "transfer" ? [category] : []),
  football: ({ football }) => (football === undefined ? undefined : football ? ["football"] : []),
  otherSport: ({ football }) => (football === undefined ? undefined : football ? [] : ["other"]),
  women: ({ women }) => (women === undefined ? undefined : women ? ["women"] : []),
};

function measuresOf(outcomes: readonly Outcome[]): Record<string, Measure> {
  return Object.fromEntries(
    Object.entries(aspects).map(([name, itemsOf]) => {
      const total = { correct: 0, found: 0, expected: 0 };
      for (const outcome of outcomes) {
        const expected = itemsOf(outcome.expected);
        if (!expected) continue;
        const found = itemsOf(outcome.found) ?? [];
        total.correct += found.filter((item) => expected.includes(item)).length;
        total.found += found.length;
        total.expected += expected.length;
      }
      return [name, measure(total.correct, total.found, total.expected)];
    }),
  );
}

/** Micro-averaged, for all languages pooled and for each. */
export function scoreTags(outcomes: readonly Outcome[]): Record<string, Record<string, Measure>> {
  const groups = languages
    .map((code) => [code, outcomes.filter(({ expected }) => expected.lang === code)] as const)
    .filter(([, group]) => group.length > 0);
  return Object.fromEntries(
    [["all", outcomes] as const, ...groups].map(([name, group]) => [name, measuresOf(group)]),
  );
}

export function labelsOf(tags: Tags): Labels {
  const { teamIds, playerIds, category, football, women } = tags;
  return { teams: teamIds, players: playerIds, category, football, women };
}
