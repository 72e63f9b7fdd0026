import fc from "fast-check";
import { expect, test } from "vitest";
import { buildLadder, rankOnLadder, withRanks } from "./player-rank";

test("equal points and exact scores share a rank, and the next rank is skipped", () => {
  const rows = [10, 7, 12, 10].map((points) => ({ points, exactScores: 1 }));
  expect(withRanks(rows).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

test("the table and the ladder both give one more than the number of better players", () => {
  const tallies = fc.array(fc.record({ points: fc.nat(8), exactScores: fc.nat(2) }));
  fc.assert(
    fc.property(tallies, (rows) => {
      const counts = new Map();
      for (const row of rows) {
        const key = `${row.points}/${row.exactScores}`;
        counts.set(key, { ...row, players: (counts.get(key)?.players ?? 0) + 1 });
      }
      const ladder = buildLadder([...counts.values()]);
      for (const row of withRanks(rows)) {
        const better = rows.filter(
          ({ points, exactScores }) =>
            points > row.points || (points === row.points && exactScores > row.exactScores),
        );
        expect(row.rank).toBe(better.length + 1);
        expect(rankOnLadder(ladder, row)).toBe(better.length + 1);
      }
    }),
    { seed: 4 },
  );
});
