import type { Kysely } from "kysely";
import { primaryKey, required } from "./columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("teams")
    .addColumn("id", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("shortName", "text", required)
    .addColumn("country", "text")
    .addColumn("national", "integer", required)
    .addColumn("badgeUrl", "text")
    .execute();

  await db.schema
    .createTable("players")
    .addColumn("id", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("fullName", "text")
    .addColumn("teamId", "text")
    .addColumn("position", "text")
    .addColumn("nationality", "text")
    .addColumn("photoUrl", "text")
    .execute();

  await db.schema
    .createTable("matches")
    .addColumn("id", "text", primaryKey)
    .addColumn("competitionId", "text", required)
    .addColumn("season", "text", required)
    .addColumn("round", "text", required)
    .addColumn("homeTeamId", "text", required)
    .addColumn("awayTeamId", "text", required)
    .addColumn("kickoff", "bigint", required)
    .addColumn("status", "text", required)
    .addColumn("detail", "text")
    .addColumn("minute", "integer")
    .addColumn("addedMinute", "integer")
    .addColumn("homeScore", "integer")
    .addColumn("awayScore", "integer")
    .addColumn("regularHomeScore", "integer")
    .addColumn("regularAwayScore", "integer")
    .addColumn("playSeenAt", "bigint")
    .addColumn("startedAt", "bigint")
    .addColumn("updatedAt", "bigint", required)
    .execute();
  await db.schema.createIndex("matchesByKickoff").on("matches").column("kickoff").execute();
}
