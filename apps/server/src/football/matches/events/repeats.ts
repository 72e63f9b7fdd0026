import type { EventReport } from "../../../provider/reports";
import { byMinute, inTimeOrder, isGoal, isWithin } from "./event-order";
import { isSamePerson, playerOf } from "./people";

function isSamePlayer(a: EventReport, b: EventReport): boolean {
  return a.teamId === b.teamId && isSamePerson(playerOf(a), playerOf(b));
}

/** A second booking arrives as a yellow card and a red one. It becomes one red card. */
function foldSecondYellows(events: EventReport[]): EventReport[] {
  const folded = new Set<EventReport>();
  const marked = events.map((event): EventReport => {
    if (event.kind !== "red") return event;
    const bookings = events.filter((card) => card.kind === "yellow" && isSamePlayer(card, event));
    const second = bookings.findLast((card) => isWithin(2, card, event));
    if (bookings.length < 2 || !second) return event;
    folded.add(second);
    return { ...event, note: "second_yellow" };
  });
  // Within a minute, the red card may be listed before both yellows.
  const isSecond = ({ note }: EventReport): boolean => note === "second_yellow";
  const kept = marked.filter((event) => !folded.has(event));
  return inTimeOrder([...kept.filter((event) => !isSecond(event)), ...kept.filter(isSecond)]);
}

function isRepeat(event: EventReport, earlier: EventReport): boolean {
  if (event.kind !== earlier.kind || !isSamePlayer(event, earlier)) return false;
  return event.kind === "red" || (byMinute(event, earlier) === 0 && event.note === earlier.note);
}

/** Takes events in time order. Goals stay, since a player can score twice in a minute. */
export function withoutRepeats(events: EventReport[]): EventReport[] {
  return foldSecondYellows(events).filter(
    (event, index, all) =>
      isGoal(event) || !all.slice(0, index).some((earlier) => isRepeat(event, earlier)),
  );
}
