import { type Kysely, sql } from "kysely";
import { primaryKey, required } from "./columns";

async function addAppearances(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("appearances")
    .addColumn("playerId", "text", required)
    .addColumn("matchId", "text", required)
    .addColumn("teamId", "text", required)
    .addColumn("name", "text", required)
    .addColumn("position", "text")
    .addColumn("role", "text", required)
    .addColumn("minutes", "integer")
    .addColumn("goals", "integer", required)
    .addColumn("assists", "integer", required)
    .addColumn("yellowCards", "integer", required)
    .addColumn("redCards", "integer", required)
    .addColumn("rating", "double precision")
    .addColumn("figures", "text")
    .addPrimaryKeyConstraint("appearancesKey", ["playerId", "matchId"])
    .execute();
  await db.schema
    .createIndex("appearancesByMatch")
    .on("appearances")
    .columns(["matchId", "teamId"])
    .execute();
  // It starts empty, so the job counts every lineup that is already stored.
  await db.schema
    .createTable("countedMatches")
    .addColumn("matchId", "text", primaryKey)
    .addColumn("revision", "integer", required)
    .execute();
}

async function addWithdrawals(db: Kysely<unknown>): Promise<void> {
  const counters = [
    ["matchEvents", "omissions", "integer"],
    ["absences", "omissions", "integer"],
    ["absences", "asOf", "bigint"],
  ] as const;
  for (const [table, name, type] of counters) {
    await db.schema
      .alterTable(table)
      .addColumn(name, type, (column) => column.notNull().defaultTo(0))
      .execute();
  }
  // A list was asked for again and again until its kickoff, or until the server stopped.
  await sql`
    update absences set "asOf" = coalesce(
      (select kickoff from matches
        where id = "matchId" and kickoff < (select max("updatedAt") from matches)),
      (select max("updatedAt") from matches),
      0)`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable("players").addColumn("birthDate", "text").execute();
  await db.schema.alterTable("players").addColumn("age", "integer").execute();
  await addAppearances(db);
  await addWithdrawals(db);
  // Events without a minute were stored first, and belong last.
  await sql`update "matchEvents" set position = position + 1000 where minute is null`.execute(db);
  // Asked for again, squads and profiles bring ages, and recent results the rest of their figures.
  await sql`delete from refreshes where kind in ('squads', 'profiles')`.execute(db);
  await sql`update matches set "detailsAt" = null where status = 'finished'`.execute(db);
}
