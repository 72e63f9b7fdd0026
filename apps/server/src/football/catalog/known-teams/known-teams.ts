import { languageOf, type Language, type Locale } from "@football/domain/languages";
import { addTo } from "@football/domain/groups";
import { keysOf, nameKey, wordSet } from "../words";
import { americanClubs } from "./clubs-americas";
import { britishClubs } from "./clubs-britain";
import { gulfClubs } from "./clubs-gulf";
import { iberianClubs } from "./clubs-iberia";
import { westernEuropeanClubs } from "./clubs-western-europe";
import { widerEuropeanClubs } from "./clubs-wider-europe";
import { nationTable } from "./nations";
import { aliasesOf, rowsOf, type Alias } from "./notation";

export interface CatalogTeam {
  id: string;
  name: string;
  /** In English. It tells Barcelona of Spain from Barcelona of Ecuador. */
  country: string | null;
  national: boolean;
}

/** A team of the lexicon, whichever catalogue it is in. */
export interface KnownTeam {
  name: string;
  /** A `countryKey`. */
  country: string;
  national: boolean;
  rank: number;
  aliases: Alias[];
  /** For a nation, how its adjectives start: "algeri". */
  adjectives: string[];
}

const NATION_RANK = 2;
const pressLocales: Locale[] = ["en", "es", "pt", "pt-PT", "fr"];

/** Every country's names in the four languages, by the key of its English one. */
function translatedCountries(): Map<string, Alias[]> {
  const namers = pressLocales.map((locale) => ({
    // "Argentine" is a country in French and an adjective in English.
    language: locale === "en" ? undefined : languageOf(locale),
    names: new Intl.DisplayNames(locale, { type: "region", fallback: "none" }),
  }));
  const letters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ".split("");
  const countries = new Map<string, Alias[]>();
  for (const code of letters.flatMap((first) => letters.map((second) => first + second))) {
    const aliases = namers.flatMap(({ language, names }): Alias[] => {
      const text = names.of(code);
      return text ? [{ text, kind: "name", doubtful: false, language }] : [];
    });
    if (aliases[0]) countries.set(nameKey(aliases[0].text), aliases);
  }
  return countries;
}

function nationOf(aliases: Alias[], adjectives: string[] = []): KnownTeam {
  const name = aliases[0]?.text ?? "";
  return { name, country: nameKey(name), national: true, rank: NATION_RANK, aliases, adjectives };
}

function readNations(): KnownTeam[] {
  const unlisted = translatedCountries();
  const listed = rowsOf(nationTable).map(([name, spellings, nicknames, adjectives = ""]) => {
    const names = aliasesOf(`${name}, ${spellings}`, "name");
    const translations = names.flatMap(({ text }) => {
      const aliases = unlisted.get(nameKey(text)) ?? [];
      unlisted.delete(nameKey(text));
      return aliases;
    });
    return nationOf(
      [...names, ...translations, ...aliasesOf(nicknames, "nickname")],
      keysOf(adjectives),
    );
  });
  return [...listed, ...[...unlisted.values()].map((aliases) => nationOf(aliases))];
}

const nations = readNations();
const nationsByName = new Map(
  nations
    .toReversed()
    .flatMap((nation) =>
      nation.aliases
        .filter(({ kind }) => kind === "name")
        .map(({ text }) => [nameKey(text), nation] as const),
    ),
);

/** One key for a country's spellings: "Türkiye" and "Turkey", "USA" and "United States". */
export function countryKey(country: string | null): string {
  const key = nameKey(country ?? "");
  return nationsByName.get(key)?.country ?? key;
}

const clubs = Object.entries({
  ...britishClubs,
  ...iberianClubs,
  ...westernEuropeanClubs,
  ...widerEuropeanClubs,
  ...americanClubs,
  ...gulfClubs,
}).flatMap(([country, table]) =>
  rowsOf(table).map(([rank, names, nicknames]): KnownTeam => {
    const aliases = [...aliasesOf(names, "name"), ...aliasesOf(nicknames, "nickname")];
    const name = aliases[0]?.text ?? "";
    return {
      name,
      country: countryKey(country),
      national: false,
      rank: Number(rank),
      aliases,
      adjectives: [],
    };
  }),
);

export const knownTeams: readonly KnownTeam[] = [...clubs, ...nations];

/** Words that say what kind of body a club is, and that the press leaves out. */
export const clubAffixes = wordSet(`
  fc cf sc ac afc as ss ssc ssd us usd asd acd acr uc cd ud sd rc rcd ad ca cs ec se sl gd cp es sm
  sv vfb vfl tsv tsg spvgg fsv ssv bsc bk if ff fk sk nk hnk kv kvc krc kaa rsc ksc fcv sbv vv cfc
  calcio club clube futebol football futbol balompie esporte foot`);

/** "Cagliari Calcio" and "FC Cagliari 1920" both give the words of "Cagliari". */
export function coreKeys(name: string): string[] {
  return keysOf(name).filter((key) => !clubAffixes.has(key) && !/^\d/.test(key));
}

const clubsByName = new Map<string, KnownTeam[]>();
const clubsByCore = new Map<string, KnownTeam[]>();
for (const club of clubs) {
  for (const { text, kind, doubtful } of club.aliases) {
    if (kind !== "name") continue;
    if (!doubtful) addTo(clubsByCore, coreKeys(text).join(""), club);
    addTo(clubsByName, nameKey(text), club);
  }
}

// Clubs that play across the border.
const leagueCountries: Record<string, string> = { monaco: "france", wales: "england" };

export function knownTeamFor(team: Omit<CatalogTeam, "id">): KnownTeam | undefined {
  if (team.national) return nationsByName.get(nameKey(team.name));
  const country = countryKey(team.country);
  return [
    ...(clubsByName.get(nameKey(team.name)) ?? []),
    ...(clubsByCore.get(coreKeys(team.name).join("")) ?? []),
  ].find((club) => !country || [country, leagueCountries[country]].includes(club.country));
}

const homeCountries: Record<Language, ReadonlySet<string>> = {
  en: wordSet("england scotland wales unitedstates"),
  es: wordSet(
    "spain argentina uruguay paraguay chile colombia ecuador peru bolivia venezuela mexico",
  ),
  pt: wordSet("portugal brazil"),
  fr: wordSet("france monaco belgium"),
};

export function speaks(country: string, language: Language): boolean {
  return homeCountries[language].has(country);
}
