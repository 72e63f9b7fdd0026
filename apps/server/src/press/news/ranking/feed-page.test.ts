import { feedFilters } from "@football/domain/feed-ranking";
import { DAY, HOUR } from "@football/domain/time";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ArticleIndex, type Indexable } from "./article-index";
import { feedPage, type PageRequest } from "./feed-page";

const NOW = Date.UTC(2026, 7, 20, 12);

function article(id: string, overrides: Partial<Indexable> = {}): Indexable {
  return {
    id,
    language: "en",
    publishedAt: NOW - HOUR,
    category: "news",
    teamIds: [],
    playerIds: [],
    matchId: null,
    storyId: id,
    publisher: id,
    shownIn: 1,
    hiddenIn: null,
    revision: 1,
    ...overrides,
  };
}

function indexOf(articles: Indexable[]) {
  const index = new ArticleIndex();
  index.update(1, articles);
  return index;
}

const inRevision = (revision: number, articles: Indexable[]) =>
  articles.map((each) => ({ ...each, revision }));

/** The same articles, with the tags and stories of others. */
const retag = (articles: Indexable[], others: Indexable[]) =>
  articles.map((each, n) => {
    const { teamIds, playerIds, category, storyId } = others[n] ?? each;
    return { ...each, teamIds, playerIds, category, storyId };
  });

const someIds = fc.subarray(["1", "2", "3", "4", "5"], { maxLength: 3 });
// Whole hours make exact ties common.
const hoursAgo = fc.oneof(fc.nat(14), fc.nat(100), fc.nat(400));
const someArticles = (prefix: string, shownIn: number) =>
  fc
    .array(
      fc.record({
        language: fc.constantFrom("en" as const, "es" as const, "es" as const),
        publishedAt: hoursAgo.map((hours) => NOW - hours * HOUR),
        category: fc.constantFrom("news" as const, "transfer" as const),
        teamIds: someIds,
        playerIds: someIds,
        storyId: fc.nat(8).map(String),
        publisher: fc.nat(9).map(String),
      }),
      { maxLength: 160, size: "max" },
    )
    .map((list) => list.map((facts, n) => article(`${prefix}${n}`, { ...facts, shownIn })));
const someRequest = fc.record({
  language: fc.constantFrom("en" as const, "es" as const, "fr" as const),
  filter: fc.constantFrom(...feedFilters),
  teams: someIds,
  players: someIds,
});

/** The product's rules written out plainly, with no thought for speed. */
function expectedOrder(articles: Indexable[], request: PageRequest): string[] {
  const recent = articles.filter(({ publishedAt }) => NOW - publishedAt <= 12 * HOUR);
  const publishers = (story: string) =>
    new Set(recent.filter(({ storyId }) => storyId === story).map((a) => a.publisher)).size;
  const top = Math.max(5, ...recent.map(({ storyId }) => publishers(storyId)));

  const ranked = articles
    .map((a) => {
      const matches =
        a.teamIds.filter((id) => request.teams.includes(id)).length +
        a.playerIds.filter((id) => request.players.includes(id)).length;
      const trend = Math.max(0, publishers(a.storyId) - 1) / (top - 1);
      const score = 3 * matches + trend - (NOW - a.publishedAt) / HOUR / 24;
      return { ...a, matches, score: request.filter === "trending" ? trend : score };
    })
    .filter((a) => NOW - a.publishedAt <= 14 * DAY)
    .filter((a) => request.filter !== "following" || a.matches > 0)
    .filter((a) => request.filter !== "transfers" || a.category === "transfer")
    .toSorted((a, b) =>
      Math.abs(a.score - b.score) > 1e-9
        ? b.score - a.score
        : b.publishedAt - a.publishedAt || (a.id < b.id ? -1 : 1),
    );

  const own = ranked.filter(({ language }) => language === request.language);
  const fill = ranked
    .filter((a) => a.language === "en" && !own.some(({ storyId }) => storyId === a.storyId))
    .slice(0, Math.max(0, 10 - own.length));
  return [...own, ...fill].map(({ id }) => id);
}

/** Reads the first page, and the rest a day later, after some articles have changed. */
function readAll(atFirst: Indexable[], changes: Indexable[][], request: PageRequest): string[] {
  const index = indexOf(atFirst);
  let page = feedPage(index, request, NOW);
  const served = [...page.articles];
  for (const [n, changed] of changes.entries()) index.update(n + 2, inRevision(n + 2, changed));
  while (page.next) {
    page = feedPage(index, { ...request, cursor: page.next }, NOW + DAY);
    served.push(...page.articles);
  }
  return served.map(({ id }) => id);
}

describe("the served order", () => {
  it("equals the formula on every page, while time passes and articles arrive", () => {
    fc.assert(
      fc.property(
        someArticles("a", 1),
        someArticles("b", 2),
        someRequest,
        (old, added, request) => {
          expect(readAll(old, [added], request)).toEqual(expectedOrder(old, request));
        },
      ),
      { seed: 5, numRuns: 200 },
    );
  });

  it("loses only the hidden article when one is hidden between pages", () => {
    fc.assert(
      fc.property(someArticles("a", 1), someRequest, fc.nat(), (articles, request, pick) => {
        const hiddenId = `a${pick % (articles.length + 1)}`;
        const later = articles
          .filter(({ id }) => id === hiddenId)
          .map((a) => ({ ...a, hiddenIn: 2 }));
        const expected = expectedOrder(articles, request).filter(
          (id, position) => position < 20 || id !== hiddenId,
        );
        expect(readAll(articles, [later], request)).toEqual(expected);
      }),
      { seed: 6, numRuns: 100 },
    );
  });

  it("holds while articles are tagged again and then edited, and loses those then hidden", () => {
    fc.assert(
      fc.property(someArticles("a", 1), someArticles("b", 2), someRequest, (old, tags, request) => {
        const retagged = retag(old, tags);
        const hidden = retagged.slice(0, 5).map((a) => ({ ...a, hiddenIn: 4 }));
        const expected = expectedOrder(old, request).filter(
          (id, position) => position < 20 || !hidden.some((a) => a.id === id),
        );
        expect(readAll(old, [retagged, retagged, hidden], request)).toEqual(expected);
      }),
      { seed: 8, numRuns: 100 },
    );
  });

  it("equals the formula after articles are retagged, removed and forgotten", () => {
    fc.assert(
      fc.property(someArticles("a", 1), someArticles("b", 2), someRequest, (old, tags, request) => {
        const retagged = inRevision(2, retag(old.slice(5, 15), tags));
        const index = indexOf(old);
        index.update(2, retagged, old.slice(0, 5));
        index.forgetBefore(NOW - 14 * DAY);
        const served = feedPage(index, request, NOW).articles.map(({ id }) => id);
        expect(served).toEqual(
          expectedOrder([...retagged, ...old.slice(15)], request).slice(0, 20),
        );
      }),
      { seed: 7, numRuns: 100 },
    );
  });

  it("ranks added languages as if they were the reader's own, on every page", () => {
    fc.assert(
      fc.property(someArticles("a", 1), someRequest, (articles, request) => {
        const asOwn = articles.map((each) => ({ ...each, language: request.language }));
        expect(readAll(articles, [], { ...request, also: ["en", "es", "pt", "fr"] })).toEqual(
          expectedOrder(asOwn, request),
        );
      }),
      { seed: 9, numRuns: 100 },
    );
  });

  it("names the languages that would add to a thin feed", () => {
    const index = indexOf([
      article("a", { teamIds: ["1"], language: "es" }),
      article("b", { teamIds: ["1"] }),
      article("c", { language: "pt" }),
    ]);
    const request: PageRequest = { language: "fr", filter: "following", teams: ["1"], players: [] };
    expect(feedPage(index, request, NOW)).toMatchObject({
      articles: [{ id: "b" }],
      moreIn: ["es"],
    });
    expect(feedPage(index, { ...request, also: ["es"] }, NOW).moreIn).toEqual([]);
  });

  it("is newest first on a team's own page, however much a story trends", () => {
    const older = { teamIds: ["1"], storyId: "hot", publishedAt: NOW - 2 * HOUR };
    const articles = [article("a", older), article("b", older), article("c", { teamIds: ["1"] })];
    const request: PageRequest = { language: "en", filter: "latest", teams: ["1"], players: [] };
    expect(readAll([...articles, article("other")], [], request)).toEqual(["c", "a", "b"]);
  });
});

describe("the trend score", () => {
  const trendsOf = (articles: Indexable[]) =>
    Object.fromEntries(indexOf(articles).trends({ time: NOW, revision: 1 }));
  const story = (storyId: string, publishers: number) =>
    Array.from({ length: publishers }, (_, n) => article(`${storyId}${n}`, { storyId }));

  it("is measured against five publishers, or the top story if it has more", () => {
    expect(trendsOf([...story("a", 3), ...story("b", 1)])).toEqual({ a: 0.5 });
    expect(trendsOf([...story("a", 3), ...story("b", 9)])).toEqual({ a: 0.25, b: 1 });
  });

  it("counts other languages, but no repeated publisher, old article or hidden article", () => {
    const trends = trendsOf([
      article("first", { storyId: "s" }),
      article("french", { storyId: "s", language: "fr" }),
      article("again", { storyId: "s", publisher: "first" }),
      article("old", { storyId: "s", publishedAt: NOW - 13 * HOUR }),
      article("hidden", { storyId: "s", hiddenIn: 1 }),
    ]);
    expect(trends).toEqual({ s: 0.25 });
  });
});
