import { DAY } from "@football/domain/time";
import type { Settings } from "../../platform/settings";
import { createFeedFetcher, type FeedFetcher } from "../../press/news/feeds/fetch-feed";
import { parseFeed } from "../../press/news/feeds/parse-feed";
import { readSources } from "../../press/news/sources/source-list";
import type { Source } from "../../press/news/sources/sources";
import { about, type Finding, reasonOf } from "./finding";

const AT_ONCE = 16;
/** Older articles are never shown. */
const SHOWN_FOR = 14 * DAY;

async function checkFeed(fetcher: FeedFetcher, source: Source): Promise<Finding> {
  const { ok, warning } = about(`Feed ${source.name} (${source.language})`);
  const trouble = (what: string): Finding =>
    warning(`${what}. Mend or remove ${source.url} in NEWS_SOURCES.`);
  try {
    const feed = await fetcher.fetch(source.url, { etag: null, lastModified: null });
    const items = feed ? parseFeed(feed.xml, feed.url, source) : [];
    const recent = items.filter(
      ({ publishedAt }) => publishedAt === null || Date.now() - publishedAt < SHOWN_FOR,
    );
    return recent.length > 0
      ? ok(`recent articles: ${recent.length}`)
      : trouble("no article from the last 14 days");
  } catch (error) {
    return trouble(reasonOf(error));
  }
}

async function checkEach(sources: Source[]): Promise<Finding[]> {
  const fetcher = createFeedFetcher(Date.now);
  const findings: Finding[] = [];
  const waiting = sources.entries();
  async function work(): Promise<void> {
    for (const [index, source] of waiting) findings[index] = await checkFeed(fetcher, source);
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work)).finally(() => fetcher.close());
  return findings;
}

export async function checkFeeds({ news }: Settings): Promise<Finding[]> {
  const { fault } = about("News");
  try {
    const findings = await checkEach(await readSources(news.sourcesFile));
    const anyWorks = findings.some(({ verdict }) => verdict === "ok");
    return anyWorks
      ? findings
      : [
          ...findings,
          fault("no feed gives any. Check NEWS_SOURCES and this machine's connection."),
        ];
  } catch (error) {
    return [fault(reasonOf(error))];
  }
}
