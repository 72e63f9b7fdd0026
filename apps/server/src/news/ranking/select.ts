import { compareRanked, FEED_WINDOW, feedLift, type Ranked } from "@football/domain/feed-ranking";
import type { Moment } from "./moment";
import type { Follows, RankingFacts, Timeline } from "./timeline";
import type { Trends } from "./trends";

interface Order {
  /** 1 if a later time ranks higher, or else 0. */
  timeWeight: number;
  /** What is added to that: a whole number that never falls when an argument rises. */
  lift: (matches: number, trend: number) => number;
}

const orders = {
  score: { timeWeight: 1, lift: feedLift },
  trend: { timeWeight: 0, lift: (_matches, trend) => Math.round(trend * 1e9) },
  time: { timeWeight: 1, lift: () => 0 },
} satisfies Record<string, Order>;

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
  const { timeWeight, lift }: Order = orders[order];
  const { matches, most } = timeline.countMatches(follows);
  const topLifts = new Float64Array(most + 1).map((_, matched) => lift(matched, 1));
  const topLift = lift(most, 1);
  const { articles, times } = timeline;
  const best: Selected<Article>[] = [];
  const oldest = moment.time - FEED_WINDOW;
  const ceiling = after?.rank ?? Infinity;
  let floor = -Infinity;

  for (let position = times.length - 1; position >= 0; position--) {
    const matched = matches[position] ?? 0;
    const publishedAt = times[position] ?? 0;
    const base = timeWeight * publishedAt;
    if (publishedAt < oldest || base + topLift < floor) break;
    if (base + (topLifts[matched] ?? 0) < floor || (onlyFollowed && matched === 0)) continue;
    if (base + lift(matched, 0) > ceiling) continue;

    const article = articles[position];
    if (!article || article.shownIn > moment.revision || !accepts(article)) continue;
    const rank = base + lift(matched, trends.get(article.storyId) ?? 0);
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
