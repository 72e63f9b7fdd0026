import { createBreather, createQueue } from "../../../platform/turns";
import type { DateContext } from "./dates";
import { createFeedFetcher, type FetchedFeed, type Validators } from "./fetch-feed";
import { FEEDS_AT_ONCE } from "./limits";
import { type FeedItem, parseInSteps } from "./parse-feed";

/** In milliseconds: about the longest that a request should wait behind parsing. */
const TIME_SLICE = 5;

export interface ReadFeed extends Validators {
  items: FeedItem[];
}

interface FeedRequest extends DateContext, Validators {
  url: string;
}

export interface FeedReader {
  /**
   * Waits its turn, reads a feed and hands it to `use`, or null if it is unchanged. The turn lasts
   * until `use` ends, so that feeds cannot pile up in memory, and the time limit starts with it.
   */
  read<Result>(
    request: FeedRequest,
    signal: AbortSignal,
    use: (feed: ReadFeed | null) => Result | Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export function createFeedReader(now: () => number): FeedReader {
  const fetcher = createFeedFetcher(now);
  const inPool = createQueue(FEEDS_AT_ONCE);
  // One at a time, or a request would wait for a slice of each.
  const inTurn = createQueue();
  const breathe = createBreather(TIME_SLICE);

  async function parse(
    { xml, url, ...validators }: FetchedFeed,
    dates: DateContext,
    signal: AbortSignal,
  ): Promise<ReadFeed> {
    const steps = parseInSteps(xml, url, dates);
    for (;;) {
      await breathe(signal);
      const step = steps.next();
      // A copy, since a slice of the feed's text would keep all of it in memory.
      if (step.done) return { ...validators, items: structuredClone(step.value) };
    }
  }

  async function load(request: FeedRequest, signal: AbortSignal): Promise<ReadFeed | null> {
    signal.throwIfAborted();
    const feed = await fetcher.fetch(request.url, request, signal);
    return feed && inTurn("last", () => parse(feed, request, signal));
  }

  return {
    read: (request, signal, use) => inPool("last", async () => use(await load(request, signal))),
    close: () => fetcher.close(),
  };
}
