import { languages } from "@football/domain/languages";
import { describe, expect, it } from "vitest";
import { shippedSources } from "./shipped-sources";
import { parseSources, withPublishers } from "./sources";

const gazette = { name: "Gazette", url: "https://gazette.test/rss", language: "pt" } as const;

describe("a sources file", () => {
  it("reads the same with a byte-order mark, Windows line ends and stray spaces", () => {
    const typed = [{ name: " Gazette ", url: " https://gazette.test/rss ", language: "PT-br " }];
    const saved = `\ufeff${JSON.stringify(typed, null, 2).replaceAll("\n", " \r\n")}\r\n`;
    expect(parseSources(saved)).toEqual([{ ...gazette, publisher: "gazette" }]);
  });

  it("names every wrong entry", () => {
    const wrong = [gazette, { ...gazette, url: "ftp://a.test" }, { ...gazette, language: "de" }];
    expect(() => parseSources(JSON.stringify(wrong))).toThrow(/source 2, url.*source 3, language/);
    expect(() => parseSources("{}")).toThrow("must be a list");
  });
});

describe("publishers", () => {
  const countPublishers = (...feeds: [string, string][]) =>
    new Set(
      withPublishers(feeds.map(([name, url]) => ({ ...gazette, name, url }))).map(
        (s) => s.publisher,
      ),
    ).size;

  it("are one when feeds share a name or a host", () => {
    expect(countPublishers(["Olé", "https://a.test/"], ["OLE", "https://b.test/"])).toBe(1);
    expect(countPublishers(["A Liga", "https://a.test/1"], ["A Cup", "https://www.a.test/2"])).toBe(
      1,
    );
  });

  it.each(["127.0.0.1:8000", "localhost", "feeds.feedburner.com"])("can share %s", (host) => {
    expect(countPublishers(["A", `http://${host}/a`], ["B", `http://${host}/b`])).toBe(2);
  });

  it.each(languages)("number at least five in the shipped list for %s", (language) => {
    const listed = shippedSources.filter((source) => source.language === language);
    expect(new Set(listed.map(({ publisher }) => publisher)).size).toBeGreaterThanOrEqual(5);
  });
});
