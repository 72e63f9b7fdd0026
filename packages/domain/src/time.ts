// Durations in milliseconds.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A moment that lies ahead was read from a clock that has since stepped back, so its wait is over. */
export function hasPassed(period: number, since: number, now: number): boolean {
  return now - since >= period || since > now;
}

export function isoTime(epochMilliseconds: number): string {
  return new Date(epochMilliseconds).toISOString();
}
