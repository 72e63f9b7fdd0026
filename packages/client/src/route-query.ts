import type { Route, RouteInput, RouteOutput } from "@football/domain/api";
import type { QueryKey } from "@tanstack/react-query";
import { call } from "./call";
import type { Pace } from "./query-policy";

interface RouteQuery<R extends Route> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<RouteOutput<R>>;
  pace: Pace<RouteOutput<R>>;
}

/** Options for `useServerQuery`. The key is `[route, input]`, so `[route]` matches all of its queries. */
export function routeQuery<R extends Route & `GET ${string}`>(
  route: R,
  input: RouteInput<R>,
  pace: Pace<RouteOutput<R>>,
): RouteQuery<R> {
  return {
    queryKey: [route, input],
    queryFn: ({ signal }) => call(route, input, signal),
    pace,
  };
}
