import { DAY, MINUTE } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import type { Database } from "../../platform/database/schema";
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

function createSessionLoader({
  db,
  now,
  log,
}: DataContext): (tokenHash: string) => Promise<Session | undefined> {
  const sessionsWith = prepared(db, ({ tokenHash }: { tokenHash: string }) =>
    db.selectFrom("sessions").select(["userId", "expiresAt"]).where("tokenHash", "=", tokenHash),
  );
  return async (tokenHash) => {
    const [row] = await sessionsWith({ tokenHash });
    if (!row || row.expiresAt <= now()) return undefined;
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
  };
}

/** Looks a bearer token up, from memory until any session is revoked. */
export function createSessionFinder(context: DataContext): FindSession {
  const loadSession = createSessionLoader(context);
  const known = new LRUCache<string, { session: Session; version: number; checkedAt: number }>({
    max: 100_000,
  });
  return async (token) => {
    const tokenHash = hashSecret(token);
    const version = context.changes.version(["sessions"]);
    const entry = known.get(tokenHash);
    if (entry?.version === version && context.now() - entry.checkedAt < RECHECK_EVERY) {
      return entry.session;
    }
    const session = await loadSession(tokenHash);
    if (session) known.set(tokenHash, { session, version, checkedAt: context.now() });
    return session;
  };
}
