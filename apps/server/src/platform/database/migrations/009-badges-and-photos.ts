import { hash } from "node:crypto";
import { type Kysely, sql } from "kysely";
import { inBatches } from "../batches";
import { primaryKey, required } from "./columns";

type AnyDatabase = Kysely<Record<string, Record<string, string | null>>>;

const wholeValue = /^https?:\/\/.+$/g;
const photoInJson = /(?<="photoUrl":")https?:\/\/[^"\\]+(?=")/g;

/** Where the provider's addresses were stored. */
const places = [
  { table: "seasons", key: ["competitionId"], column: "badgeUrl", address: wholeValue },
  { table: "teams", key: ["id"], column: "badgeUrl", address: wholeValue },
  { table: "players", key: ["id"], column: "photoUrl", address: wholeValue },
  { table: "absences", key: ["matchId"], column: "players", address: photoInJson },
  { table: "lineups", key: ["matchId", "teamId"], column: "sheet", address: photoInJson },
  { table: "lineups", key: ["matchId", "teamId"], column: "figures", address: photoInJson },
];

async function rehostStoredAddresses(db: AnyDatabase): Promise<void> {
  const sources = new Map<string, string>();
  function rehost(source: string): string {
    const id = hash("sha256", source, "base64url").slice(0, 16);
    sources.set(id, source);
    return `https://this-server.invalid/pictures/${id}`;
  }

  for (const { table, key, column, address } of places) {
    const rows = await db.selectFrom(table).select(key).where(column, "like", "%http%").execute();
    await inBatches(rows, 200, async (batch) => {
      for (const row of batch) {
        const stored = await db
          .selectFrom(table)
          .select(column)
          .where((eb) => eb.and(row))
          .executeTakeFirstOrThrow();
        await db
          .updateTable(table)
          .set({ [column]: stored[column]?.replace(address, rehost) })
          .where((eb) => eb.and(row))
          .execute();
      }
    });
  }
  const pictures = [...sources].map(([id, source]) => ({ id, source }));
  await inBatches(pictures, 500, (batch) => db.insertInto("pictures").values(batch).execute());
}

export async function up(db: AnyDatabase): Promise<void> {
  await db.schema
    .createTable("pictures")
    .addColumn("id", "text", primaryKey)
    .addColumn("source", "text", required)
    .addColumn("type", "text")
    .addColumn("base64", "text")
    .addColumn("retryAt", "bigint")
    .execute();
  const { rows } = await sql`select 1 from state where key = 'mode' and value = '"live"'`.execute(
    db,
  );
  if (rows.length > 0) await rehostStoredAddresses(db);
}
