import { DAY } from "../time";
import {
  type FixtureScope,
  type ProviderData,
  wireDay,
  type WireFixture,
  type WireFullFixture,
  type WireInjury,
  type WireLeague,
  type WirePlayer,
  type WireSquad,
  type WireStandings,
  type WireTeam,
  wireTime,
  type WireTransfers,
} from "../wire/provider-format";
import { isFinished, statusName } from "../wire/statuses";
import { COMPETITIONS } from "../world/competitions";
import { kickoffOf, localDay } from "./match-day";
import type { RecordedFixture, Recordings } from "./recordings";

const NO_GOALS = { home: null, away: null };
const NATIONS_LEAGUE = 5;

function moved(match: RecordedFixture, shift: number): RecordedFixture {
  const kickoff = kickoffOf(match) + shift;
  const { first, second } = match.fixture.periods;
  const periods = { first: first && first + shift / 1000, second: second && second + shift / 1000 };
  const time = { timezone: "UTC", date: wireTime(kickoff), timestamp: kickoff / 1000, periods };
  return { ...match, fixture: { ...match.fixture, ...time } };
}

/** A result that now lies in the future is withheld, so that the match can be predicted. */
function unplayed({ fixture, league, teams }: RecordedFixture): RecordedFixture {
  const status = { long: statusName("NS"), short: "NS", elapsed: null };
  return {
    fixture: { ...fixture, status, periods: { first: null, second: null } },
    league,
    teams: { home: { ...teams.home, winner: null }, away: { ...teams.away, winner: null } },
    goals: NO_GOALS,
    score: { halftime: NO_GOALS, fulltime: NO_GOALS, extratime: NO_GOALS, penalty: NO_GOALS },
  };
}

export interface Timeline {
  /** Added to every recorded kickoff. */
  shift: number;
  today: number;
}

export class ReplayData implements ProviderData {
  private readonly matches: Map<number, RecordedFixture>;

  constructor(
    private readonly recordings: Recordings,
    matches: RecordedFixture[],
    private readonly timeline: Timeline,
  ) {
    const shifted = matches.map((match) => moved(match, timeline.shift));
    this.matches = new Map(
      shifted.map((match) => {
        const isLater = localDay(kickoffOf(match)) > timeline.today;
        const isWithheld = isLater && isFinished(match.fixture.status.short);
        return [match.fixture.id, isWithheld ? unplayed(match) : match];
      }),
    );
  }

  leagues(): WireLeague[] {
    const recorded = this.recordings("leagues").flatMap(({ response }) => response);
    return COMPETITIONS.map(({ id, name, type, country, countryCode }) => {
      const logo = `https://media.api-sports.io/football/leagues/${id}.png`;
      const entry = recorded.find(({ league }) => league.id === id);
      const seasons = this.seasonsOf(id, entry?.seasons[0]?.coverage ?? {});
      return {
        league: { id, name, type, logo },
        country: { name: country, code: countryCode, flag: null },
        seasons: [],
        ...entry,
        ...(seasons.length > 0 && { seasons }),
      };
    });
  }

  fixtures({ league }: FixtureScope): WireFixture[] {
    return [...this.matches.values()]
      .filter((match) => match.league.id === (league ?? match.league.id))
      .map(({ fixture, league, teams, goals, score }) => ({
        fixture,
        league,
        teams,
        goals,
        score,
      }));
  }

  fullFixture(id: number): WireFullFixture | undefined {
    const match = this.matches.get(id);
    return match && { events: [], lineups: [], statistics: [], players: [], ...match };
  }

  standings(id: number, season: number): WireStandings | undefined {
    return this.recordings("standings")
      .flatMap(({ response }) => response)
      .find(({ league }) => league.id === id && league.season === season);
  }

  teams(league: number, season: number): WireTeam[] {
    const recorded = this.recordings("teams").flatMap(({ response }) => response);
    const entrants = this.fixtures({ league })
      .filter((match) => match.league.season === season)
      .flatMap(({ teams }) => [teams.home, teams.away]);
    return [...new Map(entrants.map((team) => [team.id, team])).values()].map(
      ({ id, name, logo }) =>
        recorded.find(({ team }) => team.id === id) ?? {
          team: { id, name, logo, code: null, country: null, national: league === NATIONS_LEAGUE },
          venue: { id: null, name: null, city: null },
        },
    );
  }

  squad(id: number): WireSquad | undefined {
    return this.recordings("players/squads")
      .flatMap(({ response }) => response)
      .find(({ team }) => team.id === id);
  }

  players(id: number): WirePlayer[] {
    return this.recordings("players")
      .flatMap(({ response }) => response)
      .filter(({ statistics }) => statistics.some(({ team }) => team.id === id));
  }

  injuries(id: number): WireInjury[] {
    const match = this.matches.get(id);
    if (!match) return [];
    const { timezone, date, timestamp } = match.fixture;
    return this.recordings("injuries")
      .flatMap(({ response }) => response.filter(({ fixture }) => fixture.id === id))
      .map((injury) => ({ ...injury, fixture: { id, timezone, date, timestamp } }));
  }

  transfers(team: number): WireTransfers[] {
    return this.recordings("transfers")
      .flatMap(({ response }) => response)
      .filter(({ transfers }) =>
        transfers.some(({ teams }) => [teams.in.id, teams.out.id].includes(team)),
      );
  }

  /** The recorded seasons. The current one is that with the match nearest to today. */
  private seasonsOf(league: number, coverage: object): WireLeague["seasons"] {
    const matches = this.fixtures({ league });
    const distance = (match: WireFixture): number =>
      Math.abs(kickoffOf(match) - this.timeline.today - DAY / 2);
    const current = matches.toSorted((a, b) => distance(a) - distance(b))[0]?.league.season;
    const years = [...new Set(matches.map((match) => match.league.season))].sort((a, b) => a - b);
    return years.map((year) => {
      const kickoffs = matches.filter((match) => match.league.season === year).map(kickoffOf);
      const [start, end] = [wireDay(Math.min(...kickoffs)), wireDay(Math.max(...kickoffs))];
      return { year, start, end, current: year === current, coverage };
    });
  }
}
