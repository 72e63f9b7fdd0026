import type { Features } from "../../platform/linear-model";

// Neither a formation ("4-3-3"), a date, a sum of money nor a time of day.
const scoreline =
  /(?<![\d\-–/.,:£€$])(\d{1,3})(?:[-–x]| [-–x] | a )(\d{1,3})(?![\dh%ªº]|[-–/.,:]\d)/g;
const shootOut = /pen[aá]lt|penalidades|penales|tirs au but|t\.a\.b|g\.p\.|shoot-?out|pens\b/i;
const wonSets = /[67][-–/][0-6](?: \(\d[-–\d]*\))?,? (?:[eay] |et |and )?[0-7][-–/][0-7]\b/;

/** "2025-26" is caught by its length; "25-26" may be a season or a handball match. */
function isSeason(first: number, second: number): boolean {
  return second === first + 1 && first >= 17 && first < 30;
}

function kindOf(first: number, second: number, written: string): string | undefined {
  const [low, high] = [Math.min(first, second), Math.max(first, second)];
  if (high < 5) return "football";
  if (high < 12) return low >= 3 || high >= 7 ? "futsal" : "football";
  // A range of days or of ages is written "12 a 15".
  return low < 12 || isSeason(first, second) || written.includes("a") ? undefined : "handball";
}

/** The sport whose scores look like those in the text: football never ends 31–28, and seldom 6–4. */
export function scorelinesIn(text: string): Features {
  const kinds = new Set<string>();
  for (const [written, first, second] of text.matchAll(scoreline)) {
    const kind = kindOf(Number(first), Number(second), written);
    if (kind) kinds.add(kind === "futsal" && shootOut.test(text) ? "football" : kind);
  }
  if (kinds.size > 0 && wonSets.test(text)) kinds.add("tennis");
  return [...kinds];
}
