import { type Kysely, sql } from "kysely";

async function addTeams(db: Kysely<unknown>, table: string): Promise<void> {
  for (const name of ["homeTeamId", "awayTeamId"]) {
    await db.schema
      .alterTable(table)
      .addColumn(name, "text", (column) => column.notNull().defaultTo(""))
      .execute();
  }
  await sql`
    update ${sql.table(table)}
    set "homeTeamId" = matches."homeTeamId", "awayTeamId" = matches."awayTeamId"
    from matches where matches.id = "matchId"`.execute(db);
}

/** Scoring may have stopped halfway through some matches, and must carry on from there. */
async function addTeamsToScoring(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{
    value: string;
  }>`select value from state where key = 'scoring'`.execute(db);
  if (!rows[0]) return;
  const state = JSON.parse(rows[0].value) as {
    matches: { matchId: string; undo: object | null; apply: object | null }[];
  };
  for (const { matchId, undo, apply } of state.matches) {
    const teams =
      await sql`select "homeTeamId", "awayTeamId" from matches where id = ${matchId}`.execute(db);
    for (const verdict of [undo, apply]) if (verdict) Object.assign(verdict, teams.rows[0]);
  }
  await sql`update state set value = ${JSON.stringify(state)} where key = 'scoring'`.execute(db);
}

async function tiePicksToTeams(db: Kysely<unknown>): Promise<void> {
  await db.schema.dropIndex("picksByUser").execute();
  await addTeams(db, "picks");
  await db.schema
    .createIndex("picksByUser")
    .on("picks")
    .columns(["userId", "matchId", "revision", "homeGoals", "awayGoals"])
    .columns(["submittedAt", "replacedAt", "homeTeamId", "awayTeamId"])
    .execute();
  await addTeams(db, "settlements");
  await addTeamsToScoring(db);
}

async function addAlertDetails(db: Kysely<unknown>): Promise<void> {
  const alerts = db.schema.alterTable("alerts");
  await alerts.addColumn("detail", "text").execute();
  await alerts.addColumn("shootOutHomeScore", "integer").execute();
  await alerts.addColumn("shootOutAwayScore", "integer").execute();
}

async function markUncheckedSettlements(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable("settlements")
    .addColumn("unchecked", "integer", (column) => column.notNull().defaultTo(1))
    .execute();
  await db.schema
    .createIndex("settlementsUnchecked")
    .on("settlements")
    .column("unchecked")
    .where("unchecked", ">", 0)
    .execute();
}

async function followFixtures(db: Kysely<unknown>): Promise<void> {
  const matches = db.schema.alterTable("matches");
  await matches.addColumn("providerId", "text").execute();
  await matches.addColumn("plannedKickoffs", "text").execute();
  await matches
    .addColumn("missedLists", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update matches set "plannedKickoffs" = cast(kickoff as text)`.execute(db);
  await db.schema
    .createIndex("matchesByProviderId")
    .on("matches")
    .column("providerId")
    .where("providerId", "is not", null)
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await tiePicksToTeams(db);
  await addAlertDetails(db);
  await markUncheckedSettlements(db);
  await followFixtures(db);
  await db.schema.alterTable("newsSources").addColumn("polledAt", "bigint").execute();
}
