import type { Route, RouteInput, RouteOutput } from "@football/domain/api";
import type { QueryKey } from "@tanstack/react-query";
import { call } from "./call";

interface RouteQuery<R extends Route> {
  queryKey: QueryKey;
  queryFn: (context: { signal: AbortSignal }) => Promise<RouteOutput<R>>;
  staleTime: number;
}

/** Options for `useQuery`. The key is `[route, input]`, so `[route]` matches all of its queries. */
export function routeQuery<R extends Route & `GET ${string}`>(
  route: R,
  input: RouteInput<R>,
  staleTime: number,
): RouteQuery<R> {
  return {
    queryKey: [route, input],
    queryFn: ({ signal }) => call(route, input, signal),
    staleTime,
  };
}
