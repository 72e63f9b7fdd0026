import type { LastLineup, TeamNews } from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";

/** Asked for again as each team announces its lineup, since that settles its doubts. */
export function useTeamNews({ id, lineups }: MatchDetail): UseQueryResult<TeamNews> {
  const query = routeQuery("GET /matches/:id/team-news", { params: { id } }, freshness.recent);
  return useQuery({
    ...query,
    queryKey: [...query.queryKey, lineups.length],
    placeholderData: keepPreviousData,
    refetchInterval: freshness.calm,
  });
}

export function useLastLineup(teamId: string): UseQueryResult<{ last: LastLineup | null }> {
  return useQuery(
    routeQuery("GET /teams/:id/last-lineup", { params: { id: teamId } }, freshness.calm),
  );
}
