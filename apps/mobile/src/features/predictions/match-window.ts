import type { Match } from "@football/domain/api/matches";
import { type LockFacts, type PickWindow, pickWindow } from "@football/domain/pick-lock";

export function lockFactsOf({ status, detail, kickoff, playSeen }: Match): LockFacts {
  return { status, detail, playSeen, kickoff: Date.parse(kickoff) };
}

/** Give it the server's time, so that a wrong device clock changes nothing. */
export function windowOf(match: Match, now: number, hasPick: boolean): PickWindow {
  return pickWindow(lockFactsOf(match), now, hasPick);
}
