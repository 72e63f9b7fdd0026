import { type Clock, DAY, HOUR } from "../time";
import type { FixtureScope } from "../wire/provider-format";
import { isFinished } from "../wire/statuses";
import { competitionById, COMPETITIONS } from "../world/competitions";
import {
  type Absence,
  type Competition,
  type Match,
  type MatchDetails,
  type Player,
  type Season,
  SIDES,
  type Table,
  type Team,
  type Transfer,
  type World,
} from "../world/model";
import { CLUBS } from "./clubs/all-clubs";
import type { Club } from "./clubs/club";
import { cyclic, found, memoize, range } from "./lookup";
import { injuriesAt } from "./people/injuries";
import { detailsAt } from "./play/match-details";
import { stateAt } from "./play/match-state";
import { playOut } from "./play/outcome";
import { competitionOfFixture, editionOfFixture, type Fixture } from "./schedule/fixture";
import { mayEnter, tablePlans } from "./schedule/schedule";
import { rankClubs } from "./schedule/tables";
import type { Universe } from "./universe";

const FIRST_LISTED_EDITION = -1;
/** A team's own history, as in a head to head, reaches further back than the listed seasons. */
const FIRST_REMEMBERED_EDITION = -3;
const TEAM_NEWS_NOTICE = 5 * DAY;

/** The universe as the provider would know it now. */
export class DemoWorld implements World {
  constructor(
    private readonly universe: Universe,
    private readonly now: Clock,
    private readonly assetBaseUrl: () => string,
  ) {}

  competitions(): (Competition & { seasons: Season[] })[] {
    const { schedule } = this.universe;
    return COMPETITIONS.map((competition) => ({
      ...competition,
      seasons: this.editions(competition, FIRST_LISTED_EDITION).map((edition, index, all) => {
        const kickoffs = schedule.fixtures(competition, edition).map(({ kickoff }) => kickoff);
        return {
          year: schedule.calendar.year(competition, edition),
          start: Math.min(...kickoffs),
          end: Math.max(...kickoffs),
          current: index === all.length - 1,
        };
      }),
    }));
  }

  matches(scope: FixtureScope): Match[] {
    const { league, season, team, opponent, live, from = -Infinity, until = Infinity } = scope;
    const { schedule } = this.universe;
    const now = this.now();
    const first = team === undefined ? FIRST_LISTED_EDITION : FIRST_REMEMBERED_EDITION;
    const clubs = [team, opponent].filter((id) => id !== undefined).map((id) => CLUBS.get(id));
    const fixtures = live
      ? schedule.between(now - 3 * HOUR, now + 1)
      : COMPETITIONS.filter(({ id }) => id === (league ?? id))
          .filter((competition) => clubs.every((club) => club && mayEnter(competition, club)))
          .flatMap((competition) =>
            this.editions(competition, first, season).flatMap((edition) =>
              schedule.fixtures(competition, edition),
            ),
          );
    return fixtures
      .filter(({ kickoff }) => kickoff >= from && kickoff < until)
      .filter(({ home, away }) => clubs.every((club) => club === home || club === away))
      .filter((fixture) => this.isDrawn(fixture))
      .map((fixture) => this.matchOf(fixture));
  }

  match(id: number): Match | undefined {
    const fixture = this.fixture(id);
    return fixture && this.matchOf(fixture);
  }

  details({ id }: Match): MatchDetails {
    return detailsAt(this.universe, found(this.fixture(id)), this.now());
  }

  absences({ id }: Match): Absence[] {
    const fixture = found(this.fixture(id));
    const { kickoff } = fixture;
    if (kickoff > this.now() + TEAM_NEWS_NOTICE) return [];
    return SIDES.flatMap((side) =>
      injuriesAt(this.universe, fixture[side], kickoff)
        .filter(({ from }) => from <= this.now())
        .filter(({ player }) => this.universe.market.clubAt(player, kickoff) === fixture[side])
        .map(({ player, ailment, until }) => ({
          side,
          player,
          type: until - kickoff < 3 * DAY ? "Questionable" : "Missing Fixture",
          reason: `${ailment} Injury`,
        })),
    );
  }

  tables(id: number, season: number): Table[] {
    const competition = competitionById(id);
    const { genesis, schedule } = this.universe;
    return this.editions(competition, FIRST_LISTED_EDITION, season).flatMap((edition) => {
      const played = schedule
        .fixtures(competition, edition)
        .filter((fixture) => fixture.group && isFinished(this.matchOf(fixture).status));
      return tablePlans(competition).map(({ name, clubs, describe }) => ({
        group: name,
        rows: rankClubs(genesis, clubs, played).map((row, index) => ({
          ...row,
          description: describe(index + 1),
        })),
      }));
    });
  }

  entrants(league: number, season: number): Team[] {
    const competition = competitionById(league);
    const clubs = this.editions(competition, FIRST_LISTED_EDITION, season)
      .flatMap((edition) => this.universe.schedule.fixtures(competition, edition))
      .filter((fixture) => this.isDrawn(fixture))
      .flatMap(({ home, away }) => [home, away]);
    return [...new Set(clubs)].map(this.withCoach);
  }

  team(id: number): Team | undefined {
    return CLUBS.get(id);
  }

  squad({ id }: Team): Player[] {
    return this.universe.market.squadAt(found(CLUBS.get(id)), this.now());
  }

  transfers(): Transfer[] {
    return this.universe.market.moves.filter(({ date }) => date <= this.now());
  }

  imageUrl(kind: string, id: number): string {
    return `${this.assetBaseUrl()}/demo/${kind}/${id}.svg`;
  }

  /** The editions from `first` to the current one, or only that of the given year. */
  private editions(competition: Competition, first: number, year?: number): number[] {
    if (!COMPETITIONS.includes(competition)) return [];
    const { schedule } = this.universe;
    return range(schedule.editionAt(competition, this.now()) - first + 1, first).filter(
      (edition) => year === undefined || schedule.calendar.year(competition, edition) === year,
    );
  }

  private isDrawn({ drawnAt = -Infinity }: Fixture): boolean {
    return drawnAt <= this.now();
  }

  private fixture(id: number): Fixture | undefined {
    const competition = competitionOfFixture(id);
    const edition = editionOfFixture(id);
    if (!competition || !this.editions(competition, FIRST_REMEMBERED_EDITION).includes(edition)) {
      return undefined;
    }
    const fixtures = this.universe.schedule.fixtures(competition, edition);
    return fixtures.find((fixture) => fixture.id === id && this.isDrawn(fixture));
  }

  private readonly withCoach = memoize((club: Club) => ({
    ...club,
    coach: this.universe.people.staffOf(club).coach.name,
  }));

  private matchOf(fixture: Fixture): Match {
    const { genesis, people, schedule } = this.universe;
    const { id, competition, round, edition, home, away } = fixture;
    return {
      id,
      competition,
      round,
      season: schedule.calendar.year(competition, edition),
      home: this.withCoach(home),
      away: this.withCoach(away),
      referee: cyclic(people.refereesOf(home.country), id + away.id),
      ...stateAt(fixture, playOut(genesis, fixture), this.now()),
    };
  }
}
