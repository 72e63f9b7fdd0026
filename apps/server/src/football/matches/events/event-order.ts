import type { EventReport } from "../../../provider/reports";

export type Timed = Pick<EventReport, "minute" | "addedMinute">;

export function isGoal({ kind }: Pick<EventReport, "kind">): boolean {
  return kind === "goal" || kind === "own_goal" || kind === "penalty_goal";
}

export function isShootOutKick({ kind }: Pick<EventReport, "kind">): boolean {
  return kind === "shoot_out_goal" || kind === "shoot_out_miss";
}

const byKnownTime = (a: Timed, b: Timed): number =>
  Number(a.minute === null) - Number(b.minute === null);

/** 45+3 comes before 46, and an unknown minute after both. */
export function byMinute(a: Timed, b: Timed): number {
  return (
    byKnownTime(a, b) ||
    (a.minute ?? 0) - (b.minute ?? 0) ||
    (a.addedMinute ?? 0) - (b.addedMinute ?? 0)
  );
}

export function inTimeOrder<Event extends EventReport>(events: Event[]): Event[] {
  return events.toSorted(
    (a, b) =>
      byKnownTime(a, b) || Number(isShootOutKick(a)) - Number(isShootOutKick(b)) || byMinute(a, b),
  );
}

/** Null when only one of the two has a minute. */
export function minutesApart(a: Timed, b: Timed): number | null {
  if (a.minute === null || b.minute === null) return a.minute === b.minute ? 0 : null;
  return Math.abs(a.minute + (a.addedMinute ?? 0) - b.minute - (b.addedMinute ?? 0));
}

export function isWithin(minutes: number, a: Timed, b: Timed): boolean {
  return (minutesApart(a, b) ?? Infinity) <= minutes;
}
