import type { LineupReport, MatchReport } from "../../../provider/reports";
import { inTimeOrder, isGoal, isWithin } from "./event-order";
import { identifyEvents, type TrackedEvent } from "./identity";
import { OMISSIONS_TO_WITHDRAW } from "./omissions";
import { withoutRepeats } from "./repeats";
import { directSubstitutions } from "./substitutions";

/** Several times what the longest match has. Comparing lists costs the square of this. */
const MAX_EVENTS = 300;
/** A longer list that turns up empty is a failure, however often it does. */
const MOST_WITHDRAWN_AT_ONCE = 3;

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

/** Goals stay, since the score decides on them. */
function afterEmptyList(known: TrackedEvent[], isFullReply: boolean): TrackedEvent[] {
  const shown = known.filter(({ hidden }) => !hidden);
  if (shown.length > MOST_WITHDRAWN_AT_ONCE) return known;
  return known.map((event) => {
    if (event.hidden || isGoal(event)) return event;
    const omissions = Math.min(OMISSIONS_TO_WITHDRAW, event.omissions + 1);
    // In some competitions the live list has no events where the full reply does.
    return { ...event, omissions, hidden: isFullReply && omissions === OMISSIONS_TO_WITHDRAW };
  });
}

function tracked(
  matchId: string,
  known: TrackedEvent[],
  { events, details }: Pick<MatchReport, "events" | "details">,
  sheets: LineupReport[],
): TrackedEvent[] {
  if (events === null) return known;
  if (events.length === 0) return afterEmptyList(known, details !== null);
  const tidied = withoutRepeats(inTimeOrder(events.slice(0, MAX_EVENTS)));
  return identifyEvents(matchId, known, directSubstitutions(tidied, sheets));
}

/** Every event the match has had, the visible ones in time order. One empty list erases none. */
export function reconcileEvents(
  match: ScoredMatch,
  known: TrackedEvent[],
  report: Pick<MatchReport, "events" | "details">,
  sheets: LineupReport[],
): TrackedEvent[] {
  const events = tracked(match.id, known, report, sheets);
  const surplus = new Set([
    ...surplusGoals(events, match.homeTeamId, match.homeScore),
    ...surplusGoals(events, match.awayTeamId, match.awayScore),
  ]);
  return events.map((event) => (surplus.has(event) ? { ...event, hidden: true } : event));
}
