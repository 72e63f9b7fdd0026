import { compareRanked, FEED_WINDOW, feedLift, type Ranked } from "@football/domain/feed-ranking";
import type { Moment } from "./moment";
import { isRankedAt } from "./retagging";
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

/** Several times faster than `splice` on a list this short. */
function insertInOrder<Item extends Ranked>(list: Item[], item: Item): void {
  let place = list.length;
  for (
    let above;
    place > 0 && (above = list[place - 1]) && compareRanked(item, above) < 0;
    place--
  ) {
    list[place] = above;
  }
  list[place] = item;
}

/** The best `limit` articles in order, found without scoring those that cannot be among them. */
export function selectArticles<Article extends RankingFacts>(
  timeline: Timeline<Article>,
  { order, follows, onlyFollowed, moment, trends, after, limit, accepts }: Selection,
): Selected<Article>[] {
  const { timeWeight, lift }: Order = orders[order];
  const { matches, most } = timeline.countMatches(follows);
  const { articles, times } = timeline;
  const best: Selected<Article>[] = [];
  const oldest = moment.time - FEED_WINDOW;
  const ceiling = after?.rank ?? Infinity;
  let floor = -Infinity;

  function consider(article: Article, matched: number): void {
    if (!isRankedAt(article, moment) || !accepts(article)) return;
    const { id, publishedAt, storyId } = article;
    const rank = timeWeight * publishedAt + lift(matched, trends.get(storyId) ?? 0);
    if (rank < floor) return;
    const candidate = { rank, publishedAt, id, article };
    if (after && compareRanked(candidate, after) <= 0) return;
    insertInOrder(best, candidate);
    if (best.length > limit) best.pop();
    if (best.length === limit) floor = best[limit - 1]?.rank ?? floor;
  }

  // The most matches first and the newest first, so that the floor rises early and ends each scan.
  for (let matched = most; matched >= (onlyFollowed ? 1 : 0); matched--) {
    const [leastLift, mostLift] = [lift(matched, 0), lift(matched, 1)];
    let position = matches.length;
    while (position > 0 && (position = matches.lastIndexOf(matched, position - 1)) >= 0) {
      const publishedAt = times[position] ?? 0;
      if (publishedAt < oldest || timeWeight * publishedAt + mostLift < floor) break;
      const article = articles[position];
      if (article && timeWeight * publishedAt + leastLift <= ceiling) consider(article, matched);
    }
  }
  return best;
}
