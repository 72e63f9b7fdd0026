import { competitionById } from "../../world/competitions";
import type { Competition } from "../../world/model";
import { type Club, readClubs } from "./club";
import * as east from "./eastern-leagues";
import * as south from "./south-american-leagues";
import * as west from "./western-leagues";

export interface League {
  competition: Competition;
  clubs: Club[];
  rounds: number;
  /** Whether its round falls due in the first or the last two days of a cycle. */
  half: 0 | 1;
  /** The UTC hour around which it likes to kick off. */
  hour: number;
  /** How many places lead to the continent's first cup. */
  topPlaces: number;
}

type Habits = Pick<League, "half" | "hour" | "topPlaces"> & { rounds?: number };

function league(id: number, table: string, habits: Habits): League {
  const competition = competitionById(id);
  const clubs = readClubs(table, competition.country);
  return { competition, clubs, rounds: 2 * (clubs.length - 1), ...habits };
}

/** A round of them all has 130 matches, just over the 128 kickoff slots of a cycle. */
export const LEAGUES: League[] = [
  league(39, west.ENGLAND, { half: 1, hour: 16, topPlaces: 4 }),
  league(140, west.SPAIN, { half: 1, hour: 18, topPlaces: 4 }),
  league(78, west.GERMANY, { half: 1, hour: 15, topPlaces: 4 }),
  league(94, west.PORTUGAL, { half: 1, hour: 19, topPlaces: 2 }),
  league(71, south.BRAZIL, { half: 1, hour: 0, topPlaces: 5 }),
  league(203, east.TURKEY, { half: 1, hour: 9, topPlaces: 2 }),
  league(235, east.RUSSIA, { half: 1, hour: 6, topPlaces: 0 }),
  league(135, west.ITALY, { half: 0, hour: 18, topPlaces: 4 }),
  league(61, west.FRANCE, { half: 0, hour: 18, topPlaces: 3 }),
  league(88, west.NETHERLANDS, { half: 0, hour: 15, topPlaces: 2 }),
  league(144, west.BELGIUM, { half: 0, hour: 13, topPlaces: 2 }),
  league(128, south.ARGENTINA, { half: 0, hour: 0, topPlaces: 4, rounds: 27 }),
  league(197, east.GREECE, { half: 0, hour: 9, topPlaces: 1 }),
  league(333, east.UKRAINE, { half: 0, hour: 7, topPlaces: 1 }),
];

export const isSouthAmerican = ({ id }: Competition): boolean => [71, 128, 11].includes(id);
