import { sql } from "kysely";
import type { Database } from "../src/platform/database/schema";

/** The statements that make an embedded database's tables and indexes, in the order they ran. */
export async function schemaOf(embedded: Database) {
  const { rows } = await sql<{ sql: string }>`
    select sql from sqlite_master where sql is not null order by rowid`.execute(embedded);
  return rows.map((row) => row.sql);
}

/** A whole embedded database as SQL, a row to a line. */
export async function dumpAsSql(embedded: Database) {
  const statements = ["pragma foreign_keys = off", "begin", ...(await schemaOf(embedded))];
  const tables = await embedded.introspection.getTables({ withInternalKyselyTables: true });
  for (const { name, columns } of tables) {
    const quoted = columns.map((column) => sql`quote(${sql.id(column.name)})`);
    const { rows } = await sql<{ line: string }>`
      select ${sql.join(quoted, sql` || ', ' || `)} as line from ${sql.id(name)}`.execute(embedded);
    statements.push(...rows.map(({ line }) => `insert into "${name}" values (${line})`));
  }
  return [...statements, "commit", ""].join(";\n");
}
