import type { BoardQuery } from "@football/domain/api/leaderboard";
import { type RawBuilder, sql } from "kysely";
import { readSeasons } from "../../football/catalog/seasons";
import { cachedValue } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import { boardOfQuery } from "./board-ids";
import { readScoringState } from "./scoring-state";

/** Which totals a reader is to see. */
export interface BoardEdition {
  boardId: string;
  published: number;
}

/** A column of `totals` as it was last published, whatever scoring has written since. */
export function publishedValue(
  column: "points" | "exactScores" | "picks",
  published: number,
): RawBuilder<number> {
  return sql`case when totals.edition > ${published}
    then ${sql.ref(`totals.${column}Before`)} else ${sql.ref(`totals.${column}`)} end`;
}

const scoringStateOf = cachedValue(["leaderboard"], ({ db }) => readScoringState(db));
const currentSeasonsOf = cachedValue(["catalog"], async ({ db }) => {
  const seasons = await readSeasons(db);
  return new Map(seasons.map(({ competitionId, season }) => [competitionId, season]));
});

export async function findEdition(context: DataContext, query: BoardQuery): Promise<BoardEdition> {
  return {
    boardId: boardOfQuery(query, context.now(), await currentSeasonsOf(context)),
    published: (await scoringStateOf(context)).published,
  };
}
