import fc from "fast-check";
import { expect, test } from "vitest";
import { pointsFor } from "./points";

const score = (text: string) => ({ home: Number(text[0]), away: Number(text[2]) });
const anyScore = fc.record({ home: fc.nat(20), away: fc.nat(20) });

test.each([
  ["2-1", "2-1", 5],
  ["2-1", "3-2", 3],
  ["2-1", "3-0", 2],
  ["2-1", "1-2", 0],
  ["1-1", "0-0", 3],
  ["1-1", "0-1", 0],
  ["1-1", "1-0", 0],
  ["1-1", "2-2", 3],
])("a pick of %s against %s earns %i", (pick, result, points) => {
  expect(pointsFor(score(pick), score(result))).toBe(points);
});

test("swapping home and away in both pick and result never changes the points", () => {
  fc.assert(
    fc.property(anyScore, anyScore, (pick, result) => {
      expect(
        pointsFor({ home: pick.away, away: pick.home }, { home: result.away, away: result.home }),
      ).toBe(pointsFor(pick, result));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a pick earns points exactly when it names the winner or the draw", () => {
  fc.assert(
    fc.property(anyScore, anyScore, (pick, result) => {
      const sameOutcome =
        pick.home > pick.away === result.home > result.away &&
        pick.home < pick.away === result.home < result.away;
      expect(pointsFor(pick, result) > 0).toBe(sameOutcome);
    }),
    { seed: 2, numRuns: 500 },
  );
});
