import { foldText } from "@football/domain/fold-text";

export type ArticleField = "title" | "text";

/** What stands between a word and the one before it. After a `stop`, a capital proves nothing. */
export type Gap = "space" | "hyphen" | "apostrophe" | "dash" | "bracket" | "pause" | "stop";

export interface Word {
  text: string;
  /** Lower case without accents. */
  key: string;
  capital: boolean;
  gap: Gap;
  field: ArticleField;
  start: number;
  end: number;
}

// A capital inside a word starts a new one, since feeds run paragraphs together ("dealNewcastle").
const wordPattern =
  /\p{N}+|(?:Ma?c(?=\p{Lu}))?\p{Lu}[\p{Lu}\p{M}]*[\p{Ll}\p{M}]*|[\p{Ll}\p{Lo}][\p{Ll}\p{Lo}\p{M}]*|[€£$]/gu;
const plainWord = /^\w+$/;
const startsWithCapital = /^\p{Lu}/u;
const LONGEST_ABBREVIATION = 3;

function gapOf(between: string, previous: Word | undefined): Gap {
  if (!previous) return "stop";
  if (between === " ") return "space";
  if (between === "") return previous.key.length > LONGEST_ABBREVIATION ? "pause" : "space";
  if (/^[-‐‑/]$/.test(between)) return "hyphen";
  if (/^['’‘`´]$/.test(between)) return "apostrophe";
  if (/^[\s&\p{Cf}]+$/u.test(between)) return "space";
  const abbreviated = previous.capital && previous.key.length <= LONGEST_ABBREVIATION;
  if (abbreviated && /^\. ?$/.test(between) && !/^\p{Lu}{2}/u.test(previous.text)) return "space";
  if (/[.!?:…«“"|]|\s['‘]/.test(between)) return "stop";
  if (/[-–—/]/.test(between)) return "dash";
  return between.includes("(") ? "bracket" : "pause";
}

export function wordsOf(text: string, field: ArticleField = "text"): Word[] {
  const words: Word[] = [];
  let previous: Word | undefined;
  for (const { 0: word, index: start } of text.matchAll(wordPattern)) {
    previous = {
      text: word,
      key: plainWord.test(word) ? word.toLowerCase() : foldText(word),
      capital: startsWithCapital.test(word),
      gap: gapOf(text.slice(previous?.end, start), previous),
      field,
      start,
      end: start + word.length,
    };
    words.push(previous);
  }
  return words;
}

/** Whether the word may be part of the same name as the one before it. */
export function continuesName({ gap }: Word): boolean {
  return gap === "space" || gap === "hyphen" || gap === "apostrophe";
}

export function keysOf(text: string): string[] {
  return wordsOf(text).map(({ key }) => key);
}

/** One key for every way to space a name: "Al-Hilal", "Al Hilal"; "M'Baye", "Mbaye". */
export function nameKey(name: string): string {
  return keysOf(name).join("");
}

export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}
