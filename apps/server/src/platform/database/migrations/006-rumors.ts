import type { Kysely } from "kysely";
import { primaryKey, required } from "./columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("rumorSubjects")
    .addColumn("subject", "text", primaryKey)
    .addColumn("revision", "text", required)
    .execute();

  await db.schema
    .createTable("rumorReports")
    .addColumn("articleId", "text", primaryKey)
    .addColumn("subject", "text", required)
    .addColumn("move", "text", required)
    .addColumn("publisher", "text", required)
    .addColumn("publishedAt", "bigint", required)
    .addColumn("sourceName", "text", required)
    .addColumn("language", "text", required)
    .addColumn("title", "text", required)
    .addColumn("url", "text", required)
    .execute();
  await db.schema
    .createIndex("rumorReportsBySubject")
    .on("rumorReports")
    .column("subject")
    .execute();

  await db.schema
    .createTable("transfers")
    .addColumn("playerId", "text", required)
    .addColumn("date", "bigint", required)
    .addColumn("toName", "text", required)
    .addColumn("toTeamId", "text")
    .addColumn("fromName", "text")
    .addColumn("fromTeamId", "text")
    .addColumn("kind", "text")
    .addPrimaryKeyConstraint("transfersKey", ["playerId", "date", "toName"])
    .execute();

  await db.schema
    .createTable("prunedTrackRecords")
    .addColumn("publisher", "text", primaryKey)
    .addColumn("cameTrue", "integer", required)
    .addColumn("settled", "integer", required)
    .execute();
}
