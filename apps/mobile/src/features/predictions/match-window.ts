import type { Match } from "@football/domain/api/matches";
import { type LockFacts, type PickWindow, pickWindow } from "@football/domain/pick-lock";

export function lockFactsOf({ status, detail, kickoff, playSeen }: Match): LockFacts {
  return { status, detail, playSeen, kickoff: Date.parse(kickoff) };
}

export type LockReason = Exclude<PickWindow, "open"> | "abandoned" | "awarded" | "begun";

/** Why a match takes no picks. `begun`: it was stopped and is to be played on, or again. */
export function lockReason(match: Match, window: Exclude<PickWindow, "open">): LockReason {
  const { status, detail, playSeen } = match;
  if (detail === "abandoned" || detail === "awarded") return detail;
  return playSeen && (status === "postponed" || status === "scheduled") ? "begun" : window;
}

/** Give it the server's time, so that a wrong device clock changes nothing. */
export function windowOf(match: Match, now: number, hasPick: boolean): PickWindow {
  return pickWindow(lockFactsOf(match), now, hasPick);
}
