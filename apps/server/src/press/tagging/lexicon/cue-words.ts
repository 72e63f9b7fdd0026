import type { Language } from "@football/domain/languages";
import { wordSet } from "../../../football/catalog/words";

/** Folded words for every language, beside those that all of them share. */
export type WordsByLanguage = Record<Language, string> & { all?: string };

/** Proper names, which no language has a list of its own for. */
type Names = Partial<Record<Language, never>> & { all: string };

/**
 * Words of like meaning, so that what a classifier learns from one holds for all. `fich*` is any
 * word that starts so (four letters at least), and `a_b` is two words in a row.
 */
export type CueWords = WordsByLanguage | Names;

export function inAnyLanguage(words: WordsByLanguage): ReadonlySet<string> {
  return wordSet(Object.values(words).join(" "));
}
