import { useServerNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import { MINUTE, SECOND } from "@football/domain/time";

/** The server's time, to the second when one of these matches is about to lock. */
export function useLockClock(matches: Match[]): number {
  const roughly = useServerNow(MINUTE);
  const locksSoon = matches.some(({ kickoff }) => {
    const wait = Date.parse(kickoff) - roughly;
    return wait > 0 && wait < 2 * MINUTE;
  });
  return Math.max(roughly, useServerNow(locksSoon ? SECOND : MINUTE));
}
