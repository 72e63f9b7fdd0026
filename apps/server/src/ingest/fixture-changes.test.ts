import { DAY, HOUR, isoTime, MINUTE } from "@football/domain/time";
import type { ScriptedMatch } from "@football/stand-in/scripted";
import { describe, expect, it } from "vitest";
import { pick, pickOf, placeOf } from "../../test/game-world";
import { describeOnEachDatabase, startTestServer } from "../../test/harness";
import { answer, askProvider, detailOf, poll, readSeasonList } from "../../test/match-day";
import type { TestServer } from "../../test/test-server";

/** A match an hour ahead with a pick of 2–0 for the home team, and two others in its season. */
async function pickedMatch(server: TestServer) {
  const { standIn, clock } = server;
  const match = standIn.match();
  const others = [standIn.match(), standIn.match()];
  await readSeasonList(server);
  const id = String(match.id);
  const fan = await server.signIn();
  await pick(fan, id, "2-0");
  async function sync(lists = 1) {
    for (let count = 0; count < lists; count++) await readSeasonList(server);
    await poll(server);
    await server.runJobs("settle-picks");
  }
  async function listed() {
    const query = { from: isoTime(clock.now() - DAY), to: isoTime(clock.now() + 8 * DAY) };
    const { items } = await server.call("GET /matches", { query });
    return items.filter((item) => !others.some((other) => String(other.id) === item.id));
  }
  return { server, standIn, clock, match, others, id, fan, sync, listed };
}

const started = async () => pickedMatch(await startTestServer());
const teamsOf = ({ state }: ScriptedMatch) => ({
  homeTeamId: String(state.home.id),
  awayTeamId: String(state.away.id),
});

describeOnEachDatabase("a pick", (start) => {
  it("turns with its teams, before the match and after it", async () => {
    const { server, match, id, fan, sync } = await pickedMatch(await start());
    const [rival, latecomer] = [await server.signIn(), await server.signIn()];
    await pick(rival, id, "0-2");
    const teams = teamsOf(match);
    match.swapSides();
    await sync();
    const turned = { ...teamsOf(match), homeGoals: 0, awayGoals: 2 };
    expect(await pickOf(fan, id)).toMatchObject({ ...turned, teamsChanged: "swapped" });
    // From a screen that still shows the old order.
    const body = { homeGoals: 2, awayGoals: 0, teams };
    expect(
      await latecomer.call("PUT /predictions/:matchId", { params: { matchId: id }, body }),
    ).toMatchObject(turned);

    const crowd = () => server.call("GET /predictions/:matchId/crowd", { params: { matchId: id } });
    const points = () => Promise.all([fan, rival].map(async (one) => (await placeOf(one)).points));
    match.kickOff().finish({ home: 0, away: 2 });
    await sync();
    expect(await points()).toEqual([5, 0]);
    expect(await crowd()).toMatchObject({ homeWins: 1, awayWins: 2 });

    match.swapSides();
    await readSeasonList(server);
    const receipt = { points: 5, homeGoals: 2, result: { home: 2, away: 0 }, correctedFrom: null };
    expect(await pickOf(fan, id)).toMatchObject(receipt);
    await sync();
    expect(await pickOf(fan, id)).toMatchObject(receipt);
    expect(await points()).toEqual([5, 0]);
    expect(await crowd()).toMatchObject({ homeWins: 2, awayWins: 1 });
  });

  it("is void when a team is replaced, and can be made again", async () => {
    const { server, standIn, match, id, fan, sync } = await pickedMatch(await start());
    const attentive = await server.signIn();
    await pick(attentive, id, "2-0");
    const teams = teamsOf(match);
    match.state.away = standIn.team({ name: "Substitutes" });
    await sync();
    expect(await pickOf(fan, id)).toMatchObject({ state: "void", teamsChanged: "replaced" });
    const body = { homeGoals: 1, awayGoals: 0, teams };
    await expect(
      fan.call("PUT /predictions/:matchId", { params: { matchId: id }, body }),
    ).rejects.toThrow("409 teams_changed");
    expect(await pick(attentive, id, "2-0", 1)).toMatchObject({ revision: 2, state: "open" });

    match.kickOff().finish({ home: 2, away: 0 });
    await sync();
    expect(await placeOf(fan)).toMatchObject({ rank: null, points: 0 });
    expect(await fan.call("GET /game/stats")).toMatchObject({ scored: 0 });
    expect(await placeOf(attentive)).toMatchObject({ points: 5 });
  });

  it("stays with a match that is issued again under a new id", async () => {
    const { server, standIn, clock, match, id, fan, sync, listed } = await pickedMatch(
      await start(),
    );
    standIn.reissue(match.reschedule(clock.now() + 3 * DAY).swapSides());
    await sync(4);
    expect(await listed()).toMatchObject([
      { id, status: "scheduled", kickoff: isoTime(match.state.kickoff) },
    ]);

    clock.advance(3 * DAY);
    match.announceLineups().goal("away", { minute: 5 });
    await poll(server);
    expect(await detailOf(server, match)).toMatchObject({ id, awayScore: 1, lineupsOut: true });
    match.finish({ home: 0, away: 2 });
    await sync(0);
    expect(await pickOf(fan, match.id)).toMatchObject({ matchId: id, points: 5 });
  });
});

describe("a second id in the same round", () => {
  it.for(["postpone", "cancel"] as const)("takes over when they %s the first", async (callOff) => {
    const { standIn, clock, match, id, fan, sync, listed } = await started();
    const { home, away } = match.state;
    const again = standIn.match({ home, away, kickoff: clock.now() + 3 * DAY });
    match[callOff]();
    await sync(2);
    expect(await listed()).toMatchObject([{ id, status: "scheduled" }]);
    again.kickOff().finish({ home: 2, away: 0 });
    await sync(2);
    expect(await listed()).toMatchObject([{ id, status: "finished" }]);
    expect(await placeOf(fan)).toMatchObject({ points: 5 });
  });

  it("is another match if it is the return leg, or follows a result", async () => {
    const { standIn, clock, match, sync, listed } = await started();
    const { home, away } = match.state;
    standIn.match({ home: away, away: home, kickoff: clock.now() + 7 * DAY });
    match.postpone();
    await sync();
    expect(await listed()).toHaveLength(2);
    match.kickOff().finish();
    await sync();
    standIn.match({ home, away, kickoff: clock.now() + 4 * DAY });
    await sync();
    expect(await listed()).toHaveLength(3);
  });
});

describe("a fixture that the provider drops", () => {
  it("is cancelled after three lists, and comes back with its picks", async () => {
    const { server, standIn, match, id, fan, sync } = await started();
    const listAgain = standIn.withdraw(match);
    await sync(2);
    expect(await pickOf(fan, id)).toMatchObject({ state: "open" });
    await sync();
    expect(await detailOf(server, match)).toMatchObject({ status: "cancelled" });
    expect(await pickOf(fan, id)).toMatchObject({ state: "void" });
    await expect(pick(fan, id, "1-1")).rejects.toThrow("409 match_cancelled");

    listAgain();
    await sync();
    expect(await pickOf(fan, id)).toMatchObject({ state: "open", homeGoals: 2 });
  });

  it("stays if it is only unreadable, if it still answers, or if most of the list is lost", async () => {
    const { server, standIn, id, fan, sync } = await started();
    const path = `/fixtures?league=39&season=${standIn.season}`;
    const [own, ...rest] = await askProvider(server, path);
    for (const items of [[{ ...own, teams: null }, ...rest], rest.slice(1), []]) {
      answer(server, path, items);
      for (let count = 0; count < 4; count++) {
        const reading = readSeasonList(server);
        await (items.length > 1 ? reading : expect(reading).rejects.toThrow("of 3 matches"));
      }
      standIn.recover();
      expect(await pickOf(fan, id)).toMatchObject({ state: "open" });
    }
    answer(server, path, rest);
    for (let count = 0; count < 4; count++) {
      await readSeasonList(server);
      expect(await pickOf(fan, id)).toMatchObject({ state: "open" });
      await sync(0);
    }
  });

  it.for(["vanishes", "freezes"])("is suspended, then postponed, if it %s in play", async (how) => {
    const { server, standIn, clock, match, id, fan, sync } = await started();
    clock.advance(2 * HOUR);
    match.playTo(70);
    await sync(0);
    const listAgain = how === "vanishes" ? standIn.withdraw(match) : undefined;
    const after = async (wait: number) => {
      clock.advance(wait);
      await sync(0);
      await sync(0);
      const { status, detail } = await detailOf(server, match);
      return `${status} ${detail}`;
    };
    expect(await after(10 * MINUTE)).toBe("live null");
    expect(await after(15 * MINUTE)).toBe(listAgain ? "live suspended" : "live null");
    expect(await after(3 * HOUR)).toBe("postponed suspended");
    expect(await pickOf(fan, id)).toMatchObject({ state: "locked" });

    listAgain?.();
    match.playTo(71);
    expect(await after(MINUTE)).toBe("live null");
  });
});

describe("an accepted pick stands", () => {
  it.for(["PST", "TBD"] as const)(
    "when a %s match is played under its old time",
    async (status) => {
      const { clock, match, id, fan, sync } = await started();
      match.set({ status });
      await sync();
      clock.advance(DAY);
      await pick(fan, id, "3-1");
      match.kickOff().finish({ home: 3, away: 1 });
      await sync();
      expect(await pickOf(fan, id)).toMatchObject({ points: 5, savedTooLate: false });
    },
  );

  it("when the clock steps back before kickoff, and the jobs go on by themselves", async () => {
    const { server, standIn, clock, match, id, fan } = await started();
    const gazette = standIn.publisher({ name: "Gazette", language: "en" });
    await server.runJobs();
    clock.advance(-3 * HOUR);
    match.kickOff();
    await server.runDueJobs("live-scores");
    clock.advance(-HOUR);
    match.finish({ home: 2, away: 0 });
    const added = standIn.match();
    gazette.publish({ title: "Striker scores twice in the derby" });
    await server.runDueJobs();

    expect(await pickOf(fan, id)).toMatchObject({ points: 5, savedTooLate: false });
    expect(await detailOf(server, added)).toMatchObject({ status: "scheduled" });
    expect((await server.call("GET /feed", { query: {} })).items).toHaveLength(1);
  });
});
