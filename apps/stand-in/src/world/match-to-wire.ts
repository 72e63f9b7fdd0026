import { MINUTE } from "../time";
import {
  type WireEvent,
  type WireFixture,
  type WireFullFixture,
  type WireGoals,
  type WireLeagueLink,
  type WireLineup,
  type WireLineupPlace,
  type WirePerson,
  type WireTeamLink,
  wireTime,
} from "../wire/provider-format";
import { statusName } from "../wire/statuses";
import {
  type Competition,
  type Lineup,
  type Match,
  type MatchEvent,
  otherSide,
  type Participant,
  type PlayerFigures,
  type Score,
  type Side,
  SIDES,
  type Team,
  type World,
} from "./model";

const POSITION_LETTERS = { Goalkeeper: "G", Defender: "D", Midfielder: "M", Attacker: "F" };

export const teamLink = (world: World, { id, name }: Team): WireTeamLink => ({
  id,
  name,
  logo: world.imageUrl("teams", id),
});

export function leagueLink(world: World, league: Competition, season: number): WireLeagueLink {
  const { id, name, country } = league;
  return { id, name, country, logo: world.imageUrl("leagues", id), flag: null, season };
}

export const person = (participant?: Participant | null): WirePerson => ({
  id: participant?.id ?? null,
  name: participant?.name ?? null,
});

const goalsOf = (score?: Score | null): WireGoals => score ?? { home: null, away: null };

const positionLetter = ({ position }: Participant): string | null =>
  position ? POSITION_LETTERS[position] : null;

function isAhead(match: Match, side: Side): boolean | null {
  const score = match.penalty ?? match.goals;
  return !score || score.home === score.away ? null : score[side] > score[otherSide(side)];
}

export function wireFixture(world: World, match: Match): WireFixture {
  const { id, kickoff, home, away, status } = match;
  const minute = match.minute ?? null;
  const timestamp = Math.floor(kickoff / 1000);
  return {
    fixture: {
      id,
      referee: match.referee ?? null,
      timezone: "UTC",
      date: wireTime(kickoff),
      timestamp,
      periods: {
        first: minute === null ? null : timestamp,
        second: minute !== null && minute > 45 ? timestamp + (60 * MINUTE) / 1000 : null,
      },
      venue: { id: null, name: home.venue ?? null, city: home.city ?? null },
      status: {
        long: statusName(status),
        short: status,
        elapsed: minute,
        extra: match.addedMinute ?? null,
      },
    },
    league: { ...leagueLink(world, match.competition, match.season), round: match.round },
    teams: {
      home: { ...teamLink(world, home), winner: isAhead(match, "home") },
      away: { ...teamLink(world, away), winner: isAhead(match, "away") },
    },
    goals: goalsOf(match.goals),
    score: {
      halftime: goalsOf(match.halftime),
      fulltime: goalsOf(match.fulltime),
      extratime: goalsOf(match.extratime),
      penalty: goalsOf(match.penalty),
    },
  };
}

function wireEvent(event: MatchEvent, team: WireTeamLink): WireEvent {
  return {
    time: { elapsed: event.minute, extra: event.addedMinute ?? null },
    team,
    player: person(event.player),
    assist: person(event.assist),
    type: event.type,
    detail: event.detail,
    comments: event.comments ?? null,
  };
}

function place(player: Participant, grid: string | null): WireLineupPlace {
  const number = player.number ?? null;
  return { player: { ...person(player), number, pos: positionLetter(player), grid } };
}

function wireLineup(world: World, team: Team, lineup: Lineup): WireLineup {
  const [primary, number] = team.colors ?? [];
  const colors = team.colors && {
    player: { primary, number, border: primary },
    goalkeeper: { primary: "f4d03f", number: "111111", border: "f4d03f" },
  };
  return {
    team: { ...teamLink(world, team), colors: colors ?? null },
    coach: { id: team.coach ? team.id : null, name: team.coach ?? null, photo: null },
    formation: lineup.formation,
    startXI: lineup.starters.map(({ player, grid }) => place(player, grid)),
    substitutes: lineup.substitutes.map((player) => place(player, null)),
  };
}

function wireFigures(figures: PlayerFigures): object {
  return {
    games: {
      minutes: figures.minutes,
      number: figures.player.number ?? null,
      position: positionLetter(figures.player),
      rating: figures.rating?.toFixed(1) ?? null,
      captain: figures.captain ?? false,
      substitute: figures.substitute ?? false,
    },
    shots: { total: figures.shots || null, on: figures.shotsOnTarget || null },
    goals: {
      total: figures.goals || null,
      assists: figures.assists ?? 0,
      conceded: figures.conceded ?? null,
      saves: figures.saves ?? null,
    },
    passes: {
      total: figures.passes ?? null,
      key: figures.keyPasses || null,
      accuracy: figures.passesAccurate?.toString() ?? null,
    },
    tackles: {
      total: figures.tackles || null,
      blocks: figures.blocks || null,
      interceptions: figures.interceptions || null,
    },
    duels: { total: figures.duels || null, won: figures.duelsWon || null },
    dribbles: { attempts: figures.dribbles || null, success: figures.dribblesWon || null },
    fouls: { drawn: figures.foulsDrawn || null, committed: figures.foulsCommitted || null },
    cards: { yellow: figures.yellowCards ?? 0, red: figures.redCards ?? 0 },
  };
}

export function wireFullFixture(world: World, match: Match): WireFullFixture {
  const { events, lineups, statistics, figures } = world.details(match);
  const links = { home: teamLink(world, match.home), away: teamLink(world, match.away) };
  const perSide = <Part, Wire>(
    parts: Partial<Record<Side, Part>>,
    write: (part: Part, side: Side) => Wire,
  ): Wire[] => SIDES.flatMap((side) => (parts[side] ? [write(parts[side], side)] : []));
  return {
    ...wireFixture(world, match),
    events: events.map((event) => wireEvent(event, links[event.side])),
    lineups: perSide(lineups, (lineup, side) => wireLineup(world, match[side], lineup)),
    statistics: perSide(statistics, (values, side) => ({
      team: links[side],
      statistics: Object.entries(values).map(([type, value]) => ({ type, value })),
    })),
    players: perSide(figures, (rows, side) => ({
      team: links[side],
      players: rows.map((row) => {
        const id = row.player.id ?? 0;
        const player = { id, name: row.player.name, photo: world.imageUrl("players", id) };
        return { player, statistics: [wireFigures(row)] };
      }),
    })),
  };
}
