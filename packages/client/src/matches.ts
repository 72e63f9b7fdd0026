import type { RouteOutput } from "@football/domain/api";
import type { Match, MatchDetail } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { pollDelay } from "@football/domain/match-polling";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { serverNow } from "./server-clock";

/** Counted from the last reply, so that the interval stays the same between renders. */
function pollEvery<Data>(
  matchesOf: (data: Data) => Match[],
): (query: { state: { data: Data | undefined; dataUpdatedAt: number } }) => number {
  return ({ state }) => {
    if (!state.data) return freshness.live;
    const age = Date.now() - state.dataUpdatedAt;
    const repliedAt = Math.round((serverNow() - age) / 1000) * 1000;
    return pollDelay(matchesOf(state.data), repliedAt);
  };
}

const pollList = pollEvery<{ items: Match[] }>(({ items }) => items);

export interface MatchRange {
  from: string;
  to: string;
  includeLive: boolean;
}

// Every hook takes `visible`: a screen under another one stays mounted, and must not poll.

export function useMatches(
  range: MatchRange,
  visible: boolean,
): UseQueryResult<RouteOutput<"GET /matches">> {
  const query = { ...range, includeLive: String(range.includeLive) };
  return useQuery({
    ...routeQuery("GET /matches", { query }, freshness.live),
    refetchInterval: pollList,
    subscribed: visible,
  });
}

export function useMatch(
  id: string,
  language: Locale,
  visible: boolean,
): UseQueryResult<MatchDetail> {
  return useQuery({
    ...routeQuery("GET /matches/:id", { params: { id }, query: { language } }, 0),
    refetchInterval: pollEvery<MatchDetail>((match) => [match]),
    subscribed: visible,
  });
}

export function useCompetitionMatches(
  id: string,
  visible: boolean,
): UseQueryResult<RouteOutput<"GET /competitions/:id/matches">> {
  return useQuery({
    ...routeQuery("GET /competitions/:id/matches", { params: { id } }, freshness.live),
    refetchInterval: pollList,
    subscribed: visible,
  });
}

export function useTeamMatches(
  id: string,
  visible: boolean,
): UseQueryResult<RouteOutput<"GET /teams/:id/matches">> {
  return useQuery({
    ...routeQuery("GET /teams/:id/matches", { params: { id } }, freshness.live),
    refetchInterval: pollEvery<{ upcoming: Match[] }>(({ upcoming }) => upcoming),
    subscribed: visible,
  });
}
