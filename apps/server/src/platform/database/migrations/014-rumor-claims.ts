import { type Kysely, sql } from "kysely";
import { primaryKey, required } from "./columns";

/** A report may tell of several moves, and keeps its lead so that it can be read again. */
async function splitClaimsFromReports(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("rumorClaims")
    .addColumn("articleId", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("subject", "text", required)
    .addColumn("move", "text", required)
    .addPrimaryKeyConstraint("rumorClaimsKey", ["articleId", "position"])
    .execute();
  await db.schema.createIndex("rumorClaimsBySubject").on("rumorClaims").column("subject").execute();
  await sql`insert into "rumorClaims" ("articleId", "position", "subject", "move")
    select "articleId", 0, "subject", "move" from "rumorReports"`.execute(db);

  await db.schema.dropIndex("rumorReportsBySubject").execute();
  const reports = db.schema.alterTable("rumorReports");
  await reports.dropColumn("subject").execute();
  await reports.dropColumn("move").execute();
  await reports.addColumn("lead", "text", (column) => column.notNull().defaultTo("")).execute();
  await reports
    .addColumn("readerVersion", "integer", (column) => column.notNull().defaultTo(1))
    .execute();
  await db.schema
    .createIndex("rumorReportsByReader")
    .on("rumorReports")
    .column("readerVersion")
    .execute();
  await sql`update "rumorReports"
    set "lead" = (select "lead" from "articles" where "id" = "articleId")
    where "articleId" in (select "id" from "articles")`.execute(db);
  // The first reader found no move in these, and the next may.
  await sql`insert into "rumorReports"
      ("articleId", "publisher", "publishedAt", "sourceName", "language", "title", "lead", "url")
    select "id", "publisher", "publishedAt", "sourceName", "language", "title", "lead", "url"
    from "articles"
    where "category" = 'transfer' and "hiddenIn" is null
      and "id" not in (select "articleId" from "rumorReports")`.execute(db);
  // These counted a publisher's own word as proof, and cannot be counted again.
  await sql`delete from "prunedTrackRecords"`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await splitClaimsFromReports(db);

  const transfers = db.schema.alterTable("transfers");
  await transfers.addColumn("playerName", "text").execute();
  await transfers.addColumn("feeAmount", "bigint").execute();
  await transfers.addColumn("feeCurrency", "text").execute();
  for (const column of ["date", "toTeamId", "fromTeamId"]) {
    await db.schema.createIndex(`transfers_${column}`).on("transfers").column(column).execute();
  }

  await db.schema
    .createTable("transferAlerts")
    .addColumn("key", "text", primaryKey)
    .addColumn("alert", "text", required)
    .addColumn("detectedAt", "bigint", required)
    .execute();
  await db.schema
    .createIndex("transferAlertsByTime")
    .on("transferAlerts")
    .column("detectedAt")
    .execute();
  await db.schema
    .createTable("transferWatch")
    .addColumn("id", "integer", primaryKey)
    .addColumn("since", "bigint", required)
    .execute();
}
