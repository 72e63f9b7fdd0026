import { SECOND } from "@football/domain/time";
import type { SqliteDatabase, SqliteStatement } from "kysely";
import Libsql from "libsql";
import { LRUCache } from "lru-cache";
import { DatabaseUnavailable } from "./unavailable";

const LOCK_WAIT = 5 * SECOND;
const PASSING_TROUBLE = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY|NOMEM)/;
const WRITE = /^\s*(insert|update|delete)\b/i;

function codeOf(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? "";
}

function explained<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw PASSING_TROUBLE.test(codeOf(error)) ? new DatabaseUnavailable(error) : error;
  }
}

// Binding a boolean makes libsql abort the process.
function bindable(parameters: readonly unknown[]): unknown[] {
  return parameters.map((value) => (typeof value === "boolean" ? Number(value) : value));
}

function command(action: () => void): SqliteStatement {
  return {
    reader: false,
    all: () => [],
    iterate: () => [].values(),
    run() {
      explained(action);
      return { changes: 0, lastInsertRowid: 0 };
    },
  };
}

/**
 * The connection to an embedded database. No prepared statement may meet another process's write
 * lock: libsql leaves it half run, and until it runs again, later writes succeed without being
 * committed. So every write takes the lock first.
 */
export class LibsqlFile implements SqliteDatabase {
  readonly #file: Libsql.Database;
  readonly #statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    // A statement takes some fifty times its text in native memory.
    maxSize: 400_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => this.#compile(sql),
  });
  #lockWait = LOCK_WAIT;

  constructor(path: string) {
    const file = new Libsql(path, { timeout: LOCK_WAIT });
    // FULL syncs every commit, so an acknowledged pick survives a power cut.
    file.exec("pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on");
    file.exec("pragma cache_size = -16000; pragma journal_size_limit = 67108864");
    this.#file = file;
  }

  prepare(sql: string): SqliteStatement {
    return this.#statements.memo(sql);
  }

  close(): void {
    // libsql closes only once its statements are collected, too late to fold the log into the file.
    try {
      this.#file.exec("pragma busy_timeout = 0; pragma wal_checkpoint(truncate)");
    } catch {
      // The log is read again at the next start.
    }
    this.#file.close();
  }

  #compile(sql: string): SqliteStatement {
    if (sql === "begin") return command(() => this.#begin());
    if (sql === "rollback") return command(() => this.#rollBack());
    const statement = explained(() => this.#file.prepare(sql));
    const isWrite = WRITE.test(sql);
    const execute = <Result>(work: () => Result): Result =>
      explained(isWrite && !this.#file.inTransaction ? () => this.#alone(work) : work);
    return {
      reader: statement.reader,
      all: (parameters) => execute(() => statement.all(bindable(parameters))),
      run: (parameters) => execute(() => statement.run(bindable(parameters))),
      iterate: (parameters) => statement.iterate(bindable(parameters)),
    };
  }

  #alone<Result>(write: () => Result): Result {
    this.#begin();
    try {
      const result = write();
      this.#file.exec("commit");
      return result;
    } finally {
      this.#rollBack();
    }
  }

  #begin(): void {
    try {
      this.#file.exec("begin immediate");
      this.#waitForLock(LOCK_WAIT);
    } catch (error) {
      // Waiting blocks the process, so after one wait in vain, writes fail at once until one succeeds.
      if (codeOf(error).startsWith("SQLITE_BUSY")) this.#waitForLock(0);
      throw error;
    }
  }

  // A full disk ends the transaction by itself, and a failed rollback would hide that cause.
  #rollBack(): void {
    if (this.#file.inTransaction) this.#file.exec("rollback");
  }

  #waitForLock(milliseconds: number): void {
    if (milliseconds !== this.#lockWait) this.#file.exec(`pragma busy_timeout = ${milliseconds}`);
    this.#lockWait = milliseconds;
  }
}
