import type { Language } from "@football/domain/languages";
import { cuesOf, type Cue } from "../lexicon/cues";
import type { Features } from "../../../platform/linear-model";
import type { ArticleText } from "../types";
import { inAnyLanguage } from "../lexicon/cue-words";
import { continuesName, wordSet, wordsOf, type Word } from "../../../football/catalog/words";
import type { NameUsage } from "./name-usage";
import { particles } from "./player-names";
import { findSpans, type Names, type Range, type Span } from "./spans";

/** An article taken apart, before any name is decided. */
export interface Reading {
  language: Language;
  title: string;
  text: string;
  /** The title's words, then the text's. */
  words: Word[];
  cues: (readonly Cue[])[];
  /** How often each cue occurs, and which are in the title. */
  cueCounts: Map<Cue, number>;
  titleCues: Cue[];
  spans: Span[];
  /** The span that holds each word, if any. */
  spanAt: (Span | undefined)[];
  usage: NameUsage;
}

/** Leads are far shorter. A feed that carries whole articles is read this far. */
export const LONGEST_FIELD = 1500;

export function read(article: ArticleText, names: Names, usage: NameUsage): Reading {
  const { language } = article;
  const title = article.title.slice(0, LONGEST_FIELD);
  const text = article.text.slice(0, LONGEST_FIELD);
  const words = [...wordsOf(title, "title"), ...wordsOf(text, "text")];
  const spans = findSpans(words, names, language);
  const spanAt = words.map((): Span | undefined => undefined);
  for (const span of spans) spanAt.fill(span, span.from, span.to);
  const cues = cuesOf(words, language);
  const cueCounts = new Map<Cue, number>();
  const titleCues = new Set<Cue>();
  cues.forEach((found, index) => {
    for (const cue of found) {
      cueCounts.set(cue, (cueCounts.get(cue) ?? 0) + 1);
      if (words[index]?.field === "title") titleCues.add(cue);
    }
  });
  return {
    language,
    title,
    text,
    words,
    cues,
    cueCounts,
    titleCues: [...titleCues].sort(),
    spans,
    spanAt,
    usage,
  };
}

/** Capitalised, and not merely an ordinary word that opens a sentence or stands in a headline. */
export function looksLikeName({ words, usage, language }: Reading, index: number): boolean {
  const word = words[index];
  return !!word?.capital && !usage.isCommonWord(word.key, language);
}

/** The index of the word that could be the same name's previous or next part, past any particle. */
export function neighbourOf({ words }: Reading, range: Range, side: -1 | 1): number | undefined {
  for (let index = side < 0 ? range.from - 1 : range.to; ; index += side) {
    const word = words[index];
    const later = words[side < 0 ? index + 1 : index];
    if (!word || !later || !continuesName(later)) return undefined;
    if (word.capital) return index;
    if (side > 0 || !particles.has(word.key)) return undefined;
  }
}

/** The cues within `reach` words of the range, on each side, inside its sentence. */
export function cuesAround({ words, cues }: Reading, range: Range, reach: number): Features {
  const features = new Set<string>();
  for (let index = range.from - 1; index >= range.from - reach; index--) {
    if (words[index + 1]?.gap === "stop") break;
    for (const cue of cues[index] ?? []) features.add(`before${reach}:${cue}`);
  }
  for (let index = range.to; index < range.to + reach; index++) {
    if (words[index]?.gap === "stop") break;
    for (const cue of cues[index] ?? []) features.add(`after${reach}:${cue}`);
  }
  return [...features];
}

/** The word or mark on one side of the range, with teams and numbers made alike. */
export function besideOf({ words, spanAt }: Reading, range: Range, side: -1 | 1): string {
  const index = side < 0 ? range.from - 1 : range.to;
  const later = words[side < 0 ? range.from : range.to];
  const word = words[index];
  if (!word || !later || later.gap === "stop") return "STOP";
  const mark = later.gap === "space" || later.gap === "apostrophe" ? "" : later.gap;
  if (spanAt[index]?.teams.length) return `${mark}TEAM`;
  if (/^\d/.test(word.key)) return `${mark}NUMBER`;
  return mark || word.key;
}

const venueWords = inAnyLanguage({
  all: "arena",
  en: "stadium",
  es: "estadio academia aeropuerto ciudad trofeo premio",
  pt: "estadio academia aeroporto cidade trofeu premio",
  fr: "stade ville trophee",
});

const venueEndings = wordSet("arena stadium park airport");

/** "Estádio José Gomes", "cidade do Porto", "Obolon Arena". */
export function namesVenue({ words }: Reading, { from, to }: Range): boolean {
  const before = words[from - (particles.has(words[from - 1]?.key ?? "") ? 2 : 1)];
  const after = words[to];
  if (after?.gap === "space" && after.capital && venueEndings.has(after.key)) return true;
  return venueWords.has(before?.key ?? "") && words[from]?.gap === "space";
}
