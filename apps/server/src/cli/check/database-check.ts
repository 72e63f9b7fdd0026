import { existsSync } from "node:fs";
import { access, constants, stat } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { Kysely, sql } from "kysely";
import {
  engineOf,
  latestVersion,
  nameDatabase,
  NoDatabase,
  openExistingDatabase,
} from "../../platform/database/open-database";
import { postgresDialect } from "../../platform/database/postgres";
import { reasonOf } from "../../platform/error-reason";
import type { Settings } from "../../platform/settings";
import { about, type Finding } from "./finding";

const OLDEST_POSTGRES = 140_000;
const { ok, fault } = about("Database");

async function fileObstacle(file: string): Promise<string | undefined> {
  let folder = dirname(resolve(file));
  while (!existsSync(folder)) folder = dirname(folder);
  if (!(await stat(folder)).isDirectory()) return `${folder} is not a folder`;
  const written = existsSync(file) ? [folder, file] : [folder];
  return Promise.all(written.map((path) => access(path, constants.W_OK))).then(
    () => undefined,
    reasonOf,
  );
}

async function postgresObstacle(url: string): Promise<string | undefined> {
  const db = new Kysely({ dialect: postgresDialect(url) });
  const { rows } = await sql<{ version: number; mayCreate: boolean | null; isStandby: boolean }>`
    select current_setting('server_version_num')::int as version,
      has_schema_privilege(current_schema(), 'create') as "mayCreate",
      pg_is_in_recovery() as "isStandby"`
    .execute(db)
    .finally(() => db.destroy());
  if (!rows[0] || rows[0].version < OLDEST_POSTGRES)
    return "PostgreSQL must be version 14 or later";
  if (rows[0].isStandby) return "it is a read-only standby";
  return rows[0].mayCreate ? undefined : "its user may not create tables; make that user the owner";
}

async function judgeContents(url: string): Promise<Finding> {
  const name = nameDatabase(url);
  try {
    const { db, mode, version } = await openExistingDatabase(url);
    await db.destroy();
    if (mode !== "live") return fault(`${name} holds ${mode} data. Point DATABASE_URL at another.`);
    return ok(
      version === latestVersion
        ? `${name} is up to date`
        : `${name} is upgraded at the next start. Back it up first.`,
    );
  } catch (error) {
    if (error instanceof NoDatabase) return ok(`${name} is made at the first start`);
    const { message } = error as Error;
    const remedy = message.includes("certificate")
      ? "Name its authority's file with sslrootcert= in DATABASE_URL."
      : "Check DATABASE_URL.";
    return fault(`${message.replace(/\.$/, "")}. ${remedy}`);
  }
}

/** Writes nothing. */
export async function checkDatabase({ databaseUrl: url }: Settings): Promise<Finding[]> {
  const contents = await judgeContents(url);
  if (contents.verdict === "fault") return [contents];
  const obstacle = await (engineOf(url) === "postgres" ? postgresObstacle(url) : fileObstacle(url));
  return [
    obstacle ? fault(`${nameDatabase(url)} cannot be used: ${obstacle}. (DATABASE_URL)`) : contents,
  ];
}
