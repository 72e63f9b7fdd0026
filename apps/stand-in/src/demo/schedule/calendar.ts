import { DAY, startOfDay, WEEK } from "../../time";
import type { Competition } from "../../world/model";
import { isSouthAmerican } from "../clubs/leagues";

/**
 * Real calendars leave whole nights and summers without football, and a demo cannot.
 * So time is counted in steps, one league round each. Step 0 opens the season in which the demo is
 * created. Early steps are ordinary weekends. From shortly before the demo's creation a step is a
 * cycle of four days with kickoffs round the clock, and seasons follow each other without a break.
 */
export const OPENING_STEP = 11;
export const FIRST_CYCLE_STEP = OPENING_STEP - 1;
export const CYCLE = 4 * DAY;

const SATURDAY = 6;
const JUNE = 5;

export class Calendar {
  private readonly openingCycle: number;
  private readonly firstSaturday: number;

  constructor(private readonly createdAt: number) {
    // Matches wait two or three days for a slot, so this puts the creation in mid-round.
    this.openingCycle = startOfDay(createdAt) - 5 * DAY;
    const latest = this.cycleStart(FIRST_CYCLE_STEP) - 4 * DAY;
    const lastSaturday = latest - ((new Date(latest).getUTCDay() + 7 - SATURDAY) % 7) * DAY;
    this.firstSaturday = lastSaturday - (FIRST_CYCLE_STEP - 1) * WEEK;
  }

  cycleStart(step: number): number {
    return this.openingCycle + (step - OPENING_STEP) * CYCLE;
  }

  stepAt(time: number): number {
    return OPENING_STEP + Math.floor((time - this.openingCycle) / CYCLE);
  }

  /** Edition 0 is the season of the demo's creation, and -1 the one before. */
  saturday(edition: number, week: number): number {
    return this.firstSaturday + (edition * 52 + week) * WEEK;
  }

  year(competition: Competition, edition: number): number {
    if (isSouthAmerican(competition)) return new Date(this.createdAt).getUTCFullYear() + edition;
    const start = new Date(this.firstSaturday);
    return start.getUTCFullYear() - (start.getUTCMonth() < JUNE ? 1 : 0) + edition;
  }
}
