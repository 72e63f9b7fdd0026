import { DAY, HOUR, MINUTE } from "@football/domain/time";
import { expect, test } from "vitest";
import {
  changeMatch,
  finishMatch,
  importMatches,
  pick,
  pickOf,
  placeOf,
} from "../../../test/game-world";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";

async function pickedMatch(score: string) {
  const server = await startTestServer();
  const match = server.standIn.match();
  await server.runJobs();
  const fan = await server.signIn();
  await pick(fan, match.id, score);
  server.clock.advance(HOUR);
  return { server, match, fan };
}

test("scores a result, and scores a correction again", async () => {
  const { server, match, fan } = await pickedMatch("2-1");
  match.kickOff().finish({ home: 3, away: 2 });
  await server.runJobs();
  await server.runJobs();
  expect(await pickOf(fan, match.id)).toMatchObject({
    state: "scored",
    points: 3,
    tier: "difference",
    correctedFrom: null,
  });
  expect(await placeOf(fan)).toMatchObject({ rank: 1, points: 3 });

  match.finish({ home: 2, away: 1 });
  await server.runJobs();
  expect(await pickOf(fan, match.id)).toMatchObject({
    points: 5,
    result: { home: 2, away: 1 },
    correctedFrom: { home: 3, away: 2 },
  });
  expect(await placeOf(fan)).toMatchObject({ points: 5, exactScores: 1 });
});

test("extra time does not count", async () => {
  const { server, match, fan } = await pickedMatch("1-1");
  match.kickOff();
  match.goal("home", { minute: 10 });
  match.goal("away", { minute: 80 });
  match.goal("home", { minute: 110 });
  match.set({ status: "AET" });
  await server.runJobs();

  const served = await server.call("GET /matches/:id", {
    params: { id: String(match.id) },
    query: {},
  });
  expect(served).toMatchObject({ status: "finished", homeScore: 2, awayScore: 1 });
  expect(await pickOf(fan, match.id)).toMatchObject({ points: 5, result: { home: 1, away: 1 } });
});

test("a cancelled match is void and in no statistic, until it is played after all", async () => {
  const { server, match, fan } = await pickedMatch("2-1");
  match.cancel();
  await server.runJobs();
  expect(await pickOf(fan, match.id)).toMatchObject({ state: "void", points: 0 });
  expect(await placeOf(fan)).toMatchObject({ rank: null, points: 0 });
  expect(await fan.call("GET /game/stats")).toMatchObject({ scored: 0 });

  match.reschedule(server.clock.now() + HOUR);
  await server.runJobs();
  expect(await pickOf(fan, match.id)).toMatchObject({ state: "open", points: null });
  server.clock.advance(3 * HOUR);
  match.kickOff().finish({ home: 2, away: 1 });
  await server.restart();
  await server.runJobs();
  expect(await placeOf(fan)).toMatchObject({ rank: 1, points: 5 });
});

test("when a match began early, the last revision before the real kickoff counts", async () => {
  const server = await startTestServer();
  const [matchId = ""] = await importMatches(server, 1);
  const [early, late] = [await server.signIn(), await server.signIn()];
  await pick(early, matchId, "1-0");
  server.clock.advance(10 * MINUTE);
  await pick(early, matchId, "3-0");
  await pick(late, matchId, "3-0");
  await finishMatch(server, matchId, "3-0");
  await server.runJobs("settle-picks");
  expect(await placeOf(late)).toMatchObject({ points: 5 });

  await changeMatch(server, matchId, { startedAt: server.clock.now() - 5 * MINUTE });
  await server.runJobs("settle-picks");

  expect(await pickOf(early, matchId)).toMatchObject({
    homeGoals: 1,
    points: 2,
    savedTooLate: true,
    correctedFrom: null,
  });
  expect(await pickOf(late, matchId)).toMatchObject({
    state: "void",
    points: 0,
    savedTooLate: true,
  });
  expect(await placeOf(early)).toMatchObject({ rank: 1, points: 2 });
  expect(await placeOf(late)).toMatchObject({ rank: null, points: 0 });
  expect(
    await server.call("GET /predictions/:matchId/crowd", { params: { matchId } }),
  ).toMatchObject({
    total: 1,
    scores: [{ home: 1, away: 0, picks: 1 }],
  });
});

describeOnEachDatabase("a user's record", (start) => {
  test("counts hits, streaks and weeks, and pages through the history", async () => {
    const server = await start();
    const ids = await importMatches(server, 34);
    const fan = await server.signIn();
    await Promise.all(ids.map((id) => pick(fan, id, "2-1")));
    // Oldest first: a miss, 29 right outcomes, a miss, then two exact scores. One match is left open.
    const results = ["0-1", ...Array.from({ length: 29 }, () => "3-0"), "0-0", "2-1", "2-1"];
    for (const [index, result] of results.entries()) {
      const kickoff = server.clock.now() - (index < 3 ? 7 * DAY : DAY) + index * MINUTE;
      await finishMatch(server, ids[index] ?? "", result);
      await changeMatch(server, ids[index] ?? "", { kickoff });
    }
    await server.runJobs("settle-picks");

    const stats = await fan.call("GET /game/stats");
    expect(stats).toMatchObject({
      points: 68,
      scored: 33,
      exactScores: 2,
      hits: 31,
      streak: 2,
      bestStreak: 29,
    });
    expect(stats.weeks.map(({ points }) => points)).toEqual([0, 0, 0, 0, 0, 0, 4, 64]);

    const first = await fan.call("GET /game/history", { query: { part: "settled" } });
    const second = await fan.call("GET /game/history", {
      query: { part: "settled", after: first.next },
    });
    const pending = await fan.call("GET /game/history", { query: { part: "pending" } });
    expect([...first.items, ...second.items].map(({ match }) => match.id)).toEqual(
      ids.slice(0, 33).reverse(),
    );
    expect(second.next).toBeUndefined();
    expect(pending.items.map(({ match }) => match.id)).toEqual(ids.slice(33));
  });
});
