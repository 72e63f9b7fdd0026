import type { EventReport, LineupReport } from "../../../provider/reports";
import { inTimeOrder, isGoal, isWithin } from "./event-order";
import { identifyEvents, type TrackedEvent } from "./identity";
import { withoutRepeats } from "./repeats";
import { directSubstitutions } from "./substitutions";

/** Several times what the longest match has. Comparing lists costs the square of this. */
const MAX_EVENTS = 300;

interface ScoredMatch {
  id: string;
  homeTeamId: string;
  awayTeamId: string;
  homeScore: number | null;
  awayScore: number | null;
}

/** The goals that a team's score does not bear out: those near a VAR ruling, then the latest. */
function surplusGoals(
  events: TrackedEvent[],
  teamId: string,
  score: number | null,
): TrackedEvent[] {
  const own = events.filter((event) => !event.hidden && event.teamId === teamId);
  const isDoubted = (goal: TrackedEvent): boolean =>
    own.some((ruling) => ruling.note?.startsWith("goal_disallowed") && isWithin(3, ruling, goal));
  return own
    .filter(isGoal)
    .sort((a, b) => Number(isDoubted(a)) - Number(isDoubted(b)))
    .slice(score ?? Infinity);
}

/** Every event the match has had, the visible ones in time order. An empty report erases none. */
export function reconcileEvents(
  match: ScoredMatch,
  known: TrackedEvent[],
  reported: EventReport[],
  sheets: LineupReport[],
): TrackedEvent[] {
  const tidied = withoutRepeats(inTimeOrder(reported.slice(0, MAX_EVENTS)));
  const events =
    tidied.length > 0
      ? identifyEvents(match.id, known, directSubstitutions(tidied, sheets))
      : known;
  const surplus = new Set([
    ...surplusGoals(events, match.homeTeamId, match.homeScore),
    ...surplusGoals(events, match.awayTeamId, match.awayScore),
  ]);
  return events.map((event) => (surplus.has(event) ? { ...event, hidden: true } : event));
}
