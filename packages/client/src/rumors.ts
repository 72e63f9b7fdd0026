import type { RouteInput, RouteOutput } from "@football/domain/api";
import type { RumorPage } from "@football/domain/api/rumors";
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
export type DealQuery = Omit<RouteInput<"GET /transfers">["query"], "cursor">;
type Pages<Route extends "GET /rumors" | "GET /transfers"> = UseInfiniteQueryResult<
  InfiniteData<RouteOutput<Route>>
>;

/** Ends a key, so that replies stored in an earlier shape are not read. */
const SHAPE = 2;

function inShape<Query extends { queryKey: readonly unknown[] }>(query: Query): Query {
  return { ...query, queryKey: [...query.queryKey, SHAPE] };
}

export function useRumorBoard(query: RumorQuery): Pages<"GET /rumors"> {
  return useServerPages({
    queryKey: ["GET /rumors", query],
    queryFn: ({ pageParam, signal }) =>
      call("GET /rumors", { query: { ...query, cursor: pageParam } }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    pace: freshness.calm,
  });
}

export function useDeals(query: DealQuery): Pages<"GET /transfers"> {
  return useServerPages({
    queryKey: ["GET /transfers", query],
    queryFn: ({ pageParam, signal }) =>
      call("GET /transfers", { query: { ...query, cursor: pageParam } }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    pace: freshness.calm,
  });
}

export function useRumor(id: string): UseQueryResult<RumorPage> {
  return useServerQuery(
    inShape(routeQuery("GET /rumors/:id", { params: { id }, query: {} }, freshness.recent)),
  );
}

export function useTeamRumors(id: string): UseQueryResult<RouteOutput<"GET /teams/:id/rumors">> {
  return useServerQuery(
    inShape(routeQuery("GET /teams/:id/rumors", { params: { id } }, freshness.recent)),
  );
}

export function usePlayerRumors(
  id: string,
): UseQueryResult<RouteOutput<"GET /players/:id/rumors">> {
  return useServerQuery(
    routeQuery("GET /players/:id/rumors", { params: { id } }, freshness.recent),
  );
}
