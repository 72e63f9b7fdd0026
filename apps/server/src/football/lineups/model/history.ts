import type { Position } from "@football/domain/api/catalog";

/** About one season. Older matches say nothing that the newer ones do not. */
export const HISTORY_LENGTH = 38;

export interface Appearance {
  position: Position | null;
  started: boolean;
  minutes: number;
  booked: boolean;
  sentOff: boolean;
}

/** What was known before kickoff about who could play. */
export interface Availability {
  asOf: number;
  /** Null where the club's current squad is not known. */
  squad: ReadonlySet<string> | null;
  /** Each flagged player's chance of being fit, from 0 to 1. */
  chances: ReadonlyMap<string, number>;
}

export interface Fixture {
  kickoff: number;
  /** A ban holds only in its own competition. Null where an earlier match may serve it. */
  competitionId: string | null;
  home: boolean;
  availability: Availability | null;
}

export interface PastMatch extends Fixture {
  competitionId: string;
  goalsFor: number;
  goalsAgainst: number;
  /** By player id. Some sources leave out the unused substitutes. */
  appearances: ReadonlyMap<string, Appearance>;
}

/** One team's matches before the fixture, newest first. */
export type History = readonly PastMatch[];
