import type { Database } from "./schema";

/** Small named JSON values, such as a job's progress, that every server can read. */
export async function readState<Value>(db: Database, key: string): Promise<Value | undefined> {
  const row = await db
    .selectFrom("state")
    .select("value")
    .where("key", "=", key)
    .executeTakeFirst();
  return row && (JSON.parse(row.value) as Value);
}

export async function writeState(db: Database, key: string, value: unknown): Promise<void> {
  const row = { key, value: JSON.stringify(value) };
  await db
    .insertInto("state")
    .values(row)
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ value: row.value }))
    .execute();
}
