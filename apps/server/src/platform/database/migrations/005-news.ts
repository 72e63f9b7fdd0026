import type { Kysely } from "kysely";
import { primaryKey, required } from "./columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("articles")
    .addColumn("id", "text", primaryKey)
    .addColumn("url", "text", (column) => column.notNull().unique())
    .addColumn("sourceUrl", "text", required)
    .addColumn("guid", "text")
    .addColumn("sourceName", "text", required)
    .addColumn("publisher", "text", required)
    .addColumn("language", "text", required)
    .addColumn("title", "text", required)
    .addColumn("lead", "text", required)
    .addColumn("imageUrl", "text")
    .addColumn("publishedAt", "bigint", required)
    .addColumn("firstSeenAt", "bigint", required)
    .addColumn("summary", "text", required)
    .addColumn("category", "text", required)
    .addColumn("football", "integer", required)
    .addColumn("teamIds", "text", required)
    .addColumn("playerIds", "text", required)
    .addColumn("embeddedReading", "text", required)
    .addColumn("storyId", "text", required)
    .addColumn("shownIn", "bigint", required)
    .addColumn("hiddenIn", "bigint")
    .addColumn("revision", "bigint", required)
    .execute();
  await db.schema.createIndex("articlesByGuid").on("articles").column("guid").execute();
  await db.schema.createIndex("articlesByStory").on("articles").column("storyId").execute();
  await db.schema.createIndex("articlesByFirstSeen").on("articles").column("firstSeenAt").execute();
  await db.schema
    .createIndex("articlesByRevision")
    .on("articles")
    .columns(["revision", "id"])
    .execute();

  await db.schema
    .createTable("articleRevision")
    .addColumn("id", "integer", primaryKey)
    .addColumn("value", "bigint", required)
    .execute();

  await db.schema
    .createTable("newsSources")
    .addColumn("url", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("language", "text", required)
    .addColumn("etag", "text")
    .addColumn("lastModified", "text")
    .addColumn("itemCount", "integer", required)
    .addColumn("failures", "integer", required)
    .addColumn("error", "text")
    .addColumn("readAt", "bigint")
    .addColumn("nextPollAt", "bigint", required)
    .execute();
}
