import { TREND_WINDOW, trendScore } from "@football/domain/feed-ranking";
import type { Moment } from "./moment";
import { isRankedAt } from "./retagging";
import type { RankingFacts } from "./timeline";

/** Each trending story's score. A story that is absent scores 0. */
export type Trends = ReadonlyMap<string, number>;

/** An article hidden since the moment still counts, or hiding it would reorder pages being read. */
function countedAt(article: RankingFacts, moment: Moment): boolean {
  return isRankedAt(article, moment) && (article.hiddenIn ?? Infinity) > moment.revision;
}

export function computeTrends(oldestFirst: readonly RankingFacts[], moment: Moment): Trends {
  const publishers = new Map<string, Set<string>>();
  let top = 0;
  const lastOld = oldestFirst.findLastIndex((a) => a.publishedAt < moment.time - TREND_WINDOW);
  for (const article of oldestFirst.slice(lastOld + 1)) {
    if (!countedAt(article, moment)) continue;
    const story = publishers.get(article.storyId) ?? new Set();
    publishers.set(article.storyId, story.add(article.publisher));
    top = Math.max(top, story.size);
  }

  const trends = new Map<string, number>();
  for (const [storyId, { size }] of publishers) {
    if (size > 1) trends.set(storyId, trendScore(size, top));
  }
  return trends;
}
