import { foldText } from "@football/domain/fold-text";
import { DAY } from "@football/domain/time";
import type { Database } from "../../../platform/database/schema";
import { idInAddress, underBothSchemes, withoutScheme } from "../feeds/links";
import type { FeedItem } from "../feeds/parse-feed";
import type { Source } from "../sources/sources";
import type { ArticleRow } from "../tables";

/** How long after its arrival an article is known under a reworded address. A hidden one always is. */
const REISSUE_WINDOW = 7 * DAY;

/** One reply of a source. */
export interface Listing {
  source: Source;
  /** Its addresses, without their scheme. */
  addresses: ReadonlySet<string>;
}

export function listingOf(source: Source, items: FeedItem[]): Listing {
  return { source, addresses: new Set(items.map(({ url }) => withoutScheme(url))) };
}

const isSame = (one: string | null, other: string | null): boolean =>
  one !== null && other !== null && withoutScheme(one) === withoutScheme(other);

export function isFromSource({ sourceUrl }: ArticleRow, { url }: Source): boolean {
  return isSame(sourceUrl, url);
}

function findByAddressOrGuid(
  db: Database,
  source: Source,
  items: FeedItem[],
): Promise<ArticleRow[]> {
  const urls = items.flatMap(({ url }) => underBothSchemes(url));
  // No stored id is empty, and PostgreSQL refuses an empty list.
  const guids = items.flatMap(({ guid }) => underBothSchemes(guid ?? ""));
  return db
    .selectFrom("articles")
    .selectAll()
    .where((eb) => eb("url", "in", urls).or("guid", "in", guids))
    .execute()
    .then((rows) => rows.filter((row) => urls.includes(row.url) || isFromSource(row, source)));
}

function findLookalikes(
  db: Database,
  { publisher }: Source,
  items: FeedItem[],
  now: number,
): Promise<ArticleRow[]> {
  const titles = items.map(({ title }) => title);
  const times = items.map(({ publishedAt }) => publishedAt ?? 0);
  const ids = items.flatMap(({ addressId }) => addressId?.split(" ").at(-1) ?? []);
  return db
    .selectFrom("articles")
    .selectAll()
    .where("publisher", "=", publisher)
    .where((eb) => eb("firstSeenAt", ">", now - REISSUE_WINDOW).or("hiddenIn", "is not", null))
    .where((eb) =>
      eb.or([
        eb("title", "in", titles),
        eb("publishedAt", "in", times),
        ...ids.map((id) => eb("url", "like", `%${id}%`)),
      ]),
    )
    .execute();
}

function sharesWords(one: string, other: string): boolean {
  const wordsOf = (title: string): string[] => foldText(title).match(/\p{L}{4,}/gu) ?? [];
  const words = new Set(wordsOf(one));
  return wordsOf(other).filter((word) => words.delete(word)).length >= 2;
}

/** Whether an item is a stored article under another address. */
function isReissue(item: FeedItem, row: ArticleRow, source: Source): boolean {
  if (row.language !== source.language) return false;
  const signs = [
    item.publishedAt === row.publishedAt,
    item.title === row.title,
    item.hasOwnLead && item.lead === row.lead,
  ].filter(Boolean).length;
  const { addressId } = item;
  if (addressId === null || addressId !== idInAddress(row.url))
    return isFromSource(row, source) && signs >= 2;
  // A number among the words of an address can be a time of day or a page template's.
  const standsApart = item.url.split(/[/?=&.]/).includes(addressId);
  return standsApart || signs > 0 || sharesWords(item.title, row.title);
}

/** The stored article that each item is, if it is one. */
export async function recognise(
  db: Database,
  listing: Listing,
  items: FeedItem[],
  now: number,
): Promise<Map<FeedItem, ArticleRow>> {
  const known = new Map<FeedItem, ArticleRow>();
  const stored = await findByAddressOrGuid(db, listing.source, items);
  for (const item of items) {
    const row =
      stored.find(({ url }) => isSame(url, item.url)) ??
      stored.find((each) => isSame(each.guid, item.guid) && isFromSource(each, listing.source));
    if (row) known.set(item, row);
  }

  const unknown = items.filter((item) => !known.has(item));
  if (unknown.length === 0) return known;
  // What the feed still lists under its old address has not moved to a new one.
  const moved = (await findLookalikes(db, listing.source, unknown, now)).filter(
    ({ url }) => !listing.addresses.has(withoutScheme(url)),
  );
  for (const item of unknown) {
    const taken = new Set([...known.values()].map(({ id }) => id));
    const row = moved.find((each) => !taken.has(each.id) && isReissue(item, each, listing.source));
    if (row) known.set(item, row);
  }
  return known;
}
