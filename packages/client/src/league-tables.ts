import type { RouteOutput } from "@football/domain/api";
import type { LeagueTable, MemberRecord, RoundGrid } from "@football/domain/api/league-tables";
import type { Match } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { isInPlay } from "@football/domain/match-polling";
import type { UseQueryResult } from "@tanstack/react-query";
import { call } from "./call";
import { freshness } from "./freshness";
import { leagueQuery } from "./leagues";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

/** One season of a league; with no `season`, the one being played. */
export interface SeasonKey {
  id: string;
  season?: number;
}

const paceOf = ({ season }: SeasonKey): number => (season ? freshness.calm : freshness.live);

export function useLeagueTable(key: SeasonKey): UseQueryResult<LeagueTable> {
  const input = { params: { id: key.id }, query: { season: key.season } };
  return useServerQuery(leagueQuery("GET /leagues/:id/table", input, paceOf(key)));
}

export function useLeagueRounds(
  key: SeasonKey,
): UseQueryResult<RouteOutput<"GET /leagues/:id/rounds">> {
  const input = { params: { id: key.id }, query: { season: key.season } };
  return useServerQuery(routeQuery("GET /leagues/:id/rounds", input, paceOf(key)));
}

export function useRoundGrid(key: SeasonKey, roundId: string): UseQueryResult<RoundGrid> {
  const input = { params: { id: key.id, roundId }, query: { season: key.season } };
  return useServerQuery({
    ...routeQuery("GET /leagues/:id/rounds/:roundId", input, paceOf(key)),
    // A big league's grid would crowd every other reply off the device.
    meta: { stored: false },
  });
}

export function useMemberRecord(key: SeasonKey, userId: string): UseQueryResult<MemberRecord> {
  const input = { params: { id: key.id, userId }, query: { season: key.season } };
  return useServerQuery(routeQuery("GET /leagues/:id/members/:userId", input, paceOf(key)));
}

export function usePastSeasons(league: {
  id: string;
  season: number;
}): UseQueryResult<RouteOutput<"GET /leagues/:id/seasons">> {
  const input = { params: { id: league.id } };
  const query = routeQuery("GET /leagues/:id/seasons", input, freshness.recent);
  return useServerQuery({
    ...query,
    queryKey: [...query.queryKey, league.season],
    enabled: league.season > 1,
  });
}

export function useMatchStakes(
  match: Match,
  enabled: boolean,
): UseQueryResult<RouteOutput<"GET /predictions/:matchId/stakes">> {
  const input = { params: { matchId: match.id } };
  const query = routeQuery("GET /predictions/:matchId/stakes", input, freshness.live);
  return useServerQuery({
    ...query,
    // What a goal would do is untrue as soon as it is scored.
    queryKey: [...query.queryKey, match.homeScore, match.awayScore, match.detail],
    enabled: enabled && isInPlay(match),
    meta: { stored: false },
  });
}

export async function exportLeague({ id, season }: SeasonKey, language: Locale): Promise<string> {
  const csv = await call("GET /leagues/:id/export.csv", {
    params: { id },
    query: { season, language },
  });
  // Reading a reply as text may drop the mark by which a spreadsheet knows UTF-8.
  return csv.replace(/^\ufeff?/, "\ufeff");
}
