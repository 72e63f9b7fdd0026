import { afterEach, beforeEach, expect, test } from "vitest";
import { ask, call } from "../test/provider-client";
import { type ScriptedStandIn, startScriptedStandIn } from "./scripted";
import type { WireFullFixture } from "./wire/provider-format";

const NOW = Date.parse("2026-03-07T15:00:00Z");
let standIn: ScriptedStandIn;

beforeEach(async () => {
  standIn = await startScriptedStandIn({ now: () => NOW });
});
afterEach(() => standIn.close());

test("a match is listed as live only between kickoff and full time", async () => {
  const match = standIn.match().announceLineups();
  expect((await ask(standIn, "/fixtures?live=all")).response).toEqual([]);

  match.goal("away", { minute: 50 });
  expect((await ask(standIn, "/fixtures?live=39-140")).response).toMatchObject([
    {
      fixture: { status: { short: "2H", elapsed: 50 } },
      goals: { home: 0, away: 1 },
      events: [{ type: "Goal", detail: "Normal Goal", time: { elapsed: 50 } }],
    },
  ]);

  match.finish();
  expect((await ask(standIn, "/fixtures?live=all")).response).toEqual([]);
  const [full] = (await ask<WireFullFixture>(standIn, `/fixtures?ids=${match.id}`)).response;
  expect(full?.score.fulltime).toEqual({ home: 0, away: 1 });
  expect(full?.lineups[0]?.startXI.at(-1)?.player.grid).toBe("4:3");
});

test.each([
  ["ids", `/fixtures?ids=${Array.from({ length: 21 }, (_, index) => index + 1).join("-")}`],
  ["season", "/fixtures?league=39"],
  ["required", "/teams"],
  ["endpoint", "/fixtures/league?id=1"],
  ["page", "/fixtures?league=39&season=2026&page=2"],
])("refuses a bad request with the error %s", async (key, path) => {
  expect(Object.keys((await ask(standIn, path)).errors)).toEqual([key]);
});

test("refuses a request without the key", async () => {
  const reply = await fetch(`${standIn.providerUrl}/leagues`);
  expect(await reply.json()).toHaveProperty("errors.token");
});

test("players come twenty to a page", async () => {
  const team = standIn.team({ name: "Leeds" });
  for (const lastname of ["Ash", "Birch", "Cedar"]) team.addPlayer({ firstname: "Tom", lastname });
  const page = await ask(standIn, `/players?team=${team.id}&season=2026&page=2`);
  expect(page.paging).toEqual({ current: 2, total: 2 });
  expect(page.response).toHaveLength(1);
});

test("a fault keeps to its path and count, and every request is recorded", async () => {
  standIn.fail(500, { path: "/leagues", times: 1 });
  for (const path of ["/teams", "/leagues", "/leagues"]) await call(standIn, path);
  expect(standIn.requests.map(({ status }) => status)).toEqual([200, 500, 200]);
});

test("a hanging request ends when the caller gives up", async () => {
  standIn.fail("hang");
  await expect(call(standIn, "/leagues", AbortSignal.timeout(50))).rejects.toThrow();
});

test("a feed answers 304 until an article is published", async () => {
  const publisher = standIn.publisher({ name: "The Post", language: "en" });
  const url = standIn.sources[0]!.url;
  const headers = { "if-none-match": (await fetch(url)).headers.get("etag")! };
  expect((await fetch(url, { headers })).status).toBe(304);

  publisher.publish({ title: "Brighton & Hove win" });
  expect(await (await fetch(url, { headers })).text()).toContain("Brighton &#38; Hove win");
});
