import { compareRanked, type FeedFilter, MIN_FEED_LENGTH } from "@football/domain/feed-ranking";
import { type Language, languages } from "@football/domain/languages";
import type { ArticleIndex, Indexable } from "./article-index";
import { readCursor, writeCursor } from "./moment";
import { currentVersion } from "./retagging";
import { type Selection, selectArticles } from "./select";
import type { Follows, RankingFacts } from "./timeline";
import type { Trends } from "./trends";

const PAGE_SIZE = 20;

export interface PageRequest extends Follows {
  language: Language;
  /** Further languages, which rank alike. */
  also?: readonly Language[];
  /** `latest` is for a team's, player's or match's own page: its articles, newest first. */
  filter: FeedFilter | "latest";
  cursor?: string | undefined;
}

export interface FeedPage<Article> {
  articles: Article[];
  trends: Trends;
  next: string | undefined;
  /** On a thin feed, the languages that would add to it. */
  moreIn?: Language[];
}

type View = Pick<Selection, "order" | "onlyFollowed" | "accepts">;

const anyArticle = (): boolean => true;
const isTransfer = ({ category }: RankingFacts): boolean => category === "transfer";

const views: Record<PageRequest["filter"], View> = {
  all: { order: "score", onlyFollowed: false, accepts: anyArticle },
  following: { order: "score", onlyFollowed: true, accepts: anyArticle },
  transfers: { order: "score", onlyFollowed: false, accepts: isTransfer },
  trending: { order: "trend", onlyFollowed: false, accepts: anyArticle },
  latest: { order: "time", onlyFollowed: true, accepts: anyArticle },
};

export function feedPage<Article extends Indexable>(
  index: ArticleIndex<Article>,
  request: PageRequest,
  now: number,
): FeedPage<Article> {
  const cursor = request.cursor === undefined ? null : readCursor(request.cursor);
  const moment = cursor?.moment ?? { time: now, revision: index.revision };
  const trends = index.trends(moment);
  const { order, onlyFollowed, accepts } = views[request.filter];
  const selection: Selection = {
    order,
    onlyFollowed,
    accepts,
    follows: request,
    moment,
    trends,
    after: cursor?.last ?? null,
    // One more than is served tells whether there is a next page.
    limit: PAGE_SIZE + 1,
  };

  const read = new Set([request.language, ...(request.also ?? [])]);
  const found = selectArticles(index.timeline(request.language), selection);
  for (const language of read) {
    if (language === request.language) continue;
    found.push(...selectArticles(index.timeline(language), selection));
    found.sort(compareRanked);
  }
  const articles = found.slice(0, PAGE_SIZE).map(({ article }) => currentVersion(article));
  if (cursor || articles.length >= MIN_FEED_LENGTH) {
    const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
    return { articles, trends, next: last && writeCursor({ moment, last }) };
  }

  if (!read.has("en")) articles.push(...englishFill(index, selection, articles));
  const unshown: Selection = {
    ...selection,
    limit: 1,
    accepts: (article) => accepts(article) && !articles.some(({ id }) => id === article.id),
  };
  const moreIn = languages.filter(
    (language) =>
      !read.has(language) && selectArticles(index.timeline(language), unshown).length > 0,
  );
  return { articles, trends, next: undefined, moreIn };
}

function englishFill<Article extends Indexable>(
  index: ArticleIndex<Article>,
  selection: Selection,
  shown: Article[],
): Article[] {
  const storiesShown = new Set(shown.map(({ storyId }) => storyId));
  return selectArticles(index.timeline("en"), {
    ...selection,
    limit: MIN_FEED_LENGTH - shown.length,
    accepts: (article) => selection.accepts(article) && !storiesShown.has(article.storyId),
  }).map(({ article }) => article);
}
