import { randomUUID } from "node:crypto";
import type { Database } from "../../../platform/database/schema";
import { ARTICLE_LIFETIME } from "../articles";
import type { FeedItem } from "../feeds/parse-feed";
import type { Source } from "../sources/sources";
import type { ArticleRow } from "../tables";

/** The columns that follow the source's latest version of an article. */
export const editable = [
  "url",
  "guid",
  "title",
  "lead",
  "imageUrl",
  "categories",
  "sourceName",
  "publisher",
  "language",
] as const;

/** An article before tagging. */
export type Draft = Pick<
  ArticleRow,
  (typeof editable)[number] | "id" | "sourceUrl" | "publishedAt" | "firstSeenAt" | "beat"
>;

function findStored(db: Database, source: Source, items: FeedItem[]): Promise<ArticleRow[]> {
  const urls = items.map(({ url }) => url);
  // No stored id is empty, and PostgreSQL refuses an empty list.
  const guids = items.map(({ guid }) => guid ?? "");
  return db
    .selectFrom("articles")
    .selectAll()
    .where((eb) =>
      eb.or([eb("url", "in", urls), eb("guid", "in", guids).and("sourceUrl", "=", source.url)]),
    )
    .execute();
}

/** The items that are new or edited. An article is one address, or one id within its source. */
export async function draftArticles(
  db: Database,
  source: Source,
  items: FeedItem[],
  now: number,
): Promise<Draft[]> {
  const stored = await findStored(db, source, items);
  const { url: sourceUrl, name: sourceName, publisher, language } = source;
  const drafts = new Map<string, Draft>();

  for (const item of items) {
    const known =
      stored.find(({ url }) => url === item.url) ??
      stored.find((row) => item.guid && row.guid === item.guid && row.sourceUrl === sourceUrl);
    const draft: Draft = {
      ...item,
      categories: item.categories.join("\n"),
      beat: known?.beat ?? null,
      sourceUrl,
      sourceName,
      publisher,
      language,
      id: known?.id ?? randomUUID(),
      publishedAt: known?.publishedAt ?? Math.min(item.publishedAt ?? now, now),
      firstSeenAt: known?.firstSeenAt ?? now,
    };
    const wanted = known
      ? known.sourceUrl === sourceUrl && editable.some((column) => known[column] !== draft[column])
      : draft.publishedAt > now - ARTICLE_LIFETIME;
    if (wanted) drafts.set(draft.id, draft);
  }
  return [...drafts.values()];
}
