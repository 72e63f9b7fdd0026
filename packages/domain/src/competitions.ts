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

export function competitionsFor(locale: Locale): SupportedCompetition[] {
  const isHome = ({ id }: SupportedCompetition): number => Number(id === homeLeagues[locale]);
  return [...supportedCompetitions].sort((a, b) => isHome(b) - isHome(a));
}
