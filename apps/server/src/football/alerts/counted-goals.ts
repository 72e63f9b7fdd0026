// Which of the provider's events is the goal that fans were told of.
import { byMinute, isWithin } from "../matches/events/event-order";
import type { TrackedEvent } from "../matches/events/identity";
import type { RaisedAlert } from "./tables";

/** How far an edit moves a goal whose scorer changes too, or the match clock lags behind a goal. */
const MINUTES_OF_DRIFT = 2;

export interface CountedGoal extends Pick<RaisedAlert, "minute" | "addedMinute" | "playerName"> {
  alertId: string;
  /** Null while the score has risen without an event. */
  eventId: string | null;
  /** The score has fallen since, and no event has vouched for this goal. */
  isDoubted?: boolean;
}

export function unclaimedOf(events: TrackedEvent[], goals: CountedGoal[]): TrackedEvent[] {
  return events.filter(({ id }) => !goals.some(({ eventId }) => eventId === id));
}

/** Whether the event is another goal, and not the provider editing this one. */
function isAnotherGoal(goal: CountedGoal, event: TrackedEvent): boolean {
  const isNear = isWithin(MINUTES_OF_DRIFT, goal, event);
  if (goal.eventId === null) return !!goal.isDoubted && !isNear && byMinute(goal, event) < 0;
  if (goal.eventId !== event.id) return !!goal.isDoubted || !isNear;
  return !!goal.isDoubted && byMinute(goal, event) !== 0;
}

/**
 * Keeps each of a side's goals with its event. Gives those whose place in the score another goal
 * has taken, which the score alone does not show.
 */
export function findReplaced(
  goals: CountedGoal[],
  events: TrackedEvent[],
  score: number,
): CountedGoal[] {
  const unclaimed = unclaimedOf(events, goals);
  const rise = score - goals.length;
  return goals.filter((goal) => {
    const own = events.find(({ id }) => id === goal.eventId);
    // The earliest events go to goals that never had one, and the latest to a rise in the score.
    const mayClaim = rise >= 0 && (goal.eventId === null || unclaimed.length > rise);
    const event = own ?? (mayClaim ? unclaimed.shift() : undefined);
    if (!event) goal.isDoubted ||= rise < 0;
    else if (isAnotherGoal(goal, event)) return true;
    else {
      const { id: eventId, minute, addedMinute, playerName } = event;
      Object.assign(goal, { eventId, minute, addedMinute, playerName, isDoubted: false });
    }
    return false;
  });
}
