import type { RouteOutput } from "@football/domain/api";
import type { PlayerPage } from "@football/domain/api/players";
import type { UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

export function usePlayer(id: string): UseQueryResult<PlayerPage> {
  const query = routeQuery("GET /players/:id", { params: { id } }, freshness.calm);
  return useServerQuery({ ...query, queryKey: [...query.queryKey, 2] });
}

export function useMatchLog(
  id: string,
  season: string,
): UseQueryResult<RouteOutput<"GET /players/:id/matches">> {
  return useServerQuery(
    routeQuery("GET /players/:id/matches", { params: { id }, query: { season } }, freshness.calm),
  );
}
