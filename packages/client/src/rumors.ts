import type { RouteInput, RouteOutput } from "@football/domain/api";
import type { RumorPage } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { call } from "./call";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";

export type RumorQuery = Omit<RouteInput<"GET /rumors">["query"], "cursor">;
type BoardPage = RouteOutput<"GET /rumors">;

export function useRumorBoard(query: RumorQuery): UseInfiniteQueryResult<InfiniteData<BoardPage>> {
  return useInfiniteQuery({
    queryKey: ["GET /rumors", query],
    queryFn: ({ pageParam, signal }) =>
      call("GET /rumors", { query: { ...query, cursor: pageParam } }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    staleTime: freshness.recent,
  });
}

export function useRumor(id: string, language: Language): UseQueryResult<RumorPage> {
  return useQuery({
    ...routeQuery("GET /rumors/:id", { params: { id }, query: { language } }, freshness.recent),
    refetchInterval: freshness.recent,
  });
}

export function useTeamRumors(id: string): UseQueryResult<RouteOutput<"GET /teams/:id/rumors">> {
  return useQuery(routeQuery("GET /teams/:id/rumors", { params: { id } }, freshness.recent));
}

export function usePlayerRumors(
  id: string,
): UseQueryResult<RouteOutput<"GET /players/:id/rumors">> {
  return useQuery(routeQuery("GET /players/:id/rumors", { params: { id } }, freshness.recent));
}
