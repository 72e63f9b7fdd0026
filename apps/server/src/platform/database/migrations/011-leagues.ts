import { type ColumnDefinitionBuilder, type Kysely, sql } from "kysely";
import { ownedByUser, required } from "./columns";

const ownedByLeague = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references("leagues.id").onDelete("cascade");

async function createSeasons(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("leagueSeasons")
    .addColumn("leagueId", "text", ownedByLeague)
    .addColumn("number", "integer", required)
    .addColumn("competitionIds", "text")
    .addColumn("competitionSeasons", "text", required)
    .addColumn("startsAt", "bigint")
    .addColumn("endsAt", "bigint")
    .addPrimaryKeyConstraint("leagueSeasonsKey", ["leagueId", "number"])
    .execute();
  await db.schema
    .createIndex("leagueSeasonsByEnd")
    .on("leagueSeasons")
    .columns(["endsAt", "competitionSeasons"])
    .execute();

  await db.schema
    .createTable("pastMembers")
    .addColumn("leagueId", "text", ownedByLeague)
    .addColumn("season", "integer", required)
    .addColumn("userId", "text", ownedByUser)
    .addPrimaryKeyConstraint("pastMembersKey", ["leagueId", "season", "userId"])
    .execute();
  await db.schema.createIndex("pastMembersByUser").on("pastMembers").column("userId").execute();
}

/** A league of one competition keeps that one's season, and any other every match ever picked. */
async function giveLeaguesASeason(db: Kysely<unknown>): Promise<void> {
  const seasons = await sql<{ competitionId: string; season: string }>`
    select "competitionId", season from seasons`.execute(db);
  const firstTimes = await sql<{ time: number | null }>`
    select min(kickoff) as time from matches where id in (select "matchId" from settlements)
    union all select min("joinedAt") from "leagueMembers"`.execute(db);
  const scopes = await sql<{ id: string | null }>`
    select distinct "competitionId" as id from leagues`.execute(db);

  for (const { id } of scopes.rows) {
    const played = seasons.rows.filter(({ competitionId }) => id === null || competitionId === id);
    const byCompetition = Object.fromEntries(played.map((row) => [row.competitionId, row.season]));
    const startsAt = id ? null : Math.min(...firstTimes.rows.flatMap(({ time }) => time ?? []));
    await sql`
      insert into "leagueSeasons"
        ("leagueId", number, "competitionIds", "competitionSeasons", "startsAt")
      select id, 1, ${id && JSON.stringify([id])}, ${JSON.stringify(byCompetition)},
        cast(${startsAt} as bigint)
      from leagues where coalesce("competitionId", '') = ${id ?? ""}`.execute(db);
  }
  await db.schema.alterTable("leagues").dropColumn("competitionId").execute();
}

async function createReminders(db: Kysely<unknown>): Promise<void> {
  const members = db.schema.alterTable("leagueMembers");
  await members.addColumn("reminders", "integer", (c) => c.notNull().defaultTo(0)).execute();
  await members.addColumn("timeZone", "text", (c) => c.notNull().defaultTo("UTC")).execute();
  await members.addColumn("unsubscribeToken", "text").execute();
  await db.schema
    .createIndex("leagueMembersByToken")
    .unique()
    .on("leagueMembers")
    .column("unsubscribeToken")
    .execute();

  await db.schema
    .createTable("leagueMails")
    .addColumn("leagueId", "text", ownedByLeague)
    .addColumn("roundId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("userId", "text", ownedByUser)
    .addColumn("sentAt", "bigint", required)
    .addPrimaryKeyConstraint("leagueMailsKey", ["leagueId", "roundId", "kind", "userId"])
    .execute();
  await db.schema.createIndex("leagueMailsByUser").on("leagueMails").column("userId").execute();
  await db.schema.createIndex("leagueMailsByTime").on("leagueMails").column("sentAt").execute();

  await db.schema
    .createTable("nudges")
    .addColumn("leagueId", "text", ownedByLeague)
    .addColumn("roundId", "text", required)
    .addColumn("sentAt", "bigint")
    .addPrimaryKeyConstraint("nudgesKey", ["leagueId", "roundId"])
    .execute();
  await db.schema.createIndex("nudgesBySending").on("nudges").column("sentAt").execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createSeasons(db);
  await giveLeaguesASeason(db);
  await createReminders(db);
  await db.schema
    .createTable("leagueRemovals")
    .addColumn("userId", "text", ownedByUser)
    .addColumn("leagueId", "text", ownedByLeague)
    .addColumn("name", "text", required)
    .addPrimaryKeyConstraint("leagueRemovalsKey", ["userId", "leagueId"])
    .execute();
  await db.schema
    .createTable("postponements")
    .addColumn("matchId", "text", (column) => column.notNull().primaryKey())
    .execute();
}
