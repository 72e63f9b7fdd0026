import type { RouteInput, RouteOutput } from "@football/domain/api";
import type { BoardQuery } from "@football/domain/api/leaderboard";
import type { Invite, League, LeagueMatch, LeagueRow } from "@football/domain/api/leagues";
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { call } from "./call";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

export function useLeagues(): UseQueryResult<RouteOutput<"GET /leagues">> {
  return useServerQuery(routeQuery("GET /leagues", {}, freshness.recent));
}

export function useLeague(id: string, enabled: boolean): UseQueryResult<League> {
  return useServerQuery({
    ...routeQuery("GET /leagues/:id", { params: { id } }, freshness.live),
    enabled,
  });
}

export function useLeagueTable(id: string, query: BoardQuery): UseQueryResult<LeagueRow[]> {
  return useServerQuery({
    ...routeQuery("GET /leagues/:id/table", { params: { id }, query }, freshness.live),
    select: ({ items }) => items,
  });
}

export function useLeaguePicks(id: string): UseQueryResult<LeagueMatch[]> {
  return useServerQuery({
    ...routeQuery("GET /leagues/:id/picks", { params: { id } }, freshness.live),
    select: ({ items }) => items,
  });
}

export function useInvite(code: string): UseQueryResult<Invite> {
  return useServerQuery({
    ...routeQuery("GET /invites/:code", { params: { code } }, freshness.recent),
    gcTime: 0,
  });
}

function useLeagueChange<Input, Output>(
  mutationFn: (input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => /^GET \/leagues|\/friends$/.test(String(queryKey[0])),
      }),
  });
}

type NewLeague = RouteInput<"POST /leagues">["body"];
type Membership = { id: string; userId: string };

export function useCreateLeague(): UseMutationResult<League, Error, NewLeague> {
  return useLeagueChange((body) => call("POST /leagues", { body }));
}

export function useJoinLeague(): UseMutationResult<League, Error, string> {
  return useLeagueChange((code) => call("POST /leagues/join", { body: { code } }));
}

export function useRenewCode(): UseMutationResult<League, Error, string> {
  return useLeagueChange((id) => call("POST /leagues/:id/code", { params: { id } }));
}

/** With the user's own id, this leaves the league. */
export function useRemoveMember(): UseMutationResult<unknown, Error, Membership> {
  return useLeagueChange((params) => call("DELETE /leagues/:id/members/:userId", { params }));
}
