import type { Article, ArticlePage, NewsPage } from "@football/domain/api/news";
import { foldText } from "@football/domain/fold-text";
import type { MigrationManifest, PersistedState } from "redux-persist";
import type { CacheState } from "./cache";

export const STORE_VERSION = 2;

function withPublisher(article: Article): Article {
  const publisher = foldText(article.sourceName);
  return { ...article, publisher, articleCount: 1, matchId: null, matchRole: null };
}

function upgradedReply(route: string, reply: unknown): unknown {
  if (/\/(feed|news)$/.test(route)) {
    const page = reply as NewsPage;
    return { ...page, items: page.items.map(withPublisher) };
  }
  if (route !== "GET /articles/:id") return reply;
  const page = reply as ArticlePage;
  const coverage = page.coverage.map(withPublisher);
  return { ...withPublisher(page), coverage, coverageElsewhere: [] };
}

/** Stored articles gain the fields that their cards now read, until the server gives them again. */
function upgradeArticles(stored: PersistedState): PersistedState {
  const cache = stored as NonNullable<PersistedState> & CacheState;
  const queries = cache.queries.map((query) => {
    const data = upgradedReply(String(query.queryKey[0]), query.state.data);
    return { ...query, state: { ...query.state, data } };
  });
  return Object.assign(cache, { queries });
}

/** By part of the store, then by the version that each step leads to. */
export const migrations: Partial<Record<string, MigrationManifest>> = {
  cache: { 2: upgradeArticles },
};
