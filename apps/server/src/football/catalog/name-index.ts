import { foldText } from "@football/domain/fold-text";
import { addTo } from "@football/domain/groups";

export interface Named<Item> {
  item: Item;
  /** The usual name first. */
  names: string[];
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

  add({ item, names, obscurity }: Named<Item>): void {
    const folded = names.map(searchable);
    const entry = { item, obscurity, names: folded, words: ` ${folded.join(" ")} ` };
    const words = entry.words.trim().split(" ");
    for (const key of new Set(words.flatMap((word) => [word.slice(0, 1), word.slice(0, 2)]))) {
      addTo(this.#entries, key, entry);
    }
  }

  find(text: string, limit: number): Item[] {
    const query = searchable(text);
    if (!query) return [];
    const words = query.split(" ");
    const terms = words.map((word) => ` ${word}`);
    const [candidates = []] = words
      .map((word) => this.#entries.get(word.slice(0, 2)) ?? [])
      .sort((a, b) => a.length - b.length);
    return candidates
      .filter((entry) => terms.every((term) => entry.words.includes(term)))
      .map((entry) => ({ entry, misfit: misfit(entry, query, terms) }))
      .sort((a, b) => a.misfit - b.misfit || a.entry.obscurity - b.entry.obscurity)
      .slice(0, limit)
      .map(({ entry }) => entry.item);
  }
}
