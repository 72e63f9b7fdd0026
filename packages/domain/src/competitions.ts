import type { Locale } from "./languages";

export interface SupportedCompetition {
  /** The provider's id. */
  id: string;
  name: string;
  country: string;
  type: "league" | "cup";
}

/** In the order that lists show them, after the reader's home league. */
export const supportedCompetitions = [
  { id: "2", name: "UEFA Champions League", country: "Europe", type: "cup" },
  { id: "39", name: "Premier League", country: "England", type: "league" },
  { id: "140", name: "LaLiga", country: "Spain", type: "league" },
  { id: "135", name: "Serie A", country: "Italy", type: "league" },
  { id: "78", name: "Bundesliga", country: "Germany", type: "league" },
  { id: "61", name: "Ligue 1", country: "France", type: "league" },
  { id: "3", name: "UEFA Europa League", country: "Europe", type: "cup" },
  { id: "94", name: "Primeira Liga", country: "Portugal", type: "league" },
  { id: "71", name: "Brasileiro Serie A", country: "Brazil", type: "league" },
  { id: "128", name: "Superliga", country: "Argentina", type: "league" },
  { id: "11", name: "Copa Sudamericana", country: "South America", type: "cup" },
  { id: "88", name: "Eredivisie", country: "Netherlands", type: "league" },
  { id: "144", name: "First Division A", country: "Belgium", type: "league" },
  { id: "203", name: "Süper Lig", country: "Turkey", type: "league" },
  { id: "197", name: "Super League 1", country: "Greece", type: "league" },
  { id: "235", name: "Premier League", country: "Russia", type: "league" },
  { id: "333", name: "Premier League", country: "Ukraine", type: "league" },
  { id: "5", name: "UEFA Nations League", country: "Europe", type: "cup" },
  { id: "531", name: "UEFA Super Cup", country: "Europe", type: "cup" },
  { id: "14", name: "UEFA Youth League", country: "Europe", type: "cup" },
] as const satisfies readonly SupportedCompetition[];

export type CompetitionId = (typeof supportedCompetitions)[number]["id"];

/** The league that a reader most likely came for. */
export const homeLeagues: Record<Locale, CompetitionId> = {
  en: "39",
  es: "140",
  "es-419": "128",
  pt: "71",
  "pt-PT": "94",
  fr: "61",
};

const regionalCompetitions: Partial<Record<string, CompetitionId[]>> = {
  AR: ["128", "11"],
  BE: ["144"],
  BR: ["71", "11"],
  DE: ["78"],
  ES: ["140"],
  FR: ["61"],
  GB: ["39"],
  GR: ["197"],
  IT: ["135"],
  NL: ["88"],
  PT: ["94"],
  RU: ["235"],
  TR: ["203"],
  UA: ["333"],
};

export interface Allegiance {
  followed: { competitionIds: string[] }[];
  /** The device's country, such as BR. */
  region: string | null;
}

/** Followed teams' leagues and cups, then those of the reader's language and country, then the rest. */
export function competitionsFor(locale: Locale, fan?: Allegiance): SupportedCompetition[] {
  const played = new Set(fan?.followed.flatMap(({ competitionIds }) => competitionIds));
  const followed = (wanted: SupportedCompetition["type"]): string[] =>
    supportedCompetitions
      .filter(({ id, type }) => type === wanted && played.has(id))
      .map(({ id }) => id);
  const regional = regionalCompetitions[fan?.region ?? ""] ?? [];
  // English is read everywhere, so it says less about home than the device's country does.
  const home = locale === "en" ? [...regional, homeLeagues.en] : [homeLeagues[locale], ...regional];
  const order = [
    ...followed("league"),
    ...followed("cup"),
    ...home,
    ...supportedCompetitions.map(({ id }) => id),
  ];
  return [...supportedCompetitions].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id));
}
