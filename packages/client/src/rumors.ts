import type { RouteInput, RouteOutput } from "@football/domain/api";
import type { RumorPage } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { call } from "./call";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerPages, useServerQuery } from "./server-query";

export type RumorQuery = Omit<RouteInput<"GET /rumors">["query"], "cursor">;
type BoardPage = RouteOutput<"GET /rumors">;

export function useRumorBoard(query: RumorQuery): UseInfiniteQueryResult<InfiniteData<BoardPage>> {
  return useServerPages({
    queryKey: ["GET /rumors", query],
    queryFn: ({ pageParam, signal }) =>
      call("GET /rumors", { query: { ...query, cursor: pageParam } }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    pace: freshness.calm,
  });
}

export function useRumor(id: string, language: Language): UseQueryResult<RumorPage> {
  return useServerQuery(
    routeQuery("GET /rumors/:id", { params: { id }, query: { language } }, freshness.recent),
  );
}

export function useTeamRumors(id: string): UseQueryResult<RouteOutput<"GET /teams/:id/rumors">> {
  return useServerQuery(routeQuery("GET /teams/:id/rumors", { params: { id } }, freshness.recent));
}

export function usePlayerRumors(
  id: string,
): UseQueryResult<RouteOutput<"GET /players/:id/rumors">> {
  return useServerQuery(
    routeQuery("GET /players/:id/rumors", { params: { id } }, freshness.recent),
  );
}
