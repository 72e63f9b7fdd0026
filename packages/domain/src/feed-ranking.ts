import { DAY, HOUR } from "./time";

export const feedFilters = ["all", "following", "transfers", "trending"] as const;
export type FeedFilter = (typeof feedFilters)[number];

export const FEED_WINDOW = 14 * DAY;
export const TREND_WINDOW = 12 * HOUR;
/** English articles fill a feed that has fewer than this in the reader's language. */
export const MIN_FEED_LENGTH = 10;

const POINTS_PER_FOLLOW = 3;
/** On a quiet day, two publishers should not make a story as hot as a story can be. */
const MIN_TOP_PUBLISHERS = 5;

/** From 0 to 1, given the recent publishers of a story and of the most covered story. */
export function trendScore(publishers: number, topPublishers: number): number {
  return Math.max(publishers - 1, 0) / (Math.max(topPublishers, MIN_TOP_PUBLISHERS) - 1);
}

/**
 * The feed's score is 3 × follows matched + trend − age in days. All articles age alike, so the
 * order is that of the publish time plus this lift of a day for each point, whatever the time now.
 */
export function feedLift(followsMatched: number, trend: number): number {
  return Math.round((POINTS_PER_FOLLOW * followsMatched + trend) * DAY);
}

export interface Ranked {
  rank: number;
  publishedAt: number;
  id: string;
}

/** Highest rank first; ties go to the newer article, then to the lower id. */
export function compareRanked(a: Ranked, b: Ranked): number {
  return b.rank - a.rank || b.publishedAt - a.publishedAt || (a.id < b.id ? -1 : +(a.id > b.id));
}
