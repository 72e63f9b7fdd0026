import type { RouteOutput } from "@football/domain/api";
import type { Match, MatchDetail } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { pollDelay } from "@football/domain/match-polling";
import type { UseQueryResult } from "@tanstack/react-query";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

export function paceOfList({ items }: { items: Match[] }, repliedAt: number): number {
  return pollDelay(items, repliedAt);
}

export interface MatchRange {
  from: string;
  to: string;
  includeLive: boolean;
}

export function useMatches(range: MatchRange): UseQueryResult<RouteOutput<"GET /matches">> {
  const query = { ...range, includeLive: String(range.includeLive) };
  return useServerQuery(routeQuery("GET /matches", { query }, paceOfList));
}

export function useMatch(id: string, language: Locale): UseQueryResult<MatchDetail> {
  return useServerQuery(
    routeQuery("GET /matches/:id", { params: { id }, query: { language } }, (match, repliedAt) =>
      pollDelay([match], repliedAt),
    ),
  );
}

export function useCompetitionMatches(
  id: string,
): UseQueryResult<RouteOutput<"GET /competitions/:id/matches">> {
  return useServerQuery(
    routeQuery("GET /competitions/:id/matches", { params: { id } }, paceOfList),
  );
}

export function useTeamMatches(id: string): UseQueryResult<RouteOutput<"GET /teams/:id/matches">> {
  return useServerQuery(
    routeQuery("GET /teams/:id/matches", { params: { id } }, ({ upcoming }, repliedAt) =>
      pollDelay(upcoming, repliedAt),
    ),
  );
}
