import type { RouteOutput } from "@football/domain/api";
import type { UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

export function useCompetitions(): UseQueryResult<RouteOutput<"GET /competitions">> {
  return useServerQuery(routeQuery("GET /competitions", {}, freshness.catalog));
}

export function useStandings(
  id: string,
): UseQueryResult<RouteOutput<"GET /competitions/:id/standings">> {
  return useServerQuery(
    routeQuery("GET /competitions/:id/standings", { params: { id } }, ({ items }) =>
      items.some(({ live }) => live?.inPlay) ? freshness.live : freshness.recent,
    ),
  );
}

export function useScorers(
  id: string,
): UseQueryResult<RouteOutput<"GET /competitions/:id/scorers">> {
  return useServerQuery(
    routeQuery("GET /competitions/:id/scorers", { params: { id } }, freshness.calm),
  );
}

export function useTeams(ids: string[]): UseQueryResult<RouteOutput<"GET /teams">> {
  return useServerQuery({
    ...routeQuery("GET /teams", { query: { ids: [...ids].sort().join() } }, freshness.catalog),
    enabled: ids.length > 0,
  });
}

export function useCompetitionTeams(
  id: string,
): UseQueryResult<RouteOutput<"GET /competitions/:id/teams">> {
  return useServerQuery(
    routeQuery("GET /competitions/:id/teams", { params: { id } }, freshness.catalog),
  );
}

export function useTeam(id: string): UseQueryResult<RouteOutput<"GET /teams/:id">> {
  return useServerQuery(routeQuery("GET /teams/:id", { params: { id } }, freshness.calm));
}

export function useSearch(q: string): UseQueryResult<RouteOutput<"GET /search">> {
  return useServerQuery({
    ...routeQuery("GET /search", { query: { q } }, freshness.calm),
    enabled: q.trim() !== "",
    meta: { stored: false },
  });
}
