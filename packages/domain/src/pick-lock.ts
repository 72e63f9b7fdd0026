import type { MatchStatus, StatusDetail } from "./api/matches";
import { DAY } from "./time";

/** How far back the list of a user's recent picks reaches, by kickoff. */
export const RECENT_PICKS_PERIOD = 14 * DAY;

export interface LockFacts {
  status: MatchStatus;
  detail: StatusDetail | null;
  /** Epoch milliseconds. */
  kickoff: number;
  playSeen: boolean;
}

/** `awaiting_date`: postponed, so a first pick has to wait for the new kickoff. */
export type PickWindow = "open" | "locked" | "awaiting_date" | "cancelled";

/** Whether a pick may be saved now. The server decides with this; the app only mirrors it. */
export function pickWindow(match: LockFacts, now: number, hasPick: boolean): PickWindow {
  if (match.status === "cancelled") return "cancelled";
  if (match.playSeen) return "locked";
  if (match.status === "postponed") return hasPick ? "open" : "awaiting_date";
  if (match.status !== "scheduled") return "locked";
  return now < (lockTime(match) ?? Infinity) ? "open" : "locked";
}

/** When the clock alone will lock picks; null while the kickoff is only a placeholder. */
export function lockTime(match: LockFacts): number | null {
  const isFirm = match.status === "scheduled" && match.detail !== "time_to_be_confirmed";
  return isFirm ? match.kickoff : null;
}
