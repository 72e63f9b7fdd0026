import type { Language } from "@football/domain/languages";
import { addTo } from "@football/domain/groups";
import { wordSet, type Word } from "../../../football/catalog/words";
import { vocabularies } from "../../vocabulary/vocabulary";
import type { Topic } from "../../vocabulary/wording";
import type { CueWords } from "./cue-words";
import { sportCues } from "./sport-cues";

export type Cue = Topic | keyof typeof sportCues;

const OPENING_LENGTH = 4;
const none: readonly Cue[] = [];

interface Entry {
  cue: Cue;
  /** The word, or how it starts. */
  first: string;
  isStem: boolean;
  second: string | undefined;
}

/** Gives the cues that start at a word, those of two words first. */
function cueFinder(language: Language): (word: Word, next: Word | undefined) => readonly Cue[] {
  const sportWords = (Object.entries(sportCues) as [Cue, CueWords][]).map(
    ([cue, words]): [Cue, string] => [cue, `${words.all ?? ""} ${words[language] ?? ""}`],
  );
  const hints = Object.entries(vocabularies[language].hints) as [Cue, string][];
  const entries = [...hints, ...sportWords].flatMap(([cue, words]) =>
    [...wordSet(words)].map((entry): Entry => {
      const [first = "", second] = entry.replace("*", "").split("_");
      return { cue, first, second, isStem: entry.endsWith("*") };
    }),
  );
  const byOpening = new Map<string, Entry[]>();
  for (const entry of entries.sort((one, other) => Number(!one.second) - Number(!other.second))) {
    addTo(byOpening, entry.first.slice(0, OPENING_LENGTH), entry);
  }
  return ({ key }, next) => {
    let cues = none;
    for (const { cue, first, second, isStem } of byOpening.get(key.slice(0, OPENING_LENGTH)) ??
      []) {
      const fits = isStem
        ? key.startsWith(first)
        : key === first && (!second || second === next?.key);
      if (fits) cues = [...cues, cue];
    }
    return cues;
  };
}

const finders: Record<Language, ReturnType<typeof cueFinder>> = {
  en: cueFinder("en"),
  es: cueFinder("es"),
  pt: cueFinder("pt"),
  fr: cueFinder("fr"),
};

/** The cues that start at each word. */
export function cuesOf(words: readonly Word[], language: Language): (readonly Cue[])[] {
  const cues = words.map((word, index) => finders[language](word, words[index + 1]));
  for (const { at, topic } of vocabularies[language].findTopics(words)) {
    const others = cues[at] ?? none;
    if (!others.includes(topic)) cues[at] = [topic, ...others];
  }
  return cues;
}
