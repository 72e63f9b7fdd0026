import type { TaggingCatalog } from "../src/press/tagging/types";

const clubs = [
  ["united", "Manchester United", "England"],
  ["arsenal", "Arsenal", "England"],
  ["eastmere", "Eastmere Rovers", "England"],
  ["bayern", "Bayern München", "Germany"],
  ["barcelona", "Barcelona", "Spain"],
  ["gijon", "Sporting Gijon", "Spain"],
  ["inter", "Inter", "Italy"],
  ["nice", "Nice", "France"],
  ["sporting", "Sporting CP", "Portugal"],
  ["benfica", "Benfica", "Portugal"],
  ["porto", "FC Porto", "Portugal"],
  ["mineiro", "Atletico-MG", "Brazil"],
  ["internacional", "Internacional", "Brazil"],
] as const;

const nations = ["Germany", "Portugal"];

const players = [
  ["neuer", "M. Neuer", "Manuel Peter Neuer", "bayern", "Germany"],
  ["odegaard", "M. Ødegaard", "Martin Ødegaard", "arsenal", "Norway"],
  ["lautaro", "Lautaro Martínez", "Lautaro Javier Martínez", "inter", "Argentina"],
  ["lisandro", "L. Martínez", "Lisandro Martínez", "united", "Argentina"],
  ["jonas", "J. Kirchhorst", "Jonas Kirchhorst", "eastmere", "Germany"],
  ["emil", "E. Kirchhorst", "Emil Kirchhorst", "bayern", "Germany"],
] as const;

/** Spelled as the provider spells, with names that are easily confused and a few invented ones. */
export const catalog: TaggingCatalog = {
  teams: [
    ...clubs.map(([id, name, country]) => ({ id, name, country, national: false })),
    ...nations.map((name) => ({ id: name.toLowerCase(), name, country: name, national: true })),
  ],
  players: players.map(([id, name, fullName, teamId, nationality]) => ({
    id,
    name,
    fullName,
    teamId,
    nationality,
  })),
};
