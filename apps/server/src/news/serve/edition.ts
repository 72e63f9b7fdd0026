import type { ArticlePage } from "@football/domain/api/news";
import type { Language } from "@football/domain/languages";
import { SECOND } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import { feedPage, type PageRequest } from "../ranking/feed-page";
import { type CardSources, toCard } from "./cards";
import type { IndexedArticle } from "./indexed-articles";

/** Readers who open a feed within this time share its trend scores, and so its ETag. */
const MOMENT_LENGTH = 10 * SECOND;
const MAX_COVERAGE = 20;

/** The news as it stands until articles, names or rumors next change. */
export interface Edition {
  /** As JSON, joined from cards that are each serialised once. */
  page(request: PageRequest): string;
  articlePage(article: IndexedArticle, language: Language): ArticlePage;
}

export function createEdition(sources: CardSources, now: () => number): Edition {
  const { index } = sources;
  const cards = new LRUCache<IndexedArticle, { trendScore: number; json: string }>({ max: 10_000 });
  const sharedPages = new LRUCache<string, string>({ max: 200 });
  const momentTime = (): number => now() - (now() % MOMENT_LENGTH);

  function cardJson(article: IndexedArticle, trendScore: number): string {
    const known = cards.get(article);
    if (known?.trendScore === trendScore) return known.json;
    const json = JSON.stringify(toCard(article, trendScore, sources));
    cards.set(article, { trendScore, json });
    return json;
  }

  function buildPage(request: PageRequest): string {
    const { articles, trends, next } = feedPage(index, request, momentTime());
    const items = articles.map((article) => cardJson(article, trends.get(article.storyId) ?? 0));
    return `{"items":[${items.join()}]${next ? `,"next":${JSON.stringify(next)}` : ""}}`;
  }

  return {
    page(request) {
      const { language, filter, cursor, teams, players } = request;
      if (filter !== "trending" && teams.length + players.length > 0) return buildPage(request);
      const key = `${language} ${filter} ${cursor ?? momentTime()}`;
      const page = sharedPages.get(key) ?? buildPage(request);
      sharedPages.set(key, page);
      return page;
    },
    articlePage(article, language) {
      const trends = index.trends({ time: momentTime(), revision: index.revision });
      const trendScore = trends.get(article.storyId) ?? 0;
      const coverage = index
        .story(article.storyId)
        .filter((other) => other.language === language && other.id !== article.id)
        .slice(-MAX_COVERAGE)
        .toReversed()
        .map((other) => toCard(other, trendScore, sources));
      return { ...toCard(article, trendScore, sources), coverage };
    },
  };
}
