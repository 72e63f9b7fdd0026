import type { LeagueRow } from "@football/domain/api/league-tables";

/** The rows as they stand with the matches in play, which is the table itself when there are none. */
export interface LiveRow extends LeagueRow {
  /** The part of `points` that is provisional. */
  pending: number;
}

export function liveRows(rows: LeagueRow[]): LiveRow[] {
  const last = rows.length + 1;
  return rows
    .map((row) => ({
      ...row,
      rank: row.liveRank,
      points: row.livePoints,
      exactScores: row.liveExactScores,
      pending: row.livePoints - row.points,
    }))
    .sort((one, other) => (one.rank ?? last) - (other.rank ?? last));
}
