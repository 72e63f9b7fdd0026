import type { Competition } from "./model";

const league = (id: number, name: string, country: string, countryCode: string): Competition => ({
  id,
  name,
  type: "League",
  country,
  countryCode,
});

const cup = (id: number, name: string): Competition => ({
  id,
  name,
  type: "Cup",
  country: "World",
  countryCode: null,
});

/** The twenty competitions, under the provider's ids and names. */
export const COMPETITIONS: Competition[] = [
  cup(2, "UEFA Champions League"),
  league(140, "La Liga", "Spain", "ES"),
  league(39, "Premier League", "England", "GB-ENG"),
  league(135, "Serie A", "Italy", "IT"),
  league(61, "Ligue 1", "France", "FR"),
  league(78, "Bundesliga", "Germany", "DE"),
  league(88, "Eredivisie", "Netherlands", "NL"),
  league(144, "Jupiler Pro League", "Belgium", "BE"),
  league(203, "Süper Lig", "Turkey", "TR"),
  league(197, "Super League 1", "Greece", "GR"),
  league(235, "Premier League", "Russia", "RU"),
  league(333, "Premier League", "Ukraine", "UA"),
  league(94, "Primeira Liga", "Portugal", "PT"),
  cup(531, "UEFA Super Cup"),
  cup(3, "UEFA Europa League"),
  { ...cup(14, "UEFA Youth League"), type: "League" },
  cup(5, "UEFA Nations League"),
  league(128, "Liga Profesional Argentina", "Argentina", "AR"),
  league(71, "Serie A", "Brazil", "BR"),
  cup(11, "CONMEBOL Sudamericana"),
];

export function competitionById(id: number): Competition {
  return COMPETITIONS.find((competition) => competition.id === id) ?? cup(id, `Cup ${id}`);
}
