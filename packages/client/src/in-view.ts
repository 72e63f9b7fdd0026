import { type Query, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { createContext, useCallback, useSyncExternalStore } from "react";
import { isOutage } from "./api-error";
import { freshness } from "./freshness";

/** True around work that runs behind every screen and shows on none. */
export const InBackground = createContext(false);

function isInView({ observers }: Query): boolean {
  return observers.some(({ options }) => options.enabled !== false && !options.meta?.background);
}

function isCatalog({ observers }: Query): boolean {
  return observers.every(({ options }) => options.staleTime === freshness.catalog);
}

/** Asks again for all that is in view, and fails if any of it does. */
export function refreshScreen(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries({ predicate: isInView }, { throwOnError: true });
}

const changesOfView = new Set(["updated", "observerAdded", "observerRemoved"]);

function useShown<Value>(read: (shown: Query[]) => Value): Value {
  const cache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => cache.subscribe(({ type }) => changesOfView.has(type) && listener()),
    [cache],
  );
  return useSyncExternalStore(subscribe, () => read(cache.findAll({ predicate: isInView })));
}

/** Whether a reply in view is old because asking again met an outage. */
export function useScreenIsStuck(): boolean {
  return useShown((shown) =>
    shown.some(({ state }) => state.data !== undefined && isOutage(state.error)),
  );
}

/** When the oldest reply in view came, by the device's clock. The catalogue counts only alone. */
export function useScreenUpdatedAt(): number | undefined {
  return useShown((shown) => {
    const moving = shown.filter((query) => !isCatalog(query));
    const times = (moving.length > 0 ? moving : shown).flatMap(
      ({ state }) => state.dataUpdatedAt || [],
    );
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}
