import { DAY, HOUR, MINUTE, SECOND } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { detailOf, importAll, listenForAlerts, poll } from "../../../test/match-day";
import type { TestServer } from "../../../test/test-server";

/** A match in its first minute, and a way to poll and hear what that raised. */
async function watchMatch(server: TestServer) {
  const match = server.standIn.match({ kickoff: server.clock.now() }).announceLineups().kickOff();
  await poll(server);
  const newAlerts = await listenForAlerts(server);
  async function next(after = 5 * SECOND) {
    server.clock.advance(after);
    await poll(server);
    return newAlerts();
  }
  const heard = async (after?: number) =>
    (await next(after)).map(
      ({ type, homeScore, awayScore }) => `${type} ${homeScore}-${awayScore}`,
    );
  return { match, next, heard, server };
}

describeOnEachDatabase("the alert log", (start) => {
  it("follows a match from its lineups to the final whistle, across a restart", async () => {
    const server = await start();
    const match = server.standIn.match();
    await importAll(server);
    const newAlerts = await listenForAlerts(server);

    for (const step of [
      () => match.announceLineup("home"),
      () => match.announceLineup("away"),
      () => match.kickOff(),
      () => match.goal("home", { minute: 34 }),
      () => server.restart(),
      () => match.card("away", "Red", { minute: 60 }),
      () => match.finish(),
      () => match.playTo(90),
      () => match.finish(),
    ]) {
      await step();
      await poll(server);
    }

    const alerts = await newAlerts();
    expect(alerts).toMatchObject([
      { type: "lineups" },
      { type: "kickoff", homeScore: 0, awayScore: 0 },
      { type: "goal", homeScore: 1, awayScore: 0, minute: 34, teamId: String(match.state.home.id) },
      { type: "red_card", minute: 60, teamId: String(match.state.away.id) },
      { type: "full_time", homeScore: 1, awayScore: 0 },
    ]);
    expect(new Set(alerts.map(({ eventId }) => eventId)).size).toBe(5);
    expect(await newAlerts()).toEqual([]);
  });

  it("serves nothing older than five minutes, and keeps its cursor through pruning", async () => {
    const { match, server } = await watchMatch(await start());
    match.goal("home");
    match.goal("home");
    await poll(server);
    const fromTheStart = () => server.call("GET /alerts", { query: { after: "0" } });
    expect((await fromTheStart()).items).toHaveLength(2);

    server.clock.advance(5 * MINUTE + SECOND);
    expect(await fromTheStart()).toEqual({ items: [], cursor: "2" });

    server.clock.advance(8 * DAY);
    await server.runJobs("prune-alerts");
    expect(await server.db.selectFrom("alerts").select("cursor").execute()).toEqual([
      { cursor: 2 },
    ]);
    match.goal("away");
    await poll(server);
    expect(await fromTheStart()).toMatchObject({ items: [{ awayScore: 1 }], cursor: "3" });
  });

  it("keeps a device's latest registration until it goes quiet or its account goes", async () => {
    const server = await start();
    const fan = await server.signIn();
    const prefs = { goal: true, redCard: false, kickoff: true, fullTime: true };
    const register = (call: typeof server.call, deviceId: string, language: "en" | "fr") =>
      call("PUT /devices/:deviceId", {
        params: { deviceId },
        body: { pushToken: "local", language, prefs },
      });
    const devices = () => server.db.selectFrom("devices").selectAll().orderBy("deviceId").execute();

    await register(server.call, "guest", "en");
    await register(server.call, "phone", "en");
    await register(fan.call, "phone", "fr");
    expect(await devices()).toMatchObject([
      { deviceId: "guest", userId: null, goal: 1, redCard: 0, lineups: 1 },
      { deviceId: "phone", userId: fan.id, language: "fr" },
    ]);

    await fan.call("DELETE /account");
    expect(await devices()).toMatchObject([{ deviceId: "guest" }]);
    server.clock.advance(91 * DAY);
    await server.runJobs("prune-devices");
    expect(await devices()).toEqual([]);
  });
});

describe("goal alerts", () => {
  it("waits for the score when the event comes first", async () => {
    const { match, next, server } = await watchMatch(await startTestServer());
    const player = match.state.home.shirt(9);
    match.event("home", "Goal", { detail: "Normal Goal", minute: 34, player });
    expect(await next()).toEqual([]);
    expect((await detailOf(server, match)).events.map(({ type }) => type)).not.toContain("goal");

    match.set({ goals: { home: 1, away: 0 } }).playTo(35);
    expect(await next()).toMatchObject([{ type: "goal", homeScore: 1, awayScore: 0, minute: 34 }]);
    expect(await next()).toEqual([]);
  });

  it("alerts once when the score comes first, and names the next scorer rightly", async () => {
    const { match, next } = await watchMatch(await startTestServer());
    const { home } = match.state;
    match.playTo(20).set({ goals: { home: 1, away: 0 } });
    expect(await next()).toMatchObject([{ homeScore: 1, minute: 20, playerName: null }]);

    match.event("home", "Goal", { detail: "Normal Goal", minute: 19, player: home.shirt(9) });
    expect(await next()).toEqual([]);
    match.goal("home", { minute: 30, player: home.shirt(11) });
    expect(await next()).toMatchObject([
      { homeScore: 2, minute: 30, playerName: expect.stringContaining(home.shirt(11).lastname) },
    ]);
  });

  it("gives each of several goals in one poll the score as of that goal", async () => {
    const { match, heard } = await watchMatch(await startTestServer());
    match.goal("home", { minute: 46 });
    match.goal("away", { minute: 45, addedMinute: 3 });
    match.goal("away", { minute: 50 });
    expect(await heard()).toEqual(["goal 0-1", "goal 1-1", "goal 1-2"]);
  });

  it.for(["home", "away"] as const)(
    "counts an own goal for the %s side that gains",
    async (side) => {
      const { match, next, server } = await watchMatch(await startTestServer());
      const defender = match.state[side === "home" ? "away" : "home"].shirt(4);
      match.goal(side, { detail: "Own Goal", player: defender, minute: 10 });

      const score = { homeScore: Number(side === "home"), awayScore: Number(side === "away") };
      expect(await next()).toMatchObject([{ type: "goal", detail: "own_goal", ...score }]);
      const detail = await detailOf(server, match);
      expect(detail).toMatchObject(score);
      expect(
        detail.lineups.flatMap(({ starters }) => starters).filter(({ ownGoals }) => ownGoals > 0),
      ).toMatchObject([{ playerId: String(defender.id), goals: 0 }]);
    },
  );

  it("corrects a goal that stays gone, and alerts again if it is reinstated", async () => {
    const { match, next, heard, server } = await watchMatch(await startTestServer());
    const goal = match.goal("home", { minute: 10 });
    const [announced] = await next();
    match.disallow(goal);
    expect(await heard()).toEqual([]);
    await server.restart();
    expect(await next(20 * SECOND)).toMatchObject([
      { type: "correction", homeScore: 0, awayScore: 0, correctedEventId: announced?.eventId },
    ]);
    expect(await heard(MINUTE)).toEqual([]);

    match.goal("home", { minute: 10 });
    const [again] = await next();
    expect(again).toMatchObject({ type: "goal", homeScore: 1 });
    expect(again?.eventId).not.toBe(announced?.eventId);
  });

  it("takes back the goal that went, though it was not the last", async () => {
    const { match, next } = await watchMatch(await startTestServer());
    const first = match.goal("home", { minute: 10 });
    match.goal("home", { minute: 30, player: match.state.home.shirt(9) });
    const [announced] = await next();
    match.disallow(first);
    await next();
    expect(await next(20 * SECOND)).toMatchObject([
      { homeScore: 1, minute: 10, correctedEventId: announced?.eventId },
    ]);
  });

  it("says nothing of a score that dips for less than twenty seconds", async () => {
    const { match, heard } = await watchMatch(await startTestServer());
    const goal = match.goal("away");
    await heard();
    match.disallow(goal);
    expect([...(await heard()), ...(await heard(15 * SECOND))]).toEqual([]);
    match.goal("away");
    expect([...(await heard()), ...(await heard(MINUTE))]).toEqual([]);
  });

  it("tells of a goal that takes a disallowed one's place before the correction is due", async () => {
    const { match, heard } = await watchMatch(await startTestServer());
    const scoreBy = (shirt: number, minute: number) =>
      match.goal("home", { minute, player: match.state.home.shirt(shirt) });
    const swapped = ["correction 0-0", "goal 1-0"];
    let goal = scoreBy(9, 10);
    await heard();

    // By another player, and then by the same one.
    for (const minute of [11, 12]) {
      match.disallow(goal);
      expect(await heard()).toEqual([]);
      goal = scoreBy(11, minute);
      expect(await heard()).toEqual(swapped);
    }
    match.disallow(goal);
    goal = scoreBy(7, 16);
    expect(await heard()).toEqual(swapped);

    Object.assign(goal, { minute: 15, player: match.state.home.shirt(8) });
    expect([...(await heard()), ...(await heard(MINUTE))]).toEqual([]);
  });

  it("says nothing when home and away are swapped during play", async () => {
    const { match, heard } = await watchMatch(await startTestServer());
    match.goal("home", { minute: 10 });
    await heard();
    match.swapSides();
    expect([...(await heard()), ...(await heard(MINUTE))]).toEqual([]);
  });

  it("raises nothing for a missed penalty or the kicks of a shoot-out", async () => {
    const { match, heard, next } = await watchMatch(await startTestServer());
    match.event("home", "Goal", { detail: "Missed Penalty", minute: 20 });
    match.playTo(120).set({ status: "P", penalty: { home: 1, away: 0 } });
    match.event("home", "Goal", { detail: "Penalty", comments: "Penalty Shootout" });
    expect(await heard()).toEqual([]);
    match.finish({ home: 0, away: 0 }, { home: 4, away: 2 });
    expect(await next()).toMatchObject([
      { type: "full_time", homeScore: 0, detail: "shoot_out", shootOut: { home: 4, away: 2 } },
    ]);
  });
});

describe("other alerts", () => {
  it("makes one red card of a second yellow, however the provider edits it", async () => {
    const { match, heard } = await watchMatch(await startTestServer());
    match.card("away", "Yellow", { minute: 20 });
    const red = match.card("away", "Red", { minute: 70 });
    match.card("away", "Yellow", { minute: 70 });
    expect(await heard()).toEqual(["red_card 0-0"]);

    red.minute = 71;
    match.details.events.push({ ...red });
    expect(await heard()).toEqual([]);
    const listed = match.details.events.splice(1);
    await heard();
    match.details.events.push(...listed);
    expect(await heard()).toEqual([]);
  });

  it.for(["leaves the list", "stays beside the ruling"])(
    "corrects an overturned red card that %s, and alerts again if it is upheld",
    async (how) => {
      const { match, next, heard } = await watchMatch(await startTestServer());
      const red = match.card("away", "Red", { minute: 70 });
      const [announced] = await next();
      match.event("away", "Var", { detail: "Red card cancelled", minute: 72, player: red.player });
      if (how === "leaves the list") match.details.events.shift();
      expect(await heard()).toEqual([]);
      expect(await next(20 * SECOND)).toMatchObject([
        { type: "correction", detail: "red_card", correctedEventId: announced?.eventId },
      ]);
      expect(await heard(MINUTE)).toEqual([]);

      match.details.events = [red];
      const [again] = await next();
      expect(again).toMatchObject({ type: "red_card" });
      expect(again?.eventId).not.toBe(announced?.eventId);
    },
  );

  it("raises nothing that a first import finds", async () => {
    const server = await startTestServer();
    const { standIn, clock } = server;
    const live = standIn.match({ kickoff: clock.now() - HOUR }).announceLineups();
    live.goal("home", { minute: 10 });
    live.card("away", "Red", { minute: 20 });
    const over = standIn.match({ kickoff: clock.now() - 2 * HOUR });
    over.card("home", "Red", { minute: 5 });
    over.finish({ home: 2, away: 0 });
    standIn.match({ kickoff: clock.now() + 20 * MINUTE }).announceLineups();

    // The season's list, which has no events, may get there before the live poll.
    await server.runJobs("provider-refresh");
    await importAll(server);
    expect(await server.call("GET /alerts", { query: { after: "0" } })).toMatchObject({
      items: [],
    });
  });

  it("stays quiet about a match that ended long ago while the server was down", async () => {
    const { match, heard } = await watchMatch(await startTestServer());
    match.goal("home", { minute: 80 });
    match.finish();
    expect(await heard(DAY)).toEqual([]);
  });

  it("neither repeats a resumed match's goals nor corrects a replayed one's", async () => {
    const { match, heard, server } = await watchMatch(await startTestServer());
    const goal = match.goal("home", { minute: 10 });
    await heard();
    const comeBackTomorrow = async () => {
      match.reschedule(server.clock.now() + DAY);
      await heard();
      match.kickOff();
    };

    await comeBackTomorrow();
    expect(await heard(DAY)).toEqual([]);
    await comeBackTomorrow();
    match.disallow(goal);
    expect([...(await heard(DAY)), ...(await heard(MINUTE))]).toEqual([]);
    match.goal("home");
    expect(await heard()).toEqual(["goal 1-0"]);
  });
});
