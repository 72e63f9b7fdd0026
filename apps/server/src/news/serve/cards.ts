import type { Article } from "@football/domain/api/news";
import type { ArticleMove } from "@football/domain/api/rumors";
import { isoTime } from "@football/domain/time";
import type { Catalog } from "../../catalog/catalog";
import { summaryOf } from "../../catalog/teams";
import type { ArticleIndex } from "../ranking/article-index";
import type { IndexedArticle } from "./indexed-articles";

/** Everything that a card is drawn from. */
export interface CardSources extends Catalog {
  index: ArticleIndex<IndexedArticle>;
  moveOf: (articleId: string) => ArticleMove | null;
}

export function toCard(article: IndexedArticle, trendScore: number, sources: CardSources): Article {
  const { id, url, sourceName, title, summary, imageUrl, language, category, storyId } = article;
  const teams = article.teamIds.flatMap((teamId) => sources.teams.get(teamId) ?? []);
  const players = article.playerIds.flatMap((playerId) => sources.players.get(playerId) ?? []);
  const publishers = new Set([article, ...sources.index.story(storyId)].map((a) => a.publisher));
  return {
    id,
    url,
    sourceName,
    title,
    summary,
    imageUrl,
    language,
    publishedAt: isoTime(article.publishedAt),
    category,
    teamIds: teams.map((team) => team.id),
    playerIds: players.map((player) => player.id),
    teams: teams.map(summaryOf),
    players: players.map(({ id, name, photoUrl }) => ({ id, name, photoUrl })),
    storyId,
    publisherCount: publishers.size,
    trendScore,
    move: sources.moveOf(id),
    hidden: false,
  };
}
