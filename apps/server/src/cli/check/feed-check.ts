import { FEED_WINDOW } from "@football/domain/feed-ranking";
import { reasonOf } from "../../platform/error-reason";
import type { Settings } from "../../platform/settings";
import { createFeedReader, type FeedReader } from "../../press/news/feeds/feed-reader";
import type { FeedItem } from "../../press/news/feeds/parse-feed";
import { readSources } from "../../press/news/sources/source-list";
import type { Source } from "../../press/news/sources/sources";
import { about, type Finding } from "./finding";

function isRecent({ publishedAt }: FeedItem): boolean {
  return publishedAt === null || Date.now() - publishedAt < FEED_WINDOW;
}

async function checkFeed(reader: FeedReader, source: Source): Promise<Finding> {
  const { ok, warning } = about(`Feed ${source.name} (${source.language})`);
  const trouble = (what: string): Finding =>
    warning(`${what}. Mend or remove ${source.url} in NEWS_SOURCES.`);
  try {
    const request = { ...source, etag: null, lastModified: null };
    const recent = await reader.read(
      request,
      new AbortController().signal,
      (feed) => (feed?.items ?? []).filter(isRecent).length,
    );
    return recent > 0
      ? ok(`recent articles: ${recent}`)
      : trouble("no article from the last 14 days");
  } catch (error) {
    return trouble(reasonOf(error));
  }
}

function checkEach(sources: Source[]): Promise<Finding[]> {
  const reader = createFeedReader(Date.now);
  return Promise.all(sources.map((each) => checkFeed(reader, each))).finally(() => reader.close());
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
