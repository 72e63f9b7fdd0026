import { expect, test } from "vitest";
import { finishMatch, importMatches } from "../../../test/game-world";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { DEMO_LEAGUE_CODE, playDemoRivals } from "./demo-rivals";

describeOnEachDatabase("the demo's rivals", (start) => {
  test("pick each match once, and have a league that anyone can join", async () => {
    const server = await start();
    const [played = ""] = await importMatches(server, 2);
    await finishMatch(server, played, "2-1");
    const allPicks = () => server.db.selectFrom("picks").selectAll().execute();
    await playDemoRivals(server.context);
    const picks = await allPicks();
    await playDemoRivals(server.context);
    await server.runJobs("settle-picks");

    const fan = await server.signIn();
    expect(await allPicks()).toEqual(picks);
    expect((await fan.call("GET /leaderboard")).players).toBeGreaterThan(5);
    expect(
      await fan.call("POST /leagues/join", { body: { code: DEMO_LEAGUE_CODE } }),
    ).toMatchObject({ memberCount: 10, season: 2 });
  });
});

test("a live server has no rivals", async () => {
  const server = await startTestServer();
  await importMatches(server, 1);
  expect(await server.db.selectFrom("users").selectAll().execute()).toEqual([]);
  expect((await (await server.signIn()).call("GET /leagues")).demoCode).toBeNull();
});
