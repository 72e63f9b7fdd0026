import type { NamedPlayer, PlayerRef, ProbableXi, Slot } from "./api/lineups";
import { byPlace, formationRows, slotsOf } from "./lineup-layout";
import { isSamePlayer } from "./lineup-on-pitch";
import { assign, distanceBetween, spotOf, usualDepths } from "./pitch-spots";

export const usualFormations = [
  "4-3-3",
  "4-2-3-1",
  "4-4-2",
  "4-1-4-1",
  "4-3-1-2",
  "3-5-2",
  "3-4-3",
  "3-4-2-1",
  "5-3-2",
  "5-4-1",
] as const;

export type OwnPlayer = Pick<NamedPlayer, "playerId" | "name" | "number" | "position" | "slot">;

/** A fan's eleven. It always fills its formation. */
export interface OwnXi {
  formation: string;
  starters: OwnPlayer[];
}

/** Of eleven, for the fan and for the probable XI that he started from. */
export interface XiScore {
  fan: number;
  model: number;
}

function ownPlayer({ playerId, name, number, position, slot }: OwnPlayer): OwnPlayer {
  return { playerId, name, number, position, slot };
}

/** What it costs to bring a full-back inside, so that a back three keeps its centre-backs. */
const LEAVING_THE_FLANK = 0.2;

function isOnFlank({ row, column }: Slot, rows: number[]): boolean {
  const inRow = rows[row - 1]!;
  return inRow >= 4 && (column === 1 || column === inRow);
}

/** Everyone moves to the place that is nearest to the one he had, or else to his position's. */
export function inFormation(
  { formation: before, starters }: { formation: string | null; starters: OwnPlayer[] },
  formation: string,
): OwnXi {
  const [from, rows] = [formationRows(before), formationRows(formation)!];
  const slots = slotsOf(rows);
  function costOf({ slot: had, position }: OwnPlayer, slot: Slot): number {
    const spot = spotOf(slot, rows);
    if (!had || !from) {
      return distanceBetween({ across: 0.5, depth: usualDepths[position ?? "midfielder"] }, spot);
    }
    const comesInside = isOnFlank(had, from) && !isOnFlank(slot, rows);
    return distanceBetween(spotOf(had, from), spot) + (comesInside ? LEAVING_THE_FLANK : 0);
  }
  const fit = assign(starters.map((player) => slots.map((slot) => costOf(player, slot))));
  const placed = starters.map((player, at) => ({
    ...ownPlayer(player),
    slot: slots[fit.slots[at]!]!,
  }));
  return { formation, starters: placed.sort(byPlace) };
}

export function startFrom(
  probable: Pick<ProbableXi, "formation"> & { starters: OwnPlayer[] },
): OwnXi {
  return inFormation(probable, probable.formation ?? usualFormations[0]);
}

/** Gives a starter's place to another player. If that one starts too, the two change places. */
export function withSwap(xi: OwnXi, leaving: OwnPlayer, arriving: OwnPlayer): OwnXi {
  const starters = xi.starters.map((holder) => {
    const { slot } = holder;
    if (isSamePlayer(holder, leaving)) return { ...ownPlayer(arriving), slot };
    return isSamePlayer(holder, arriving) ? { ...ownPlayer(leaving), slot } : holder;
  });
  return { ...xi, starters };
}

/** Those of the guessed who are not among the starters. */
export function missesOf<Player extends PlayerRef>(
  guessed: Player[],
  starters: PlayerRef[],
): Player[] {
  return guessed.filter((player) => !starters.some((starter) => isSamePlayer(player, starter)));
}
