import { DAY, HOUR, MINUTE } from "../../time";
import type { Club } from "../clubs/club";
import { found } from "../lookup";
import { type Calendar, CYCLE, FIRST_CYCLE_STEP } from "./calendar";
import type { Pairing, Slot } from "./fixture";

/** Close enough that two matches are always in play and another has its lineups out. */
const SLOT_GAP = 45 * MINUTE;
/** With this much between its kickoffs, a club never plays on consecutive days in any time zone. */
const LEAST_REST = 2 * DAY;
/** Enough that some match always finds both clubs rested. Beyond it, matches share a slot. */
const MOST_WAITING = 84;
/** An hour away from a league's favourite weighs as much as this long a wait. */
const WAIT_PER_HOUR_OFF = 10 * HOUR;
const POSTPONEMENT = 7 * DAY;
/** The afternoon slot of a cycle in which a match is called off. */
const CALLED_OFF_AT = 21 * SLOT_GAP;
const MINOR_STRENGTH = 70;

/** A league match that needs a kickoff. */
export interface Request extends Pairing {
  id: number;
  earliest: number;
  /** The UTC hour around which its league likes to kick off. */
  hour: number;
  postponedFrom?: number;
}

export interface Demand {
  /** The league matches of a step. */
  requests(step: number): Request[];
  /** The matches in a span of time whose kickoffs are set elsewhere. */
  fixedBetween(from: number, until: number): (Pairing & Slot)[];
}

function hoursOff({ hour }: Request, time: number): number {
  const apart = Math.abs((time % DAY) / HOUR - hour);
  return Math.min(apart, 24 - apart);
}

const isMinor = ({ home, away, postponedFrom }: Request): boolean =>
  !postponedFrom && Math.max(home.strength, away.strength) < MINOR_STRENGTH;

/**
 * Gives each slot, in order, to the league match that has waited longest for that time of day and
 * whose clubs are rested. It always starts from the first cycle, so every run gives the same answers.
 */
export class Timetable {
  private nextStep = FIRST_CYCLE_STEP;
  private readonly unplaced = new Set<Request>();
  private readonly slots = new Map<number, Slot>();
  private readonly lastKickoffs = new Map<Club, number>();
  private fixedKickoffs = new Map<Club, number[]>();

  constructor(
    private readonly calendar: Calendar,
    private readonly demand: Demand,
  ) {}

  slotOf(id: number): Slot {
    while (!this.slots.has(id)) this.fillCycle(this.nextStep++);
    return found(this.slots.get(id));
  }

  private fillCycle(step: number): void {
    const start = this.calendar.cycleStart(step);
    for (const request of this.demand.requests(step)) this.unplaced.add(request);
    this.noteFixed(this.demand.fixedBetween(start - LEAST_REST, start + CYCLE + LEAST_REST));

    // The first cycle is history before the demo starts. It has few slots, to let the queue form.
    const gap = step === FIRST_CYCLE_STEP ? 3 * SLOT_GAP : SLOT_GAP;
    for (let time = start; time < start + CYCLE; time += gap) {
      if (time === start + CALLED_OFF_AT) this.callOff(time, step);
      const waiting = [...this.unplaced].filter(({ earliest }) => earliest <= time);
      for (let room = waiting.length > MOST_WAITING ? 2 : 1; room > 0; room--) {
        const request = this.take(time);
        if (!request) break;
        this.slots.set(request.id, { kickoff: time, postponedFrom: request.postponedFrom });
      }
    }
  }

  /** Postpones a minor match in every cycle, and cancels another in every second one. */
  private callOff(time: number, step: number): void {
    const postponed = this.take(time, isMinor);
    if (postponed) {
      this.unplaced.add({ ...postponed, earliest: time + POSTPONEMENT, postponedFrom: time });
    }
    const cancelled = step % 2 === 0 && this.take(time, isMinor);
    if (cancelled) this.slots.set(cancelled.id, { kickoff: time, cancelled: true });
  }

  /** Books the clubs of the match with the best claim to this time. */
  private take(time: number, qualifies?: (request: Request) => boolean): Request | undefined {
    let best: Request | undefined;
    let bestClaim = -Infinity;
    for (const request of this.unplaced) {
      const { earliest, home, away } = request;
      const claim = time - earliest - hoursOff(request, time) * WAIT_PER_HOUR_OFF;
      if (earliest > time || claim <= bestClaim || qualifies?.(request) === false) continue;
      if (this.isFree(home, time) && this.isFree(away, time)) [best, bestClaim] = [request, claim];
    }
    if (!best) return undefined;
    this.unplaced.delete(best);
    this.lastKickoffs.set(best.home, time).set(best.away, time);
    return best;
  }

  private isFree(club: Club, time: number): boolean {
    return [
      this.lastKickoffs.get(club) ?? -Infinity,
      ...(this.fixedKickoffs.get(club) ?? []),
    ].every((kickoff) => Math.abs(kickoff - time) >= LEAST_REST);
  }

  private noteFixed(matches: (Pairing & Slot)[]): void {
    this.fixedKickoffs = new Map();
    for (const { home, away, kickoff } of matches) {
      for (const club of [home, away]) {
        this.fixedKickoffs.set(club, [...(this.fixedKickoffs.get(club) ?? []), kickoff]);
      }
    }
  }
}
