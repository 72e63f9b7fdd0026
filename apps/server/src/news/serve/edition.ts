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
const CARDS_KEPT = 10_000;
const PAGE_START = Buffer.from('{"items":[');

/** The news as it stands until articles, names or rumors next change. */
export interface Edition {
  /** As JSON, joined from cards that are each serialised once. */
  page(request: PageRequest): Buffer<ArrayBuffer>;
  articlePage(article: IndexedArticle, language: Language): ArticlePage;
}

export function createEdition(sources: CardSources, now: () => number): Edition {
  const { index } = sources;
  const cards = new Map<IndexedArticle, { trendScore: number; bytes: Buffer }>();
  const sharedPages = new LRUCache<string, Buffer<ArrayBuffer>>({ max: 200 });
  const momentTime = (): number => now() - (now() % MOMENT_LENGTH);

  /** With a comma before it, ready to follow another card. */
  function cardBytes(article: IndexedArticle, trendScore: number): Buffer {
    const known = cards.get(article);
    if (known?.trendScore === trendScore) return known.bytes;
    if (cards.size >= CARDS_KEPT) cards.clear();
    const bytes = Buffer.from(`,${JSON.stringify(toCard(article, trendScore, sources))}`);
    cards.set(article, { trendScore, bytes });
    return bytes;
  }

  function buildPage(request: PageRequest): Buffer<ArrayBuffer> {
    const { articles, trends, next } = feedPage(index, request, momentTime());
    const items = articles.map((article, position) => {
      const bytes = cardBytes(article, trends.get(article.storyId) ?? 0);
      return position === 0 ? bytes.subarray(1) : bytes;
    });
    const end = next ? `],"next":${JSON.stringify(next)}}` : "]}";
    return Buffer.concat([PAGE_START, ...items, Buffer.from(end)]);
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
