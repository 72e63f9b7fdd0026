import type { Position } from "./api/catalog";
import type { Slot } from "./api/lineups";

/** A place that can be compared across formations. From 0 to 1: left to right, and goal to front. */
export interface Spot {
  across: number;
  depth: number;
}

export const usualDepths: Record<Position, number> = {
  goalkeeper: 0,
  defender: 0.3,
  midfielder: 0.65,
  forward: 1,
};

export function spotOf({ row, column }: Slot, rows: number[]): Spot {
  const inRow = rows[row - 1]!;
  const back = usualDepths.defender;
  return {
    across: 0.5 + (column - (inRow + 1) / 2) / Math.max(inRow, 3),
    depth: row === 1 ? 0 : back + ((1 - back) * (row - 2)) / (rows.length - 2),
  };
}

/** Squared, and a change of line counts for more than a change of side. */
export function distanceBetween(a: Spot, b: Spot): number {
  return (a.across - b.across) ** 2 + 2 * (a.depth - b.depth) ** 2;
}

interface Assignment {
  cost: number;
  /** Each player's slot, by index. */
  slots: number[];
}

/** The cheapest way to give each player one slot, built up over the sets of slots taken. */
export function assign(costs: number[][]): Assignment {
  const allTaken = 2 ** costs.length - 1;
  const cheapest = new Float64Array(allTaken + 1).fill(Infinity, 1);
  const lastSlot = new Uint8Array(allTaken + 1);
  const playersPlaced = new Uint8Array(allTaken + 1);
  for (let taken = 0; taken < allTaken; taken++) {
    const player = playersPlaced[taken]!;
    for (let slot = 0; slot < costs.length; slot++) {
      const next = taken | (1 << slot);
      const cost = cheapest[taken]! + costs[player]![slot]!;
      if (next === taken || cost >= cheapest[next]!) continue;
      cheapest[next] = cost;
      lastSlot[next] = slot;
      playersPlaced[next] = player + 1;
    }
  }
  const slots: number[] = [];
  const cost = cheapest[allTaken]!;
  for (let taken = allTaken; taken > 0 && cost < Infinity; taken ^= 1 << lastSlot[taken]!) {
    slots.unshift(lastSlot[taken]!);
  }
  return { cost, slots };
}
