import { randomUUID } from "node:crypto";
import type { Database } from "../../../platform/database/schema";
import { ARTICLE_LIFETIME } from "../articles";
import type { FeedItem } from "../feeds/parse-feed";
import type { ArticleRow } from "../tables";
import { isFromSource, type Listing, recognise } from "./identity";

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

/** Those of a listing's items that are new or edited. */
export async function draftArticles(
  db: Database,
  listing: Listing,
  items: FeedItem[],
  now: number,
): Promise<Draft[]> {
  const stored = await recognise(db, listing, items, now);
  const { url: sourceUrl, name: sourceName, publisher, language } = listing.source;
  const drafts = new Map<string, Draft>();

  for (const item of items) {
    const known = stored.get(item);
    const { url, guid, title, lead, imageUrl } = item;
    const draft: Draft = {
      url,
      guid,
      title,
      lead,
      imageUrl,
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
      ? isFromSource(known, listing.source) &&
        editable.some((column) => known[column] !== draft[column])
      : draft.publishedAt > now - ARTICLE_LIFETIME;
    if (wanted) drafts.set(draft.id, draft);
  }
  return [...drafts.values()];
}
