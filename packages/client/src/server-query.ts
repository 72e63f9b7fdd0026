/* oxlint-disable no-restricted-imports -- The one place that wraps them. */
import {
  type InfiniteData,
  type QueryMeta,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { use } from "react";
import { useOnReconnect } from "./connection";
import { InBackground } from "./in-view";
import { type Policy, type PolicyOption, type PolicyOptions, policyOptions } from "./query-policy";

function usePolicy<Reply>(
  policy: Policy<Reply>,
  meta?: QueryMeta,
): PolicyOptions<Reply> & { meta: QueryMeta } {
  return {
    ...policyOptions(policy, useIsFocused()),
    meta: { ...meta, background: use(InBackground) },
  };
}

/**
 * The one way to read from the server. While its screen is in view a query polls at its `pace` and
 * answers a pull to refresh. Under another screen it rests, and it asks again on the return.
 */
export function useServerQuery<Reply, Data = Reply>({
  pace,
  staleTime,
  ...options
}: Omit<UseQueryOptions<Reply, Error, Data>, PolicyOption> & Policy<Reply>): UseQueryResult<Data> {
  return useQuery({ ...options, ...usePolicy({ pace, staleTime }, options.meta) });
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
  const pages = useInfiniteQuery({ ...options, ...usePolicy({ pace, staleTime }, options.meta) });
  const { isFetchNextPageError, fetchNextPage } = pages;
  useOnReconnect(() => isFetchNextPageError && void fetchNextPage());
  return pages;
}
