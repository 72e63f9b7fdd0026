import type { Position } from "./api/catalog";
import type { Layout, Slot } from "./api/lineups";

export const STARTERS = 11;
const MOST_ROWS = 6;
const WIDEST_ROW = 6;

interface Placed {
  position: Position | null;
  slot: Slot | null;
}

const depths: Record<Position, number> = { goalkeeper: 0, defender: 1, midfielder: 2, forward: 3 };

/** Players in each row, the goalkeeper's first. Null for anything but a formation of eleven. */
export function formationRows(formation: string | null): number[] | null {
  if (formation === null || !/^[1-9](-[1-9])+$/.test(formation)) return null;
  const rows = [1, ...formation.split("-").map(Number)];
  const fits = rows.length <= MOST_ROWS && rows.every((size) => size <= WIDEST_ROW);
  return fits && rows.reduce((sum, size) => sum + size) === STARTERS ? rows : null;
}

/** Every slot of these rows, from the goalkeeper forward and from left to right. */
export function slotsOf(rows: number[]): Slot[] {
  return rows.flatMap((size, row) =>
    Array.from({ length: size }, (_, column) => ({ row: row + 1, column: column + 1 })),
  );
}

/** Whether each of the formation's slots holds exactly one of the starters. */
export function fillsFormation(formation: string | null, starters: Placed[]): boolean {
  const rows = formationRows(formation);
  if (rows === null || starters.length !== STARTERS) return false;
  return slotsOf(rows).every(({ row, column }) =>
    starters.some(({ slot }) => slot?.row === row && slot.column === column),
  );
}

/**
 * Some grids are just the team sheet dealt into the formation. They give themselves away by an
 * outfield player in goal, or by a player standing in front of a more attacking one.
 */
function isScrambled(starters: Placed[]): boolean {
  const placed = starters.flatMap(({ position, slot }) =>
    position && slot ? { depth: depths[position], row: slot.row } : [],
  );
  return placed.some(
    ({ depth, row }) =>
      (depth === 0) !== (row === 1) ||
      placed.some((other) => other.row > row && other.depth < depth),
  );
}

export function layoutOf(formation: string | null, starters: Placed[]): Layout {
  if (starters.length < STARTERS) return "incomplete";
  return fillsFormation(formation, starters) && !isScrambled(starters) ? "pitch" : "list";
}

/** Goalkeeper first, then row by row from the team's right, as team sheets are read out. */
export function byPlace(a: Placed, b: Placed): number {
  if (a.slot && b.slot) return a.slot.row - b.slot.row || b.slot.column - a.slot.column;
  return depths[a.position ?? "midfielder"] - depths[b.position ?? "midfielder"];
}
