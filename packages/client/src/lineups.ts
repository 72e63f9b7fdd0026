import type { RouteOutput } from "@football/domain/api";
import type { LastLineup, TeamNews } from "@football/domain/api/lineups";
import type { Match, MatchDetail } from "@football/domain/api/matches";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

/** Asked for again as each team announces its lineup, since that settles its doubts. */
export function useTeamNews({ id, lineups }: MatchDetail): UseQueryResult<TeamNews> {
  const query = routeQuery("GET /matches/:id/team-news", { params: { id } }, freshness.calm);
  return useServerQuery({
    ...query,
    queryKey: [...query.queryKey, 2, lineups.length],
    placeholderData: keepPreviousData,
  });
}

/** `announced` is how many teams have named their XI, so that each brings a new request. */
export function useSelections(
  { id, status }: Pick<Match, "id" | "status">,
  announced: number,
): UseQueryResult<RouteOutput<"GET /matches/:id/selections">> {
  const pace = status === "scheduled" ? freshness.recent : freshness.calm;
  const query = routeQuery("GET /matches/:id/selections", { params: { id } }, pace);
  return useServerQuery({
    ...query,
    queryKey: [...query.queryKey, announced],
    enabled: announced > 0,
  });
}

export function useLastLineup(teamId: string): UseQueryResult<{ last: LastLineup | null }> {
  return useServerQuery(
    routeQuery("GET /teams/:id/last-lineup", { params: { id: teamId } }, freshness.calm),
  );
}

export function useTeamAbsences(
  id: string,
): UseQueryResult<RouteOutput<"GET /teams/:id/absences">> {
  return useServerQuery(routeQuery("GET /teams/:id/absences", { params: { id } }, freshness.calm));
}
