import { COMPETITIONS } from "../../world/competitions";
import type { Competition } from "../../world/model";
import type { Club } from "../clubs/club";
import { isSouthAmerican, type League, LEAGUES } from "../clubs/leagues";
import type { Genesis } from "../dice";
import { found, memoize, range } from "../lookup";
import { Calendar } from "./calendar";
import { CupSchedule } from "./cup-schedule";
import {
  CHAMPIONS_LEAGUE,
  type Cup,
  CUPS,
  EUROPA_LEAGUE,
  STEPS_PER_CUP_SEASON,
  SUPER_CUP,
} from "./cups";
import type { Fixture } from "./fixture";
import { LeagueSchedule } from "./league-schedule";

export interface TablePlan {
  name: string;
  clubs: Club[];
  /** What a place in it leads to, in the provider's words. */
  describe(this: void, rank: number): string | null;
}

const formatOf = memoize((competition: Competition): League | Cup =>
  found([...LEAGUES, ...CUPS].find((format) => format.competition === competition)),
);

function leagueTable({ competition, clubs, topPlaces }: League): TablePlan {
  const [first, second] = isSouthAmerican(competition)
    ? ["Copa Libertadores (Group Stage)", "Copa Sudamericana (Group Stage)"]
    : ["Champions League (League phase)", "Europa League (League phase)"];
  return {
    name: competition.name,
    clubs,
    describe(rank) {
      if (rank <= topPlaces) return `Promotion - ${first}`;
      if (topPlaces > 0 && rank <= topPlaces + 2) return `Promotion - ${second}`;
      return rank > clubs.length - (clubs.length === 20 ? 3 : 2) ? "Relegation" : null;
    },
  };
}

export function tablePlans(competition: Competition): TablePlan[] {
  const format = formatOf(competition);
  if ("clubs" in format) return [leagueTable(format)];
  return format.groups.map(({ name, clubs, qualifiers }) => ({
    name,
    clubs,
    describe: (rank) => (rank <= qualifiers ? `Promotion - ${competition.name} (Play Offs)` : null),
  }));
}

export function mayEnter(competition: Competition, club: Club): boolean {
  const formats =
    competition === SUPER_CUP.competition
      ? [CHAMPIONS_LEAGUE, EUROPA_LEAGUE]
      : [formatOf(competition)];
  return formats
    .flatMap((format) => tablePlans(format.competition))
    .some(({ clubs }) => clubs.includes(club));
}

/** Every competition's fixtures, season by season, worked out when first asked for. */
export class Schedule {
  readonly calendar: Calendar;
  private readonly leagues: LeagueSchedule;
  private readonly cups: CupSchedule;

  constructor(genesis: Genesis) {
    this.calendar = new Calendar(genesis.createdAt);
    this.cups = new CupSchedule(genesis, this.calendar);
    const cups = CUPS.map(({ competition }) => competition);
    this.leagues = new LeagueSchedule(genesis, this.calendar, (from, until) =>
      this.between(from, until, cups),
    );
  }

  editionAt(competition: Competition, time: number): number {
    const format = formatOf(competition);
    const steps = "clubs" in format ? format.rounds : STEPS_PER_CUP_SEASON;
    return Math.max(0, Math.floor(this.calendar.stepAt(time) / steps));
  }

  fixtures(competition: Competition, edition: number): Fixture[] {
    return this.seasons(competition)(edition);
  }

  /** Those kicking off in a span of days, which may reach into the seasons on either side. */
  between(from: number, until: number, competitions = COMPETITIONS): Fixture[] {
    return competitions.flatMap((competition) => {
      const first = this.editionAt(competition, from) - 1;
      return range(this.editionAt(competition, until) - first + 1, first)
        .flatMap((edition) => this.fixtures(competition, edition))
        .filter(({ kickoff }) => kickoff >= from && kickoff < until);
    });
  }

  private readonly seasons = memoize((competition: Competition) => {
    const format = formatOf(competition);
    return memoize((edition: number) =>
      "clubs" in format
        ? this.leagues.fixtures(format, edition)
        : this.cups.fixtures(format, edition),
    );
  });
}
