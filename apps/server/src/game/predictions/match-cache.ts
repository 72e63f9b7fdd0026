import type { Match } from "@football/domain/api/matches";
import type { DataContext } from "../../platform/context";
import { cachedValue } from "../../platform/cache";
import { byKey } from "../../platform/database/rows";
import { loadMatches, matchTopics } from "../../football/matches/served";

type Batch = Promise<Map<string, Match>>;

// By the batch that loads it, so that requests which come just after a goal share one read.
const cacheOf = cachedValue(matchTopics, async () => new Map<string, Batch>());

/** Players' lists differ, but they are made of the same matches, so those are read once. */
export async function lookUpMatches(
  context: DataContext,
  ids: string[],
): Promise<Map<string, Match | undefined>> {
  const cache = await cacheOf(context);
  const missing = ids.filter((id) => !cache.has(id));
  if (missing.length > 0) {
    const batch = loadMatches(context.db, missing).then((matches) => byKey(matches, "id"));
    for (const id of missing) cache.set(id, batch);
    // Only stored matches stay, so made-up ids cannot fill it.
    const forgetAllBut = (found?: Map<string, Match>): void =>
      missing.filter((id) => !found?.has(id)).forEach((id) => cache.delete(id));
    batch.then(forgetAllBut, () => forgetAllBut());
  }
  const found = ids.map(async (id) => [id, (await cache.get(id))?.get(id)] as const);
  return new Map(await Promise.all(found));
}
