import { existsSync, mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { SECOND } from "@football/domain/time";
import { type Dialect, SqliteAdapter, SqliteDialect } from "kysely";
import Libsql from "libsql";
import type { JobLock } from "../jobs/job";
import { LibsqlFile } from "./libsql-file";

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function libsqlDialect(path: string): Dialect {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  return Object.assign(new SqliteDialect({ database: new LibsqlFile(path) }), {
    createAdapter: () => new TransactionalDdlAdapter(),
  });
}

/** Writes a consistent copy of a database file to a new one, and leaves the original as it is. */
export function copyFileDatabase(path: string, copy: string): void {
  const file = new Libsql(path, { timeout: 5 * SECOND });
  try {
    file.prepare("vacuum into ?").run([copy]);
  } finally {
    file.close();
  }
}

/** Whether a server may have run on this file, as none has on a backup. */
export function hasJobLock(path: string): boolean {
  return existsSync(`${path}.jobs`);
}

/** A write lock on a file beside the database, which the system frees when its holder dies. */
export function libsqlJobLock(path: string): JobLock {
  let holder: Libsql.Database | undefined;
  return {
    async hold() {
      if (holder) return true;
      const file = new Libsql(`${path}.jobs`);
      try {
        file.exec("pragma journal_mode = off; begin exclusive");
        holder = file;
      } catch {
        file.close();
      }
      return holder !== undefined;
    },
    async release() {
      holder?.close();
      holder = undefined;
    },
  };
}
