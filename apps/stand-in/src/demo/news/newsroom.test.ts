import { expect, test } from "vitest";
import { DAY, HOUR } from "../../time";
import { pictureName } from "../art/pictures";
import { assetAt } from "../assets";
import { createUniverse } from "../universe";
import { Newsroom } from "./newsroom";
import { PUBLISHERS } from "./publishers";

const CREATED = Date.parse("2026-07-14T09:07:00Z");
const universe = createUniverse(1, CREATED);
const newsroom = new Newsroom(universe);
const articlesAt = (time: number) =>
  PUBLISHERS.flatMap((publisher) => newsroom.articlesOf(publisher, time));

test.each(["en", "es", "pt", "fr"])(
  "there is fresh and varied news in %s, and more arrives",
  (language) => {
    const inLanguage = (time: number) =>
      articlesAt(time).filter(({ publisher }) => publisher.phrasebook.language === language);
    const recent = inLanguage(CREATED).filter(({ publishedAt }) => publishedAt > CREATED - 3 * DAY);
    expect(recent.length).toBeGreaterThan(60);
    expect(new Set(recent.map(({ title }) => title)).size).toBeGreaterThan(0.95 * recent.length);
    expect(inLanguage(CREATED + 3 * HOUR).some(({ publishedAt }) => publishedAt > CREATED)).toBe(
      true,
    );
  },
);

test.each([0, 9, 100, 400])("on day %i no article is early, unfinished or listed twice", (day) => {
  const time = CREATED + day * DAY;
  const articles = articlesAt(time);
  expect(articles.filter(({ publishedAt }) => publishedAt > time)).toEqual([]);
  expect(articles.map(({ title, summary }) => title + summary).join()).not.toMatch(
    /[{}]|undefined|NaN/,
  );
  expect(new Set(articles.map(({ id }) => id)).size).toBe(articles.length);
});

test.each([0, 5, 11, 100])("on day %i some rumor stands at each stage", (day) => {
  const time = CREATED + day * DAY;
  const stages = universe.market
    .sagasUntil(time, 21)
    .flatMap(({ steps }) => steps.findLast(({ at }) => at <= time)?.stage ?? []);
  expect(new Set(stages)).toEqual(
    new Set(["interest", "talks", "bid", "agreed", "official", "denied"]),
  );
});

test("an article's page and picture still open a month after it left its feed", async () => {
  const studio = { universe, newsroom, time: CREATED + 80 * DAY };
  for (const { id, picture, publisher } of articlesAt(CREATED).filter(
    (_, index) => index % 10 === 0,
  )) {
    expect(await assetAt(`/demo/articles/${id}`, studio)?.text()).toContain(
      publisher.phrasebook.notice,
    );
    expect(await assetAt(`/demo/pictures/${pictureName(picture)}.svg`, studio)?.text()).toMatch(
      /^<svg/,
    );
  }
});

test.each([
  "teams/0.svg",
  "players/x.svg",
  "pictures/shirt-1-42-7.svg",
  "articles/999999999-en1-x",
  "articles/x",
  "other/1",
])("there is nothing at /demo/%s", (path) => {
  expect(assetAt(`/demo/${path}`, { universe, newsroom, time: CREATED })).toBeUndefined();
});
