/* oxlint-disable no-restricted-imports -- The one place that wraps them. */
import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { type Policy, type PolicyOption, policyOptions } from "./query-policy";

/**
 * The one way to read from the server. While its screen is in view a query polls at its `pace` and
 * answers a pull to refresh. Under another screen it rests, and it asks again on the return.
 */
export function useServerQuery<Reply, Data = Reply>({
  pace,
  staleTime,
  ...options
}: Omit<UseQueryOptions<Reply, Error, Data>, PolicyOption> & Policy<Reply>): UseQueryResult<Data> {
  return useQuery({ ...options, ...policyOptions({ pace, staleTime }, useIsFocused()) });
}

type PagesOptions<Page, Data, Cursor> = Omit<
  UseInfiniteQueryOptions<Page, Error, Data, QueryKey, Cursor>,
  PolicyOption
> &
  Policy<InfiniteData<Page, Cursor>>;

/** `useServerQuery` for a list that comes in pages. Each poll asks again for all that are loaded. */
export function useServerPages<Page, Cursor, Data = InfiniteData<Page>>({
  pace,
  staleTime,
  ...options
}: PagesOptions<Page, Data, Cursor>): UseInfiniteQueryResult<Data> {
  return useInfiniteQuery({ ...options, ...policyOptions({ pace, staleTime }, useIsFocused()) });
}

/** Asks again for all that is in view, and fails if any of it does. */
export function refreshScreen(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: "active", predicate: ({ meta }) => !meta?.background },
    { throwOnError: true },
  );
}
