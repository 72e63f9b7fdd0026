import fc from "fast-check";
import { expect, it } from "vitest";
import { wholePercents } from "./whole-percents";

it("adds up to 100% and moves no share by a whole point", () => {
  fc.assert(
    fc.property(
      fc.nat(1000),
      fc.nat(1000),
      fc.integer({ min: 1, max: 1000 }),
      (home, draw, away) => {
        const total = home + draw + away;
        const shares = { home: home / total, draw: draw / total, away: away / total };
        const rounded = wholePercents(shares);
        expect(rounded.home + rounded.draw + rounded.away).toBeCloseTo(1, 9);
        for (const outcome of ["home", "draw", "away"] as const) {
          expect(Math.abs(rounded[outcome] - shares[outcome])).toBeLessThan(0.01);
        }
      },
    ),
    { seed: 3 },
  );
});
