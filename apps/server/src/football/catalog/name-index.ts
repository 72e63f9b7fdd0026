import { foldText } from "@football/domain/fold-text";
import { addTo } from "@football/domain/groups";
import { clubAffixes } from "./known-teams/known-teams";
import { wordSet } from "./words";

export interface Named<Item> {
  item: Item;
  /** The usual name first. */
  names: string[];
  /** Where only the first letter of a given name is known, as in "E. Haaland". */
  initial?: string;
  /** Among equal matches, the lower comes first. */
  obscurity: number;
}

interface Entry<Item> extends Named<Item> {
  /** Every word of every name, between spaces. */
  words: string;
}

function searchable(text: string): string {
  return foldText(text)
    .replace(/['’]/g, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** What people put around a name: "the Gunners", "l'OM", "FC Bayern". */
const articles = wordSet("the el la los las o a os as le les l de do da");

function bareWords(text: string): string[] {
  const words = searchable(text.replace(/^l['’]/i, "")).split(" ");
  return words.filter((word) => !articles.has(word) && !clubAffixes.has(word));
}

/** A given name stands for its initial, if another word is really there. */
function fits({ words, initial }: Entry<unknown>, terms: string[]): boolean {
  const [missing, ...others] = terms.filter((term) => !words.includes(term));
  if (missing === undefined) return true;
  if (others.length > 0 || terms.length === 1 || missing.charAt(1) !== initial) return false;
  // Only the last word can be half typed: "Mo Salah" is no "S. Montiel".
  return terms.slice(0, -1).every((term) => term === missing || words.includes(`${term} `));
}

/** Lower is better: a whole name, then the usual name before others, and whole words first. */
function misfit({ names, words }: Entry<unknown>, query: string, terms: string[]): number {
  if (names.includes(query)) return 0;
  const usualName = ` ${names[0]}`;
  const inUsualName = terms.every((term) => usualName.includes(term));
  const wholeWords = query.length > 3 && terms.every((term) => words.includes(`${term} `));
  return (inUsualName ? 1 : 3) + Number(!wholeWords);
}

/** Finds things by the start of the words in their names, whatever the case, accents and order. */
export class NameIndex<Item> {
  /** Under the first letter, and the first two letters, of each of their words. */
  readonly #entries = new Map<string, Entry<Item>[]>();

  add({ item, names, obscurity, initial }: Named<Item>): void {
    const folded = names.map(searchable);
    const entry = {
      item,
      obscurity,
      initial: initial && foldText(initial),
      names: folded,
      words: ` ${folded.join(" ")} `,
    };
    const words = entry.words.trim().split(" ");
    for (const key of new Set(words.flatMap((word) => [word.slice(0, 1), word.slice(0, 2)]))) {
      addTo(this.#entries, key, entry);
    }
  }

  find(text: string, limit: number): Item[] {
    const queries = new Set([searchable(text), bareWords(text).join(" ")]);
    const found = [...queries]
      .flatMap((query, stripped) => this.#search(query, stripped / 2))
      .sort((a, b) => a.misfit - b.misfit || a.entry.obscurity - b.entry.obscurity);
    return [...new Set(found.map(({ entry }) => entry.item))].slice(0, limit);
  }

  #search(query: string, handicap: number): { entry: Entry<Item>; misfit: number }[] {
    if (!query) return [];
    const words = query.split(" ");
    const terms = words.map((word) => ` ${word}`);
    // One word may stand for an initial, so a match is under at least one of any two.
    const candidates = words
      .map((word) => this.#entries.get(word.slice(0, 2)) ?? [])
      .sort((a, b) => a.length - b.length)
      .slice(0, 2);
    return candidates
      .flatMap((entries) => entries.filter((entry) => fits(entry, terms)))
      .map((entry) => ({ entry, misfit: misfit(entry, query, terms) + handicap }));
  }
}
