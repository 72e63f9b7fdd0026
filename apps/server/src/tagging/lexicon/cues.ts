import type { Language } from "@football/domain/languages";
import { addTo } from "../multimap";
import { wordSet, type Word } from "../words";
import { marketCues } from "./market-cues";
import type { CueWords } from "./notation";
import { sportCues } from "./sport-cues";

const cueTable = { ...marketCues, ...sportCues };
export type Cue = keyof typeof cueTable;

const OPENING_LENGTH = 4;

/** Gives the cues that start at a word. */
function cueFinder(language: Language): (word: Word, next: Word | undefined) => Cue[] {
  const byWord = new Map<string, Cue[]>();
  const byOpening = new Map<string, { stem: string; cue: Cue }[]>();
  for (const [cue, words] of Object.entries(cueTable) as [Cue, CueWords][]) {
    for (const entry of wordSet(`${words.all ?? ""} ${words[language] ?? ""}`)) {
      if (!entry.endsWith("*")) addTo(byWord, entry, cue);
      else addTo(byOpening, entry.slice(0, OPENING_LENGTH), { stem: entry.slice(0, -1), cue });
    }
  }
  return ({ key }, next) => {
    const cues = [...(byWord.get(`${key}_${next?.key}`) ?? []), ...(byWord.get(key) ?? [])];
    for (const { stem, cue } of byOpening.get(key.slice(0, OPENING_LENGTH)) ?? []) {
      if (key.startsWith(stem)) cues.push(cue);
    }
    return cues;
  };
}

const finders = {
  en: cueFinder("en"),
  es: cueFinder("es"),
  pt: cueFinder("pt"),
  fr: cueFinder("fr"),
};

/** The cues that start at each word. */
export function cuesOf(words: readonly Word[], language: Language): Cue[][] {
  return words.map((word, index) => finders[language](word, words[index + 1]));
}
