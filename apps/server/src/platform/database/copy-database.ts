import { setImmediate } from "node:timers/promises";
import { type Kysely, sql } from "kysely";
import type { Database, Engine } from "./schema";

const ROWS_AT_ONCE = 500;

type Row = Record<string, unknown>;

export interface OpenDatabase {
  db: Database;
  engine: Engine;
}

/** In the order they were made, which puts a table after those it refers to. */
async function listTables(embedded: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master
    where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'
    order by rowid`.execute(embedded);
  return rows.map(({ name }) => name);
}

async function* readLibsql(db: Database, table: string): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const row of (db as unknown as Kysely<Record<string, Row>>)
    .selectFrom(table)
    .selectAll()
    .stream()) {
    if (batch.push(row) < ROWS_AT_ONCE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function* readPostgres(db: Database, table: string): AsyncGenerator<Row[]> {
  await sql`declare copied no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from copied`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(db);
}

const readers = { libsql: readLibsql, postgres: readPostgres };

/**
 * Copies every row, as of one moment, into an empty database with the same schema: all of them or
 * none. One of the two must be embedded.
 */
export async function copyDatabase(source: OpenDatabase, target: OpenDatabase): Promise<number> {
  const tables = await listTables(source.engine === "libsql" ? source.db : target.db);
  let copied = 0;
  await source.db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute((snapshot) =>
      (target.db as unknown as Kysely<Record<string, Row>>)
        .transaction()
        .execute(async (writer) => {
          for (const table of tables) {
            for await (const rows of readers[source.engine](snapshot, table)) {
              await writer.insertInto(table).values(rows).execute();
              copied += rows.length;
              await setImmediate();
            }
          }
        }),
    );
  return copied;
}
