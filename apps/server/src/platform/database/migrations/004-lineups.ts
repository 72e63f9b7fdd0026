import type { Kysely } from "kysely";
import { primaryKey, required } from "./columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("lineups")
    .addColumn("matchId", "text", required)
    .addColumn("teamId", "text", required)
    .addColumn("sheet", "text", required)
    .addColumn("figures", "text", required)
    .addPrimaryKeyConstraint("lineupsKey", ["matchId", "teamId"])
    .execute();

  await db.schema
    .createTable("absences")
    .addColumn("matchId", "text", primaryKey)
    .addColumn("players", "text", required)
    .execute();
}
