import { hash } from "node:crypto";
import { SECOND } from "@football/domain/time";
import type { DataContext } from "../context";
import { tooManyRequests } from "./api-error";
import { LOCAL_CLIENT } from "./clients";

export interface RateLimit {
  name: string;
  count: number;
  /** In milliseconds. */
  period: number;
}

/** A limit and whom it counts: a user, an address or a client. */
export type Use = readonly [limit: RateLimit, subject: string];

function keyOf(limit: RateLimit, subject: string): string {
  return hash("sha256", `${limit.name} ${subject}`, "base64url");
}

/** Counts one use by a subject across all servers. Past the limit it refuses, and counts nothing. */
export async function spend(
  context: DataContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if (subject === LOCAL_CLIENT) return;
  const { db, now } = context;
  const key = keyOf(limit, subject);
  await db
    .deleteFrom("rateLimits")
    .where("key", "=", key)
    // Twice the period is no skew between servers, but a clock that has stepped back.
    .where((eb) => eb("expiresAt", "<=", now()).or("expiresAt", ">", now() + 2 * limit.period))
    .execute();
  const counted = await db
    .insertInto("rateLimits")
    .values({ key, count: 1, expiresAt: now() + limit.period })
    .onConflict((conflict) =>
      conflict
        .column("key")
        .doUpdateSet((eb) => ({ count: eb("rateLimits.count", "+", 1) }))
        .where("rateLimits.count", "<", limit.count),
    )
    .returning("count")
    .executeTakeFirst();
  if (counted) return;
  await refuseIfSpent(context, limit, subject);
  // A refund or the end of the period came in between.
  throw tooManyRequests(1);
}

/** Counts all of the uses or, if one is refused, none. */
export async function spendTogether(context: DataContext, uses: readonly Use[]): Promise<void> {
  await context.db.transaction().execute(async (db) => {
    for (const [limit, subject] of uses) await spend({ ...context, db }, limit, subject);
  });
}

/** Refuses a subject who has used up the limit, without counting a use. */
export async function refuseIfSpent(
  { db, now }: DataContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const used = await db
    .selectFrom("rateLimits")
    .select(["count", "expiresAt"])
    .where("key", "=", keyOf(limit, subject))
    .executeTakeFirst();
  if (used && used.count >= limit.count && used.expiresAt > now()) {
    throw tooManyRequests(Math.ceil((used.expiresAt - now()) / SECOND));
  }
}

/** Takes back a use that came to nothing through no fault of the subject. */
export async function refund(
  { db }: DataContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await db
    .updateTable("rateLimits")
    .set((eb) => ({ count: eb("count", "-", 1) }))
    .where("key", "=", keyOf(limit, subject))
    .where("count", ">", 0)
    .execute();
}

export async function pruneRateLimits({ db, now }: DataContext): Promise<void> {
  await db.deleteFrom("rateLimits").where("expiresAt", "<=", now()).execute();
}
