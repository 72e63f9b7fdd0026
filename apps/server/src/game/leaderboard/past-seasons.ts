import { readSeasons } from "../../football/catalog/seasons";
import type { Database } from "../../platform/database/schema";
import { seasonBoard } from "./board-ids";

/** A competition's earlier seasons in which anyone was ranked, newest first. */
export async function pastSeasonsOf(db: Database, competitionId: string): Promise<string[]> {
  const prefix = seasonBoard(competitionId, "");
  const current = (await readSeasons(db)).find((each) => each.competitionId === competitionId);
  const boards = await db
    .selectFrom("boards")
    .select("id")
    .where("id", "like", `${prefix}%`)
    .where("ladder", "!=", "[]")
    .orderBy("id", "desc")
    .execute();
  return boards.map(({ id }) => id.slice(prefix.length)).filter((year) => year !== current?.season);
}
