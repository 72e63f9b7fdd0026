import { DAY, HOUR, isoTime, MINUTE } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import {
  answer,
  askProvider,
  detailOf,
  importAll,
  listenForAlerts,
  matchesAroundNow,
  poll,
} from "../../../test/match-day";

const idsOf = (matches: { id: string | number }[]) => matches.map(({ id }) => String(id));

describeOnEachDatabase("matches", (start) => {
  it("serves a match through extra time and a shoot-out, with each score apart", async () => {
    const server = await start();
    const match = server.standIn.match({ competition: 2 });
    await importAll(server);
    const seen = async () => {
      await poll(server);
      return detailOf(server, match);
    };
    expect(await seen()).toMatchObject({ status: "scheduled", homeScore: null, events: [] });

    match.goal("home", { minute: 45, addedMinute: 3 });
    match.statistics({ "Ball Possession": ["55%", "45%"], "Total Shots": [3, null] });
    expect(await seen()).toMatchObject({
      status: "live",
      minute: 45,
      addedMinute: 3,
      homeScore: 1,
      regularScore: null,
      playSeen: true,
      stats: [
        { type: "possession", home: 55, away: 45 },
        { type: "shots", home: 3, away: 0 },
      ],
    });

    match.halfTime().goal("away", { minute: 46 });
    match.playTo(91).goal("home", { minute: 100 });
    match.goal("away", { minute: 118 });
    match.finish(undefined, { home: 3, away: 4 });
    expect(await seen()).toMatchObject({
      status: "finished",
      detail: "shoot_out",
      minute: null,
      homeScore: 2,
      awayScore: 2,
      regularScore: { home: 1, away: 1 },
      shootOut: { home: 3, away: 4 },
    });
  });

  it("lists each match on exactly one day for every viewer", async () => {
    const server = await start({ time: "2026-06-10T12:00:00Z" });
    const kickoffs = ["2026-06-11T22:00:00Z", "2026-06-12T02:00:00Z", "2026-06-12T03:00:00Z"];
    const [midnightInParis, late, midnightInSaoPaulo] = idsOf(
      kickoffs.map((kickoff) => server.standIn.match({ kickoff: Date.parse(kickoff) })),
    );
    const live = server.standIn.match({ kickoff: server.clock.now() }).kickOff();
    await importAll(server);
    const on = async (day: string, zone: string, includeLive?: string) => {
      const from = `${day}T00:00:00${zone}`;
      const query = { from, to: isoTime(Date.parse(from) + DAY), includeLive };
      return idsOf((await server.call("GET /matches", { query })).items);
    };

    expect(await on("2026-06-11", "-03:00")).toEqual([midnightInParis, late]);
    expect(await on("2026-06-12", "-03:00")).toEqual([midnightInSaoPaulo]);
    expect(await on("2026-06-11", "+02:00")).toEqual([]);
    expect(await on("2026-06-12", "+02:00")).toEqual([midnightInParis, late, midnightInSaoPaulo]);
    expect(await on("2026-06-11", "+02:00", "true")).toEqual(idsOf([live]));
  });

  it("gives form, head to head and scorers as they stood before the match", async () => {
    const server = await start();
    const { standIn, clock } = server;
    const [home, away] = [standIn.team({ name: "Arsenal" }), standIn.team({ name: "Chelsea" })];
    const daysAgo = (days: number) => clock.now() - days * DAY;
    const longAgo = { season: standIn.season - 5, kickoff: daysAgo(1800) };
    const lastSeason = { season: standIn.season - 1, kickoff: daysAgo(300) };
    standIn.match({ home: away, away: home, ...longAgo }).finish({ home: 0, away: 2 });
    standIn.match({ home, away, ...lastSeason }).finish({ home: 1, away: 1 });
    const recent = [7, 14, 21, 28].map((days) => {
      const match = standIn.match({ home, kickoff: daysAgo(days) });
      match.goal("home", { player: home.shirt(days === 7 ? 10 : 9) });
      match.goal("home", { detail: "Own Goal" });
      return match.finish();
    });
    const match = standIn.match({ home, away });
    await importAll(server);
    match.goal("home", { player: home.shirt(10) });
    match.finish();
    await poll(server);

    const { facts } = await detailOf(server, match);
    expect(facts.headToHead).toMatchObject({ homeWins: 1, draws: 1, awayWins: 0 });
    expect(idsOf(facts.homeForm).slice(0, 4)).toEqual(idsOf(recent));
    expect([facts.homeForm.length, facts.awayForm.length]).toEqual([5, 2]);
    expect(facts.scorers.map(({ playerId, goals }) => [Number(playerId), goals])).toEqual([
      [home.shirt(9).id, 3],
      [home.shirt(10).id, 1],
    ]);
    expect(facts.scorersPartial).toBe(false);
    const season = await server.call("GET /competitions/:id/matches", { params: { id: "39" } });
    expect(idsOf(season.items)).toEqual(idsOf([...recent.toReversed(), match]));
  });

  it("says when its scorers lack goals, and which of them has no page", async () => {
    const server = await start();
    const { standIn, clock } = server;
    const home = standIn.team({ name: "Arsenal" });
    const reported = standIn.match({ home, kickoff: clock.now() - 14 * DAY });
    reported.goal("home", { player: { id: 999_001, name: "Sold Since" } });
    reported.finish();
    const unreported = standIn.match({ home, kickoff: clock.now() - 7 * DAY });
    unreported.finish({ home: 3, away: 0 }).details.events.length = 0;
    const match = standIn.match({ home });
    await importAll(server);
    expect((await detailOf(server, match)).facts).toMatchObject({
      scorers: [{ name: "Sold Since", goals: 1, listed: false }],
      scorersPartial: true,
    });
  });
});

describe("a match's status", () => {
  it("never takes a match that was not played for a result or for the next match", async () => {
    const server = await startTestServer();
    const { standIn, clock } = server;
    const home = standIn.team({ name: "Everton" });
    const statuses = ["PST", "CANC", "ABD", "AWD", "WO"] as const;
    const matches = statuses.map(() => standIn.match({ home }));
    const saturday = standIn.match({ home, kickoff: clock.now() + 7 * DAY });
    await importAll(server);
    const newAlerts = await listenForAlerts(server);

    clock.advance(2 * HOUR);
    for (const [index, status] of statuses.entries()) {
      matches[index]?.set({ status, goals: { home: status === "AWD" ? 3 : 0, away: 0 } });
    }
    await poll(server);

    const served = await matchesAroundNow(server);
    expect(served.map(({ status, detail }) => [status, detail])).toEqual([
      ["postponed", null],
      ["cancelled", null],
      ["cancelled", "abandoned"],
      ["cancelled", "awarded"],
      ["cancelled", "awarded"],
    ]);
    for (const match of served) {
      expect(match).toMatchObject({ homeScore: null, regularScore: null, playSeen: false });
    }
    expect(await newAlerts()).toEqual([]);
    const calendar = await server.call("GET /teams/:id/matches", {
      params: { id: String(home.id) },
    });
    expect(calendar).toMatchObject({ upcoming: [{ id: String(saturday.id) }], results: [] });
  });

  it("stops the clock of a suspended match, and postpones it after three hours", async () => {
    const server = await startTestServer();
    const match = server.standIn.match({ kickoff: server.clock.now() });
    match.goal("away", { minute: 63 });
    await poll(server);
    match.set({ status: "SUSP", minute: null });
    const after = async (wait: number) => {
      server.clock.advance(wait);
      await poll(server);
      return detailOf(server, match);
    };

    await after(MINUTE);
    expect(await after(3 * HOUR - 1)).toMatchObject({
      status: "live",
      detail: "suspended",
      minute: 63,
      awayScore: 1,
    });
    expect(await after(1)).toMatchObject({ status: "postponed", awayScore: null, playSeen: true });
    match.playTo(64);
    expect(await after(DAY)).toMatchObject({ status: "live", detail: null, awayScore: 1 });
  });
});

describe("bad provider data", () => {
  it.for<[string, object]>([
    ["a negative score", { goals: { home: -1, away: 0 } }],
    ["a score in words", { goals: { home: "two", away: 0 } }],
    ["a fractional score", { goals: { home: 1.5, away: 0 } }],
    ["no teams", { teams: null }],
    ["no fixture", { fixture: "?" }],
  ])("keeps a match with %s as it was, and updates the other nine", async ([, damage]) => {
    const server = await startTestServer();
    const matches = Array.from({ length: 10 }, () => server.standIn.match().kickOff());
    await poll(server);
    for (const match of matches) match.goal("home");
    const live = await askProvider(server, "/fixtures?live=all");
    answer(server, "/fixtures", live.with(3, { ...live[3], ...damage }));
    await poll(server);

    const scores = (await matchesAroundNow(server)).map(({ homeScore }) => homeScore);
    expect(scores).toEqual([1, 1, 1, 0, 1, 1, 1, 1, 1, 1]);
    expect(server.logLines.join()).toContain("skipped unreadable provider data");
  });

  it("erases nothing when a reply comes without its details", async () => {
    const server = await startTestServer();
    const match = server.standIn.match().announceLineups();
    match.statistics({ "Total Shots": [4, 2] }).goal("home");
    await poll(server);
    const before = await detailOf(server, match);
    for (const part of [before.events, before.lineups, before.stats]) expect(part).not.toEqual([]);

    match.tamper = (reply) =>
      void Object.assign(reply, { events: [], lineups: [], statistics: "none", players: null });
    await poll(server);
    server.standIn.fail("empty");
    await importAll(server);
    expect(await detailOf(server, match)).toEqual(before);
  });
});
