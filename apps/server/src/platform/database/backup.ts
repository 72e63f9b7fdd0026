import { existsSync } from "node:fs";
import { chmod, mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { OperatorError } from "../operator-error";
import { copyDatabase, type OpenDatabase } from "./copy-database";
import { copyFileDatabase, hasJobLock } from "./libsql";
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

/** The folder is for its owner's eyes only, and goes when the work ends. */
async function inScratchFolder<Result>(
  prefix: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(prefix).catch((cause: Error) => {
    throw new OperatorError(`Cannot write there: ${cause.message}`, { cause });
  });
  return work(folder).finally(() => rm(folder, { recursive: true }));
}

function snapshot(file: string, copy: string): void {
  if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}.`);
  try {
    copyFileDatabase(file, copy);
  } catch (cause) {
    throw new OperatorError(`${file} could not be copied: ${(cause as Error).message}`, { cause });
  }
}

/** Writes a consistent copy to an embedded database file, while servers go on using the original. */
export async function backUp(url: string, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  // Moved into place at the end, so that a backup cut short never looks like a whole one.
  await inScratchFolder(`${file}.partial-`, async (folder) => {
    const embedded = engineOf(url) === "libsql" ? url : join(folder, "staging.db");
    if (embedded !== url) {
      await using(url, (source) => using(embedded, (target) => copyDatabase(source, target)));
    }
    const whole = join(folder, "whole.db");
    snapshot(embedded, whole);
    await chmod(whole, 0o600);
    await rename(whole, file);
  });
}

/** Fills a database that no server has used yet from an embedded one. Gives the number of rows. */
export async function restore(file: string, url: string): Promise<number> {
  if (engineOf(file) !== "libsql") throw new OperatorError("The source must be a database file.");
  const lock = createJobLock(file);
  if (hasJobLock(file) && !(await lock.hold())) {
    throw new OperatorError(
      `A server is using ${file}. Stop it first, or what it saves meanwhile is lost.`,
    );
  }
  return inScratchFolder(join(tmpdir(), "football-news-scores-restore-"), async (folder) => {
    // Opening it runs the migrations, which must not change a backup.
    const copy = join(folder, "source.db");
    snapshot(file, copy);
    return using(copy, async (source) => {
      if (!(await readState(source.db, "mode"))) throw new OperatorError(`${file} holds no data.`);
      return using(url, async (target) => {
        if (await readState(target.db, "mode")) {
          throw new OperatorError("The target database is in use already. Name an empty one.");
        }
        return copyDatabase(source, target);
      });
    });
  }).finally(lock.release);
}
