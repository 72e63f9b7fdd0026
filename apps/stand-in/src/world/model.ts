import type { FixtureScope } from "../wire/provider-format";

export type Side = "home" | "away";
export type Score = Record<Side, number>;
export type Position = "Goalkeeper" | "Defender" | "Midfielder" | "Attacker";

export const SIDES = ["home", "away"] as const;
export const otherSide = (side: Side): Side => (side === "home" ? "away" : "home");

export interface Competition {
  id: number;
  name: string;
  type: "League" | "Cup";
  country: string;
  countryCode: string | null;
}

export interface Season {
  year: number;
  start: number;
  end: number;
  current: boolean;
}

export interface Team {
  id: number;
  name: string;
  code?: string | null;
  country?: string;
  national?: boolean;
  venue?: string;
  city?: string;
  coach?: string;
  /** Shirt and number, as six hexadecimal digits each. */
  colors?: readonly [string, string];
}

export interface Player {
  id: number;
  firstname: string;
  lastname: string;
  /** The short form in squads and events, such as "M. Neuer". */
  name: string;
  number: number | null;
  position: Position;
  nationality: string;
  birthDate: string;
}

/** Anyone named in a match: a squad's player, or one whom the provider has not identified. */
export interface Participant {
  id: number | null;
  name: string | null;
  number?: number | null;
  position?: Position;
}

export interface Match {
  id: number;
  competition: Competition;
  season: number;
  round: string;
  kickoff: number;
  home: Team;
  away: Team;
  /** The provider's short code, such as NS, 1H or FT. */
  status: string;
  minute?: number | null;
  addedMinute?: number | null;
  goals?: Score | null;
  halftime?: Score | null;
  fulltime?: Score | null;
  extratime?: Score | null;
  penalty?: Score | null;
  referee?: string;
}

export interface MatchEvent {
  side: Side;
  minute: number | null;
  addedMinute?: number | null;
  type: "Goal" | "Card" | "subst" | "Var";
  detail: string | null;
  /** In a substitution, the one who leaves. */
  player?: Participant | null;
  /** In a substitution, the one who comes on. */
  assist?: Participant | null;
  comments?: string | null;
}

export interface Lineup {
  formation: string | null;
  starters: { player: Participant; grid: string | null }[];
  substitutes: Participant[];
}

export interface PlayerFigures {
  player: Participant;
  minutes: number | null;
  rating?: number | null;
  captain?: boolean;
  substitute?: boolean;
  goals?: number;
  assists?: number;
  saves?: number;
  shots?: number;
  shotsOnTarget?: number;
  passes?: number;
  passesAccurate?: number;
  keyPasses?: number;
  dribbles?: number;
  dribblesWon?: number;
  duels?: number;
  duelsWon?: number;
  tackles?: number;
  interceptions?: number;
  blocks?: number;
  foulsDrawn?: number;
  foulsCommitted?: number;
  conceded?: number;
  yellowCards?: number;
  redCards?: number;
}

/** Keyed by the provider's names, such as "Ball Possession". */
export type TeamStatistics = Record<string, number | string | null>;

export interface MatchDetails {
  events: MatchEvent[];
  lineups: Partial<Record<Side, Lineup>>;
  statistics: Partial<Record<Side, TeamStatistics>>;
  figures: Partial<Record<Side, PlayerFigures[]>>;
}

export interface Absence {
  side: Side;
  player: Participant;
  type: "Missing Fixture" | "Questionable";
  reason: string;
}

export interface Tally {
  win: number;
  draw: number;
  lose: number;
  goalsFor: number;
  goalsAgainst: number;
}

export interface TableRow extends Tally {
  team: Team;
  points: number;
  /** Newest first, such as "WDL". */
  form?: string | null;
  description?: string | null;
  home?: Tally;
  away?: Tally;
}

export interface Table {
  group: string;
  rows: TableRow[];
}

export interface Transfer {
  player: Participant;
  from: Team;
  to: Team;
  date: number;
  /** Free text: a fee, "Loan", "Free" or "N/A". */
  type: string | null;
}

/** Football as the scripted and demo modes know it, before it is put in the provider's words. */
export interface World {
  competitions(): (Competition & { seasons: Season[] })[];
  matches(scope: FixtureScope): Match[];
  match(id: number): Match | undefined;
  details(match: Match): MatchDetails;
  absences(match: Match): Absence[];
  tables(competition: number, season: number): Table[];
  entrants(competition: number, season: number): Team[];
  team(id: number): Team | undefined;
  squad(team: Team): Player[];
  transfers(): Transfer[];
  imageUrl(kind: "teams" | "players" | "leagues", id: number): string;
}
