import type { BoardQuery } from "@football/domain/api/leaderboard";
import type { Tally } from "@football/domain/player-rank";
import { type Expression, sql } from "kysely";
import { readSeasons } from "../catalog/seasons";
import type { DataContext } from "../context";
import { boardOfQuery } from "./board-ids";
import { readScoringState } from "./scoring-state";

export interface PlayerTotal extends Tally {
  userId: string;
}

export interface PublishedTotals {
  boardOf: (query: BoardQuery) => Promise<string>;
  /** The totals of those players who have a scored pick on the board. */
  of: (boardId: string, userIds: string[]) => Promise<PlayerTotal[]>;
}

export function createPublishedTotals({ db, changes, now }: DataContext): PublishedTotals {
  const scoring = changes.derive(["leaderboard"], () => readScoringState(db));
  const currentSeasons = changes.derive(["catalog"], async () => {
    const seasons = await readSeasons(db);
    return new Map(seasons.map(({ competitionId, season }) => [competitionId, season]));
  });

  return {
    boardOf: async (query) => boardOfQuery(query, now(), await currentSeasons()),

    async of(boardId, userIds) {
      const { published } = await scoring();
      const shown = (column: string): Expression<number> =>
        sql`case when edition > ${published} then ${sql.ref(`${column}Before`)} else ${sql.ref(column)} end`;
      const { rows } = await sql<PlayerTotal>`
        select "userId", ${shown("points")} as points, ${shown("exactScores")} as "exactScores"
        from totals
        where "boardId" = ${boardId} and "userId" in (${sql.join(userIds)}) and ${shown("picks")} > 0
      `.execute(db);
      return rows;
    },
  };
}
