import { Parser } from "htmlparser2";
import { FeedError } from "./feed-error";
import { MAX_FEED_DEPTH, MAX_FEED_ENTRIES } from "./limits";
import { webUrl } from "./links";

export interface FeedElement {
  /** In lower case, with its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  /** 1 for an entry's own child. */
  depth: number;
  /** Its text or, if it holds unescaped tags, its markup. */
  content: string;
}

/** An RSS or RDF `item`, or an Atom `entry`. */
export interface FeedEntry {
  /** What relative links resolve against. */
  base: string;
  /** Itself first, then everything inside it, in document order. */
  elements: FeedElement[];
}

interface OpenElement {
  element: FeedElement;
  base: string;
  contentStart: number;
  holdsTags: boolean;
}

/** In characters: about a millisecond of work. */
const STRETCH = 16_384;

const rootNames = new Set(["rss", "feed", "rdf"]);
const entryNames = new Set(["item", "entry"]);

function localName(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

/**
 * Gives the entries of one stretch of text at a time, as far as the XML allows: a feed cut short
 * still gives its complete entries.
 */
export function* readEntries(xml: string, feedUrl: string): Generator<FeedEntry[]> {
  const entries: FeedEntry[] = [];
  let count = 0;
  const open: OpenElement[] = [];
  let entry: FeedEntry | null = null;
  let entryDepth = 0;
  let isFeed = false;
  let closedRoot = false;

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (open.length >= MAX_FEED_DEPTH) {
          throw new FeedError(`nested more than ${MAX_FEED_DEPTH} deep`);
        }
        const parent = open.at(-1);
        if (parent) parent.holdsTags = true;
        else isFeed ||= rootNames.has(localName(name));

        const parentBase = parent?.base ?? feedUrl;
        const base = webUrl(attributes["xml:base"] ?? "", parentBase)?.href ?? parentBase;
        if (isFeed && !entry && entryNames.has(localName(name))) {
          entry = { base, elements: [] };
          entryDepth = open.length;
        }
        const element = { name, attributes, depth: open.length - entryDepth, content: "" };
        entry?.elements.push(element);
        open.push({ element, base, contentStart: parser.endIndex + 1, holdsTags: false });
      },
      ontext(text) {
        const current = open.at(-1);
        if (entry && current) current.element.content += text;
      },
      onclosetag(_name, implied) {
        const closed = open.pop();
        closedRoot ||= open.length === 0 && !implied;
        if (!entry || !closed) return;
        if (closed.holdsTags) {
          closed.element.content = xml.slice(closed.contentStart, parser.startIndex);
        }
        if (open.length > entryDepth) return;
        if (!implied && count++ < MAX_FEED_ENTRIES) entries.push(entry);
        entry = null;
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  for (let start = 0; start < xml.length; start += STRETCH) {
    parser.write(xml.slice(start, start + STRETCH));
    yield entries.splice(0);
    if (count >= MAX_FEED_ENTRIES) return;
  }
  parser.end();

  if (!isFeed) throw new FeedError("not an RSS, Atom or RDF feed");
  if (count === 0 && !closedRoot) throw new FeedError("cut short before its first item");
}
