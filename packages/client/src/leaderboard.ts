import type { BoardQuery, Leaderboard } from "@football/domain/api/leaderboard";
import { type QueryClient, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";

export function useLeaderboard(query: BoardQuery, visible: boolean): UseQueryResult<Leaderboard> {
  return useQuery({
    ...routeQuery("GET /leaderboard", { query }, freshness.live),
    refetchInterval: freshness.recent,
    subscribed: visible,
  });
}

/** Asks again for whatever shows picks, points or ranks. */
export function refreshGame(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries(
    {
      predicate: ({ queryKey }) =>
        /^GET \/(game|predictions|leaderboard|leagues)/.test(String(queryKey[0])),
    },
    { cancelRefetch: false },
  );
}
