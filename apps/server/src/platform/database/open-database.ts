import { existsSync } from "node:fs";
import type { Mode } from "@football/domain/api/health";
import { DEFAULT_MIGRATION_TABLE, Kysely, Migrator, sql } from "kysely";
import type { JobLock } from "../jobs/job";
import { OperatorError } from "../operator-error";
import { libsqlDialect, libsqlJobLock } from "./libsql";
import { migrations } from "./migrations";
import { patientPostgresDialect, postgresDialect, postgresJobLock } from "./postgres";
import type { Database, Engine, Tables } from "./schema";
import { readState } from "./state";

export const latestVersion = Object.keys(migrations).sort().at(-1)!;

export function engineOf(url: string): Engine {
  return /^postgres(ql)?:/.test(url) ? "postgres" : "libsql";
}

export function createJobLock(url: string): JobLock {
  return engineOf(url) === "postgres" ? postgresJobLock(url) : libsqlJobLock(url);
}

/** A PostgreSQL address without its password. */
export function nameDatabase(url: string): string {
  if (engineOf(url) === "libsql") return url;
  return `PostgreSQL (${url.replace(/^.*@|^\w+:\/\/|\?.*$/g, "")})`;
}

/** The last migration that has run, if any has. A database from a newer release is refused. */
async function readVersion(db: Database): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
  const names = rows.map(({ name }) => name).sort();
  if (names.every((name) => name in migrations)) return names.at(-1);
  throw new Error(
    "a newer release has upgraded it. Run that release, or restore a backup from before the upgrade.",
  );
}

async function migrate(db: Database, version: string): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateTo(version);
  if (error) throw error;
}

async function connect<Result>(
  url: string,
  prepare: (db: Database) => Promise<Result>,
): Promise<Result> {
  let db: Database | undefined;
  try {
    const dialect = engineOf(url) === "postgres" ? postgresDialect(url) : libsqlDialect(url);
    db = new Kysely<Tables>({ dialect });
    return await prepare(db);
  } catch (cause) {
    await db?.destroy();
    if (cause instanceof OperatorError) throw cause;
    const message = `${nameDatabase(url)} could not be opened: ${(cause as Error).message}`;
    throw new OperatorError(message, { cause });
  }
}

/** Connects, making the database if need be, and brings its schema up to a version: the latest by default. */
export function openDatabase(url: string, version = latestVersion): Promise<Database> {
  return connect(url, async (db) => {
    if ((await readVersion(db)) === version) return db;
    if (engineOf(url) === "libsql") await migrate(db, version);
    else {
      const patient = new Kysely<Tables>({ dialect: patientPostgresDialect(url) });
      await migrate(patient, version).finally(() => patient.destroy());
    }
    return db;
  });
}

export class NoDatabase extends OperatorError {}

export interface ExistingDatabase {
  db: Database;
  mode: Mode;
  version: string;
}

/** Connects to a database that a server has used, and changes nothing in it. */
export async function openExistingDatabase(url: string): Promise<ExistingDatabase> {
  const missing = new NoDatabase(
    `There is no database at ${nameDatabase(url)}. Set DATABASE_URL as the server has it.`,
  );
  if (engineOf(url) === "libsql" && !existsSync(url)) throw missing;
  return connect(url, async (db) => {
    const version = await readVersion(db);
    const mode = version && (await readState<Mode>(db, "mode"));
    if (!version || !mode) throw missing;
    return { db, mode, version };
  });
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
