export interface Tally {
  points: number;
  exactScores: number;
}

/** Best first: points, then exact scores. Zero means a shared rank. */
export function compareTallies(one: Tally, other: Tally): number {
  return other.points - one.points || other.exactScores - one.exactScores;
}

/** Sorts and ranks a whole table, or its top. Ties keep their order and share a rank: 1, 2, 2, 4. */
export function withRanks<Row extends Tally>(rows: Row[]): (Row & { rank: number })[] {
  let rank = 0;
  return rows.toSorted(compareTallies).map((row, index, sorted) => {
    const above = sorted[index - 1];
    if (!above || compareTallies(above, row) !== 0) rank = index + 1;
    return { ...row, rank };
  });
}

/** One rung per distinct tally, best first, with how many players stand on it or higher. */
export type Ladder = [points: number, exactScores: number, playersAtOrAbove: number][];

export function buildLadder(counts: (Tally & { players: number })[]): Ladder {
  let players = 0;
  return counts.toSorted(compareTallies).map((count) => {
    players += count.players;
    return [count.points, count.exactScores, players];
  });
}

/** One more than the number of players with a better tally, by binary search. */
export function rankOnLadder(ladder: Ladder, tally: Tally): number {
  let low = 0;
  let high = ladder.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const [points = 0, exactScores = 0] = ladder[middle] ?? [];
    if (compareTallies({ points, exactScores }, tally) < 0) low = middle + 1;
    else high = middle;
  }
  return (ladder[low - 1]?.[2] ?? 0) + 1;
}
