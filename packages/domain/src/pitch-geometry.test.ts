import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formationRows, slotsOf } from "./lineup-layout";
import { cellOf, halfPitchFor } from "./pitch-geometry";

const recordedFormations =
  `4-2-3-1 4-3-3 4-4-2 4-1-4-1 5-3-2 3-5-2 4-1-3-2 3-4-2-1 3-4-1-2 5-4-1 3-4-3
  4-3-1-2 4-4-1-1 3-1-4-2 4-5-1 4-2-2-2 4-3-2-1 3-2-4-1 3-3-3-1 3-3-1-3 4-2-4`.split(/\s+/);
const PAGE_PADDING = 18;

function expectClearLayout(width: number, top: number[], bottom: number[]) {
  const half = halfPitchFor(width, [top, bottom]);
  const cells = [
    ...slotsOf(top).map((slot) => cellOf(slot, top, half, "top")),
    ...slotsOf(bottom)
      .map((slot) => cellOf(slot, bottom, half, "bottom"))
      .map((cell) => ({ ...cell, y: cell.y + half.height })),
  ];
  const misplaced = cells.filter(
    (a) =>
      a.x < 0 ||
      a.y < 0 ||
      a.x + a.width > width ||
      a.y + a.height > 2 * half.height ||
      a.width < Math.max(44, half.disc) ||
      cells.some(
        (b) =>
          a !== b &&
          a.x < b.x + b.width &&
          b.x < a.x + a.width &&
          a.y < b.y + b.height &&
          b.y < a.y + a.height,
      ),
  );
  expect(cells).toHaveLength(22);
  expect(misplaced).toEqual([]);
}

describe("pitch geometry", () => {
  test.each([320, 390, 768])("no player overlaps another or leaves the pitch at %i", (screen) => {
    for (const top of recordedFormations) {
      for (const bottom of recordedFormations) {
        expectClearLayout(screen - 2 * PAGE_PADDING, formationRows(top)!, formationRows(bottom)!);
      }
    }
  });

  test("that holds for any formation that may be drawn, at any width", () => {
    const rows = fc
      .uniqueArray(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 4 })
      .map((cuts) => [0, ...cuts.sort((a, b) => a - b), 10])
      .map((cuts) => cuts.slice(1).map((cut, index) => cut - cuts[index]!))
      .map((sizes) => formationRows(sizes.join("-")))
      .filter((formation) => formation !== null);
    fc.assert(fc.property(fc.integer({ min: 284, max: 900 }), rows, rows, expectClearLayout), {
      seed: 4,
    });
  });

  test("left backs stand on their own left", () => {
    const rows = [1, 4, 4, 2];
    const half = halfPitchFor(354, [rows]);
    const leftBack = { row: 2, column: 1 };
    expect(cellOf(leftBack, rows, half, "bottom").x).toBeLessThan(354 / 4);
    expect(cellOf(leftBack, rows, half, "top").x).toBeGreaterThan(354 / 2);
  });

  test("goalkeepers stand at their own end", () => {
    const rows = [1, 4, 3, 3];
    const half = halfPitchFor(354, [rows]);
    const goalkeeper = { row: 1, column: 1 };
    expect(cellOf(goalkeeper, rows, half, "top").y).toBeLessThan(20);
    expect(cellOf(goalkeeper, rows, half, "bottom").y).toBeGreaterThan(half.height * 0.75);
  });
});
