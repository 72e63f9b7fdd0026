import { isUtf8 } from "node:buffer";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { wireTime } from "../wire/provider-format";
import type { Feed } from "../wire/stand-in-server";

const FEED_FILE = /^(en|es|pt|fr)-.+\.(xml|rss|atom|rdf)$/;
const FIRST_LINK = /<link[^<]*?(?:<!\[CDATA\[)?https?:\/\/(?:www\.)?(?!w3\.org)([\w.-]+)/;
const DATE_ELEMENT = /(<(pubDate|dc:date|published|updated)>\s*(?:<!\[CDATA\[)?)([^<\]]+)/g;

/** The words of recorded dates that `Date.parse` does not know. */
const DATE_WORDS: Partial<Record<string, string>> = {
  BST: "+0100",
  CET: "+0100",
  CEST: "+0200",
  Ene: "Jan",
  Fev: "Feb",
  Abr: "Apr",
  Mai: "May",
  Ago: "Aug",
  Set: "Sep",
  Out: "Oct",
  Dez: "Dec",
  Dic: "Dec",
};

const readDate = (text: string): number =>
  Date.parse(
    text
      .trim()
      .replace(/^\D+,/, "")
      .replace(/[a-z]{3,4}/gi, (word) => DATE_WORDS[word] ?? word),
  );

/** Moves all dates alike, so that the newest item's is `newest`. */
function shiftDates(xml: string, newest: number): string {
  const items = xml.slice(xml.search(/<(item|entry)[\s>]/));
  const dates = [...items.matchAll(DATE_ELEMENT)].map(([, , , text = ""]) => readDate(text));
  const shift = newest - Math.max(...dates.filter(Number.isFinite));
  return xml.replace(DATE_ELEMENT, (whole, opening: string, name: string, text: string) => {
    const time = readDate(text) + shift;
    if (!Number.isFinite(time)) return whole;
    return opening + (name === "pubDate" ? new Date(time).toUTCString() : wireTime(time));
  });
}

export interface RecordedFeed extends Feed {
  text: string;
}

async function readFeed(directory: string, file: string, newest: number): Promise<RecordedFeed> {
  const bytes = await readFile(join(directory, file));
  // Latin-1 maps bytes to characters one to one, so the recording's own encoding survives the edit.
  const xml = bytes.toString("latin1");
  const body = new Uint8Array(Buffer.from(shiftDates(xml, newest), "latin1"));
  // Headers were not recorded. A feed that declares no encoding must have had one in its header.
  const needsCharset = !isUtf8(bytes) && !/<\?xml[^>]+encoding/.test(xml);
  const contentType = needsCharset ? "application/xml; charset=ISO-8859-1" : "application/xml";
  const site = FIRST_LINK.exec(xml);
  return {
    slug: file,
    name: site?.[1] ?? file,
    language: file.slice(0, 2),
    text: bytes.toString(),
    read: () => ({ body, contentType }),
  };
}

/** The folder's feeds in our four languages, each named after its site. A file's name starts with its language. */
export async function readFeeds(directory: string, newest: number): Promise<RecordedFeed[]> {
  const files = (await readdir(directory)).filter((file) => FEED_FILE.test(file)).sort();
  return Promise.all(files.map((file) => readFeed(directory, file, newest)));
}
