import { compareRanked, FEED_WINDOW, feedRank, type Ranked } from "@football/domain/feed-ranking";
import type { Moment } from "./moment";
import { countMatches, type Follows, type RankingFacts, type Timeline } from "./timeline";
import type { Trends } from "./trends";

/** Each gives a whole number that never falls when one of its arguments rises. */
const orders = {
  score: feedRank,
  trend: (_publishedAt: number, _matches: number, trend: number) => Math.round(trend * 1e9),
  time: (publishedAt: number) => publishedAt,
};

export interface Selection {
  order: keyof typeof orders;
  follows: Follows;
  onlyFollowed: boolean;
  moment: Moment;
  trends: Trends;
  /** The last article of the page before. */
  after: Ranked | null;
  limit: number;
  accepts: (article: RankingFacts) => boolean;
}

export interface Selected<Article> extends Ranked {
  article: Article;
}

/** The best `limit` articles in order, found without scoring those that cannot be among them. */
export function selectArticles<Article extends RankingFacts>(
  timeline: Timeline<Article>,
  { order, follows, onlyFollowed, moment, trends, after, limit, accepts }: Selection,
): Selected<Article>[] {
  const rankOf = orders[order];
  const { matches, most } = countMatches(timeline, follows);
  const { articles, times } = timeline;
  const best: Selected<Article>[] = [];
  const oldest = moment.time - FEED_WINDOW;
  const ceiling = after?.rank ?? Infinity;
  let floor = -Infinity;

  for (let position = 0; position < times.length; position++) {
    const matched = matches[position] ?? 0;
    if (onlyFollowed && matched === 0) continue;
    const publishedAt = times[position] ?? 0;
    if (publishedAt < oldest || rankOf(publishedAt, most, 1) < floor) break;
    if (rankOf(publishedAt, matched, 1) < floor) continue;
    if (rankOf(publishedAt, matched, 0) > ceiling) continue;

    const article = articles[position];
    if (!article || article.shownIn > moment.revision || !accepts(article)) continue;
    const rank = rankOf(publishedAt, matched, trends.get(article.storyId) ?? 0);
    if (rank < floor) continue;
    const candidate = { rank, publishedAt, id: article.id, article };
    if (after && compareRanked(candidate, after) <= 0) continue;

    insertInOrder(best, candidate);
    if (best.length > limit) best.pop();
    floor = best[limit - 1]?.rank ?? floor;
  }
  return best;
}

function insertInOrder<Item extends Ranked>(items: Item[], item: Item): void {
  const index = items.findLastIndex((other) => compareRanked(other, item) < 0) + 1;
  items.splice(index, 0, item);
}
