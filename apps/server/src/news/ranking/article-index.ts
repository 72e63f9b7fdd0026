import type { Language } from "@football/domain/languages";
import { LRUCache } from "lru-cache";
import type { Moment } from "./moment";
import { append, createTimeline, type RankingFacts, type Timeline } from "./timeline";
import { computeTrends, type Trends } from "./trends";

export type Indexable = RankingFacts & { language: Language };

/** The recent articles at one revision. Its views are built when first asked for. */
export interface ArticleIndex<Article extends Indexable> {
  revision: number;
  /** Hidden ones included. */
  newestFirst: readonly Article[];
  timeline(language: Language): Timeline<Article>;
  /** A story's articles in every language, newest first. */
  story(storyId: string): readonly Article[];
  trends(moment: Moment): Trends;
}

const MOMENTS_KEPT = 200;

export function createArticleIndex<Article extends Indexable>(
  articles: readonly Article[],
  revision: number,
): ArticleIndex<Article> {
  const newestFirst = articles.toSorted((a, b) => b.publishedAt - a.publishedAt);
  const shown = newestFirst.filter(({ hiddenIn }) => hiddenIn === null);
  const timelines = new Map<Language, Timeline<Article>>();
  const trendsByMoment = new LRUCache<string, Trends>({ max: MOMENTS_KEPT });
  const stories = new Map<string, Article[]>();
  for (const article of shown) append(stories, article.storyId, article);

  return {
    revision,
    newestFirst,
    timeline(language) {
      const timeline =
        timelines.get(language) ??
        createTimeline(shown.filter((article) => article.language === language));
      timelines.set(language, timeline);
      return timeline;
    },
    story: (storyId) => stories.get(storyId) ?? [],
    trends(moment) {
      const key = `${moment.time}.${moment.revision}`;
      const known = trendsByMoment.get(key);
      if (known) return known;
      const trends = computeTrends(newestFirst, moment);
      trendsByMoment.set(key, trends);
      return trends;
    },
  };
}
