import type { RouteInput, RouteOutput } from "@football/domain/api";
import type { Match } from "@football/domain/api/matches";
import type {
  Crowd,
  MemberPick,
  Prediction,
  PredictionStats,
  Round,
} from "@football/domain/api/predictions";
import { RECENT_PICKS_PERIOD } from "@football/domain/pick-lock";
import { DAY } from "@football/domain/time";
import type { UseQueryResult } from "@tanstack/react-query";
import { freshness } from "./freshness";
import { besideMatch, CATCH_UP_INTERVAL, lagsBehind } from "./pick-lag";
import { routeQuery } from "./route-query";
import { paceOfList } from "./matches";
import { serverNow } from "./server-clock";
import { useServerQuery } from "./server-query";

/** One request serves every match row, the current round and the reminders. */
export const recentPicksQuery = routeQuery("GET /predictions", { query: {} }, freshness.recent);

function catchUpWith(matches: Match[], picks: Prediction[]): number {
  const lags = matches.some((match) => {
    const pick = picks.find(({ matchId }) => matchId === match.id);
    return pick !== undefined && lagsBehind(pick, match);
  });
  return lags ? CATCH_UP_INTERVAL : freshness.recent;
}

function isRecent(match: Match): boolean {
  return Date.parse(match.kickoff) > serverNow() - RECENT_PICKS_PERIOD + DAY;
}

/** A list that holds the user's picks for these matches, and perhaps others. */
export function usePicks(matches: Match[], enabled: boolean): UseQueryResult<Prediction[]> {
  const matchIds = matches.map(({ id }) => id).join(",");
  return useServerQuery({
    ...(matches.every(isRecent)
      ? recentPicksQuery
      : routeQuery("GET /predictions", { query: { matchIds } }, freshness.recent)),
    enabled,
    select: ({ items }) =>
      items.map((pick) =>
        besideMatch(
          pick,
          matches.find(({ id }) => id === pick.matchId),
        ),
      ),
    pace: ({ items }) => catchUpWith(matches, items),
  });
}

/** For a row in a long list: it never makes a request of its own, and redraws only for its pick. */
export function useRecentPick(match: Match, enabled: boolean): Prediction | undefined {
  return useServerQuery({
    ...recentPicksQuery,
    enabled,
    select({ items }) {
      const pick = items.find(({ matchId }) => matchId === match.id);
      return pick && besideMatch(pick, match);
    },
    pace: ({ items }) => catchUpWith([match], items),
  }).data;
}

export function useRound(
  query: RouteInput<"GET /game/round">["query"],
  enabled: boolean,
): UseQueryResult<Round> {
  return useServerQuery({ ...routeQuery("GET /game/round", { query }, paceOfList), enabled });
}

export function useMatchesToPick(
  teamIds: string[],
  { enabled, live }: { enabled: boolean; live: boolean },
): UseQueryResult<RouteOutput<"GET /game/team-matches">> {
  return useServerQuery({
    ...routeQuery(
      "GET /game/team-matches",
      { query: { teams: teamIds.join(",") } },
      live ? paceOfList : freshness.calm,
    ),
    enabled,
  });
}

export function usePredictionStats(): UseQueryResult<PredictionStats> {
  return useServerQuery(routeQuery("GET /game/stats", {}, freshness.recent));
}

/** Their replies name no teams, so the key does: a swap must not show them the wrong way round. */
function picksOfOthers<R extends `GET /predictions/:matchId/${"crowd" | "friends"}`>(
  route: R,
  { id, homeTeamId, awayTeamId }: Match,
): ReturnType<typeof routeQuery<R>> {
  const query = routeQuery(route, { params: { matchId: id } } as RouteInput<R>, freshness.recent);
  return { ...query, queryKey: [...query.queryKey, homeTeamId, awayTeamId] };
}

export function useCrowd(match: Match): UseQueryResult<Crowd> {
  return useServerQuery(picksOfOthers("GET /predictions/:matchId/crowd", match));
}

export function useFriendsPicks(match: Match, enabled: boolean): UseQueryResult<MemberPick[]> {
  return useServerQuery({
    ...picksOfOthers("GET /predictions/:matchId/friends", match),
    enabled,
    select: ({ items }) => items,
  });
}
