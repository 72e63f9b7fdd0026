import { DAY, HOUR, MINUTE } from "../../time";
import {
  CHAMPIONS_LEAGUE_CLUBS,
  EUROPA_LEAGUE_CLUBS,
  SUDAMERICANA_CLUBS,
} from "../clubs/all-clubs";
import type { Club } from "../clubs/club";
import { isSouthAmerican, type League, LEAGUES } from "../clubs/leagues";
import type { Genesis } from "../dice";
import { cyclic, found, memoize, range, sortedBy } from "../lookup";
import { type Calendar, FIRST_CYCLE_STEP, OPENING_STEP } from "./calendar";
import { type Fixture, fixtureId, type Pairing, type Slot } from "./fixture";
import { showcaseSlot } from "./opening-day";
import { roundRobin, seatToMeet } from "./round-robin";

/** Close enough that two matches are always in play and another has its lineups out. */
const SLOT_GAP = 45 * MINUTE;
const HALF_CYCLE = 2 * DAY;
const POSTPONEMENT = 10 * DAY + 4 * HOUR;
const IN_CUPS = new Set([...CHAMPIONS_LEAGUE_CLUBS, ...EUROPA_LEAGUE_CLUBS, ...SUDAMERICANA_CLUBS]);

/** A half cycle's slots by time of day, from the South American evening on. */
const SLOTS = sortedBy(
  range(HALF_CYCLE / SLOT_GAP).map((index) => index * SLOT_GAP),
  (offset) => (offset + 1.5 * HOUR) % DAY,
);

export class LeagueSchedule {
  constructor(
    private readonly genesis: Genesis,
    private readonly calendar: Calendar,
  ) {}

  fixtures(league: League, edition: number): Fixture[] {
    const { competition, rounds } = league;
    return range(rounds).flatMap((round) => {
      const step = edition * rounds + round;
      return this.pairings(league, step).map((pairing, index, all) => ({
        id: fixtureId(competition, edition, round * all.length + index),
        competition,
        edition,
        round: `Regular Season - ${round + 1}`,
        group: competition.name,
        ...pairing,
        ...(step < FIRST_CYCLE_STEP
          ? this.weekendSlot(league, this.calendar.saturday(edition, round), pairing)
          : found(this.cycle(step).get(pairing.home))),
      }));
    });
  }

  /** The league kickoffs of these clubs from the cycle before a step to two after it. */
  kickoffsNear(step: number, clubs: Club[]): number[] {
    return range(4, step - 1).flatMap((near) =>
      clubs.flatMap((club) => this.cycle(near).get(club)?.kickoff ?? []),
    );
  }

  /** The slots that the opening day's derbies left empty. */
  vacatedSlots(): number[] {
    return [...this.dealSlots(OPENING_STEP)]
      .filter(([{ home }]) => showcaseSlot(home.name, this.genesis.createdAt))
      .map(([, { kickoff }]) => kickoff);
  }

  private readonly cycle = memoize((step: number) => {
    const slots = new Map<Club, Slot>();
    for (const [{ home, away }, dealt] of this.dealSlots(step)) {
      const slot =
        (step === OPENING_STEP && showcaseSlot(home.name, this.genesis.createdAt)) || dealt;
      slots.set(home, slot).set(away, slot);
    }
    return slots;
  });

  private pairings({ clubs, rounds, competition }: League, step: number): Pairing[] {
    const edition = Math.floor(step / rounds);
    const seats =
      edition === 0
        ? seatToMeet(clubs, OPENING_STEP)
        : this.genesis.dice("seats", competition.id, edition).shuffled(clubs);
    return roundRobin(seats, step - edition * rounds);
  }

  private weekendSlot({ competition }: League, saturday: number, { home }: Pairing): Slot {
    const dice = this.genesis.dice("weekend", home.id, saturday);
    const hour = dice.pick(isSouthAmerican(competition) ? [19, 21.5, 23] : [12.5, 15, 17.5, 20]);
    return { kickoff: saturday + dice.integer(0, 1) * DAY + hour * HOUR };
  }

  private dealSlots(step: number): Map<Pairing, Slot> {
    const dice = this.genesis.dice("cycle", step);
    const slots = new Map<Pairing, Slot>();
    for (const half of [0, 1]) {
      const start = this.calendar.cycleStart(step) + half * HALF_CYCLE;
      const wishes = LEAGUES.filter((league) => league.half === half).flatMap((league) =>
        this.pairings(league, step).map((pairing) => ({ pairing, hour: league.hour })),
      );
      const spare = dice.pick(
        wishes.filter(({ pairing: { home, away } }) =>
          [home, away].every((club) => club.strength < 70 && !IN_CUPS.has(club)),
        ),
      );
      const others = wishes.filter((wish) => wish !== spare);
      sortedBy(others, ({ hour }) => hour + dice.between(-3, 3)).forEach(({ pairing }, index) =>
        slots.set(pairing, { kickoff: start + cyclic(SLOTS, index) }),
      );
      const planned = start + (1 - half) * DAY + 16 * HOUR;
      slots.set(
        spare.pairing,
        half === 1
          ? { kickoff: planned + POSTPONEMENT, postponedFrom: planned }
          : { kickoff: planned, cancelled: (step - OPENING_STEP) % 2 === 0 },
      );
    }
    return slots;
  }
}
