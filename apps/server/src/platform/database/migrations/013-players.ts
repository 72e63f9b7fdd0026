import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable("players").addColumn("birthDate", "text").execute();
  await db.schema.alterTable("players").addColumn("age", "integer").execute();
  await sql`delete from refreshes where kind in ('squads', 'profiles')`.execute(db);
}
