import { found } from "../lookup";
import { type Club, readClubs } from "./club";
import { GUEST_CLUBS, NATIONS } from "./guests";
import { LEAGUES } from "./leagues";

const YOUTH_ID_BASE = 900_000;

const seniorClubs = [
  ...LEAGUES.flatMap(({ clubs }) => clubs),
  ...Object.entries(GUEST_CLUBS).flatMap(([country, table]) => readClubs(table, country)),
];

const named = (names: string): Club[] =>
  names.split(/,\s+/).map((name) => found(seniorClubs.find((club) => club.pressName === name)));

// In a league phase the first eighteen play the last eighteen, so compatriots share a half.
export const CHAMPIONS_LEAGUE_CLUBS = named(`Arsenal, Liverpool, Manchester City, Chelsea,
  Manchester United, Bayern, Borussia Dortmund, Bayer Leverkusen, RB Leipzig, Benfica, FC Porto,
  Sporting CP, PSV, Ajax, Galatasaray, Celtic, Bodø/Glimt, Slavia Praha, Real Madrid, Barcelona,
  Atlético Madrid, Villarreal, Athletic Club, Inter, Juventus, Napoli, AC Milan, PSG, Marseille,
  Monaco, Club Brugge, Union St. Gilloise, Olympiakos, Shakhtar Donetsk, FC Copenhagen,
  Red Bull Salzburg`);

export const EUROPA_LEAGUE_CLUBS = named(`Tottenham, Newcastle, Aston Villa, Stuttgart,
  Eintracht Frankfurt, Freiburg, Braga, Feyenoord, AZ Alkmaar, Fenerbahçe, Beşiktaş, Rangers,
  FC Midtjylland, Malmö FF, Young Boys, Plzeň, Sturm Graz, Dinamo Zagreb, Real Betis,
  Real Sociedad, Celta, Roma, Lazio, Atalanta, Bologna, Lyon, Lille, Lens, Nice, Anderlecht, Genk,
  PAOK, Panathinaikos, AEK Athens, Dynamo Kyiv, FK Crvena Zvezda`);

/** In groups of four. */
export const SUDAMERICANA_CLUBS = named(`São Paulo, Millonarios, Palestino, Boston River,
  Atlético-MG, Huracán, Cienciano, Caracas FC, Grêmio, San Lorenzo, Aucas, Always Ready,
  Santos, Tigre, Once Caldas, Club Guaraní, Vasco da Gama, Independiente del Valle, FBC Melgar,
  Danubio, Botafogo, Defensa y Justicia, Junior, Unión Española, Racing Club, LDU de Quito,
  Alianza Lima, Bolívar, Lanús, América de Cali, Universidad de Chile, Cerro Porteño`);

export const YOUTH_TEAMS: Club[] = CHAMPIONS_LEAGUE_CLUBS.map((club) => ({
  ...club,
  id: YOUTH_ID_BASE + club.id,
  name: `${club.pressName} U19`,
  venue: `${club.pressName} Academy`,
  youth: true,
}));

export const NATIONAL_TEAMS: Club[] = readClubs(NATIONS, "").map((team) => ({
  ...team,
  country: team.name,
  national: true,
}));

export const CLUBS = new Map(
  [...seniorClubs, ...YOUTH_TEAMS, ...NATIONAL_TEAMS].map((club) => [club.id, club]),
);
