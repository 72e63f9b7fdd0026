import type { Language } from "@football/domain/languages";
import { SECOND } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import type { JsonText } from "../../../platform/http/reply";
import { feedPage, type PageRequest } from "../ranking/feed-page";
import { cardFields, type CardSources } from "./cards";
import type { IndexedArticle } from "./indexed-articles";
import { listReply, type Piece, pieceOf } from "./pieces";

/** Readers who open a feed within this time share its trend scores, and so its ETag. */
const MOMENT_LENGTH = 10 * SECOND;
const MAX_COVERAGE = 20;
const CARDS_KEPT = 10_000;

/** The news as it stands until articles, names or rumors next change. */
export interface Edition {
  page(request: PageRequest): JsonText;
  articlePage(article: IndexedArticle, language: Language): JsonText;
}

export function createEdition(sources: CardSources, now: () => number): Edition {
  const { index } = sources;
  const cards = new Map<IndexedArticle, { trendScore: number; card: Piece }>();
  const sharedPages = new LRUCache<string, JsonText>({ max: 200 });
  const momentTime = (): number => now() - (now() % MOMENT_LENGTH);

  function newCard(article: IndexedArticle, trendScore: number): Piece {
    return `{${cardFields(article, trendScore, sources)}}`;
  }

  function keptCard(article: IndexedArticle, trendScore: number): Piece {
    const known = cards.get(article);
    if (known?.trendScore === trendScore) return known.card;
    if (cards.size >= CARDS_KEPT) cards.clear();
    const card = newCard(article, trendScore);
    cards.set(article, { trendScore, card });
    return card;
  }

  function buildPage(request: PageRequest): JsonText {
    const { articles, trends, next } = feedPage(index, request, momentTime());
    // A team's or player's page is kept whole, and keeping its cards too would only make garbage.
    const cardOf = request.filter === "latest" ? newCard : keptCard;
    const items = articles.map((article) => cardOf(article, trends.get(article.storyId) ?? 0));
    return listReply('{"items":[', items, next ? `],"next":${pieceOf(next)}}` : "]}");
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
        .map((other) => newCard(other, trendScore));
      const own = cardFields(article, trendScore, sources);
      return listReply(`{${own},"coverage":[`, coverage, "]}");
    },
  };
}
