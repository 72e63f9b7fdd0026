import type { Kysely } from "kysely";
import { primaryKey, required } from "./columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("forecasts")
    .addColumn("matchId", "text", primaryKey)
    .addColumn("home", "double precision", required)
    .addColumn("draw", "double precision", required)
    .addColumn("away", "double precision", required)
    .addColumn("likeliestScores", "text", required)
    .execute();
}
