import { groupBy } from "@football/domain/groups";
import { decodeXML } from "entities";
import { type DateContext, parseFeedDate } from "./dates";
import { type FeedElement, type FeedEntry, readEntries } from "./entries";
import { chooseImage } from "./images";
import {
  MAX_CATEGORIES,
  MAX_CATEGORY_LENGTH,
  MAX_LEAD_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from "./limits";
import { articleUrl, idInAddress, withoutScheme } from "./links";
import { type Markup, readMarkup, shorten, tidyText } from "./markup";

export interface FeedItem {
  /** The publisher's own id, which outlives a change of address. */
  guid: string | null;
  url: string;
  /** The numbers in its address, which outlive a change of the words there. */
  addressId: string | null;
  title: string;
  /** The opening of the article, as plain text. */
  lead: string;
  /** False for none, and for a line that the feed puts under several headlines. */
  hasOwnLead: boolean;
  imageUrl: string | null;
  publishedAt: number | null;
  /** The sections and topics that the publisher files it under. */
  categories: string[];
}

type ReadItem = Omit<FeedItem, "hasOwnLead">;

const leadNames = ["description", "summary", "content:encoded", "content", "dc:description"];
const dateNames = ["pubdate", "published", "dc:date", "dcterms:issued", "issued", "updated"];

/** The entry's own children with these names, in the order of the names. */
function children({ elements }: FeedEntry, names: string[]): FeedElement[] {
  return names.flatMap((wanted) =>
    elements.filter(
      ({ name, depth }) => depth === 1 && name.replace(/^(atom|a10):/, "") === wanted,
    ),
  );
}

function readText({ attributes, content }: FeedElement, endSentences: boolean): Markup {
  if (attributes.type === "text") return { text: tidyText(content), images: [] };
  return readMarkup(content, { endSentences });
}

function readLink(entry: FeedEntry): string | null {
  const links = children(entry, ["feedburner:origlink", "link"])
    .filter(({ attributes }) => (attributes.rel ?? "alternate") === "alternate")
    // Inside CDATA, a link's "&amp;" has not been decoded yet.
    .map(({ attributes, content }) =>
      articleUrl(attributes.href ?? decodeXML(content), entry.base),
    );
  const permalinks = children(entry, ["guid", "id"])
    .filter(({ attributes }) => attributes.ispermalink !== "false")
    .map(({ content }) => articleUrl(content));
  const about = articleUrl(entry.elements[0]?.attributes["rdf:about"] ?? "");
  return [...links, ...permalinks].find(Boolean) ?? about;
}

function readGuid(entry: FeedEntry): string | null {
  const guid = tidyText(children(entry, ["guid", "id"])[0]?.content ?? "");
  if (guid === "" || Buffer.byteLength(guid) > MAX_URL_LENGTH) return null;
  return articleUrl(guid) ?? guid;
}

function readCategories(entry: FeedEntry): string[] {
  const names = children(entry, ["category", "dc:subject"])
    .map(({ attributes, content }) => tidyText(attributes.label ?? attributes.term ?? content))
    .filter((name) => name !== "" && name.length <= MAX_CATEGORY_LENGTH);
  return [...new Set(names)].slice(0, MAX_CATEGORIES);
}

function readItem(entry: FeedEntry, dates: DateContext): ReadItem | null {
  const url = readLink(entry);
  const titles = children(entry, ["title", "dc:title"]).map((title) => readText(title, false).text);
  const title = titles.find(Boolean);
  if (!url || !title) return null;

  const bodies = children(entry, leadNames).map((body) => readText(body, true));
  const times = children(entry, dateNames).map(({ content }) => parseFeedDate(content, dates));
  return {
    guid: readGuid(entry),
    url,
    addressId: idInAddress(url),
    title: shorten(title, MAX_TITLE_LENGTH),
    lead: shorten(bodies.find(({ text }) => text)?.text ?? "", MAX_LEAD_LENGTH),
    imageUrl: chooseImage(
      entry,
      bodies.flatMap(({ images }) => images),
    ),
    publishedAt: times.find((time) => time !== null) ?? null,
    categories: readCategories(entry),
  };
}

/** What a feed gives to several articles identifies none of them. */
function withOwnMarks(items: ReadItem[]): FeedItem[] {
  function ownValue(field: "guid" | "addressId" | "lead"): (item: ReadItem) => string | null {
    const sharing = groupBy(items, (item) => item[field]);
    return (item) => (sharing.get(item[field])?.length === 1 ? item[field] : null);
  }
  const [guid, addressId, lead] = [ownValue("guid"), ownValue("addressId"), ownValue("lead")];
  return items.map((item) => ({
    ...item,
    guid: guid(item),
    addressId: addressId(item),
    hasOwnLead: Boolean(lead(item)),
  }));
}

/** `parseFeed` in short steps, between which a server can do other work. */
export function* parseInSteps(
  xml: string,
  feedUrl: string,
  dates: DateContext,
): Generator<void, FeedItem[]> {
  const items = new Map<string, ReadItem>();
  for (const entries of readEntries(xml, feedUrl)) {
    for (const entry of entries) {
      const item = readItem(entry, dates);
      if (item && !items.has(withoutScheme(item.url))) items.set(withoutScheme(item.url), item);
    }
    yield;
  }
  return withOwnMarks([...items.values()]);
}

/** The items of an RSS, Atom or RDF feed that have a headline and a web link, each link once. */
export function parseFeed(xml: string, feedUrl: string, dates: DateContext): FeedItem[] {
  const steps = parseInSteps(xml, feedUrl, dates);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
