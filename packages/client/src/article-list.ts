import type { Article, NewsPage } from "@football/domain/api/news";
// oxlint-disable-next-line no-restricted-imports -- Later pages load only on demand.
import { type QueryKey, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useOnReconnect } from "./connection";

export interface ArticleSource {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<NewsPage>;
}

export interface ArticlePages {
  /** Each page's articles. Undefined until the first has come. */
  data: Article[][] | undefined;
  more: "none" | "available" | "loading" | "failed";
  loadMore: () => void;
}

export interface ArticleList extends ArticlePages {
  error: unknown;
  refetch: () => unknown;
  /** Languages that would add to a thin list. */
  moreIn: NewsPage["moreIn"];
}

export function laterPagesKey(queryKey: QueryKey, first: NewsPage | undefined): QueryKey {
  return [...queryKey, "after", first?.next];
}

/**
 * The first page is a query of its own, and the later ones hang from its cursor. So a refresh is
 * one request however far the reader has scrolled, and only the first page is stored for offline.
 */
export function usePagesFrom(
  { queryKey, fetchPage }: ArticleSource,
  first: NewsPage | undefined,
): ArticlePages {
  const later = useInfiniteQuery({
    queryKey: laterPagesKey(queryKey, first),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: first?.next,
    getNextPageParam: (page) => page.next,
    enabled: false,
    gcTime: 0,
    meta: { stored: false },
  });
  useOnReconnect(() => later.isError && void later.fetchNextPage());

  const laterPages = later.data?.pages;
  const data = useMemo(
    () => first && [first, ...(laterPages ?? [])].map(({ items }) => items),
    [first, laterPages],
  );
  const hasMore = (laterPages?.at(-1) ?? first)?.next !== undefined;
  return {
    data,
    more: later.isFetching ? "loading" : later.isError ? "failed" : hasMore ? "available" : "none",
    loadMore() {
      if (hasMore) void later.fetchNextPage({ cancelRefetch: false });
    },
  };
}
