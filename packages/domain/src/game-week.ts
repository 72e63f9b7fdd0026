import { DAY, HOUR } from "./time";

export const WEEK = 7 * DAY;

// Monday 06:00 UTC, so that Sunday night in South America still belongs to its weekend.
const FIRST_WEEK_START = 4 * DAY + 6 * HOUR;

/** The start of the game week that holds this moment. */
export function weekStart(time: number): number {
  return FIRST_WEEK_START + Math.floor((time - FIRST_WEEK_START) / WEEK) * WEEK;
}
