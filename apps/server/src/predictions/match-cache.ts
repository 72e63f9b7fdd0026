import type { Match } from "@football/domain/api/matches";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../context";
import { loadMatches, matchTopics } from "../matches/served";

export type MatchLookup = (ids: string[]) => Promise<(id: string) => Match | undefined>;

/** Players' lists differ, but they are made of the same matches, so those are read once. */
export function createMatchLookup({ db, changes }: DataContext): MatchLookup {
  const currentCache = changes.derive(
    matchTopics,
    async () => new LRUCache<string, Match>({ max: 5000 }),
  );
  return async (ids) => {
    const cache = await currentCache();
    const missing = ids.filter((id) => !cache.get(id));
    for (const match of await loadMatches(db, missing)) cache.set(match.id, match);
    return (id) => cache.get(id);
  };
}
