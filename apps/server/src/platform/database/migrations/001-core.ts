import type { Kysely } from "kysely";
import { primaryKey, required } from "./columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("state")
    .addColumn("key", "text", primaryKey)
    .addColumn("value", "text", required)
    .execute();
  await db.schema
    .createTable("changes")
    .addColumn("topic", "text", primaryKey)
    .addColumn("version", "bigint", required)
    .execute();
  await db.schema
    .createTable("rateLimits")
    .addColumn("key", "text", primaryKey)
    .addColumn("count", "integer", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
}
