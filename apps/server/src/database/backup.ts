import { existsSync } from "node:fs";
import { chmod, rename, rm } from "node:fs/promises";
import { sql } from "kysely";
import { OperatorError } from "../operator-error";
import { copyDatabase, type OpenDatabase } from "./copy-database";
import { createJobLock, engineOf, openDatabase } from "./open-database";
import { readState } from "./state";

async function using<Result>(
  url: string,
  work: (database: OpenDatabase) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(url);
  try {
    return await work({ db, engine: engineOf(url) });
  } finally {
    await db.destroy();
  }
}

function requireExisting(url: string): void {
  if (engineOf(url) === "libsql" && !existsSync(url))
    throw new OperatorError(`There is no database at ${url}.`);
}

/** Writes a consistent copy to an embedded database file, while servers go on using the original. */
export async function backUp(url: string, file: string): Promise<void> {
  requireExisting(url);
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  // Renamed at the end, so that a backup cut short never looks like a whole one.
  const partial = `${file}.${process.pid}.partial`;
  const writeSnapshot = ({ db }: OpenDatabase): Promise<unknown> =>
    sql`vacuum into ${partial}`.execute(db);
  const staging = `${partial}.staging`;
  try {
    await using(url, (source) =>
      source.engine === "libsql"
        ? writeSnapshot(source)
        : using(staging, (copy) => copyDatabase(source, copy).then(() => writeSnapshot(copy))),
    );
    await chmod(partial, 0o600);
    await rename(partial, file);
  } finally {
    const leftovers = [partial, staging, `${staging}-wal`, `${staging}-shm`];
    await Promise.all(leftovers.map((path) => rm(path, { force: true })));
  }
}

/** Fills a database that no server has used yet from an embedded one. Gives the number of rows. */
export async function restore(file: string, url: string): Promise<number> {
  if (engineOf(file) !== "libsql") throw new OperatorError("The source must be a database file.");
  requireExisting(file);
  const lock = createJobLock(file);
  if (!(await lock.hold())) {
    throw new OperatorError(
      `A server is using ${file}. Stop it first, or what it saves meanwhile is lost.`,
    );
  }
  try {
    return await using(file, (source) =>
      using(url, async (target) => {
        if (!(await readState(source.db, "mode")))
          throw new OperatorError(`${file} holds no data.`);
        if (await readState(target.db, "mode")) {
          throw new OperatorError("The target database is in use already. Name an empty one.");
        }
        return copyDatabase(source, target);
      }),
    );
  } finally {
    await lock.release();
  }
}
