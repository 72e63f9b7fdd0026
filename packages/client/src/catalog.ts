import type { RouteOutput } from "@football/domain/api";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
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
    routeQuery("GET /competitions/:id/standings", { params: { id } }, freshness.recent),
  );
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

export function usePlayer(id: string): UseQueryResult<RouteOutput<"GET /players/:id">> {
  return useServerQuery(routeQuery("GET /players/:id", { params: { id } }, freshness.calm));
}

/** The last results stay while the next ones load, so the list does not flash as the user types. */
export function useSearch(q: string): UseQueryResult<RouteOutput<"GET /search">> {
  return useServerQuery({
    ...routeQuery("GET /search", { query: { q } }, freshness.calm),
    enabled: q.trim() !== "",
    meta: { stored: false },
    placeholderData: keepPreviousData,
  });
}
