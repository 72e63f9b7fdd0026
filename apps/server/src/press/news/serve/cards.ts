import type { Article } from "@football/domain/api/news";
import type { ArticleMove } from "@football/domain/api/rumors";
import { isoTime } from "@football/domain/time";
import type { Catalog } from "../../../football/catalog/catalog";
import { summaryOf } from "../../../football/catalog/teams";
import type { ArticleIndex } from "../ranking/article-index";
import type { IndexedArticle } from "./indexed-articles";

/** Everything that a card is drawn from. */
export interface CardSources {
  index: ArticleIndex<IndexedArticle>;
  catalog: Catalog;
  moveOf: (articleId: string) => ArticleMove | null;
}

export function cardOf(
  article: IndexedArticle,
  trendScore: number,
  { index, catalog, moveOf }: CardSources,
): Article {
  const teams = article.teamIds.flatMap((id) => catalog.teams.get(id) ?? []);
  const players = article.playerIds.flatMap((id) => catalog.players.get(id) ?? []);
  const story = [article, ...index.story(article.storyId).filter(({ id }) => id !== article.id)];
  return {
    id: article.id,
    url: article.url,
    sourceName: article.sourceName,
    publisher: article.publisher,
    title: article.title,
    summary: article.summary,
    imageUrl: article.imageUrl,
    language: article.language,
    publishedAt: isoTime(article.publishedAt),
    category: article.category,
    teamIds: teams.map(({ id }) => id),
    playerIds: players.map(({ id }) => id),
    teams: teams.map(summaryOf),
    players: players.map(({ id, name, photoUrl }) => ({ id, name, photoUrl })),
    matchId: article.matchId,
    matchRole: article.matchRole,
    storyId: article.storyId,
    articleCount: story.length,
    publisherCount: new Set(story.map(({ publisher }) => publisher)).size,
    trendScore,
    move: moveOf(article.id),
    hidden: false,
  };
}
