import type { RouteOutput } from "@football/domain/api";
import type { UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

export function useForecast(id: string): UseQueryResult<RouteOutput<"GET /matches/:id/forecast">> {
  return useServerQuery(
    routeQuery("GET /matches/:id/forecast", { params: { id } }, freshness.calm),
  );
}
