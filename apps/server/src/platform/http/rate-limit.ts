import { hash } from "node:crypto";
import { SECOND } from "@football/domain/time";
import type { DataContext } from "../context";
import { tooManyRequests } from "./api-error";

export interface RateLimit {
  name: string;
  count: number;
  /** In milliseconds. */
  period: number;
}

function keyOf(limit: RateLimit, subject: string): string {
  return hash("sha256", `${limit.name} ${subject}`, "base64url");
}

/** Counts one use by a subject (a user, address or client) across all servers, and refuses past the limit. */
export async function spend(
  { db, now }: DataContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const key = keyOf(limit, subject);
  await db
    .deleteFrom("rateLimits")
    .where("key", "=", key)
    .where("expiresAt", "<=", now())
    .execute();
  const { count, expiresAt } = await db
    .insertInto("rateLimits")
    .values({ key, count: 1, expiresAt: now() + limit.period })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet((eb) => ({ count: eb("rateLimits.count", "+", 1) })),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
  if (count > limit.count) throw tooManyRequests(Math.ceil((expiresAt - now()) / SECOND));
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
    .execute();
}

export async function pruneRateLimits({ db, now }: DataContext): Promise<void> {
  await db.deleteFrom("rateLimits").where("expiresAt", "<=", now()).execute();
}
