import { expect, test } from "vitest";
import type { Position } from "./api/catalog";
import { formationRows, layoutOf, slotsOf } from "./lineup-layout";

const rowPositions: Position[] = ["goalkeeper", "defender", "midfielder", "forward"];
const eleven = () =>
  slotsOf([1, 3, 4, 3]).map((slot) => ({ slot, position: rowPositions[slot.row - 1]! }));
const changed = (changes: Record<number, object>) =>
  eleven().map((player, index) => ({ ...player, ...changes[index] }));

test.each([null, "", "4-4-3", "4-4-1", "442", "10", "7-2-1", "2-2-2-2-1-1", "4-4-2-0"])(
  "%s is no formation to draw",
  (formation) => expect(formationRows(formation)).toBeNull(),
);

test("eleven players in their formation's slots go on the pitch, with or without positions", () => {
  expect(layoutOf("3-4-3", eleven())).toBe("pitch");
  expect(layoutOf("3-4-3", changed({ 0: { position: null }, 5: { position: null } }))).toBe(
    "pitch",
  );
});

test.each([
  ["no formation", null, eleven()],
  ["another formation's slots", "4-3-3", eleven()],
  ["a missing slot", "3-4-3", changed({ 4: { slot: null } })],
  ["clashing slots", "3-4-3", changed({ 2: { slot: { row: 2, column: 1 } } })],
  ["a defender in goal", "3-4-3", changed({ 0: { position: "defender" } })],
  ["a defender ahead of the midfield", "3-4-3", changed({ 10: { position: "defender" } })],
  ["twelve starters", "3-4-3", [...eleven(), { slot: null, position: null }]],
])("%s makes a list", (_, formation, starters) => {
  expect(layoutOf(formation, starters)).toBe("list");
});

test("fewer than eleven are incomplete", () => {
  expect(layoutOf("3-4-3", eleven().slice(0, 5))).toBe("incomplete");
});
