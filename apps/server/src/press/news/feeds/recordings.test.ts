import { readdirSync, readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { withSharedData } from "../../../../test/availability";
import { decodeFeed } from "./fetch-feed";
import { parseFeed } from "./parse-feed";

// Distinct articles, and the last one's time and a word of its headline, read from the files.
const recordings: [file: string, count: number, time: string | null, word: string][] = [
  ["de-orf-rdf-bom-2017", 50, "2017-01-23T14:17:05+01:00", "NAFTA"],
  ["en-bbc-news-2019", 38, "2019-05-03T23:12:45Z", "Venezuela"],
  ["en-guardian-2018", 55, "2018-01-31T07:00:20Z", "yogis – in"],
  ["en-sky-liverpool-2019", 2, "2019-05-17T22:34:00+01:00", "Bruyne"],
  ["en-sky-sports-2026", 20, "2026-08-02T20:04:00+01:00", "Leeds"],
  ["en-theverge-atom-2017", 10, "2017-01-06T16:30:00-05:00", "Vergecast"],
  ["es-20minutos-rdf-2017", 15, "2017-01-07T15:13:13+01:00", "Guardia"],
  ["es-as-2019", 25, "2019-08-13T06:20:17+02:00", "Evenepoel"],
  ["es-elpais-2017", 14, "2017-08-02T12:41:32+02:00", "cacahuete"],
  ["es-mundodeportivo-barca", 1, "2019-05-17T21:33:59+02:00", "Barça”"],
  ["fr-lefigaro-mojibake-2017", 49, "2017-01-06T11:09:09+01:00", "Erdogan"],
  ["fr-maxifoot-transfert-2026", 25, "2026-08-25T17:43:48+02:00", "Poirier"],
  ["fr-universfreebox-latin1-2013", 30, "2013-03-22T12:55:00+01:00", "première étude"],
  ["pt-jn-latin1-2018", 40, "2018-01-03T00:25:00Z", "táxis"],
  ["pt-rss091-latin1", 1, null, "prevenção"],
  ["pt-uol-latin1-2018", 15, "2018-09-24T19:18:49-03:00", "Suíço"],
];

withSharedData("real feeds", (path) => {
  it("are all listed here", () => {
    expect(readdirSync(path("news/feeds")).toSorted()).toEqual(
      recordings.map(([file]) => `${file}.xml`),
    );
  });

  it.each(recordings)("%s gives its %i items", (file, count, time, word) => {
    // UOL declares its encoding only in the header.
    const type = file.includes("uol") ? "text/xml; charset=ISO-8859-1" : "text/xml";
    const xml = decodeFeed(readFileSync(path("news/feeds", `${file}.xml`)), type);
    const items = parseFeed(xml, "https://publisher.test/", { language: "en" });

    expect(items).toHaveLength(count);
    expect(items.at(-1)).toMatchObject({
      publishedAt: time && Date.parse(time),
      title: expect.stringContaining(word),
    });
    expect(items.filter(({ publishedAt }) => publishedAt !== null)).toHaveLength(time ? count : 0);
    const leftovers = /\ufffd|<\/?[a-z]+[ >]|&#?\w+;/;
    expect(items.filter(({ title, lead }) => leftovers.test(title + lead))).toEqual([]);
  });
});
