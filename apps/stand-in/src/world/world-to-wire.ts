import { type Clock, DAY, startOfDay } from "../time";
import {
  type ProviderData,
  wireDay,
  type WireInjury,
  type WireLeague,
  type WirePlayer,
  type WireSquad,
  type WireStandings,
  type WireTeam,
  wireTime,
  type WireTransfers,
} from "../wire/provider-format";
import { competitionById } from "./competitions";
import { leagueLink, person, teamLink, wireFixture, wireFullFixture } from "./match-to-wire";
import type { Player, Table, Tally, Team, World } from "./model";

const FULL_COVERAGE = {
  fixtures: { events: true, lineups: true, statistics_fixtures: true, statistics_players: true },
  standings: true,
  players: true,
  injuries: true,
  predictions: true,
};

function wireTally({ win, draw, lose, goalsFor, goalsAgainst }: Tally): object {
  const goals = { for: goalsFor, against: goalsAgainst };
  return { played: win + draw + lose, win, draw, lose, goals };
}

/** Tells a world in the provider's words. */
export class WorldData implements ProviderData {
  constructor(
    private readonly world: World,
    private readonly now: Clock,
  ) {}

  leagues(): WireLeague[] {
    return this.world.competitions().map(({ id, name, type, country, countryCode, seasons }) => ({
      league: { id, name, type, logo: this.world.imageUrl("leagues", id) },
      country: { name: country, code: countryCode, flag: null },
      seasons: seasons.map(({ year, start, end, current }) => ({
        year,
        start: wireDay(start),
        end: wireDay(end),
        current,
        coverage: FULL_COVERAGE,
      })),
    }));
  }

  fixtures: ProviderData["fixtures"] = (scope) =>
    this.world.matches(scope).map((match) => wireFixture(this.world, match));

  fullFixture: ProviderData["fullFixture"] = (id) => {
    const match = this.world.match(id);
    return match && wireFullFixture(this.world, match);
  };

  standings(league: number, season: number): WireStandings | undefined {
    const standings = this.world.tables(league, season).map((table) => this.tableRows(table));
    if (standings.length === 0) return undefined;
    return { league: { ...leagueLink(this.world, competitionById(league), season), standings } };
  }

  teams(league: number, season: number): WireTeam[] {
    return this.world.entrants(league, season).map((team) => ({
      team: {
        ...teamLink(this.world, team),
        code: team.code ?? null,
        country: team.country ?? null,
        national: team.national ?? false,
      },
      venue: { id: null, name: team.venue ?? null, city: team.city ?? null },
    }));
  }

  squad(id: number): WireSquad | undefined {
    const team = this.world.team(id);
    if (!team) return undefined;
    const players = this.world.squad(team).map((player) => ({
      id: player.id,
      name: player.name,
      age: this.ageOf(player),
      number: player.number,
      position: player.position,
      photo: this.world.imageUrl("players", player.id),
    }));
    return { team: teamLink(this.world, team), players };
  }

  players(id: number): WirePlayer[] {
    const team = this.world.team(id);
    return team ? this.world.squad(team).map((player) => this.profile(player, team)) : [];
  }

  injuries(id: number): WireInjury[] {
    const { world } = this;
    const match = world.match(id);
    if (!match) return [];
    const timestamp = Math.floor(match.kickoff / 1000);
    return world.absences(match).map(({ side, player, type, reason }) => ({
      player: { ...person(player), photo: world.imageUrl("players", player.id ?? 0), type, reason },
      team: teamLink(world, match[side]),
      fixture: { id, timezone: "UTC", date: wireTime(match.kickoff), timestamp },
      league: leagueLink(world, match.competition, match.season),
    }));
  }

  transfers(team: number): WireTransfers[] {
    const histories = new Map<number | null, WireTransfers>();
    for (const { player, from, to, date, type } of this.world.transfers()) {
      if (from.id !== team && to.id !== team) continue;
      const teams = { in: teamLink(this.world, to), out: teamLink(this.world, from) };
      const earlier = histories.get(player.id)?.transfers ?? [];
      const transfers = [{ date: wireDay(date), type, teams }, ...earlier];
      histories.set(player.id, { player: person(player), update: wireTime(date), transfers });
    }
    return [...histories.values()];
  }

  private ageOf({ birthDate }: Player): number {
    return Math.floor((this.now() - Date.parse(birthDate)) / (365.25 * DAY));
  }

  private profile(player: Player, team: Team): WirePlayer {
    const { id, name, firstname, lastname, nationality, number, position } = player;
    const profile = {
      id,
      name,
      firstname,
      lastname,
      age: this.ageOf(player),
      birth: { date: player.birthDate, place: null, country: nationality },
      nationality,
      injured: false,
      photo: this.world.imageUrl("players", id),
    };
    const season = { team: teamLink(this.world, team), games: { number, position } };
    return { player: profile, statistics: [season] };
  }

  private tableRows({ group, rows }: Table): object[] {
    return rows.map((row, index) => ({
      rank: index + 1,
      team: teamLink(this.world, row.team),
      points: row.points,
      goalsDiff: row.goalsFor - row.goalsAgainst,
      group,
      form: row.form ?? null,
      status: "same",
      description: row.description ?? null,
      all: wireTally(row),
      home: row.home && wireTally(row.home),
      away: row.away && wireTally(row.away),
      update: wireTime(startOfDay(this.now())),
    }));
  }
}
