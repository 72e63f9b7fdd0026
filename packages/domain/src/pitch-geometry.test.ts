import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formationRows, slotsOf } from "./lineup-layout";
import { type Box, cellOf, halfPitchFor, halfPitchWithin, sidewaysHalfFor } from "./pitch-geometry";

const recordedFormations =
  `4-2-3-1 4-3-3 4-4-2 4-1-4-1 5-3-2 3-5-2 4-1-3-2 3-4-2-1 3-4-1-2 5-4-1 3-4-3
  4-3-1-2 4-4-1-1 3-1-4-2 4-5-1 4-2-2-2 4-3-2-1 3-2-4-1 3-3-3-1 3-3-1-3 4-2-4`.split(/\s+/);
const PAGE_PADDING = 18;

/** Both teams on one pitch. With captions, as the layer of chances needs, and without. */
function expectClearLayout(width: number, first: number[], second: number[], sideways = false) {
  for (const captioned of [false, true]) {
    const half = (sideways ? sidewaysHalfFor : halfPitchFor)(width, [first, second], captioned);
    const [near, far] = sideways ? (["left", "right"] as const) : (["top", "bottom"] as const);
    const offset = sideways ? { x: half.width, y: 0 } : { x: 0, y: half.height };
    const cells = [
      ...slotsOf(first).map((slot) => cellOf(slot, first, half, near)),
      ...slotsOf(second)
        .map((slot) => cellOf(slot, second, half, far))
        .map((cell) => ({ ...cell, x: cell.x + offset.x, y: cell.y + offset.y })),
    ];
    expect(cells).toHaveLength(22);
    expectApart(cells, { width, height: half.height + offset.y, disc: half.disc });
  }
}

function expectApart(cells: Box[], pitch: { width: number; height: number; disc: number }) {
  const misplaced = cells.filter(
    (a) =>
      a.x < 0 ||
      a.y < 0 ||
      a.x + a.width > pitch.width ||
      a.y + a.height > pitch.height ||
      a.width < Math.max(44, pitch.disc) ||
      cells.some(
        (b) =>
          a !== b &&
          a.x < b.x + b.width &&
          b.x < a.x + a.width &&
          a.y < b.y + b.height &&
          b.y < a.y + a.height,
      ),
  );
  expect(misplaced).toEqual([]);
}

describe("pitch geometry", () => {
  test.each([320, 390, 640, 768, 1080])(
    "no player overlaps another or leaves the pitch at %i",
    (screen) => {
      for (const top of recordedFormations) {
        for (const bottom of recordedFormations) {
          expectClearLayout(
            screen - 2 * PAGE_PADDING,
            formationRows(top)!,
            formationRows(bottom)!,
            screen >= 768,
          );
        }
      }
    },
  );

  test("that holds for any formation that may be drawn, at any width", () => {
    const rows = fc
      .uniqueArray(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 4 })
      .map((cuts) => [0, ...cuts.sort((a, b) => a - b), 10])
      .map((cuts) => cuts.slice(1).map((cut, index) => cut - cuts[index]!))
      .map((sizes) => formationRows(sizes.join("-")))
      .filter((formation) => formation !== null);
    const size = fc.oneof(
      fc.record({ width: fc.integer({ min: 284, max: 900 }), sideways: fc.constant(false) }),
      fc.record({ width: fc.integer({ min: 730, max: 1080 }), sideways: fc.constant(true) }),
    );
    fc.assert(
      fc.property(size, rows, rows, ({ width, sideways }, first, second) => {
        expectClearLayout(width, first, second, sideways);
        const picture = halfPitchWithin(540, 410, first);
        expectApart(
          slotsOf(first).map((slot) => cellOf(slot, first, picture, "bottom")),
          picture,
        );
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  test("side by side, each team defends its own end with its left back on its left", () => {
    const rows = [1, 4, 4, 2];
    const half = sidewaysHalfFor(730, [rows]);
    const [goalkeeper, leftBack] = slotsOf(rows);
    expect(cellOf(goalkeeper!, rows, half, "left").x).toBeLessThan(20);
    expect(cellOf(goalkeeper!, rows, half, "right").x).toBeGreaterThan(half.width * 0.7);
    expect(cellOf(leftBack!, rows, half, "left").y).toBeLessThan(half.height / 4);
    expect(cellOf(leftBack!, rows, half, "right").y).toBeGreaterThan(half.height / 2);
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
