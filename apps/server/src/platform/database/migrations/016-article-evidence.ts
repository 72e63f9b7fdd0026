import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  const articles = db.schema.alterTable("articles");
  for (const name of ["beat", "matchId", "matchRole", "mover"]) {
    await articles.addColumn(name, "text").execute();
  }
  await articles
    .addColumn("categories", "text", (column) => column.notNull().defaultTo(""))
    .execute();
  await articles
    .addColumn("modelTriesLeft", "integer", (column) => column.notNull().defaultTo(0))
    .execute();

  await db.schema.createIndex("articlesByMatch").on("articles").column("matchId").execute();
  await db.schema
    .createIndex("articlesBySource")
    .on("articles")
    .columns(["sourceUrl", "firstSeenAt"])
    .execute();
}
