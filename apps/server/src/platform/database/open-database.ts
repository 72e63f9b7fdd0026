import type { Mode } from "@football/domain/api/health";
import { Kysely, Migrator } from "kysely";
import type { JobLock } from "../jobs/job";
import { OperatorError } from "../operator-error";
import { libsqlDialect, libsqlJobLock } from "./libsql";
import { migrations } from "./migrations";
import { postgresDialect, postgresJobLock } from "./postgres";
import type { Database, Engine, Tables } from "./schema";
import { readState } from "./state";

export function engineOf(url: string): Engine {
  return /^postgres(ql)?:/.test(url) ? "postgres" : "libsql";
}

export function createJobLock(url: string): JobLock {
  return engineOf(url) === "postgres" ? postgresJobLock(url) : libsqlJobLock(url);
}

async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Connects and brings the schema up to date. */
export async function openDatabase(url: string): Promise<Database> {
  let db: Database | undefined;
  try {
    const dialect = engineOf(url) === "postgres" ? postgresDialect(url) : libsqlDialect(url);
    db = new Kysely<Tables>({ dialect });
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    // A PostgreSQL address holds its password.
    const name = engineOf(url) === "postgres" ? "The PostgreSQL database" : url;
    throw new OperatorError(`${name} could not be opened: ${(cause as Error).message}`, {
      cause,
    });
  }
}

/** Stamps a new database with its mode and refuses any other, so demo data never meets real data. */
export async function claimForMode(db: Database, mode: Mode): Promise<void> {
  await db
    .insertInto("state")
    .values({ key: "mode", value: JSON.stringify(mode) })
    .onConflict((conflict) => conflict.column("key").doNothing())
    .execute();
  const stamped = await readState<Mode>(db, "mode");
  if (stamped !== mode) {
    const advice = stamped === "live" ? "Set PROVIDER_KEY, or point" : "Point";
    throw new OperatorError(
      `This database holds ${stamped} data, but the server is in ${mode} mode. ${advice} DATABASE_URL at another database.`,
    );
  }
}
