import { wireTime } from "./provider-format";

export type FeedFormat = "rss" | "atom" | "rdf";

export interface FeedItem {
  id: string;
  title: string;
  summary: string;
  url: string;
  /** Epoch milliseconds, or null for an item without a date. */
  publishedAt: number | null;
  imageUrl?: string;
}

export interface Channel {
  name: string;
  language: string;
  homepage: string;
  format: FeedFormat;
  items: FeedItem[];
}

export const escapeXml = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

const element = (name: string, text: string): string => `<${name}>${escapeXml(text)}</${name}>`;

const dated = (name: string, item: FeedItem, format: (time: number) => string): string =>
  item.publishedAt === null ? "" : element(name, format(item.publishedAt));

const image = ({ imageUrl }: FeedItem): string =>
  imageUrl ? `<media:content url="${escapeXml(imageUrl)}" medium="image"/>` : "";

const described = (title: string, link: string, description: string): string =>
  element("title", title) + element("link", link) + element("description", description);

const MEDIA = 'xmlns:media="http://search.yahoo.com/mrss/"';

const WRITERS: Record<FeedFormat, (channel: Channel) => string[]> = {
  rss: ({ name, homepage, language, items }) => [
    `<rss version="2.0" ${MEDIA}><channel>`,
    described(name, homepage, name) + element("language", language),
    ...items.flatMap((item) => [
      `<item>${described(item.title, item.url, item.summary)}`,
      `<guid isPermaLink="false">${escapeXml(item.id)}</guid>`,
      `${dated("pubDate", item, (time) => new Date(time).toUTCString())}${image(item)}</item>`,
    ]),
    "</channel></rss>",
  ],
  atom: ({ name, homepage, language, items }) => [
    `<feed xmlns="http://www.w3.org/2005/Atom" ${MEDIA} xml:lang="${escapeXml(language)}">`,
    element("title", name) + element("id", homepage),
    ...items.flatMap((item) => [
      `<entry>${element("title", item.title)}${element("id", item.id)}`,
      `<link rel="alternate" href="${escapeXml(item.url)}"/>${element("summary", item.summary)}`,
      dated("published", item, wireTime) + dated("updated", item, wireTime),
      `${image(item)}</entry>`,
    ]),
    "</feed>",
  ],
  rdf: ({ name, homepage, items }) => [
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"',
    `xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/" ${MEDIA}>`,
    `<channel rdf:about="${escapeXml(homepage)}">${described(name, homepage, name)}</channel>`,
    ...items.flatMap((item) => [
      `<item rdf:about="${escapeXml(item.url)}">${described(item.title, item.url, item.summary)}`,
      `${dated("dc:date", item, wireTime)}${image(item)}</item>`,
    ]),
    "</rdf:RDF>",
  ],
};

export function writeFeed(channel: Channel): string {
  return ['<?xml version="1.0" encoding="UTF-8"?>', ...WRITERS[channel.format](channel)].join("\n");
}
