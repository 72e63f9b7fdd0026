import type { LastLineup, TeamNews } from "@football/domain/api/lineups";
import type { MatchDetail } from "@football/domain/api/matches";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

/** Asked for again as each team announces its lineup, since that settles its doubts. */
export function useTeamNews({ id, lineups }: MatchDetail): UseQueryResult<TeamNews> {
  const query = routeQuery("GET /matches/:id/team-news", { params: { id } }, freshness.calm);
  return useServerQuery({
    ...query,
    queryKey: [...query.queryKey, lineups.length],
    placeholderData: keepPreviousData,
  });
}

export function useLastLineup(teamId: string): UseQueryResult<{ last: LastLineup | null }> {
  return useServerQuery(
    routeQuery("GET /teams/:id/last-lineup", { params: { id: teamId } }, freshness.calm),
  );
}
