import { expect, test } from "vitest";
import { fitName, knownAs, shortName, surname } from "./pitch-names";

test.each([
  ["Bukayo Saka", "Saka"],
  ["Pedri", "Pedri"],
  ["F. de Jong", "de Jong"],
  ["Micky van de Ven", "van de Ven"],
  ["Ben Davies", "Davies"],
  ["De Arrascaeta", "Arrascaeta"],
  ["Vinícius Júnior", "Vinícius Júnior"],
  ["P. Neto", "Neto"],
  ["Trent Alexander-Arnold", "Alexander-Arnold"],
])("%s is %s on the pitch", (name, short) => expect(surname(name)).toBe(short));

test("team-mates of one surname keep their whole names", () => {
  const team = [{ name: "Iñaki Williams" }, { name: "Nico Williams" }, { name: "Unai Simón" }];
  expect(team.map(({ name }) => shortName(name, team))).toEqual([
    "Iñaki Williams",
    "Nico Williams",
    "Simón",
  ]);
});

test("a long name breaks before it shrinks, and shrinks only so far", () => {
  expect(fitName("de Jong", 68)).toEqual({ lines: ["de Jong"], fontSize: 11 });
  expect(fitName("Alexander-Arnold", 68)).toEqual({
    lines: ["Alexander-", "Arnold"],
    fontSize: 11,
  });
  expect(fitName("Lewandowski", 72).fontSize).toBeLessThan(11);
  expect(fitName("Papastathopoulos", 54).fontSize).toBe(9);
});

test("a player who goes by two names keeps both", () => {
  const sheet = [{ name: "Yuri Alberto" }, { name: "M. Rojas" }];
  expect(sheet.map(({ name }) => shortName(name, sheet))).toEqual(["Yuri Alberto", "Rojas"]);
  expect(sheet.map(({ name }) => knownAs(name))).toEqual(["Yuri Alberto", "Rojas"]);
});
