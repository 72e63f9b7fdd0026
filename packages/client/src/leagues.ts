import type { Route, RouteInput, RouteOutput } from "@football/domain/api";
import type { Invite, League } from "@football/domain/api/leagues";
import type { Match } from "@football/domain/api/matches";
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { call } from "./call";
import { freshness } from "./freshness";
import { refreshGame } from "./leaderboard";
import { paceOfList } from "./matches";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

/** Devices hold replies of these routes in an earlier shape, under the plain key. */
export const leagueQuery: typeof routeQuery = (route, input, pace) => {
  const query = routeQuery(route, input, pace);
  return { ...query, queryKey: [...query.queryKey, 2] };
};

export function useLeagues(): UseQueryResult<RouteOutput<"GET /leagues">> {
  return useServerQuery(leagueQuery("GET /leagues", {}, freshness.recent));
}

export function useLeague(id: string, enabled: boolean): UseQueryResult<League> {
  const query = leagueQuery("GET /leagues/:id", { params: { id } }, freshness.live);
  return useServerQuery({ ...query, enabled });
}

export function useInvite(code: string): UseQueryResult<Invite> {
  const query = leagueQuery("GET /invites/:code", { params: { code } }, freshness.recent);
  return useServerQuery({ ...query, gcTime: 0 });
}

interface MatchesOptions {
  /** By default, all of the user's leagues. */
  leagueId?: string;
  enabled?: boolean;
  /** False for reminders, which show no scores. */
  live?: boolean;
}

export function useLeagueMatches({
  leagueId,
  enabled = true,
  live = true,
}: MatchesOptions): UseQueryResult<{ items: Match[] }> {
  // The list also changes when a round locks, or an owner changes a league.
  const pace: typeof paceOfList = (reply, repliedAt) =>
    live ? Math.min(freshness.recent, paceOfList(reply, repliedAt)) : freshness.calm;
  return useServerQuery({
    ...routeQuery("GET /game/league-matches", { query: { leagueId } }, pace),
    enabled,
  });
}

type LeagueChange = Route & `${"POST" | "PUT" | "PATCH" | "DELETE"} /leagues${string}`;

/** Any change to a league. Whatever shows the game is asked for again, whether or not a reply came. */
export function useLeagueChange<R extends LeagueChange>(
  route: R,
): UseMutationResult<RouteOutput<R>, Error, RouteInput<R>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => call(route, input),
    onSettled: () => void refreshGame(queryClient),
  });
}

export function useUnsubscribe(): UseMutationResult<{ leagueName: string | null }, Error, string> {
  return useMutation({
    mutationFn: (token) => call("POST /unsubscribe/:token", { params: { token } }),
  });
}
