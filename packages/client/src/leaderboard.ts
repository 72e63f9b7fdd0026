import type { BoardQuery, Leaderboard } from "@football/domain/api/leaderboard";
import type { QueryClient, UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

export function useLeaderboard(query: BoardQuery): UseQueryResult<Leaderboard> {
  return useServerQuery(routeQuery("GET /leaderboard", { query }, freshness.recent));
}

export function useBoardSeasons(competitionId = ""): UseQueryResult<{ items: string[] }> {
  return useServerQuery({
    ...routeQuery("GET /leaderboard/seasons", { query: { competitionId } }, freshness.calm),
    enabled: competitionId !== "",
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
