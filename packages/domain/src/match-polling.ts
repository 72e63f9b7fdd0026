import type { Match } from "./api/matches";
import { HOUR, MINUTE, SECOND } from "./time";

const LIVE_POLL = 15 * SECOND;
const RESTING_POLL = 5 * MINUTE;
// A match without live coverage can stay "scheduled" for days after it was played.
const LONGEST_WAIT_FOR_KICKOFF = HOUR;

/** Teams name their XIs from about this long before kickoff, one at a time. */
const LINEUPS_FROM = 90 * MINUTE;

type Timing = Pick<Match, "status" | "kickoff"> & Partial<Pick<Match, "lineupsOut">>;

/** Breaks count as play. */
export function isInPlay({ status }: Pick<Match, "status">): boolean {
  return status === "live" || status === "halftime";
}

function delayFor(match: Timing, now: number): number {
  if (isInPlay(match)) return LIVE_POLL;
  const untilKickoff = Date.parse(match.kickoff) - now;
  if (match.status !== "scheduled" || untilKickoff < -LONGEST_WAIT_FOR_KICKOFF) return RESTING_POLL;
  const untilNews = match.lineupsOut === false ? untilKickoff - LINEUPS_FROM : untilKickoff;
  return untilNews > 0 ? Math.min(untilNews + SECOND, RESTING_POLL) : LIVE_POLL;
}

/** How long a screen that shows these matches waits before it asks again. */
export function pollDelay(matches: readonly Timing[], now: number): number {
  return matches.reduce((soonest, match) => Math.min(soonest, delayFor(match, now)), RESTING_POLL);
}
