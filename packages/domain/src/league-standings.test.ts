import { expect, it } from "vitest";
import { loneExactScore, tieOf, winnersOf } from "./league-standings";

const tally = (points: number, exactScores: number) => ({ points, exactScores });

it("shares a win only between those level on exact scores too, and gives none for no points", () => {
  const table = { ana: tally(10, 2), ben: tally(10, 0), cleo: tally(10, 2) };
  expect(winnersOf(new Map(Object.entries(table)))).toEqual(["ana", "cleo"]);
  expect(winnersOf(new Map([["ana", tally(0, 0)]]))).toEqual([]);
});

it("says how each tie stands", () => {
  const table = [tally(10, 2), tally(10, 0), tally(8, 1), tally(5, 1), tally(5, 1)];
  const ties = table.map((row) => tieOf(row, table));
  expect(ties).toEqual(["ahead", "behind", null, "shared", "shared"]);
});

it("finds no lone exact score in one that was shared, or that nobody else tried for", () => {
  const pick = (matchId: string, userId: string, homeGoals: number) =>
    ({ matchId, userId, homeGoals, awayGoals: 0 }) as const;
  const scores = new Map(["a", "b", "c"].map((id) => [id, { home: 3, away: 0 }]));
  const picks = [pick("a", "ana", 3), pick("a", "ben", 3), pick("b", "ana", 3)];
  expect(loneExactScore(picks, scores)).toBeNull();
  const lone = pick("c", "ben", 3);
  expect(loneExactScore([...picks, pick("c", "ana", 1), lone], scores)).toBe(lone);
});
