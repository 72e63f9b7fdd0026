import { DAY } from "@football/domain/time";
import { dehydrate, hydrate, type QueryClient } from "@tanstack/react-query";
import { cacheSaved, type CacheState } from "./cache";
import type { AppStore } from "./store";

/** In characters. Escaped and in UTF-8, that stays well under Android's 2 MB for one value. */
export const CACHE_CAP = 700_000;
const MAX_AGE = 14 * DAY;
const SAVE_DELAY = 1000;

/** The newest replies that fit the cap. */
function snapshot(queryClient: QueryClient): CacheState["queries"] {
  const { queries } = dehydrate(queryClient, {
    // A reply stays worth keeping when the attempt to refresh it has failed.
    shouldDehydrateQuery: ({ state, meta }) =>
      meta?.stored !== false &&
      state.status !== "pending" &&
      state.data !== undefined &&
      Date.now() - state.dataUpdatedAt < MAX_AGE,
    shouldDehydrateMutation: () => false,
  });
  let room = CACHE_CAP;
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => {
      const state = { ...query.state, error: null, fetchFailureReason: null };
      const kept = { ...query, state: { ...state, status: "success" as const } };
      const size = JSON.stringify(kept).length;
      if (size > room) return [];
      room -= size;
      return [kept];
    });
}

/** Restores the stored replies and stores new ones from then on. Returns how to stop. */
export function persistQueries(store: AppStore, queryClient: QueryClient): () => void {
  try {
    hydrate(queryClient, { queries: store.getState().cache.queries });
  } catch {
    queryClient.clear();
  }
  // Stored replies show at once, but each is asked for again however recent it is.
  void queryClient.invalidateQueries({ refetchType: "none" });

  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return;
    timer ??= setTimeout(() => {
      timer = undefined;
      store.dispatch(cacheSaved(snapshot(queryClient)));
    }, SAVE_DELAY);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
