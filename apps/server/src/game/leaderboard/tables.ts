import type { Generated } from "kysely";

/**
 * A player's sums on one board. Scoring writes a new edition over many transactions, and until
 * that edition is published, readers take the `…Before` columns of the rows that it has reached.
 */
interface TotalRow {
  boardId: string;
  userId: string;
  points: number;
  exactScores: number;
  /** Scored picks. A player with none is unranked. */
  picks: number;
  edition: number;
  pointsBefore: Generated<number>;
  exactScoresBefore: Generated<number>;
  picksBefore: Generated<number>;
}

declare module "../../platform/database/schema" {
  interface Tables {
    /** `ladder` is a `Ladder` as JSON. */
    boards: { id: string; ladder: Generated<string> };
    totals: TotalRow;
    leaders: { boardId: string; userId: string; points: number; exactScores: number };
  }
}
