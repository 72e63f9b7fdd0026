import { DAY, HOUR } from "../../time";
import type { Score } from "../../world/model";
import type { Club } from "../clubs/club";
import type { Genesis } from "../dice";
import { cyclic, found, range, sortedBy } from "../lookup";
import { playOut, scoreAt, winnerOf } from "../play/outcome";
import { type Calendar, FIRST_CYCLE_STEP } from "./calendar";
import {
  CHAMPIONS_LEAGUE,
  type Cup,
  EUROPA_LEAGUE,
  groupPairings,
  STEPS_PER_CUP_SEASON,
  SUPER_CUP,
} from "./cups";
import { type Fixture, fixtureId, type Pairing } from "./fixture";
import { rankClubs } from "./tables";

const STEPS_PER_ROUND = 3;
const SATURDAY_TO_WEDNESDAY = 4 * DAY;
/** The days from the start of a step on which ties are played. They keep clear of the opening derbies. */
const CUP_DAYS = [4, 5];
const MOST_TIES_IN_A_ROUND = 20;

const KNOCKOUT_ROUNDS: Record<number, string> = {
  16: "Round of 16",
  8: "Quarter-finals",
  4: "Semi-finals",
  2: "Final",
};

type Tie = Pairing & Pick<Fixture, "round" | "group" | "drawnAt" | "carried">;

/** The better seed is at home for the second. */
const firstLegOf = (tie: Tie): Tie => ({ ...tie, home: tie.away, away: tie.home });

function weekOf({ firstStep, headStart = [] }: Cup, edition: number, round: number): number {
  const early = edition === 0 ? headStart : [];
  const resumesAt = early.length > 0 ? found(early.at(-1)) + STEPS_PER_ROUND : firstStep;
  return early[round] ?? resumesAt + (round - early.length) * STEPS_PER_ROUND;
}

export class CupSchedule {
  constructor(
    private readonly genesis: Genesis,
    private readonly calendar: Calendar,
  ) {}

  fixtures(cup: Cup, edition: number): Fixture[] {
    const fixtures = range(cup.rounds).flatMap((round) => {
      const ties = cup.groups.flatMap((group) =>
        groupPairings(group, round, edition).map((pairing) => ({
          ...pairing,
          round: `${cup.stage} - ${round + 1}`,
          group: group.name,
        })),
      );
      return this.place(ties, { cup, edition, round });
    });

    let survivors = this.qualifiers(cup, edition, fixtures);
    let round = cup.rounds;
    while (survivors.length > 1) {
      const seeds = survivors;
      const ties = range(seeds.length / 2).map((index) => ({
        home: cyclic(seeds, index),
        away: cyclic(seeds, -1 - index),
        round: found(KNOCKOUT_ROUNDS[seeds.length]),
        drawnAt: Math.max(...fixtures.map(({ kickoff }) => kickoff)) + 3 * HOUR,
      }));
      const firstLegs =
        cup.hasTwoLegs && seeds.length > 2
          ? this.place(ties.map(firstLegOf), { cup, edition, round: round++ })
          : [];
      const deciders = this.place(
        ties.map((tie, index) => ({ ...tie, carried: this.carriedFrom(firstLegs[index]) })),
        { cup, edition, round: round++ },
      );
      fixtures.push(...firstLegs, ...deciders);
      survivors = deciders.map((fixture) => this.winner(fixture));
    }
    return fixtures;
  }

  private carriedFrom(firstLeg: Fixture | undefined): Score {
    if (!firstLeg) return { home: 0, away: 0 };
    const { home, away } = scoreAt(playOut(this.genesis, firstLeg), Infinity);
    return { home: away, away: home };
  }

  private winner(fixture: Fixture): Club {
    return fixture[winnerOf(playOut(this.genesis, fixture), fixture.carried)];
  }

  /** Best first: all group winners, then all runners-up. */
  private qualifiers(cup: Cup, edition: number, groupStage: Fixture[]): Club[] {
    if (cup === SUPER_CUP) {
      return [CHAMPIONS_LEAGUE, EUROPA_LEAGUE].map((feeder) =>
        this.winner(found(this.fixtures(feeder, edition - 1).at(-1))),
      );
    }
    const places = cup.groups.flatMap(({ clubs, qualifiers }) =>
      rankClubs(this.genesis, clubs, groupStage)
        .slice(0, qualifiers)
        .map(({ team }, rank) => ({ team, rank })),
    );
    return sortedBy(places, ({ rank }) => rank).map(({ team }) => team);
  }

  private place(ties: Tie[], when: { cup: Cup; edition: number; round: number }): Fixture[] {
    const { cup, edition, round } = when;
    const week = weekOf(cup, edition, round);
    const step = edition * STEPS_PER_CUP_SEASON + week;
    const days =
      step < FIRST_CYCLE_STEP
        ? [this.calendar.saturday(edition, week) + SATURDAY_TO_WEDNESDAY]
        : CUP_DAYS.map((day) => this.calendar.cycleStart(step) + day * DAY);
    const times = days.flatMap((day) => cup.hours.map((hour) => day + hour * HOUR));

    return ties.map((tie, index) => {
      const id = fixtureId(cup.competition, edition, round * MOST_TIES_IN_A_ROUND + index);
      const kickoff = this.genesis.dice("cup kickoff", id).pick(times);
      return { id, competition: cup.competition, edition, kickoff, ...tie };
    });
  }
}
