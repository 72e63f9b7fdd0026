import type { Article, ArticlePage, NewsPage } from "@football/domain/api/news";
import type { Language } from "@football/domain/languages";
import { SECOND } from "@football/domain/time";
import { catalogOf } from "../../../football/catalog/catalog";
import { cachedByKey, cachedValue } from "../../../platform/cache";
import type { DataContext } from "../../../platform/context";
import { notFound } from "../../../platform/http/api-error";
import { JsonText } from "../../../platform/http/json-text";
import { articleMoves } from "../../rumors/article-moves";
import { findArticle } from "../articles";
import { feedPage, type PageRequest } from "../ranking/feed-page";
import { cardOf, type CardSources } from "./cards";
import { articleIndexOf, type IndexedArticle, toIndexed } from "./indexed-articles";

/** Readers who open a feed within this time share its trend scores, and so its ETag. */
const MOMENT_LENGTH = 10 * SECOND;
const CARDS_KEPT = 10_000;

export const newsTopics = ["articles", "catalog", "rumors"] as const;

/** The news as it stands until articles, names or rumors next change. */
interface Newsstand extends CardSources {
  /** Every reader has a page of their own, but from the same few cards. */
  cards: Map<IndexedArticle, { trendScore: number; json: JsonText<Article> }>;
}

const newsstandOf = cachedValue<Newsstand>(newsTopics, async (context) => ({
  catalog: await catalogOf(context),
  moveOf: await articleMoves(context),
  index: await articleIndexOf(context),
  cards: new Map(),
}));

const momentAt = (time: number): number => time - (time % MOMENT_LENGTH);

function keptCard(
  stand: Newsstand,
  article: IndexedArticle,
  trendScore: number,
): JsonText<Article> {
  const kept = stand.cards.get(article);
  if (kept?.trendScore === trendScore) return kept.json;
  if (stand.cards.size >= CARDS_KEPT) stand.cards.clear();
  const json = JsonText.of(cardOf(article, trendScore, stand));
  stand.cards.set(article, { trendScore, json });
  return json;
}

export async function readPage(
  context: DataContext,
  request: PageRequest,
): Promise<JsonText<NewsPage>> {
  const stand = await newsstandOf(context);
  const { articles, trends, ...rest } = feedPage(stand.index, request, momentAt(context.now()));
  const cards = articles.map((each) => keptCard(stand, each, trends.get(each.storyId) ?? 0));
  return JsonText.list(cards, rest);
}

const sharedPage = cachedByKey<PageRequest & { moment: number }, JsonText<NewsPage>>(
  {
    topics: newsTopics,
    keyOf: ({ language, also, filter, cursor, moment }) =>
      [language, also, filter, cursor ?? moment].join(" "),
    limit: 200,
  },
  readPage,
);

/** A page that owes nothing to the reader's follows is built once for all. */
export function readFeed(context: DataContext, request: PageRequest): Promise<JsonText<NewsPage>> {
  const { filter, teams, players } = request;
  return filter !== "trending" && teams.length + players.length > 0
    ? readPage(context, request)
    : sharedPage(context, { ...request, moment: momentAt(context.now()) });
}

export async function readArticlePage(
  context: DataContext,
  id: string,
  language: Language,
): Promise<ArticlePage> {
  const row = await findArticle(context.db, "id", id);
  if (!row?.football || row.hiddenIn !== null) throw notFound("article");
  const stand = await newsstandOf(context);
  const { index } = stand;
  const trends = index.trends({ time: momentAt(context.now()), revision: index.revision });
  const card = (article: IndexedArticle): Article =>
    cardOf(article, trends.get(row.storyId) ?? 0, stand);
  const others = index
    .story(row.storyId)
    .filter((other) => other.id !== id)
    .toReversed()
    .map(card);
  return {
    ...card(toIndexed(row)),
    coverage: others.filter((other) => other.language === language),
    coverageElsewhere: others.filter((other) => other.language !== language),
  };
}
