import { freshness } from "@football/client/freshness";
import { useServerQuery } from "@football/client/server-query";
import { useEffect } from "react";
import { useAppSelector, useAppStore } from "../../store/hooks";
import { syncFollows } from "./sync-follows";

/** Keeps a signed-in user's follows the same on every device. As a query, it retries by itself. */
export function useFollowSync(): void {
  const store = useAppStore();
  const userId = useAppSelector((state) => state.session.profile?.id);
  const unsent = useAppSelector((state) => state.follows.unsent);
  const { refetch } = useServerQuery({
    queryKey: ["follow sync", userId],
    queryFn: ({ signal }) => syncFollows(store, signal),
    enabled: userId !== undefined,
    meta: { stored: false },
    pace: freshness.calm,
  });

  useEffect(() => {
    if (userId && unsent.length > 0) void refetch({ cancelRefetch: false });
  }, [refetch, unsent, userId]);
}
