import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { afterAll, beforeAll, expect, test } from "vitest";
import { ask, call } from "../test/provider-client";
import { type ReplayStandIn, startReplayStandIn } from "./replay";
import { startScriptedStandIn } from "./scripted";
import { DAY, HOUR, MINUTE, WEEK } from "./time";
import type { WireFullFixture } from "./wire/provider-format";

const RECORDED = new Date(2021, 9, 23, 15).getTime();
const NOW = new Date(2026, 9, 10, 20).getTime();
const UNLABELLED_FEED = `<rss><channel><link>http://www.jornal.example/</link>
  <item><title>Leeds é campeão</title><pubDate>Seg, 24 Set 2018 19:00:00 -0300</pubDate></item>
  <item><title>Ontem</title><pubDate><![CDATA[Sun, 23 Sep 2018 23:00:00 BST]]></pubDate></item>
</channel></rss>`;

let folder: string;
let replay: ReplayStandIn;

const start = (providerFolder: string, day?: string) =>
  startReplayStandIn({
    providerDirectory: join(folder, providerFolder),
    feedsDirectory: folder,
    day,
    now: () => NOW,
  });

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), "replay-"));
  await mkdir(join(folder, "provider/not-raw"), { recursive: true });
  await mkdir(join(folder, "empty"));

  const source = await startScriptedStandIn({ now: () => RECORDED });
  const home = source.team({ name: "Leeds" });
  source
    .match({ id: 1, kickoff: RECORDED - 2 * WEEK })
    .announceLineups()
    .finish();
  const featured = source.match({ id: 2, kickoff: RECORDED, home }).announceLineups();
  featured.goal("home", { minute: 12 });
  featured.finish();
  source.match({ id: 3, kickoff: RECORDED + 2 * WEEK }).finish({ home: 4, away: 4 });
  const record = async (path: string) => (await call(source, path)).text();
  const season = await record("/fixtures?league=39&season=2021");
  await writeFile(join(folder, "provider/season.json.gz"), gzipSync(season));
  await writeFile(join(folder, "provider/full.json"), await record("/fixtures?ids=1-2"));
  await writeFile(join(folder, "provider/not-raw/merged.json"), "not even JSON");
  await writeFile(join(folder, "pt-jornal.xml"), UNLABELLED_FEED, "latin1");
  await source.close();
  replay = await start("provider");
});

afterAll(async () => {
  await replay.close();
  await rm(folder, { recursive: true });
});

const match = async (id: number) =>
  (await ask<WireFullFixture>(replay, `/fixtures?ids=${id}`)).response[0]!;

test("the full recording of a club that the feeds mention is played today", async () => {
  const { fixture, events, goals } = await match(2);
  expect(Math.abs(fixture.timestamp * 1000 - (NOW - 5 * HOUR))).toBeLessThanOrEqual(HOUR);
  expect(goals).toEqual({ home: 1, away: 0 });
  expect(events).toHaveLength(1);
  expect(replay.fullMatches).toEqual([expect.stringMatching(/^Leeds v /)]);
});

test("another recorded day can be asked for, but not one without a match", async () => {
  const later = await start("provider", "2021-11-06");
  const [third] = (await ask<WireFullFixture>(later, "/fixtures?ids=3")).response;
  await later.close();
  expect(third?.goals).toEqual({ home: 4, away: 4 });
  expect(new Date(third!.fixture.date).toDateString()).toBe(new Date(NOW).toDateString());
  for (const day of ["2021-11-07", "06/11/2021"]) {
    await expect(start("provider", day)).rejects.toThrow(`no match was recorded on "${day}"`);
  }
});

test("earlier results stand and later ones are withheld", async () => {
  expect((await match(1)).fixture.status.short).toBe("FT");
  expect(await match(3)).toMatchObject({
    fixture: { status: { short: "NS" } },
    goals: { home: null },
  });
});

test("a feed keeps its bytes and spacing in time, and is given the charset it lacks", async () => {
  const [source] = replay.sources;
  expect(source).toMatchObject({ name: "jornal.example", language: "pt" });
  const reply = await fetch(source!.url);
  expect(reply.headers.get("content-type")).toContain("charset=ISO-8859-1");
  const text = Buffer.from(await reply.arrayBuffer()).toString("latin1");
  expect(text).toContain("é campeão");
  expect(text).toContain(new Date(NOW - 10 * MINUTE).toUTCString());
  expect(text).toContain(new Date(NOW - 10 * MINUTE - DAY).toUTCString());
});

test("a folder without matches is refused by name", async () => {
  await expect(start("empty")).rejects.toThrow(/empty holds no recorded match/);
});
