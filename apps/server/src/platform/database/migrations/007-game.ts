import { type CreateTableBuilder, type Kysely, SqliteAdapter, sql } from "kysely";
import { ownedByUser, primaryKey, required } from "./columns";

function isLibsql(db: Kysely<unknown>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

/** On libSQL, keeps rows in key order, so that a range of players is a few neighbouring pages. */
function createClustered(db: Kysely<unknown>, name: string): CreateTableBuilder<string> {
  const table = db.schema.createTable(name);
  return isLibsql(db) ? table.modifyEnd(sql`without rowid`) : table;
}

async function createPickTables(db: Kysely<unknown>): Promise<void> {
  await createClustered(db, "picks")
    .addColumn("matchId", "text", required)
    .addColumn("userId", "text", ownedByUser)
    .addColumn("revision", "integer", required)
    .addColumn("homeGoals", "integer", required)
    .addColumn("awayGoals", "integer", required)
    .addColumn("submittedAt", "bigint", required)
    .addColumn("replacedAt", "bigint")
    .addPrimaryKeyConstraint("picksKey", ["matchId", "userId", "revision"])
    .execute();
  // With every column, so that one user's picks are read together and not from all over the table.
  await db.schema
    .createIndex("picksByUser")
    .on("picks")
    .columns([
      "userId",
      "matchId",
      "revision",
      "homeGoals",
      "awayGoals",
      "submittedAt",
      "replacedAt",
    ])
    .execute();

  await db.schema
    .createTable("settlements")
    .addColumn("matchId", "text", primaryKey)
    .addColumn("scored", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("homeScore", "integer")
    .addColumn("awayScore", "integer")
    .addColumn("earlierHomeScore", "integer")
    .addColumn("earlierAwayScore", "integer")
    .addColumn("startedAt", "bigint")
    .addColumn("kickoff", "bigint")
    .addColumn("season", "text")
    .execute();
}

async function createBoardTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("boards")
    .addColumn("id", "text", primaryKey)
    .addColumn("ladder", "text", (column) => column.notNull().defaultTo("[]"))
    .execute();

  // No index by points or by user: either would make settling a match many times slower.
  await createClustered(db, "totals")
    .addColumn("boardId", "text", required)
    .addColumn("userId", "text", required)
    .addColumn("points", "integer", required)
    .addColumn("exactScores", "integer", required)
    .addColumn("picks", "integer", required)
    .addColumn("edition", "integer", required)
    .addColumn("pointsBefore", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("exactScoresBefore", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("picksBefore", "integer", (column) => column.notNull().defaultTo(0))
    .addPrimaryKeyConstraint("totalsKey", ["boardId", "userId"])
    .execute();
  // Settling rewrites whole pages of rows. With room beside them, PostgreSQL leaves the index alone.
  if (!isLibsql(db)) await sql`alter table totals set (fillfactor = 50)`.execute(db);

  await db.schema
    .createTable("leaders")
    .addColumn("boardId", "text", required)
    .addColumn("userId", "text", ownedByUser)
    .addColumn("points", "integer", required)
    .addColumn("exactScores", "integer", required)
    .addPrimaryKeyConstraint("leadersKey", ["boardId", "userId"])
    .execute();
}

async function createLeagueTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("leagues")
    .addColumn("id", "text", primaryKey)
    .addColumn("name", "text", required)
    .addColumn("competitionId", "text")
    .addColumn("ownerId", "text", (column) => column.notNull().references("users.id"))
    .addColumn("code", "text", (column) => column.notNull().unique())
    .execute();
  await db.schema.createIndex("leaguesByOwner").on("leagues").column("ownerId").execute();

  await db.schema
    .createTable("leagueMembers")
    .addColumn("leagueId", "text", (column) =>
      column.notNull().references("leagues.id").onDelete("cascade"),
    )
    .addColumn("userId", "text", ownedByUser)
    .addColumn("joinedAt", "bigint", required)
    .addPrimaryKeyConstraint("leagueMembersKey", ["leagueId", "userId"])
    .execute();
  await db.schema.createIndex("leagueMembersByUser").on("leagueMembers").column("userId").execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createPickTables(db);
  await createBoardTables(db);
  await createLeagueTables(db);
}
