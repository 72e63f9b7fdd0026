import type { Slot } from "./api/lineups";

/** The end that a team defends: top or bottom of an upright pitch, left or right of a wide one. */
export type End = "top" | "bottom" | "left" | "right";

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
  /** Each player has a line under his name, for his rival. */
  captioned: boolean;
}

/** Room above a player's disc for his marks, and below it for two lines of his name. */
export const MARKS_HEIGHT = 9;
const NAME_HEIGHT = 29;
export const CAPTION_HEIGHT = 12;

const TOUCHLINE_GAP = 4;
const END_GAP = 8;
const ROW_GAP = 2;
const CELL_GAP = 2;
const FEWEST_ROWS = 5;
const DEEPEST_CURVE = 14;
const LARGEST_DISC = 48;

export const isSideways = (end: End): boolean => end === "left" || end === "right";

function cellHeight({ disc, captioned }: Pick<HalfPitch, "disc" | "captioned">): number {
  return MARKS_HEIGHT + disc + NAME_HEIGHT + (captioned ? CAPTION_HEIGHT : 0);
}

const discFor = (room: number): number => Math.round(Math.min(LARGEST_DISC, Math.max(34, room)));

/** A half of an upright pitch, deep enough for the formation with the most rows. */
export function halfPitchFor(width: number, formations: number[][], captioned = false): HalfPitch {
  const cell = { disc: discFor(width / 9), captioned };
  const rows = Math.max(FEWEST_ROWS, ...formations.map((formation) => formation.length));
  return { ...cell, width, height: rows * (cellHeight(cell) + ROW_GAP) + 2 * END_GAP };
}

/** A half of a pitch of this whole width that lies on its side, tall enough for the widest row. */
export function sidewaysHalfFor(
  width: number,
  formations: number[][],
  captioned = false,
): HalfPitch {
  const cell = { disc: discFor(width / 20), captioned };
  const places = Math.max(FEWEST_ROWS, ...formations.flat());
  const needed = places * (cellHeight(cell) + ROW_GAP) + 2 * TOUCHLINE_GAP;
  return { ...cell, width: width / 2, height: Math.max(needed, Math.round(0.56 * width)) };
}

/** An upright half of a given size, as on a picture. Its discs shrink to fit the rows. */
export function halfPitchWithin(width: number, height: number, rows: number[]): HalfPitch {
  const band = (height - 2 * END_GAP) / rows.length - ROW_GAP;
  const disc = Math.min(LARGEST_DISC, Math.floor(band - MARKS_HEIGHT - NAME_HEIGHT));
  return { width, height, disc, captioned: false };
}

/** The box, within its half, that holds a player's disc, marks and name. */
export function cellOf(slot: Slot, rows: number[], half: HalfPitch, end: End): Box {
  const sideways = isSideways(end);
  const [breadth, length] = sideways ? [half.height, half.width] : [half.width, half.height];
  const inRow = rows[slot.row - 1] ?? 1;
  const band = (length - 2 * END_GAP) / rows.length;
  // A short row keeps to the middle instead of stretching to the touchlines.
  const spacing = (breadth - 2 * TOUCHLINE_GAP) / Math.max(inRow, 3);
  const fromMiddle = (slot.column - (inRow + 1) / 2) * spacing;
  const width = (sideways ? band : spacing) - CELL_GAP;
  const height = cellHeight(half);
  const deep = sideways ? width : height;

  // Full-backs and wide midfielders stand a little ahead of their line, where there is room.
  const curve = inRow >= 4 ? Math.min(DEEPEST_CURVE, band - deep - ROW_GAP) / 2 : 0;
  const isWide = slot.column === 1 || slot.column === inRow;
  const depth = slot.row === 1 ? deep / 2 : (slot.row - 0.5) * band + (isWide ? curve : -curve);

  // A team that plays down the screen has its left on the viewer's right, and one that plays
  // leftwards has it at the bottom.
  const across = breadth / 2 + (end === "top" || end === "right" ? -fromMiddle : fromMiddle);
  const along = end === "top" || end === "left" ? END_GAP + depth : length - END_GAP - depth;
  const [centreX, centreY] = sideways ? [along, across] : [across, along];
  return { x: centreX - width / 2, y: centreY - height / 2, width, height };
}
