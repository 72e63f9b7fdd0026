import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { FeedError } from "./feed-error";
import { MAX_FEED_DEPTH, MAX_FEED_ENTRIES, MAX_LEAD_LENGTH } from "./limits";
import { articleUrl } from "./links";
import { parseFeed } from "./parse-feed";

const parse = (xml: string) => parseFeed(xml, "https://news.test/rss/all.xml", { language: "en" });
const rss = (...items: string[]) =>
  `<rss><channel><title>News</title>\n${items.map((item) => `<item>\n${item}\n</item>`).join("")}</channel></rss>`;
const linked = (path: string, more = "") => `<title>Title</title><link>/${path}</link>${more}`;
const readOne = (fields: string) => parse(rss(fields))[0];

describe("formats", () => {
  const expected = {
    url: "https://news.test/a",
    title: "Porto win",
    lead: "Two late goals.",
    publishedAt: Date.UTC(2026, 7, 3, 12),
  };

  it.each([
    rss(`<title>Porto win</title><link>https://news.test/a</link>
      <description>Two late goals.</description><pubDate>Mon, 03 Aug 2026 12:00:00 GMT</pubDate>`),
    `<feed xml:base="https://news.test/"><entry><source><title>Elsewhere</title></source>
      <title type="xhtml"><div>Porto <b>win</b></div></title>
      <link rel="replies" href="comments"/><link href="a"/><summary>Two late goals.</summary>
      <updated>2026-08-04T00:00:00Z</updated><published>2026-08-03T12:00:00Z</published></entry></feed>`,
    `<rdf:RDF><channel><items/></channel><item rdf:about="https://news.test/a"><title>Porto win</title>
      <description>Two late goals.</description><dc:date>2026-08-03T14:00:00+02:00</dc:date></item></rdf:RDF>`,
  ])("reads format %#, however the file was saved", (xml) => {
    expect(parse(xml)).toMatchObject([expected]);
    const untidy = `\ufeff \r\n${xml.replaceAll("\n", " \r\n").replaceAll("</", " \t</")}\r\n`;
    expect(parse(untidy)).toEqual(parse(xml));
  });
});

describe("text", () => {
  it.each([
    ["Brighton &amp; Hove", "Brighton & Hove"],
    ["Brighton & Hove", "Brighton & Hove"],
    ["Saint-&Eacute;tienne &amp;#8216;ready&amp;#8217;", "Saint-Étienne ‘ready’"],
    ["<![CDATA[<b>LIVE</b>: Bar&ccedil;a<br>v Porto]]>", "LIVE: Barça v Porto"],
    [
      "Coach: &lt;&lt;a great night&gt;&gt; in &lt;&lt;Porto&gt;&gt;",
      "Coach: <<a great night>> in <<Porto>>",
    ],
    ["<![CDATA[<i>Live</i>: <we believe>]]>", "Live: <we believe>"],
    ["Fans &lt;3 Porto", "Fans <3 Porto"],
    ["Sa\u0303o\u0000 Paulo&lt;script&gt;alert(1)&lt;/script&gt;", "São Paulo"],
  ])("reads the title %j", (title, expected) => {
    expect(readOne(`<title>${title}</title><link>/a</link>`)?.title).toBe(expected);
  });

  it("keeps bullets apart, and only the opening of a full text", () => {
    const body = `<ul><li>Porto 2-1 Braga</li></ul><p>${"Long text. ".repeat(500)}</p>`;
    const lead = readOne(linked("a", `<description>${body}</description>`))?.lead;
    expect(lead).toMatch(/^Porto 2-1 Braga\. Long text\..*(Long|text\.)…$/);
    expect(lead?.length).toBeLessThanOrEqual(MAX_LEAD_LENGTH);
  });
});

describe("links", () => {
  it.each([
    ["https://a.test/x?utm_source=rss&id=7&UTM_medium=y", "https://a.test/x?id=7"],
    ["https://a.test/x?at_medium=RSS&amp;at_campaign=rss", "https://a.test/x"],
    ["https://a.test/x.html#?ref=rss&format=simple", "https://a.test/x.html"],
    ["https://a.test/x?ref=rss&from=2020&q=a%20b", "https://a.test/x?from=2020&q=a%20b"],
    ["https://A.test:443/#/story/7", "https://a.test/#/story/7"],
    ["javascript:alert(1)", null],
    ["https://user:secret@a.test/", null],
  ])("cleans %s", (url, expected) => expect(articleUrl(url)).toBe(expected));

  it("skips an item without a web link or a title, and keeps the rest", () => {
    const items = parse(
      rss(
        "<title>Script</title><link>javascript:alert(1)</link>",
        "<link>/untitled</link>",
        "<title>By id</title><guid>https://news.test/b</guid>",
        linked("c"),
        linked("c?utm_source=again"),
      ),
    );
    expect(items.map(({ url }) => url)).toEqual(["https://news.test/b", "https://news.test/c"]);
  });

  it("ignores an id that several articles share", () => {
    const items = parse(
      rss(...["1", "1", "2"].map((id, n) => linked(`${n}`, `<guid>${id}</guid>`))),
    );
    expect(items.map(({ guid }) => guid)).toEqual([null, null, "2"]);
  });
});

describe("images", () => {
  it.each([
    ['<enclosure type="image/jpeg" url="/i.jpg"/>', "https://news.test/i.jpg"],
    ['<media:thumbnail url="//cdn.test/i.jpg"/>', "https://cdn.test/i.jpg"],
    ['<link rel="enclosure" type="image/png" href="/i.png"/>', "https://news.test/i.png"],
    ["<image><url>https://cdn.test/i.jpg</url></image>", "https://cdn.test/i.jpg"],
    [
      `<media:group>${[140, 1024, 5000].map((w) => `<media:content width="${w}" url="/${w}"/>`).join("")}</media:group>`,
      "https://news.test/1024",
    ],
    [
      '<description><![CDATA[<img src="/t.gif" width="1"><img src="i.jpg">]]></description>',
      "https://news.test/rss/i.jpg",
    ],
    ['<media:content url="http://cdn.test/i.jpg"/>', "https://cdn.test/i.jpg"],
    [
      '<media:content url="https://2.gravatar.com/avatar/f0?s=96"/><media:thumbnail url="/i.jpg"/>',
      "https://news.test/i.jpg",
    ],
    ['<media:content url="/ana.jpg"><media:category>author</media:category></media:content>', null],
    ["<author><name>Ana</name><image>https://cdn.test/ana.jpg</image></author>", null],
    [
      `<media:thumbnail url="/s72-c/i.jpg"/><description><![CDATA[<img src="/s1600/i.jpg">]]></description>`,
      "https://news.test/s1600/i.jpg",
    ],
    [
      `<enclosure url="/i-150x150.jpg"/><description><![CDATA[<img class="avatar" src="/a.jpg"><img src="/i.jpg">]]></description>`,
      "https://news.test/i.jpg",
    ],
    ['<enclosure type="audio/mpeg" url="/a.mp3"/><media:content url="/v.mp4"/>', null],
    ['<media:content url="data:image/png;base64,AAAA"/>', null],
  ])("chooses from %s", (fields, expected) => {
    expect(readOne(linked("a", fields))?.imageUrl).toBe(expected);
  });
});

describe("broken replies", () => {
  it("reads an entry alike wherever a step of the parser ends", () => {
    const entry = linked("a", "<description><p>Saint-&Eacute;tienne <b>win</b></p></description>");
    for (let padding = 16_200; padding < 16_384; padding += 3) {
      expect(parse(rss(" ".repeat(padding) + entry))).toEqual(parse(rss(entry)));
    }
  });

  it("keeps the complete items of a feed that was cut short", () => {
    const xml = rss(linked("whole"), linked("broken-off"));
    expect(parse(xml.slice(0, xml.indexOf("-off")))).toMatchObject([
      { url: "https://news.test/whole" },
    ]);
  });

  it("tells an empty feed from a page that is none", () => {
    expect(parse(rss())).toEqual([]);
    expect(() => parse("<html><body>Accept cookies</body></html>")).toThrow("not an RSS");
    expect(() => parse("<rss><channel><ti")).toThrow("cut short");
  });

  it("limits nesting and entries, and expands no declared entity", () => {
    expect(() => parse(rss("<a>".repeat(MAX_FEED_DEPTH)))).toThrow("nested");
    const many = Array.from({ length: MAX_FEED_ENTRIES + 5 }, (_, n) => linked(`${n}`));
    expect(parse(rss(...many))).toHaveLength(MAX_FEED_ENTRIES);
    const declared = `<!DOCTYPE rss [<!ENTITY big "BIG">]>${rss("<title>&big;</title><link>/a</link>")}`;
    expect(parse(declared)[0]?.title).toBe("&big;");
  });

  it("gives web links or a clear error, whatever is spliced into a feed", () => {
    const xml = rss(linked("a", "<pubDate>3 Aug 2026</pubDate>"), linked("b", "<guid>7</guid>"));
    const junk = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("<", "<item>", "]]>", "&#0;"),
    );
    fc.assert(
      fc.property(fc.nat(xml.length), fc.nat(30), junk, (at, dropped, text) => {
        let items;
        try {
          items = parse(xml.slice(0, at) + text + xml.slice(at + dropped));
        } catch (error) {
          return error instanceof FeedError;
        }
        return items.every(({ url, title }) => /^https?:/.test(url) && /^\P{Cc}+$/u.test(title));
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
