import type { Shirt } from "@football/domain/api/lineups";
import type { Article, ArticlePage } from "@football/domain/api/news";
import type { Language } from "@football/domain/languages";
import { MINUTE } from "@football/domain/time";
import { type QueryClient, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { type ArticleList, type ArticleSource, laterPagesKey, usePagesFrom } from "./article-list";
import { call } from "./call";
import { freshness } from "./freshness";
import { routeQuery } from "./route-query";
import { useServerQuery } from "./server-query";

/** A reader who is past the first page keeps their place for this long. */
const KEEP_PLACE = 30 * MINUTE;

export interface NewsLanguages {
  language: Language;
  also: Language[];
}

export function languagesQuery({ language, also }: NewsLanguages): {
  language: Language;
  also?: string;
} {
  return also.length > 0 ? { language, also: also.join() } : { language };
}

const newsRoutes = {
  team: "GET /teams/:id/news",
  player: "GET /players/:id/news",
  match: "GET /matches/:id/news",
} as const;

export type NewsSubject = keyof typeof newsRoutes;

export function useRelatedNews(
  subject: NewsSubject,
  id: string,
  languages: NewsLanguages,
): ArticleList {
  const queryClient = useQueryClient();
  const [route, query] = [newsRoutes[subject], languagesQuery(languages)];
  const source: ArticleSource = {
    queryKey: [route, { params: { id }, query }],
    fetchPage: (cursor, signal) =>
      call(route, { params: { id }, query: { ...query, cursor } }, signal),
  };
  const { data, error, refetch } = useServerQuery({
    queryKey: source.queryKey,
    queryFn: ({ signal }) => source.fetchPage(undefined, signal),
    // A poll would move the stories under the reader's thumb.
    pace: ({ items }) => (items.length === 0 ? freshness.recent : Infinity),
    staleTime: ({ state }) =>
      queryClient.getQueryData(laterPagesKey(source.queryKey, state.data))
        ? KEEP_PLACE
        : freshness.calm,
  });
  return { ...usePagesFrom(source, data), error, refetch, moreIn: data?.moreIn };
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
  const page = { ...article, coverage: [], coverageElsewhere: [] };
  queryClient.setQueryData<ArticlePage>(queryKey, page, { updatedAt: 0 });
}

export function useHomeShirt(teamId: string | undefined): Shirt | null | undefined {
  return useServerQuery({
    ...routeQuery("GET /teams/:id/colours", { params: { id: teamId ?? "" } }, freshness.catalog),
    enabled: teamId !== undefined,
  }).data?.shirt;
}
