import { backoff } from "@football/domain/backoff";
import { DAY, HOUR } from "@football/domain/time";
import { inBatches } from "../../../platform/database/batches";
import type { Database } from "../../../platform/database/schema";
import type { SourceRow } from "../tables";
import type { Source } from "./sources";

const MOST_INTERVALS = 16;

/** The poll interval, doubled for each failure in a row after the first, or what the publisher asks. */
export function retryDelay(pollInterval: number, failures: number, retryAfter: number): number {
  const wait = backoff(failures, pollInterval, Math.min(pollInterval * MOST_INTERVALS, HOUR));
  return Math.max(pollInterval, wait, Math.min(retryAfter, DAY));
}

/** Makes the stored sources exactly the listed ones, so that any process can report their health. */
export async function registerSources(db: Database, sources: Source[]): Promise<void> {
  const urls = sources.map(({ url }) => url);
  await db
    .deleteFrom("newsSources")
    .$if(urls.length > 0, (all) => all.where("url", "not in", urls))
    .execute();
  const unread = { itemCount: 0, failures: 0, nextPollAt: 0 };
  await inBatches(sources, 100, (batch) =>
    db
      .insertInto("newsSources")
      .values(batch.map(({ url, name, language }) => ({ url, name, language, ...unread })))
      .onConflict((conflict) =>
        conflict.column("url").doUpdateSet((eb) => ({
          name: eb.ref("excluded.name"),
          language: eb.ref("excluded.language"),
        })),
      )
      .execute(),
  );
}

/** Healthy ones first. A poll that lies ahead was timed by a clock that has since stepped back. */
export function findDueSources(db: Database, now: number): Promise<SourceRow[]> {
  return db
    .selectFrom("newsSources")
    .selectAll()
    .where((eb) => eb("nextPollAt", "<=", now).or("polledAt", ">", now))
    .orderBy("failures")
    .execute();
}

export async function saveSourceState(
  db: Database,
  url: string,
  state: Partial<SourceRow>,
): Promise<void> {
  await db.updateTable("newsSources").set(state).where("url", "=", url).execute();
}
