import { sql } from "kysely";
import type { Database } from "./schema";

export const allTopics = [
  "alerts",
  "appearances",
  "articles",
  "catalog",
  // Announced with `matches`, unless the match was in play and still is.
  "fixtures",
  "forecasts",
  "leaderboard",
  "lineups",
  "matches",
  "picks",
  "results",
  "rumors",
  "sessions",
  "standings",
] as const;

export type Topic = (typeof allTopics)[number];

/** Tells every process on one database that what it keeps in memory is out of date. */
export interface Changes {
  /** Call after the commit. This process sees it at once, the others at their next `sync`. */
  announce: (...topics: Topic[]) => Promise<void>;
  /** A number that rises whenever one of the topics changes. */
  version: (topics: readonly Topic[]) => number;
  sync: () => Promise<void>;
}

export function createChanges(db: Database): Changes {
  const versions = new Map<Topic, number>();
  const unannounced = new Set<Topic>();

  function learn(rows: { topic: Topic; version: number }[]): void {
    for (const row of rows) {
      versions.set(row.topic, Math.max(row.version, versions.get(row.topic) ?? 0));
    }
  }

  function version(topics: readonly Topic[]): number {
    return topics.reduce((sum, topic) => sum + (versions.get(topic) ?? 0), 0);
  }

  async function announce(...topics: Topic[]): Promise<void> {
    if (topics.length === 0) return;
    // One order for all writers, so that their row locks cannot deadlock.
    const rows = [...new Set(topics)].sort().map((topic) => ({ topic, version: 1 }));
    try {
      learn(
        await db
          .insertInto("changes")
          .values(rows)
          .onConflict((conflict) =>
            conflict.column("topic").doUpdateSet({ version: sql`changes.version + 1` }),
          )
          .returningAll()
          .execute(),
      );
    } catch {
      // The caller's change is committed, so it must not fail now. `sync` tries again.
      for (const topic of topics) unannounced.add(topic);
    }
  }

  async function sync(): Promise<void> {
    const pending = [...unannounced];
    unannounced.clear();
    await announce(...pending);
    learn(await db.selectFrom("changes").selectAll().execute());
  }

  return { announce, version, sync };
}
