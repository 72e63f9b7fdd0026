import fc from "fast-check";
import { expect, test } from "vitest";
import type { Position } from "./api/catalog";
import { fillsFormation, slotsOf } from "./lineup-layout";
import {
  inFormation,
  missesOf,
  type OwnPlayer,
  startFrom,
  usualFormations,
  withSwap,
} from "./own-xi";

const positions: Position[] = ["goalkeeper", "defender", "midfielder", "forward"];
const player = (number: number, rest?: Partial<OwnPlayer>): OwnPlayer => ({
  playerId: String(number),
  name: `Player ${number}`,
  number,
  position: null,
  slot: null,
  ...rest,
});
const starters = slotsOf([1, 4, 3, 3]).map((slot, index) =>
  player(index + 1, { slot, position: positions[slot.row - 1] }),
);
const slotOf = (xi: { starters: OwnPlayer[] }, number: number) =>
  xi.starters.find((each) => each.number === number)?.slot;

test("a fan starts from the probable XI as it stands, or from its positions", () => {
  const xi = startFrom({ formation: "4-3-3", starters });
  expect(starters.map(({ number }) => slotOf(xi, number!))).toEqual(starters.map((p) => p.slot));
  const listed = starters.toReversed().map((each) => ({ ...each, slot: null }));
  const placed = startFrom({ formation: null, starters: listed });
  expect(starters.map((p) => slotOf(placed, p.number!)?.row)).toEqual(
    starters.map((p) => p.slot?.row),
  );
});

test("a change of formation keeps the defence, and each winger on his side", () => {
  const xi = inFormation({ formation: "4-3-3", starters }, "4-2-3-1");
  expect([1, 2, 5, 9, 10, 11].map((number) => slotOf(xi, number))).toEqual([
    { row: 1, column: 1 },
    { row: 2, column: 1 },
    { row: 2, column: 4 },
    { row: 4, column: 1 },
    { row: 5, column: 1 },
    { row: 4, column: 3 },
  ]);
});

test("a back three keeps both centre-backs, and a full-back moves up", () => {
  const xi = inFormation({ formation: "4-3-3", starters }, "3-4-2-1");
  const rowsOf = (...numbers: number[]) => numbers.map((number) => slotOf(xi, number)?.row);
  expect(rowsOf(3, 4)).toEqual([2, 2]);
  expect(rowsOf(2, 5)).toContain(3);
});

test("any edits leave eleven different players in a whole formation, the goalkeeper in goal", () => {
  const edit = fc.oneof(
    fc.constantFrom(...usualFormations),
    fc.record({ place: fc.integer({ min: 1, max: 10 }), number: fc.integer({ min: 2, max: 20 }) }),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 8 }), (edits) => {
      const xi = edits.reduce(
        (before, step) =>
          typeof step === "string"
            ? inFormation(before, step)
            : withSwap(before, before.starters[step.place]!, player(step.number)),
        startFrom({ formation: "4-3-3", starters }),
      );
      expect(fillsFormation(xi.formation, xi.starters)).toBe(true);
      expect(new Set(xi.starters.map(({ playerId }) => playerId)).size).toBe(11);
      expect(slotOf(xi, 1)).toEqual({ row: 1, column: 1 });
    }),
    { seed: 17, numRuns: 50 },
  );
});

test("a guess counts by player, wherever he stands", () => {
  const xi = withSwap(startFrom({ formation: "4-3-3", starters }), player(2), player(9));
  expect(missesOf(withSwap(xi, player(4), player(14)).starters, starters)).toMatchObject([
    { number: 14 },
  ]);
});
