import type { Kysely } from "kysely";
import { primaryKey, required } from "./columns";

async function createCatalog(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("seasons")
    .addColumn("competitionId", "text", primaryKey)
    .addColumn("season", "text", required)
    .addColumn("badgeUrl", "text")
    .execute();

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
    .createTable("entrants")
    .addColumn("teamId", "text", required)
    .addColumn("competitionId", "text", required)
    .addPrimaryKeyConstraint("entrantsKey", ["teamId", "competitionId"])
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
    .createTable("squadPlaces")
    .addColumn("teamId", "text", required)
    .addColumn("playerId", "text", required)
    .addColumn("number", "integer")
    .addColumn("joinedAt", "bigint", required)
    .addPrimaryKeyConstraint("squadPlacesKey", ["teamId", "playerId"])
    .execute();
  await db.schema.createIndex("squadPlacesByPlayer").on("squadPlaces").column("playerId").execute();

  await db.schema
    .createTable("standings")
    .addColumn("competitionId", "text", required)
    .addColumn("season", "text", required)
    .addColumn("rowNumber", "integer", required)
    .addColumn("group", "text")
    .addColumn("teamId", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("played", "integer", required)
    .addColumn("won", "integer", required)
    .addColumn("drawn", "integer", required)
    .addColumn("lost", "integer", required)
    .addColumn("goalsFor", "integer", required)
    .addColumn("goalsAgainst", "integer", required)
    .addColumn("points", "integer", required)
    .addPrimaryKeyConstraint("standingsKey", ["competitionId", "season", "rowNumber"])
    .execute();
}

async function createMatches(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("matches")
    .addColumn("id", "text", primaryKey)
    .addColumn("competitionId", "text", required)
    .addColumn("season", "text", required)
    .addColumn("round", "text", required)
    .addColumn("homeTeamId", "text", required)
    .addColumn("awayTeamId", "text", required)
    .addColumn("kickoff", "bigint", required)
    .addColumn("venue", "text")
    .addColumn("status", "text", required)
    .addColumn("detail", "text")
    .addColumn("suspendedAt", "bigint")
    .addColumn("minute", "integer")
    .addColumn("addedMinute", "integer")
    .addColumn("homeScore", "integer")
    .addColumn("awayScore", "integer")
    .addColumn("halfTimeHomeScore", "integer")
    .addColumn("halfTimeAwayScore", "integer")
    .addColumn("regularHomeScore", "integer")
    .addColumn("regularAwayScore", "integer")
    .addColumn("shootOutHomeScore", "integer")
    .addColumn("shootOutAwayScore", "integer")
    .addColumn("playSeenAt", "bigint")
    .addColumn("startedAt", "bigint")
    .addColumn("lineupsOut", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("stats", "text")
    .addColumn("alertMemory", "text")
    .addColumn("detailsAt", "bigint")
    .addColumn("revision", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("updatedAt", "bigint", required)
    .execute();
  const indexes = {
    matchesByKickoff: ["kickoff", "id"],
    matchesByStatus: ["status", "kickoff", "id"],
    matchesBySeason: ["competitionId", "season", "kickoff"],
    matchesByHomeTeam: ["homeTeamId", "kickoff"],
    matchesByAwayTeam: ["awayTeamId", "kickoff"],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema.createIndex(name).on("matches").columns(columns).execute();
  }

  await db.schema
    .createTable("matchEvents")
    .addColumn("matchId", "text", required)
    .addColumn("id", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("hidden", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("kind", "text", required)
    .addColumn("note", "text")
    .addColumn("minute", "integer")
    .addColumn("addedMinute", "integer")
    .addColumn("teamId", "text")
    .addColumn("playerId", "text")
    .addColumn("playerName", "text")
    .addColumn("otherPlayerId", "text")
    .addColumn("otherPlayerName", "text")
    .addPrimaryKeyConstraint("matchEventsKey", ["matchId", "id"])
    .execute();

  await db.schema
    .createTable("refreshes")
    .addColumn("kind", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("dueAt", "bigint", required)
    .addPrimaryKeyConstraint("refreshesKey", ["kind", "subject"])
    .execute();
}

async function createAlerts(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("alerts")
    .addColumn("cursor", "bigint", primaryKey)
    .addColumn("matchId", "text", required)
    .addColumn("eventId", "text", required)
    .addColumn("type", "text", required)
    .addColumn("homeScore", "integer", required)
    .addColumn("awayScore", "integer", required)
    .addColumn("minute", "integer")
    .addColumn("addedMinute", "integer")
    .addColumn("teamId", "text")
    .addColumn("playerName", "text")
    .addColumn("correctedEventId", "text")
    .addColumn("detectedAt", "bigint", required)
    .execute();
  await db.schema.createIndex("alertsByTime").on("alerts").column("detectedAt").execute();

  await db.schema
    .createTable("devices")
    .addColumn("deviceId", "text", primaryKey)
    .addColumn("userId", "text", (column) => column.references("users.id").onDelete("cascade"))
    .addColumn("pushToken", "text", required)
    .addColumn("language", "text", required)
    .addColumn("goal", "integer", required)
    .addColumn("redCard", "integer", required)
    .addColumn("kickoff", "integer", required)
    .addColumn("fullTime", "integer", required)
    .addColumn("lineups", "integer", required)
    .addColumn("updatedAt", "bigint", required)
    .execute();
  await db.schema.createIndex("devicesByUser").on("devices").column("userId").execute();
  await db.schema.createIndex("devicesByTime").on("devices").column("updatedAt").execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createCatalog(db);
  await createMatches(db);
  await createAlerts(db);
}
