import { type Kysely, type RawBuilder, sql } from "kysely";
import { required } from "./columns";

const tallyColumns = ["won", "drawn", "lost", "goalsFor", "goalsAgainst"];
const keptColumns = [
  "competitionId",
  "season",
  "rowNumber",
  "group",
  "teamId",
  "position",
  "played",
  "points",
];

/** SQLite cannot let a column be null afterwards, so the table is made again. */
async function allowUnknownFigures(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable("standings").renameTo("oldStandings").execute();
  const table = db.schema
    .createTable("standings")
    .addColumn("competitionId", "text", required)
    .addColumn("season", "text", required)
    .addColumn("rowNumber", "integer", required)
    .addColumn("group", "text")
    .addColumn("teamId", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("zone", "text")
    .addColumn("form", "text")
    .addColumn("home", "text")
    .addColumn("away", "text")
    .addPrimaryKeyConstraint("standingsRowKey", ["competitionId", "season", "rowNumber"]);
  await ["played", ...tallyColumns, "points"]
    .reduce((built, column) => built.addColumn(column, "integer"), table)
    .execute();

  const refs = (columns: string[]): RawBuilder<unknown>[] => columns.map((name) => sql.ref(name));
  const [kept, tallies] = [refs(keptColumns), refs(tallyColumns)];
  // Matches played without a win, a draw or a defeat: those zeros stood for unknown figures.
  const known = tallies.map(
    (column) => sql`case when played = 0 or won + drawn + lost > 0 then ${column} end`,
  );
  await sql`insert into standings (${sql.join([...kept, ...tallies])})
    select ${sql.join([...kept, ...known])} from "oldStandings"`.execute(db);
  await db.schema.dropTable("oldStandings").execute();
}

async function countRedCards(db: Kysely<unknown>): Promise<void> {
  for (const side of ["home", "away"]) {
    await db.schema
      .alterTable("matches")
      .addColumn(`${side}RedCards`, "integer", (column) => column.notNull().defaultTo(0))
      .execute();
    await sql`update matches set ${sql.ref(`${side}RedCards`)} = (
        select count(*) from "matchEvents"
        where "matchId" = matches.id and "teamId" = ${sql.ref(`matches.${side}TeamId`)}
          and kind = 'red' and hidden = 0
      ) where id in (select "matchId" from "matchEvents" where kind = 'red')`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await allowUnknownFigures(db);
  await countRedCards(db);
  await db.schema.alterTable("matches").addColumn("referee", "text").execute();
  await db.schema
    .createTable("statReadings")
    .addColumn("matchId", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("minute", "integer", required)
    .addColumn("addedMinute", "integer")
    .addColumn("kind", "text", required)
    .addColumn("figures", "text", required)
    .addColumn("readAt", "bigint", required)
    .addPrimaryKeyConstraint("statReadingsKey", ["matchId", "position"])
    .execute();
  await db.schema.createIndex("statReadingsByTime").on("statReadings").column("readAt").execute();
}
