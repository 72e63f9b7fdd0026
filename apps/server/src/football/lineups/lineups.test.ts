import type { Lineup } from "@football/domain/api/lineups";
import { playersOnPitch } from "@football/domain/lineup-on-pitch";
import { DAY, MINUTE } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { detailOf, importAll, listenForAlerts, poll as pollMatches } from "../../../test/match-day";
import type { TestServer } from "../../../test/test-server";

function stage(server: TestServer, kickoffIn = 30 * MINUTE) {
  const home = server.standIn.team({ name: "Arsenal", colors: ["ef0107", "ffffff"] });
  const away = server.standIn.team({ name: "Chelsea" });
  const match = server.standIn.match({ home, away, kickoff: server.clock.now() + kickoffIn });
  let imported = false;
  async function poll() {
    await (imported ? pollMatches(server) : importAll(server));
    imported = true;
    return detailOf(server, match);
  }
  return { home, away, match, poll };
}

const wearing = (lineup: Lineup | undefined, shirt: number) =>
  [...(lineup?.starters ?? []), ...(lineup?.subs ?? [])].find(({ number }) => number === shirt);
const numbersOf = (players: { number: number | null }[] = []) => players.map((p) => p.number);

describeOnEachDatabase("announced lineups", (start) => {
  it("serves each team as it comes, with its changes, and alerts once", async () => {
    const server = await start();
    const { home, away, match, poll } = stage(server);
    server.standIn
      .match({ home, away, kickoff: server.clock.now() - 7 * DAY })
      .announceLineups()
      .finish();
    expect((await poll()).lineups).toEqual([]);
    const newAlerts = await listenForAlerts(server);

    match.announceLineup("away");
    expect(await poll()).toMatchObject({
      lineupsOut: false,
      lineups: [{ teamId: String(away.id), confirmed: true, layout: "pitch", droppedOut: [] }],
    });

    match.announceLineup("home", { starters: [...home.players.slice(0, 10), home.shirt(17)] });
    const { lineups, lineupsOut } = await poll();
    expect(lineupsOut).toBe(true);
    expect(lineups[0]).toMatchObject({
      formation: "4-3-3",
      coach: { name: "C. Trainer" },
      kit: { outfield: { colour: "#ef0107" } },
      droppedOut: [{ playerId: String(home.shirt(11).id) }],
    });
    expect(numbersOf(lineups[0]?.starters.filter(({ isNew }) => isNew))).toEqual([17]);
    expect(wearing(lineups[0], 2)).toMatchObject({ slot: { row: 2, column: 1 }, minutes: null });

    await poll();
    expect((await newAlerts()).map(({ type }) => type)).toEqual(["lineups"]);
  });
});

describe("a lineup's bad data", () => {
  it("lists five starters as incomplete, and keeps asking", async () => {
    const { home, match, poll } = stage(await startTestServer());
    match.announceLineup("home", { formation: "3-4-3", starters: home.players.slice(1, 6) });
    const [partial] = (await poll()).lineups;
    expect(partial?.layout).toBe("incomplete");
    expect(partial?.starters.map(({ slot }) => slot)).toEqual([null, null, null, null, null]);

    match.announceLineup("home");
    expect((await poll()).lineups[0]?.layout).toBe("pitch");
  });

  it("keeps a good layout through poorer replies, but not through a change of player", async () => {
    const { home, match, poll } = stage(await startTestServer());
    match.announceLineups();
    const good = (await poll()).lineups;

    for (const poorer of [
      { formation: null },
      { grid: Array<string>(11).fill("2:1") },
      { starters: home.players.slice(0, 5) },
      { substitutes: [] },
    ]) {
      match.announceLineup("home", poorer);
      expect((await poll()).lineups).toEqual(good);
    }
    match.details.lineups = {};
    expect((await poll()).lineups).toEqual(good);

    const starters = [...home.players.slice(0, 10), home.shirt(18)];
    match.announceLineup("home", { formation: null, starters });
    const [changed] = (await poll()).lineups;
    expect(changed?.layout).toBe("list");
    expect(numbersOf(changed?.starters)).toContain(18);
    expect(numbersOf(changed?.subs)).toContain(11);
  });

  it("matches teams by id and keeps players without one, by name", async () => {
    const { home, away, match, poll } = stage(await startTestServer(), -20 * MINUTE);
    const youngster = { id: null, name: "Mikey Moore" };
    match.announceLineups().announceLineup("home", { substitutes: [youngster] });
    match.substitute("home", { off: home.shirt(9), on: { id: 7, name: "M. Moore" }, minute: 20 });
    match.tamper = (reply) => void reply.lineups.reverse();
    const { lineups } = await poll();
    expect(lineups.map(({ teamId }) => teamId)).toEqual([String(home.id), String(away.id)]);
    expect(lineups[0]?.subs).toMatchObject([
      { playerId: null, name: "Mikey Moore", onMinute: 20, hasPage: false },
    ]);
  });
});

describe("a lineup during play", () => {
  it.each(["as usual", "reversed"])("follows substitutions that arrive %s", async (order) => {
    const { home, match, poll } = stage(await startTestServer(), -100 * MINUTE);
    match.announceLineups();
    for (const [off, on, minute] of [
      [9, 14, 60],
      [14, 17, 80],
    ] as const) {
      const [first, second] = order === "reversed" ? [on, off] : [off, on];
      match.substitute("home", { off: home.shirt(first), on: home.shirt(second), minute });
    }
    match.finish();
    const lineup = (await poll()).lineups[0]!;
    expect(numbersOf(lineup.starters)).toContain(9);
    expect(numbersOf(lineup.subs)).toContain(14);
    expect(wearing(lineup, 9)).toMatchObject({ onMinute: null, offMinute: 60, minutes: 60 });
    expect(wearing(lineup, 14)).toMatchObject({
      onMinute: 60,
      offMinute: 80,
      minutes: 20,
      cameOnFor: { playerId: String(home.shirt(9).id) },
    });
    expect(wearing(lineup, 18)).toMatchObject({ onMinute: null, minutes: null });
    const atTheEnd = playersOnPitch(lineup);
    expect(atTheEnd).toHaveLength(11);
    expect(atTheEnd.find(({ number }) => number === 17)?.slot).toEqual(wearing(lineup, 9)?.slot);
  });

  it("marks goals, assists and an own goal against the defender, and no shoot-out kick", async () => {
    const { home, away, match, poll } = stage(await startTestServer(), -100 * MINUTE);
    match.announceLineups();
    match.goal("away", { minute: 10, player: home.shirt(3), detail: "Own Goal" });
    match.goal("home", { minute: 30, player: home.shirt(9), assist: home.shirt(7) });
    match.event("home", "Goal", { minute: 40, player: home.shirt(9), detail: "Missed Penalty" });
    match.finish(undefined, { home: 4, away: 3 });
    const kick = { minute: 120, addedMinute: 1, detail: "Penalty", comments: "Penalty Shootout" };
    match.event("home", "Goal", { ...kick, player: home.shirt(9) });
    match.playerFigures("home", home.shirt(9), { rating: 8.1, captain: true, passes: 31 });
    match.playerFigures("away", away.shirt(1), { rating: 7.9 });
    const [ours, theirs] = (await poll()).lineups;
    expect(wearing(ours, 3)).toMatchObject({ goals: 0, ownGoals: 1 });
    expect(wearing(ours, 7)).toMatchObject({ assists: 1 });
    expect(wearing(ours, 9)).toMatchObject({
      goals: 1,
      minutes: 90,
      rating: 8.1,
      bestPlayer: true,
      captain: true,
      figures: { passes: 31 },
    });
    expect(wearing(theirs, 1)).toMatchObject({ rating: 7.9, bestPlayer: false });
  });

  it("keeps a change's added time, and tells cards without a minute last", async () => {
    const { home, match, poll } = stage(await startTestServer(), -100 * MINUTE);
    match.announceLineups();
    match.card("home", "Yellow", { minute: -5, player: home.shirt(4) });
    match.card("home", "Red", { minute: -5, player: home.shirt(4) });
    match.card("home", "Yellow", { minute: 33, player: home.shirt(4) });
    match.substitute("home", {
      off: home.shirt(4),
      on: home.shirt(13),
      minute: 90,
    }).addedMinute = 3;
    match.finish();
    const { lineups, events } = await poll();
    expect(wearing(lineups[0], 4)).toMatchObject({
      yellowCards: 2,
      sentOffMinute: null,
      moments: [
        { kind: "yellow", minute: 33 },
        { kind: "off", minute: 90, addedMinute: 3 },
        { kind: "second_yellow", minute: null },
      ],
    });
    const told = events.filter(({ type }) => type !== "commentary");
    expect(told.map(({ type }) => type)).toEqual(["yellow", "sub", "red"]);
    expect(told.at(-1)?.text).toContain("The minute was not reported.");
  });

  it("takes only a player who is on the pitch off it for a red card", async () => {
    const { home, match, poll } = stage(await startTestServer(), -100 * MINUTE);
    match.announceLineups();
    match.card("home", "Yellow", { minute: 20, player: home.shirt(4) });
    match.card("home", "Red", { minute: 50, player: home.shirt(4) });
    match.card("home", "Yellow", { minute: 50, player: home.shirt(4) });
    match.card("home", "Red", { minute: 55, player: home.shirt(12) });
    match.card("home", "Red", { minute: 56, player: { id: null, name: "C. Trainer" } });
    const lineup = (await poll()).lineups[0]!;
    expect(wearing(lineup, 4)).toMatchObject({ yellowCards: 2, sentOffMinute: 50, minutes: 50 });
    expect(wearing(lineup, 12)).toMatchObject({
      redCard: true,
      sentOffMinute: null,
      minutes: null,
    });
    expect(wearing(lineup, 5)).toMatchObject({ minutes: 56 });
    expect(lineup.subs).toHaveLength(7);
    expect(playersOnPitch(lineup)).toHaveLength(10);
  });
});
