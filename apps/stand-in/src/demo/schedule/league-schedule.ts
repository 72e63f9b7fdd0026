import { DAY, HOUR } from "../../time";
import { isSouthAmerican, type League, LEAGUES } from "../clubs/leagues";
import type { Genesis } from "../dice";
import { range } from "../lookup";
import { type Calendar, CYCLE, FIRST_CYCLE_STEP, OPENING_STEP } from "./calendar";
import { type Fixture, fixtureId, type Slot } from "./fixture";
import { showcaseSlot } from "./opening-day";
import { roundRobin, seatToMeet } from "./round-robin";
import { type Request, Timetable } from "./timetable";

type Undated = Omit<Fixture, keyof Slot>;

export class LeagueSchedule {
  private readonly timetable: Timetable;

  constructor(
    private readonly genesis: Genesis,
    private readonly calendar: Calendar,
    cupTiesBetween: (from: number, until: number) => Fixture[],
  ) {
    const derbies = LEAGUES.flatMap((league) => this.round(league, OPENING_STEP)).flatMap(
      (match) => {
        const slot = this.derbySlot(match, OPENING_STEP);
        return slot ? { ...match, ...slot } : [];
      },
    );
    this.timetable = new Timetable(calendar, {
      requests: (step) => LEAGUES.flatMap((league) => this.requests(league, step)),
      fixedBetween: (from, until) => [...derbies, ...cupTiesBetween(from, until)],
    });
  }

  fixtures(league: League, edition: number): Fixture[] {
    return range(league.rounds).flatMap((round) => {
      const step = edition * league.rounds + round;
      return this.round(league, step).map((match) => ({
        ...match,
        ...(step < FIRST_CYCLE_STEP
          ? this.weekendSlot(match, this.calendar.saturday(edition, round))
          : (this.derbySlot(match, step) ?? this.timetable.slotOf(match.id))),
      }));
    });
  }

  private round({ clubs, rounds, competition }: League, step: number): Undated[] {
    const edition = Math.floor(step / rounds);
    const round = step - edition * rounds;
    const seats =
      edition === 0
        ? seatToMeet(clubs, OPENING_STEP)
        : this.genesis.dice("seats", competition.id, edition).shuffled(clubs);
    return roundRobin(seats, round).map((pairing, index, all) => ({
      id: fixtureId(competition, edition, round * all.length + index),
      competition,
      edition,
      round: `Regular Season - ${round + 1}`,
      group: competition.name,
      ...pairing,
    }));
  }

  private requests(league: League, step: number): Request[] {
    const dice = this.genesis.dice("cycle", league.competition.id, step);
    return this.round(league, step)
      .filter((match) => !this.derbySlot(match, step))
      .map(({ id, home, away }) => ({
        id,
        home,
        away,
        hour: league.hour,
        earliest: this.calendar.cycleStart(step) + ((league.half + dice.between(0, 1)) * CYCLE) / 2,
      }));
  }

  private derbySlot({ home }: Undated, step: number): Slot | undefined {
    return step === OPENING_STEP ? showcaseSlot(home.name, this.genesis.createdAt) : undefined;
  }

  private weekendSlot({ competition, home }: Undated, saturday: number): Slot {
    const dice = this.genesis.dice("weekend", home.id, saturday);
    const hour = dice.pick(isSouthAmerican(competition) ? [19, 21.5, 23] : [12.5, 15, 17.5, 20]);
    return { kickoff: saturday + dice.integer(0, 1) * DAY + hour * HOUR };
  }
}
