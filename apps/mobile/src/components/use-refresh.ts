import { useState } from "react";

interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** A list's pull-to-refresh props. The spinner answers the reader's own pull, and never a poll. */
export function useRefresh(reload: () => Promise<unknown>): Refresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void reload().finally(() => setRefreshing(false));
    },
  };
}
