import type { RouteOutput } from "@football/domain/api";
import type { Match, MatchDetail } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { pollDelay } from "@football/domain/match-polling";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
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
  const queryOf = (includeLive: boolean): ReturnType<typeof routeQuery<"GET /matches">> =>
    routeQuery(
      "GET /matches",
      { query: { ...range, includeLive: String(includeLive) } },
      paceOfList,
    );
  const belongs = ({ kickoff }: Match): boolean =>
    Date.parse(kickoff) >= Date.parse(range.from) && Date.parse(kickoff) < Date.parse(range.to);
  return useServerQuery({
    ...queryOf(range.includeLive),
    // A day keeps its reply across the midnights that make it today and then yesterday.
    queryKey: queryOf(true).queryKey,
    select: range.includeLive ? undefined : ({ items }) => ({ items: items.filter(belongs) }),
  });
}

/** The match as the newest list that holds it had it, for a page whose own reply has not come. */
export function useListedMatch(id: string, wanted: boolean): Match | undefined {
  const cache = useQueryClient().getQueryCache();
  if (!wanted) return undefined;
  return cache
    .getAll()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => Object.values(state.data ?? {}).flat() as (Partial<Match> | null)[])
    .find((item): item is Match => item?.id === id && item.homeTeam !== undefined);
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

export function useTeamFixtures(
  id: string,
): UseQueryResult<RouteOutput<"GET /teams/:id/fixtures">> {
  return useServerQuery(routeQuery("GET /teams/:id/fixtures", { params: { id } }, paceOfList));
}
