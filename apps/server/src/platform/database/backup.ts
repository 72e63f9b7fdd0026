import { existsSync } from "node:fs";
import { chmod, mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Mode } from "@football/domain/api/health";
import { OperatorError } from "../operator-error";
import { copyDatabase, type OpenDatabase } from "./copy-database";
import { copyFileDatabase, hasJobLock } from "./libsql";
import {
  createJobLock,
  engineOf,
  nameDatabase,
  openDatabase,
  openExistingDatabase,
} from "./open-database";
import { readState } from "./state";

async function using<Result>(
  url: string,
  work: (database: OpenDatabase) => Promise<Result>,
  version?: string,
): Promise<Result> {
  const db = await openDatabase(url, version);
  return work({ db, engine: engineOf(url) }).finally(() => db.destroy());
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

/**
 * Writes a consistent copy to an embedded database file, while servers go on using the original.
 * It runs no migration, so a copy taken before an upgrade still opens in the release before.
 */
export async function backUp(url: string, file: string): Promise<Mode> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);
  // Moved into place at the end, so that a backup cut short never looks like a whole one.
  return inScratchFolder(`${file}.partial-`, async (folder) => {
    const { db, mode, version } = await openExistingDatabase(url);
    const engine = engineOf(url);
    const embedded = engine === "libsql" ? url : join(folder, "staging.db");
    try {
      if (embedded !== url)
        await using(embedded, (target) => copyDatabase({ db, engine }, target), version);
    } finally {
      await db.destroy();
    }
    const whole = join(folder, "whole.db");
    snapshot(embedded, whole);
    await chmod(whole, 0o600);
    await rename(whole, file);
    return mode;
  });
}

/** Fills a database that no server has used yet from an embedded one. Which may depend on its data. */
export async function restore(
  file: string,
  targetFor: (mode: Mode) => string,
): Promise<{ url: string; mode: Mode; rows: number }> {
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
      const mode = await readState<Mode>(source.db, "mode");
      if (!mode) throw new OperatorError(`${file} holds no data.`);
      const url = targetFor(mode);
      return using(url, async (target) => {
        if (await readState(target.db, "mode")) {
          throw new OperatorError(
            `${nameDatabase(url)} is in use already. Name an empty database.`,
          );
        }
        return { url, mode, rows: await copyDatabase(source, target) };
      });
    });
  }).finally(lock.release);
}
