import type { Slot } from "./api/lineups";

/** The end that a team defends on an upright pitch. */
export type End = "top" | "bottom";

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The sizes of one half, in points. Both halves of a pitch share them. */
export interface HalfPitch {
  width: number;
  height: number;
  disc: number;
}

/** Room above a player's disc for his marks, and below it for two lines of his name. */
export const MARKS_HEIGHT = 9;
const NAME_HEIGHT = 29;

const TOUCHLINE_GAP = 4;
const END_GAP = 8;
const ROW_GAP = 2;
const CELL_GAP = 2;
const FEWEST_ROWS = 5;
const DEEPEST_CURVE = 14;

const cellHeight = (disc: number): number => MARKS_HEIGHT + disc + NAME_HEIGHT;

/** A half that is deep enough for the formation with the most rows. */
export function halfPitchFor(width: number, formations: number[][]): HalfPitch {
  const disc = Math.round(Math.min(48, Math.max(34, width / 9)));
  const rows = Math.max(FEWEST_ROWS, ...formations.map((formation) => formation.length));
  return { width, disc, height: rows * (cellHeight(disc) + ROW_GAP) + 2 * END_GAP };
}

/** The box, within its half, that holds a player's disc, marks and name. */
export function cellOf(slot: Slot, rows: number[], half: HalfPitch, end: End): Box {
  const inRow = rows[slot.row - 1] ?? 1;
  const height = cellHeight(half.disc);
  const band = (half.height - 2 * END_GAP) / rows.length;
  // A short row keeps to the middle instead of stretching to the touchlines.
  const spacing = (half.width - 2 * TOUCHLINE_GAP) / Math.max(inRow, 3);
  const fromMiddle = (slot.column - (inRow + 1) / 2) * spacing;

  // Full-backs and wide midfielders stand a little ahead of their line, where there is room.
  const curve = inRow >= 4 ? Math.min(DEEPEST_CURVE, band - height - ROW_GAP) / 2 : 0;
  const isWide = slot.column === 1 || slot.column === inRow;
  const depth = slot.row === 1 ? height / 2 : (slot.row - 0.5) * band + (isWide ? curve : -curve);

  // A team that plays down the screen has its left on the viewer's right.
  const centreX = half.width / 2 + (end === "top" ? -fromMiddle : fromMiddle);
  const centreY = end === "top" ? END_GAP + depth : half.height - END_GAP - depth;
  const width = spacing - CELL_GAP;
  return { x: centreX - width / 2, y: centreY - height / 2, width, height };
}
