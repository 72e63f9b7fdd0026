import fc from "fast-check";
import { expect, it } from "vitest";
import { scorelinesIn } from "./scorelines";

it.each([
  ["Benfica 2-1 Porto", ["football"]],
  ["Flamengo 3 x 0 Vasco", ["football"]],
  ["Leões vencem por 6-4", ["futsal"]],
  ["Won 6-5 on penalties", ["football"]],
  ["Triunfo por 31–28", ["handball"]],
  ["El Barça gana (92-78)", ["handball"]],
  ["Venceu por 6-4 e 7-5", ["futsal", "tennis"]],
  ["A 4-3-3 for 2025-26, or 25-26, from 14-15h on 2026-08-21", []],
  ["Jogos de 12 a 15 de agosto", []],
  ["A fee of £30-40m", []],
])("reads the scores in %s", (text, kinds) => {
  expect(scorelinesIn(text)).toEqual(kinds);
});

it("takes every usual football result for football", () => {
  const goals = fc.integer({ min: 0, max: 4 });
  fc.assert(
    fc.property(goals, goals, fc.constantFrom("-", "–", " - ", "x"), (home, away, dash) => {
      expect(scorelinesIn(`Leeds (${home}${dash}${away}) Hull`)).toEqual(["football"]);
    }),
    { seed: 1 },
  );
});
