import type { RouteInput, RouteOutput } from "@football/domain/api";
import type { Match } from "@football/domain/api/matches";
import type {
  Crowd,
  HistoryEntry,
  MemberPick,
  Prediction,
  PredictionStats,
  Round,
} from "@football/domain/api/predictions";
import { pollDelay } from "@football/domain/match-polling";
import { RECENT_PICKS_PERIOD } from "@football/domain/pick-lock";
import { isSameScore } from "@football/domain/points";
import { DAY, SECOND } from "@football/domain/time";
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { call } from "./call";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { serverNow } from "./server-clock";

const CATCH_UP_INTERVAL = 3 * SECOND;

/** One request serves every match row, the current round and the reminders. */
export const recentPicksQuery = routeQuery("GET /predictions", { query: {} }, freshness.recent);

/** Whether the match has moved on in a way that the server will soon show in the pick. */
function lagsBehind(pick: Prediction, match: Match): boolean {
  if (pick.savedTooLate && pick.state === "void") return false;
  if (match.status === "cancelled" || pick.state === "void") {
    return match.status !== "cancelled" || pick.state !== "void";
  }
  if (match.status === "finished" && match.regularScore) {
    return !pick.result || !isSameScore(pick.result, match.regularScore);
  }
  return match.playSeen && pick.state === "open";
}

function catchUpWith(matches: Match[], picks: Prediction[] = []): number | false {
  const lags = matches.some((match) => {
    const pick = picks.find(({ matchId }) => matchId === match.id);
    return pick !== undefined && lagsBehind(pick, match);
  });
  return lags && CATCH_UP_INTERVAL;
}

function isRecent(match: Match): boolean {
  return Date.parse(match.kickoff) > serverNow() - RECENT_PICKS_PERIOD + DAY;
}

/** A list that holds the user's picks for these matches, and perhaps others. */
export function usePicks(matches: Match[], enabled: boolean): UseQueryResult<Prediction[]> {
  const matchIds = matches.map(({ id }) => id).join(",");
  return useQuery({
    ...(matches.every(isRecent)
      ? recentPicksQuery
      : routeQuery("GET /predictions", { query: { matchIds } }, freshness.recent)),
    enabled,
    select: ({ items }) => items,
    refetchInterval: ({ state }) => catchUpWith(matches, state.data?.items),
  });
}

/** For a row in a long list: it never makes a request of its own, and redraws only for its pick. */
export function useRecentPick(match: Match, enabled: boolean): Prediction | undefined {
  return useQuery({
    ...recentPicksQuery,
    enabled,
    select: ({ items }) => items.find(({ matchId }) => matchId === match.id),
    refetchInterval: ({ state }) => catchUpWith([match], state.data?.items),
  }).data;
}

function paceOf(matches: Match[] = []): number {
  // In whole steps, since a delay that changed with every render would keep starting again.
  const delay = pollDelay(matches, serverNow());
  return delay < freshness.calm ? freshness.live : freshness.calm;
}

export function useRound(
  query: RouteInput<"GET /game/round">["query"],
  enabled: boolean,
): UseQueryResult<Round> {
  return useQuery({
    ...routeQuery("GET /game/round", { query }, freshness.live),
    enabled,
    refetchInterval: ({ state }) => paceOf(state.data?.items),
  });
}

export function useMatchesToPick(
  teamIds: string[],
  { enabled, live }: { enabled: boolean; live: boolean },
): UseQueryResult<RouteOutput<"GET /game/team-matches">> {
  return useQuery({
    ...routeQuery(
      "GET /game/team-matches",
      { query: { teams: teamIds.join(",") } },
      freshness.live,
    ),
    enabled,
    refetchInterval: ({ state }) => (live ? paceOf(state.data?.items) : freshness.calm),
  });
}

export function useHistory(
  part: "pending" | "settled",
  visible: boolean,
): UseInfiniteQueryResult<HistoryEntry[]> {
  return useInfiniteQuery({
    queryKey: ["GET /game/history", part],
    queryFn: ({ pageParam, signal }) =>
      call("GET /game/history", { query: { part, after: pageParam || undefined } }, signal),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
    subscribed: visible,
    refetchInterval: ({ state }) =>
      part === "pending" && paceOf(state.data?.pages[0]?.items.map(({ match }) => match)),
  });
}

export function usePredictionStats(): UseQueryResult<PredictionStats> {
  return useQuery(routeQuery("GET /game/stats", {}, 0));
}

export function useCrowd(matchId: string): UseQueryResult<Crowd> {
  const input = { params: { matchId } };
  return useQuery(routeQuery("GET /predictions/:matchId/crowd", input, freshness.recent));
}

export function useFriendsPicks(matchId: string, enabled: boolean): UseQueryResult<MemberPick[]> {
  return useQuery({
    ...routeQuery("GET /predictions/:matchId/friends", { params: { matchId } }, freshness.recent),
    enabled,
    select: ({ items }) => items,
  });
}
