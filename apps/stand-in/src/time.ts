export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** Gives the time in epoch milliseconds. */
export type Clock = () => number;

export const startOfDay = (time: number): number => Math.floor(time / DAY) * DAY;
