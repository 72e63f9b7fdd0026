export interface MatchClock {
  minute: number | null;
  addedMinute: number | null;
}

/** 34' or 45+2', or nothing when the minute is not known. */
export function writeMinute({ minute, addedMinute }: MatchClock): string {
  if (minute === null) return "";
  return addedMinute ? `${minute}+${addedMinute}'` : `${minute}'`;
}
