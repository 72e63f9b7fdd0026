import type { RouteOutput } from "@football/domain/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";

export function useForecast(id: string): UseQueryResult<RouteOutput<"GET /matches/:id/forecast">> {
  return useQuery(routeQuery("GET /matches/:id/forecast", { params: { id } }, freshness.calm));
}
