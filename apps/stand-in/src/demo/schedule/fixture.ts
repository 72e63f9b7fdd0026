import { COMPETITIONS } from "../../world/competitions";
import type { Competition, Score } from "../../world/model";
import type { Club } from "../clubs/club";

export interface Pairing {
  home: Club;
  away: Club;
}

export interface Slot {
  kickoff: number;
  /** The date on which it was meant to be played. */
  postponedFrom?: number;
  cancelled?: boolean;
  /** A time at which the home side is sure to score. */
  sureGoalAt?: number;
}

/** A match as planned, whatever the time now. */
export interface Fixture extends Pairing, Slot {
  id: number;
  competition: Competition;
  edition: number;
  round: string;
  /** The table it counts for. */
  group?: string;
  /** When both teams are known, for a knockout tie. */
  drawnAt?: number;
  /** In a match that needs a winner, the goals that each side brings from any first leg. */
  carried?: Score;
}

const ID_BASE = 6_000_000;
const IDS_PER_SEASON = 1000;

export function fixtureId(competition: Competition, edition: number, ordinal: number): number {
  const season = edition * COMPETITIONS.length + COMPETITIONS.indexOf(competition);
  return ID_BASE + season * IDS_PER_SEASON + ordinal;
}

export const editionOfFixture = (id: number): number =>
  Math.floor((id - ID_BASE) / IDS_PER_SEASON / COMPETITIONS.length);

export const competitionOfFixture = (id: number): Competition | undefined =>
  COMPETITIONS.at(Math.floor((id - ID_BASE) / IDS_PER_SEASON) % COMPETITIONS.length);
