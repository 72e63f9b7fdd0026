/** API-Football v3's reply shapes, as far as the stand-in reads or writes them. */

export interface WireGoals {
  home: number | null;
  away: number | null;
}

export interface WireTeamLink {
  id: number;
  name: string;
  logo: string;
}

export interface WirePerson {
  id: number | null;
  name: string | null;
}

export interface WireLeagueLink {
  id: number;
  name: string;
  country: string;
  logo: string;
  flag: string | null;
  season: number;
}

export interface WireLeague {
  league: { id: number; name: string; type: string; logo: string };
  country: { name: string; code: string | null; flag: string | null };
  seasons: { year: number; start: string; end: string; current: boolean; coverage: object }[];
}

export interface WireFixture {
  fixture: {
    id: number;
    referee: string | null;
    timezone: string;
    date: string;
    timestamp: number;
    periods: { first: number | null; second: number | null };
    venue: { id: number | null; name: string | null; city: string | null };
    status: { long: string; short: string; elapsed: number | null; extra?: number | null };
  };
  league: WireLeagueLink & { round: string };
  teams: Record<"home" | "away", WireTeamLink & { winner: boolean | null }>;
  goals: WireGoals;
  score: Record<"halftime" | "fulltime" | "extratime" | "penalty", WireGoals>;
}

export interface WireEvent {
  time: { elapsed: number | null; extra: number | null };
  team: WireTeamLink;
  player: WirePerson;
  assist: WirePerson;
  type: string;
  detail: string | null;
  comments: string | null;
}

export interface WireLineupPlace {
  player: WirePerson & { number: number | null; pos: string | null; grid: string | null };
}

export interface WireLineup {
  team: WireTeamLink & { colors: object | null };
  coach: WirePerson & { photo: string | null };
  formation: string | null;
  startXI: WireLineupPlace[];
  substitutes: WireLineupPlace[];
}

export interface WireFullFixture extends WireFixture {
  events: WireEvent[];
  lineups: WireLineup[];
  statistics: {
    team: WireTeamLink;
    statistics: { type: string; value: number | string | null }[];
  }[];
  players: {
    team: WireTeamLink;
    players: { player: WirePerson & { photo: string }; statistics: object[] }[];
  }[];
}

export interface WireStandings {
  league: WireLeagueLink & { standings: object[][] };
}

export interface WireTeam {
  team: WireTeamLink & { code: string | null; country: string | null; national: boolean };
  venue: { id: number | null; name: string | null; city: string | null };
}

export interface WireSquad {
  team: WireTeamLink;
  players: {
    id: number;
    name: string;
    age: number | null;
    number: number | null;
    position: string | null;
    photo: string;
  }[];
}

export interface WirePlayer {
  player: { id: number; name: string; firstname: string | null; lastname: string | null };
  statistics: { team: WireTeamLink }[];
}

export interface WireInjury {
  player: WirePerson & { photo: string; type: string; reason: string };
  team: WireTeamLink;
  fixture: { id: number; timezone: string; date: string; timestamp: number };
  league: WireLeagueLink;
}

export interface WireTransfers {
  player: WirePerson;
  update: string;
  transfers: { date: string; type: string | null; teams: Record<"in" | "out", WireTeamLink> }[];
}

/** Narrows a search for matches. A source may return more than asked; the endpoint filters. */
export interface FixtureScope {
  league?: number;
  season?: number;
  team?: number;
  opponent?: number;
  /** Kickoffs from this time, in epoch milliseconds. */
  from?: number;
  /** Kickoffs before this time. */
  until?: number;
  live?: boolean;
}

/** What a mode must know for the shared endpoints to answer. */
export interface ProviderData {
  leagues(): WireLeague[];
  fixtures(scope: FixtureScope): WireFixture[];
  fullFixture(id: number): WireFullFixture | undefined;
  standings(league: number, season: number): WireStandings | undefined;
  teams(league: number, season: number): WireTeam[];
  squad(team: number): WireSquad | undefined;
  players(team: number): WirePlayer[];
  injuries(fixture: number): WireInjury[];
  transfers(team: number): WireTransfers[];
}

export const wireTime = (time: number): string =>
  `${new Date(time).toISOString().slice(0, 19)}+00:00`;

export const wireDay = (time: number): string => new Date(time).toISOString().slice(0, 10);
