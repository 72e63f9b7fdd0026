import type { Kysely } from "kysely";
import { ownedByUser, primaryKey, required } from "./columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", primaryKey)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("displayName", "text", required)
    .addColumn("foldedName", "text", (column) => column.notNull().unique())
    .addColumn("language", "text", required)
    .addColumn("createdAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primaryKey)
    .addColumn("userId", "text", ownedByUser)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await db.schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();
  await db.schema.createIndex("sessionsByExpiry").on("sessions").column("expiresAt").execute();

  await db.schema
    .createTable("signIns")
    .addColumn("tokenHash", "text", primaryKey)
    .addColumn("email", "text", required)
    .addColumn("codeHash", "text", required)
    .addColumn("codeTries", "integer", required)
    .addColumn("language", "text", required)
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await db.schema.createIndex("signInsByEmail").on("signIns").column("email").execute();

  await db.schema
    .createTable("follows")
    .addColumn("id", "text", required)
    .addColumn("userId", "text", ownedByUser)
    .addColumn("targetType", "text", required)
    .addColumn("targetId", "text", required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("followsKey", ["userId", "targetType", "targetId"])
    .execute();
}
