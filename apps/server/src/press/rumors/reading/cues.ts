import type { Language } from "@football/domain/languages";
import { english } from "./wording/english";
import { french } from "./wording/french";
import { portuguese } from "./wording/portuguese";
import { spanish } from "./wording/spanish";
import type { Cue, Wording } from "./wording/wording";

export const wordings: Record<Language, Wording> = {
  en: english,
  es: spanish,
  pt: portuguese,
  fr: french,
};

/** A phrase of `length` words, starting at the word numbered `at`. */
export interface CueMatch {
  cue: Cue;
  at: number;
  length: number;
}

function compile({ cues }: Wording): [Cue, RegExp][] {
  return Object.entries(cues).flatMap(([cue, patterns]) =>
    patterns.map(({ source }): [Cue, RegExp] => [
      cue as Cue,
      new RegExp(`(?<![^ ])(?:${source})(?![^ ])`, "g"),
    ]),
  );
}

const compiled = new Map(Object.values(wordings).map((wording) => [wording, compile(wording)]));

function countWords(text: string): number {
  return text.split(" ").length;
}

/** The cues among these words, in order and without overlaps. */
export function findCues(words: readonly string[], language: Language): CueMatch[] {
  const line = words.join(" ");
  const matches = (compiled.get(wordings[language]) ?? []).flatMap(([cue, pattern]) =>
    [...line.matchAll(pattern)].map(({ index, 0: phrase }) => ({
      cue,
      at: countWords(line.slice(0, index)) - 1,
      length: countWords(phrase),
    })),
  );
  matches.sort((one, other) => one.at - other.at || other.length - one.length);
  let free = 0;
  return matches.filter(({ at, length }) => {
    if (at < free) return false;
    free = at + length;
    return true;
  });
}
