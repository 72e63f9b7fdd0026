import type { Kysely } from "kysely";
import type { Topic } from "./changes";

/**
 * Each feature adds its own in its `tables.ts`. Times are epoch milliseconds and flags are 0 or 1,
 * which both databases store alike.
 */
export interface Tables {
  state: { key: string; value: string };
  changes: { topic: Topic; version: number };
  rateLimits: { key: string; count: number; expiresAt: number };
}

/** The database, or a transaction on it. Inside a transaction, use only the transaction. */
export type Database = Kysely<Tables>;

export type Engine = "libsql" | "postgres";
