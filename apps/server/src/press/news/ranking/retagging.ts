import type { Moment } from "./moment";
import type { RankingFacts } from "./timeline";

/**
 * New tags or a new story could lift an article to a page that a reader has passed. So the index
 * keeps the version before, and ranks by it for those who opened their feed by then.
 */
export function isRankedAt({ shownIn, replacedBy }: RankingFacts, { revision }: Moment): boolean {
  return shownIn <= revision && !(replacedBy && replacedBy.shownIn <= revision);
}

export function currentVersion<Article extends RankingFacts>(article: Article): Article {
  return (article.replacedBy as Article | undefined) ?? article;
}

function placing({ category, teamIds, playerIds, matchId, storyId }: RankingFacts): string {
  return JSON.stringify([category, teamIds, playerIds, matchId, storyId]);
}

/** What to keep of a changed article, given the versions that the index held of it. */
export function versionsOf<Article extends RankingFacts>(
  article: Article,
  held: readonly Article[] = [],
): Article[] {
  const { shownIn, hiddenIn, revision } = article;
  const last = held.find(({ replacedBy }) => !replacedBy);
  if (!last || last.shownIn < shownIn) return [article];

  const hasMoved = placing(last) !== placing(article);
  const earlier = hasMoved ? last : held.find(({ replacedBy }) => replacedBy);
  if (!earlier) return [article];
  const current = { ...article, shownIn: hasMoved ? revision : last.shownIn };
  return [{ ...earlier, shownIn, hiddenIn, replacedBy: current }, current];
}
