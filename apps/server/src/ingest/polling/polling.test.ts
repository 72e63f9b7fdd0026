import { DAY, HOUR, MINUTE, SECOND } from "@football/domain/time";
import { describe, expect, it } from "vitest";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import {
  answer,
  askProvider,
  detailOf,
  importAll,
  matchesAroundNow,
  poll,
} from "../../../test/match-day";
import type { TestServer } from "../../../test/test-server";
import { readProviderHealth } from "../health";

const healthOf = ({ context }: TestServer) => readProviderHealth(context);

/** Runs what the clock has made due, and gives the requests that this took. */
async function requestsAfter(server: TestServer, wait: number) {
  const { requests } = server.standIn;
  requests.length = 0;
  server.clock.advance(wait);
  await server.runDueJobs("live-scores", "match-details", "provider-refresh");
  return requests.map(({ path, query }) => `${path}?${new URLSearchParams(query).toString()}`);
}

const endpointsOf = (requests: string[]) => [...new Set(requests.map((url) => url.split("=")[0]))];

describeOnEachDatabase("the first import", (start) => {
  it("asks for live scores first and backfill last, and for nothing twice after a restart", async () => {
    const server = await start();
    const { standIn, clock } = server;
    const [home, away] = [standIn.team({ name: "Home" }), standIn.team({ name: "Away" })];
    standIn.match({ home, away, kickoff: clock.now() + 2 * DAY });
    const results = Array.from({ length: 45 }, (_, index) =>
      standIn.match({ home, away, kickoff: clock.now() - (index + 3) * DAY }).finish(),
    );
    expect(await healthOf(server)).toMatchObject({
      available: true,
      updatedAt: null,
      importProgress: 0,
    });

    const requests = await requestsAfter(server, 0);
    expect(endpointsOf(requests)).toEqual([
      "/fixtures?live",
      "/leagues?current",
      "/teams?league",
      "/fixtures?date",
      "/standings?league",
      "/players/squads?team",
      "/fixtures?league",
      "/players?team",
      "/fixtures?ids",
      "/injuries?ids",
      "/fixtures/headtohead?h2h",
      "/transfers?team",
    ]);
    const batches = requests.flatMap((url) => /fixtures\?ids=(.*)/.exec(url)?.[1] ?? []);
    expect(batches.map((ids) => ids.split("-").length)).toEqual([1, 20, 20, 5]);
    expect(batches[1]).toMatch(new RegExp(`^${results[0]?.id}-`));
    expect(await healthOf(server)).toMatchObject({ available: true, importProgress: null });

    await server.restart();
    expect(endpointsOf(await requestsAfter(server, 5 * SECOND))).toEqual(["/fixtures?live"]);
  });
});

describe("polling", () => {
  it("looks for lineups often near kickoff, fetches a match that ends, and later its corrections", async () => {
    const server = await startTestServer();
    const match = server.standIn.match({ kickoff: server.clock.now() + 76 * MINUTE });
    await importAll(server);
    const asked = async (wait: number) =>
      (await requestsAfter(server, wait)).includes(`/fixtures?ids=${match.id}`);

    expect([await asked(15 * SECOND), await asked(MINUTE), await asked(15 * SECOND)]).toEqual([
      false,
      true,
      true,
    ]);
    const goal = match.goal("home", { minute: 89 });
    expect(await asked(SECOND)).toBe(false);
    match.finish();
    const atFullTime = await requestsAfter(server, SECOND);
    expect(atFullTime).toContain(`/fixtures?ids=${match.id}`);
    expect(atFullTime).toContain(`/standings?league=39&season=${server.standIn.season}`);

    goal.minute = 88;
    expect([await asked(3 * DAY), await asked(MINUTE)]).toEqual([true, false]);
    expect((await detailOf(server, match)).events).toContainEqual(
      expect.objectContaining({ type: "goal", minute: 88 }),
    );
  });

  it("lets no other endpoint turn a live score back", async () => {
    const server = await startTestServer();
    const match = server.standIn.match().kickOff();
    const cached = await askProvider(server, `/fixtures?ids=${match.id}`);
    for (const path of ["ids", "league=39", "date"]) answer(server, `/fixtures?${path}`, cached);

    match.goal("home");
    await importAll(server);
    expect(await matchesAroundNow(server)).toMatchObject([{ homeScore: 1 }]);
  });

  it("serves the stored scores through each kind of failure, says so, and recovers", async () => {
    const server = await startTestServer();
    const match = server.standIn.match().kickOff();
    await poll(server);
    const redirect = () => Response.redirect(`${server.standIn.providerUrl}/elsewhere`);
    const noEnvelope = () => Response.json({ message: "Timeout" });
    const faults = [
      "token",
      "requests",
      "rateLimit",
      "plan",
      "rubbish",
      204,
      429,
      499,
      500,
    ] as const;

    for (const [homeScore, fault] of [...faults, redirect, noEnvelope].entries()) {
      server.standIn.fail(fault);
      match.goal("home");
      await importAll(server);
      expect(await matchesAroundNow(server)).toMatchObject([{ status: "live", homeScore }]);
      expect(await healthOf(server)).toMatchObject({ available: true });
      server.clock.advance(3 * MINUTE);
      await poll(server);
      expect(await healthOf(server)).toMatchObject({ available: false });

      server.standIn.recover();
      await poll(server);
      expect(await healthOf(server)).toMatchObject({ available: true });
    }
    expect(server.standIn.requests.map(({ path }) => path)).not.toContain("/elsewhere");
    expect(server.logLines.join()).not.toContain(server.standIn.providerKey);

    server.clock.advance(10 * MINUTE);
    expect(await healthOf(server)).toMatchObject({ available: false });
  });

  it("says that the provider is unavailable when the plan refuses the current seasons", async () => {
    const server = await startTestServer();
    server.standIn.fail("plan", { path: "/fixtures?league" });
    await importAll(server);
    await poll(server);
    expect(await healthOf(server)).toMatchObject({ available: false });
  });

  it("asks for every live match if the list of leagues is refused", async () => {
    const server = await startTestServer();
    server.standIn.match().kickOff();
    server.standIn.fail(() => Response.json({ errors: { live: "Too many." }, response: [] }), {
      path: "/fixtures?live=2",
    });
    await poll(server);
    expect(await matchesAroundNow(server)).toMatchObject([{ status: "live" }]);
  });

  it("goes on past a request that fails, and comes back to it", async () => {
    const server = await startTestServer();
    const team = server.standIn.team({ name: "Fulham" });
    const squad = `/players/squads?team=${team.id}`;
    server.standIn.fail(500, { path: squad, times: 1 });
    expect(await requestsAfter(server, 0)).toContain(`/transfers?team=${team.id}`);
    expect((await healthOf(server)).importProgress).toBeGreaterThan(0);

    expect(await requestsAfter(server, MINUTE)).toContain(squad);
    expect((await healthOf(server)).importProgress).toBeNull();
  });

  it("leaves an endpoint that is down, and imports the rest", async () => {
    const server = await startTestServer();
    server.standIn.match({ kickoff: server.clock.now() + 9 * DAY });
    server.standIn.fail(500, { path: "/standings" });
    const requests = await requestsAfter(server, 0);
    expect(requests.filter((url) => url.startsWith("/standings")).length).toBeLessThan(10);
    const season = await server.call("GET /competitions/:id/matches", { params: { id: "39" } });
    expect(season.items).toHaveLength(1);
  });

  it("keeps a short quota for live scores, and makes it last until midnight", async () => {
    const server = await startTestServer();
    server.standIn.match().kickOff();
    server.standIn.quota.dayRemaining = 1200;
    expect(endpointsOf(await requestsAfter(server, 0))).not.toContain("/players/squads?team");

    const [live] = server.createJobs();
    await live?.run(new AbortController().signal);
    const pollsLeft = (12 * HOUR) / (live?.interval ?? 0);
    expect(pollsLeft).toBeGreaterThan(600);
    expect(pollsLeft).toBeLessThan(1200);
  });
});
