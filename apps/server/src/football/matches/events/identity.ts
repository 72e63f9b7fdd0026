import type { EventReport } from "../../../provider/reports";
import { isGoal, isShootOutKick, minutesApart } from "./event-order";
import { isKnown, isSamePerson, otherPlayerOf, type Person, playerOf } from "./people";

export interface TrackedEvent extends EventReport {
  id: string;
  /** No longer reported, or not borne out by the score. Kept so that it returns with its id. */
  hidden: boolean;
  /** How many empty lists in a row have left it out, while it is still shown. */
  omissions: number;
}

// How many minutes an edit may move an event, by what is known of its player.
const SAME_PLAYER_DRIFT = 10;
const UNKNOWN_PLAYER_DRIFT = 5;
const OTHER_PLAYER_DRIFT = 2;

function familyOf(event: EventReport): string {
  if (isGoal(event)) return "goal";
  return isShootOutKick(event) ? "shoot_out" : event.kind;
}

function peopleIn(event: EventReport): Person[] {
  const people = event.kind === "sub" ? [playerOf(event), otherPlayerOf(event)] : [playerOf(event)];
  return people.filter(isKnown);
}

/** How unlike the two are, or null if one cannot be an edit of the other. */
function distance(known: TrackedEvent, reported: EventReport): number | null {
  if (familyOf(known) !== familyOf(reported)) return null;
  if (known.teamId && reported.teamId && known.teamId !== reported.teamId) return null;

  const minutes = minutesApart(known, reported) ?? UNKNOWN_PLAYER_DRIFT;
  const nearness = minutes + (known.hidden ? 0.5 : 0) + (known.note === reported.note ? 0 : 0.25);
  const [before, after] = [peopleIn(known), peopleIn(reported)];
  const shared = before.filter((a) => after.some((b) => isSamePerson(a, b))).length;
  if (shared > 0) {
    const happensOnce = known.kind === "red" || shared === 2;
    return happensOnce || minutes <= SAME_PLAYER_DRIFT ? nearness - 100 * shared : null;
  }
  if (before.length === 0 || after.length === 0) {
    return minutes <= UNKNOWN_PLAYER_DRIFT ? nearness : null;
  }
  return !known.hidden && minutes <= OTHER_PLAYER_DRIFT ? nearness + 100 : null;
}

/**
 * The provider's events have no ids, and any field may change between replies. Each reported event
 * takes the id of the known event that is most like it. Known events left over follow, hidden.
 */
export function identifyEvents(
  matchId: string,
  known: TrackedEvent[],
  reported: EventReport[],
): TrackedEvent[] {
  const pairs = known.flatMap((before) =>
    reported.flatMap((after, index) => {
      const cost = distance(before, after);
      return cost === null ? [] : { before, index, cost };
    }),
  );
  const unmatched = new Set(known);
  const ids = new Map<number, string>();
  for (const { before, index } of pairs.sort((a, b) => a.cost - b.cost)) {
    if (!ids.has(index) && unmatched.delete(before)) ids.set(index, before.id);
  }

  let issued = known.length;
  return [
    ...reported.map((event, index) => ({
      ...event,
      id: ids.get(index) ?? `${matchId}-${++issued}`,
      hidden: false,
      omissions: 0,
    })),
    ...[...unmatched].map((event) => ({ ...event, hidden: true })),
  ];
}
