import { languages, type Language } from "@football/domain/languages";
import { addTo } from "@football/domain/groups";
import committedCounts from "../names.weights.json" with { type: "json" };
import { wordSet } from "../../../football/catalog/words";

/** What training counted in unlabelled articles. */
export interface NameCounts {
  /** The words usually written in lower case, joined by spaces. */
  commonWords: Record<Language, string>;
  /** "kylian mbappe", or "neymar" standing alone: its articles, then the clubs often beside it. */
  names: Record<string, (number | string)[]>;
}

export interface NameUse {
  count: number;
  clubs: readonly string[];
}

/** How the press uses names, which says who "Mbappé" is when the catalogue has two. */
export interface NameUsage {
  isCommonWord(key: string, language: Language): boolean;
  alone(key: string): NameUse;
  /** A given name of one letter stands for the best-known one that starts so. */
  person(given: string, surname: string): NameUse;
  /** Articles on anyone at all with this word as a given name, or as a surname. */
  asGiven(key: string): number;
  asSurname(key: string): number;
}

const unknown: NameUse = { count: 0, clubs: [] };

/** Clubs' names that are everyday words too, though too rare in sports news for training to see it. */
const uncountedWords: Record<Language, string> = {
  en: "nice lens angers reading",
  es: "",
  pt: "",
  fr: "",
};

export function readNameUsage(counts: NameCounts): NameUsage {
  const common = new Map(
    languages.map((code) => [code, wordSet(`${counts.commonWords[code]} ${uncountedWords[code]}`)]),
  );
  const alone = new Map<string, NameUse>();
  const bySurname = new Map<string, (NameUse & { given: string })[]>();
  const givenCounts = new Map<string, number>();
  const surnameCounts = new Map<string, number>();

  for (const [name, [articles, ...clubs]] of Object.entries(counts.names)) {
    const use = { count: Number(articles), clubs: clubs.map(String) };
    const [given = "", surname] = name.split(" ");
    if (surname === undefined) {
      alone.set(given, use);
      continue;
    }
    addTo(bySurname, surname, { ...use, given });
    givenCounts.set(given, (givenCounts.get(given) ?? 0) + use.count);
    surnameCounts.set(surname, (surnameCounts.get(surname) ?? 0) + use.count);
  }
  for (const people of bySurname.values()) people.sort((one, other) => other.count - one.count);

  return {
    isCommonWord: (key, language) => common.get(language)?.has(key) ?? false,
    alone: (key) => alone.get(key) ?? unknown,
    person: (given, surname) =>
      bySurname
        .get(surname)
        ?.find((person) => person.given === given || person.given[0] === given) ?? unknown,
    asGiven: (key) => givenCounts.get(key) ?? 0,
    asSurname: (key) => surnameCounts.get(key) ?? 0,
  };
}

export const committedUsage = readNameUsage(committedCounts);
