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
import { type UseInfiniteQueryResult, type UseQueryResult } from "@tanstack/react-query";
import { call } from "./call";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { paceOfList } from "./matches";
import { serverNow } from "./server-clock";
import { useServerPages, useServerQuery } from "./server-query";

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
    select: ({ items }) => items,
    pace: ({ items }) => catchUpWith(matches, items),
  });
}

/** For a row in a long list: it never makes a request of its own, and redraws only for its pick. */
export function useRecentPick(match: Match, enabled: boolean): Prediction | undefined {
  return useServerQuery({
    ...recentPicksQuery,
    enabled,
    select: ({ items }) => items.find(({ matchId }) => matchId === match.id),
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

export function useHistory(part: "pending" | "settled"): UseInfiniteQueryResult<HistoryEntry[]> {
  return useServerPages({
    queryKey: ["GET /game/history", part],
    queryFn: ({ pageParam, signal }) =>
      call("GET /game/history", { query: { part, after: pageParam || undefined } }, signal),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    pace: ({ pages }, repliedAt) =>
      part === "settled"
        ? freshness.recent
        : pollDelay(
            pages.flatMap(({ items }) => items.map(({ match }) => match)),
            repliedAt,
          ),
  });
}

export function usePredictionStats(): UseQueryResult<PredictionStats> {
  return useServerQuery(routeQuery("GET /game/stats", {}, freshness.recent));
}

export function useCrowd(matchId: string): UseQueryResult<Crowd> {
  const input = { params: { matchId } };
  return useServerQuery(routeQuery("GET /predictions/:matchId/crowd", input, freshness.recent));
}

export function useFriendsPicks(matchId: string, enabled: boolean): UseQueryResult<MemberPick[]> {
  return useServerQuery({
    ...routeQuery("GET /predictions/:matchId/friends", { params: { matchId } }, freshness.recent),
    enabled,
    select: ({ items }) => items,
  });
}
