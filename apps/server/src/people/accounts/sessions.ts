import { DAY, MINUTE } from "@football/domain/time";
import { cachedByKey, cachedValue } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";
import { ApiError } from "../../platform/http/api-error";
import type { FindSession, Session } from "../../platform/http/router";
import { hashSecret, newToken } from "./secrets";

/** A session ends when it has not been used for this long. */
const IDLE_LIFETIME = 180 * DAY;
const RENEW_EVERY = 7 * DAY;
const RECHECK_EVERY = 5 * MINUTE;

export async function openSession(db: Database, userId: string, now: number): Promise<string> {
  const token = newToken();
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashSecret(token), userId, expiresAt: now + IDLE_LIFETIME })
    .execute();
  return token;
}

export async function closeSession({ db, changes }: DataContext, session: Session): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", session.tokenHash).execute();
  await changes.announce("sessions");
}

const sessionQuery = cachedValue([], async ({ db }) =>
  prepared(db, ({ tokenHash }: { tokenHash: string }) =>
    db.selectFrom("sessions").select(["userId", "expiresAt"]).where("tokenHash", "=", tokenHash),
  ),
);

async function loadSession(context: DataContext, tokenHash: string): Promise<Session> {
  const { db, now, log } = context;
  const [row] = await (await sessionQuery(context))({ tokenHash });
  // Thrown, so that made-up tokens take no room in the cache.
  if (!row || row.expiresAt <= now()) throw new ApiError(401, "unauthorized", "Sign in again.");
  const expiresAt = now() + IDLE_LIFETIME;
  if (expiresAt - row.expiresAt > RENEW_EVERY) {
    await db
      .updateTable("sessions")
      .set({ expiresAt })
      .where("tokenHash", "=", tokenHash)
      .execute()
      // A full disk must not keep the user from reading. The next look-up tries again.
      .catch((err: unknown) => log.warn({ err }, "could not renew a session"));
  }
  return { userId: row.userId, tokenHash };
}

// Any sign-out empties it, which costs each active session one read by primary key.
const sessionByHash = cachedByKey<string, Session>(
  { topics: ["sessions"], maxAge: RECHECK_EVERY, keyOf: (tokenHash) => tokenHash, limit: 100_000 },
  loadSession,
);

export function createSessionFinder(context: DataContext): FindSession {
  return (token) => sessionByHash(context, hashSecret(token));
}
