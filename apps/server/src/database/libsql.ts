import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { SECOND } from "@football/domain/time";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
} from "kysely";
import Libsql from "libsql";
import { LRUCache } from "lru-cache";
import type { JobLock } from "../jobs/job";

// Binding a boolean makes libsql abort the process.
function bindable(parameters: readonly unknown[]): unknown[] {
  return parameters.map((value) => (typeof value === "boolean" ? Number(value) : value));
}

function openFile(path: string): SqliteDatabase {
  const file = new Libsql(path, { timeout: 5 * SECOND });
  // FULL syncs every commit, so an acknowledged pick survives a power cut.
  file.exec("pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on");
  file.exec("pragma cache_size = -32000; pragma journal_size_limit = 67108864");
  const statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    maxSize: 2_000_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => {
      const statement = file.prepare(sql);
      return {
        reader: statement.reader,
        all: (parameters) => statement.all(bindable(parameters)),
        run: (parameters) => statement.run(bindable(parameters)),
        iterate: (parameters) => statement.iterate(bindable(parameters)),
      };
    },
  });
  return { prepare: (sql) => statements.memo(sql), close: () => void file.close() };
}

class WriteLockingDriver extends SqliteDriver {
  // A plain `begin` fails at its first write if another process, such as an operator's tool, wrote since.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function libsqlDialect(path: string): Dialect {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const config = { database: openFile(path) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockingDriver(config),
    createAdapter: () => new TransactionalDdlAdapter(),
  });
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
