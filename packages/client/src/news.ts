import type { RouteOutput } from "@football/domain/api";
import type { Article, ArticlePage } from "@football/domain/api/news";
import type { FeedFilter } from "@football/domain/feed-ranking";
import type { Language } from "@football/domain/languages";
import { MINUTE, SECOND } from "@football/domain/time";
import {
  type QueryClient,
  type QueryKey,
  // oxlint-disable-next-line no-restricted-imports -- Later pages load only on demand.
  useInfiniteQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { call } from "./call";
import { useOnReconnect } from "./connection";
import { freshness } from "./freshness";
import { inAnyLanguage, type Likeness } from "./likeness";
import { itemsOfPages } from "./pages";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

type Page = RouteOutput<"GET /feed">;
type FetchPage = (cursor: string | undefined, signal: AbortSignal) => Promise<Page>;

interface Source {
  queryKey: QueryKey;
  fetchPage: FetchPage;
  likeness?: Likeness;
}

export interface ArticleList {
  data: Article[] | undefined;
  error: unknown;
  /** Starts again from a fresh first page. */
  refetch: () => unknown;
  more: "none" | "available" | "loading" | "failed";
  loadMore: () => void;
}

/** A reader who is past the first page keeps their place for this long. */
const KEEP_PLACE = 30 * MINUTE;
/** A server that has only just started has no news yet. */
const RETRY_WHILE_EMPTY = 5 * SECOND;

/**
 * The first page is a query of its own, and the later ones hang from its cursor. So a refresh is
 * one request however far the reader has scrolled, and only the first page is stored for offline.
 */
function useArticleList({ queryKey, fetchPage, likeness }: Source): ArticleList {
  const queryClient = useQueryClient();
  const laterKey = (first: Page | undefined): QueryKey => [...queryKey, "after", first?.next];

  const first = useServerQuery({
    queryKey,
    queryFn: ({ signal }) => fetchPage(undefined, signal),
    meta: { likeness },
    // A poll would move the stories under the reader's thumb.
    pace: ({ items }) => (items.length === 0 ? RETRY_WHILE_EMPTY : Infinity),
    staleTime: ({ state }) =>
      queryClient.getQueryData(laterKey(state.data)) ? KEEP_PLACE : freshness.calm,
  });
  const later = useInfiniteQuery({
    queryKey: laterKey(first.data),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: first.data?.next,
    getNextPageParam: (page) => page.next,
    enabled: false,
    gcTime: 0,
    meta: { stored: false },
  });
  useOnReconnect(() => later.isError && void later.fetchNextPage());

  const firstPage = first.data;
  const laterPages = later.data?.pages;
  const data = useMemo(
    () => firstPage && itemsOfPages([firstPage, ...(laterPages ?? [])]),
    [firstPage, laterPages],
  );
  const hasMore = (laterPages?.at(-1) ?? firstPage)?.next !== undefined;
  return {
    data,
    error: first.error,
    refetch: first.refetch,
    more: later.isFetching ? "loading" : later.isError ? "failed" : hasMore ? "available" : "none",
    loadMore() {
      if (hasMore) void later.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export interface FeedChoice {
  language: Language;
  filter: FeedFilter;
  teams: string[];
  players: string[];
}

/** Offline, a chip keeps its stories whoever is followed. All is Trending for who follows nothing. */
const sameChip: Likeness = (field, value) => {
  if (field === "teams" || field === "players") return undefined;
  return value === "trending" ? "all" : inAnyLanguage(field, value);
};

function feedSource({ language, filter, teams, players }: FeedChoice): Source {
  // Trending is the same for everyone, so follows stay on the device.
  const follows = filter === "trending" ? {} : { teams: teams.join(), players: players.join() };
  const query = { language, filter, ...follows };
  return {
    queryKey: ["GET /feed", { query }],
    likeness: sameChip,
    fetchPage: (cursor, signal) => call("GET /feed", { query: { ...query, cursor } }, signal),
  };
}

export function useFeed(choice: FeedChoice): ArticleList {
  return useArticleList(feedSource(choice));
}

export function prefetchFeed(queryClient: QueryClient, choice: FeedChoice): void {
  const { queryKey, fetchPage, likeness } = feedSource(choice);
  void queryClient.prefetchQuery({
    queryKey,
    queryFn: ({ signal }) => fetchPage(undefined, signal),
    meta: { likeness },
  });
}

export function useRelatedNews(
  subject: "team" | "player",
  id: string,
  language: Language,
): ArticleList {
  const route = subject === "team" ? "GET /teams/:id/news" : "GET /players/:id/news";
  return useArticleList({
    queryKey: [route, { params: { id }, query: { language } }],
    fetchPage: (cursor, signal) =>
      call(route, { params: { id }, query: { language, cursor } }, signal),
  });
}

function articleQuery(
  id: string,
  language: Language,
): ReturnType<typeof routeQuery<"GET /articles/:id">> {
  return routeQuery("GET /articles/:id", { params: { id }, query: { language } }, freshness.calm);
}

export function useArticle(id: string, language: Language): UseQueryResult<ArticlePage> {
  return useServerQuery(articleQuery(id, language));
}

/** Lets an article's page open at once from its card, offline too, while its coverage loads. */
export function primeArticle(queryClient: QueryClient, article: Article, language: Language): void {
  const { queryKey } = articleQuery(article.id, language);
  if (queryClient.getQueryData(queryKey)) return;
  queryClient.setQueryData<ArticlePage>(queryKey, { ...article, coverage: [] }, { updatedAt: 0 });
}
