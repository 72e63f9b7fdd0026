import fc from "fast-check";
import { expect, test } from "vitest";
import { colourDistance, contrast, DISTINCT_DISTANCE, distinctKits } from "./shirt-colours";

const kit = (colour: string, numberColour = "#ffffff") => ({
  outfield: { colour, numberColour },
  goalkeeper: null,
});

test("shirts that differ are drawn as reported", () => {
  const { home, away } = distinctKits(kit("#c8102e"), kit("#ffffff", "#132257"));
  expect(home.outfield).toEqual({ colour: "#c8102e", numberColour: "#ffffff" });
  expect(away.outfield).toEqual({ colour: "#ffffff", numberColour: "#132257" });
});

test("the visitors change when both teams are reported in red", () => {
  const { home, away } = distinctKits(kit("#ea0000"), kit("#c8102e"));
  expect([home.outfield.colour, away.outfield.colour]).toEqual(["#ea0000", "#ffffff"]);
});

test("a team without colours does not take the other's", () => {
  expect(distinctKits(undefined, kit("#ffffff")).away.outfield.colour).toBe("#ffffff");
});

test("whatever is reported, teams and goalkeepers differ and numbers are readable", () => {
  const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);
  const shirt = fc.option(fc.record({ colour, numberColour: fc.option(colour) }));
  const anyKit = fc.record({ outfield: shirt, goalkeeper: shirt });
  fc.assert(
    fc.property(anyKit, anyKit, (homeKit, awayKit) => {
      const { home, away } = distinctKits(homeKit, awayKit);
      for (const [a, b] of [
        [home.outfield, away.outfield],
        [home.outfield, home.goalkeeper],
        [away.outfield, away.goalkeeper],
        [away.goalkeeper, home.outfield],
      ] as const) {
        expect(colourDistance(a.colour, b.colour)).toBeGreaterThanOrEqual(DISTINCT_DISTANCE);
        expect(contrast(b.colour, b.numberColour)).toBeGreaterThanOrEqual(4.5);
      }
    }),
    { seed: 4, numRuns: 1000 },
  );
});
