import type { LastLineup, TeamNews } from "@football/domain/api/lineups";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";

export function useTeamNews(matchId: string): UseQueryResult<TeamNews> {
  return useQuery({
    ...routeQuery("GET /matches/:id/team-news", { params: { id: matchId } }, freshness.recent),
    refetchInterval: freshness.calm,
  });
}

export function useLastLineup(teamId: string): UseQueryResult<{ last: LastLineup | null }> {
  return useQuery(
    routeQuery("GET /teams/:id/last-lineup", { params: { id: teamId } }, freshness.calm),
  );
}
