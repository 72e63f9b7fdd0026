import type { Lineup, LineupPlayer, PlayerRef } from "./api/lineups";

export function isSamePlayer(a: PlayerRef, b: PlayerRef): boolean {
  return a.playerId === b.playerId && (a.playerId !== null || a.name === b.name);
}

export function cameOn(sub: LineupPlayer): boolean {
  return sub.onMinute !== null || sub.minutes !== null || sub.cameOnFor !== null;
}

/** Who is on the pitch after the events so far. A substitute takes the slot of the one he replaced. */
export function playersOnPitch({ starters, subs }: Lineup): LineupPlayer[] {
  const unplaced = subs.filter(cameOn);
  const placed = starters.map((starter) => {
    let holder = starter;
    for (;;) {
      const { replacedBy } = holder;
      const next = replacedBy ? unplaced.findIndex((sub) => isSamePlayer(sub, replacedBy)) : -1;
      if (next === -1) return { ...holder, slot: starter.slot };
      holder = unplaced.splice(next, 1)[0]!;
    }
  });
  // One who came on for nobody we know is left out, since he would make a twelfth man.
  return placed.filter(
    ({ offMinute, sentOffMinute }) => offMinute === null && sentOffMinute === null,
  );
}
