import { sql } from "kysely";
import type { Database } from "../src/platform/database/schema";

/** Every row of every table as JSON, in an order that is the same on both databases. */
export async function dumpTables(db: Database) {
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}
