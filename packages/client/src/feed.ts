import type { RouteOutput } from "@football/domain/api";
import type { NewsPage } from "@football/domain/api/news";
import type { FeedFilter } from "@football/domain/feed-ranking";
import { MINUTE, SECOND } from "@football/domain/time";
import type { QueryClient, UseQueryOptions, UseQueryResult } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { type ArticleList, type ArticleSource, usePagesFrom } from "./article-list";
import { call } from "./call";
import { freshness } from "./freshness";
import { inAnyLanguage, type Likeness } from "./likeness";
import { paceOfList } from "./matches";
import { languagesQuery, type NewsLanguages } from "./news";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

/** As often as the server asks the publishers. */
const LOOK_FOR_NEWS = 2 * MINUTE;
/** A server that has only just started has no news yet. */
const RETRY_WHILE_EMPTY = 5 * SECOND;

export interface FeedChoice extends NewsLanguages {
  filter: FeedFilter;
  teams: string[];
  players: string[];
}

/** Offline, a chip keeps its stories whoever is followed. All is Trending for who follows nothing. */
const sameChip: Likeness = (field, value) => {
  if (field === "teams" || field === "players" || field === "also") return undefined;
  return value === "trending" ? "all" : inAnyLanguage(field, value);
};

function feedSource({ filter, teams, players, ...languages }: FeedChoice): ArticleSource {
  // Trending is the same for everyone, so follows stay out of its request.
  const follows = filter === "trending" ? {} : { teams: teams.join(), players: players.join() };
  const query = { ...languagesQuery(languages), filter, ...follows };
  return {
    queryKey: ["GET /feed", { query }],
    fetchPage: (cursor, signal) => call("GET /feed", { query: { ...query, cursor } }, signal),
  };
}

function firstPageQuery(
  choice: FeedChoice,
): Pick<UseQueryOptions<NewsPage>, "queryKey" | "queryFn" | "meta"> {
  const { queryKey, fetchPage } = feedSource(choice);
  return {
    queryKey,
    queryFn: ({ signal }) => fetchPage(undefined, signal),
    meta: { likeness: sameChip },
  };
}

export function prefetchFeed(queryClient: QueryClient, choice: FeedChoice): void {
  void queryClient.prefetchQuery(firstPageQuery(choice));
}

/** The first page that is on screen, whatever the server has said since. */
interface Held {
  list: string;
  choice: FeedChoice;
  page: NewsPage;
  /** A newer one was on its way when it was taken, as at a start from the device's store. */
  isOld: boolean;
  inUse: boolean;
}

export interface Feed extends ArticleList {
  /** What the articles on screen were chosen by. */
  choice: FeedChoice;
  /** The latest first page, if it is not the one on screen. */
  waiting: NewsPage | undefined;
  /** The reader's follows have changed since. */
  isOutdated: boolean;
  /** Says that the reader has begun on the list, which from then on stays as it is. */
  hold: () => void;
  /** Starts again from the latest first page. */
  release: () => void;
}

const isSameChoice = (one: FeedChoice, other: FeedChoice): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** A poll never moves a list. New follows or a first fresh reply do, until the reader begins on it. */
function givesWay(held: Held, choice: FeedChoice): boolean {
  if (held.page.items.length === 0) return true;
  return !held.inUse && (held.isOld || !isSameChoice(held.choice, choice));
}

/** A feed that keeps the reader's place. It starts afresh when `list` changes. */
export function useFeed(list: string, choice: FeedChoice): Feed {
  const latest = useServerQuery({
    ...firstPageQuery(choice),
    pace: ({ items }) => (items.length === 0 ? RETRY_WHILE_EMPTY : LOOK_FOR_NEWS),
    staleTime: freshness.recent,
  });
  const [kept, setKept] = useState<Held>();
  const hold = useCallback(
    () => setKept((now) => (now && !now.inUse ? { ...now, inUse: true } : now)),
    [],
  );
  let held = kept?.list === list ? kept : undefined;
  const page = latest.data;
  const isOld = latest.fetchStatus !== "idle" || latest.isError;
  if (page && (!held || givesWay(held, choice))) {
    if (held?.page !== page || held.isOld !== isOld || !isSameChoice(held.choice, choice)) {
      held = { list, choice, page, isOld, inUse: false };
      setKept(held);
    }
  }

  return {
    ...usePagesFrom(feedSource(held?.choice ?? choice), held?.page),
    error: latest.error,
    refetch: latest.refetch,
    moreIn: held?.page.moreIn,
    choice: held?.choice ?? choice,
    waiting: page === held?.page ? undefined : page,
    isOutdated: held !== undefined && !isSameChoice(held.choice, choice),
    hold,
    release: () => setKept(undefined),
  };
}

export function useMatchDay(teams: string[]): UseQueryResult<RouteOutput<"GET /feed/matches">> {
  return useServerQuery(
    routeQuery("GET /feed/matches", { query: { teams: teams.join() } }, paceOfList),
  );
}
