import { createContext, use, useState } from "react";

/** What a pull to refresh does. The app gives it once, and every scrolling part offers it. */
export const RefreshContext = createContext<() => Promise<void>>(() => Promise.resolve());

interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** A list's pull-to-refresh props. The spinner answers the reader's own pull, and never a poll. */
export function useRefresh(): Refresh {
  const reload = use(RefreshContext);
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void reload().finally(() => setRefreshing(false));
    },
  };
}
