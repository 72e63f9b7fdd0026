import { MINUTE, SECOND } from "@football/domain/time";
import { describe, expect, it, vi } from "vitest";
import { startTestServer } from "../../../test/harness";
import { answer, askProvider, importAll, matchesAroundNow } from "../../../test/match-day";
import { repeat } from "../../platform/jobs/run-jobs";
import { readProviderHealth } from "../health";

describe("the provider's quota", () => {
  it("is named in health and the log when it runs low, and a raised plan is noticed", async () => {
    const server = await startTestServer();
    const { standIn, context } = server;
    standIn.match().kickOff();
    Object.assign(standIn.quota, { dayLimit: 7500, dayRemaining: 3 });
    await server.runDueJobs();
    expect(await readProviderHealth(context)).toMatchObject({
      available: false,
      quota: { state: "low", limit: 7500, remaining: 3 },
    });
    expect(server.problems().join()).toContain("quota is too low");

    Object.assign(standIn.quota, { dayLimit: 75_000, dayRemaining: 67_000 });
    await server.runDueJobs("provider-quota");
    expect(await readProviderHealth(context)).toMatchObject({
      available: true,
      quota: { state: "ample", limit: 75_000 },
    });
    expect(server.logLines.join()).not.toContain("operator@example.com");

    // The lists that were put off while it was low do not wait their turn.
    const added = standIn.match({ kickoff: server.clock.now() + 90 * MINUTE });
    await server.runDueJobs("provider-refresh");
    expect((await matchesAroundNow(server)).map(({ id }) => id)).toContain(String(added.id));
  });

  it("counts as spent at a refusal that has no headers", async () => {
    const server = await startTestServer();
    server.standIn.fail("requests");
    await server.runDueJobs("live-scores", "provider-quota");
    expect((await readProviderHealth(server.context)).quota).toMatchObject({ state: "spent" });
  });

  it("wakes a job whose interval has shrunk during its pause", async () => {
    const { context } = await startTestServer();
    const stopping = new AbortController();
    const job = { name: "poll", interval: 15 * MINUTE, run: vi.fn(async () => {}) };
    const running = repeat(job, context, stopping.signal);
    await expect.poll(() => job.run).toHaveBeenCalledOnce();
    job.interval = SECOND;
    await expect.poll(() => job.run.mock.calls.length).toBeGreaterThan(1);
    stopping.abort();
    await running;
  });
});

it("takes full names from last season while this one lists nobody", async () => {
  const server = await startTestServer();
  const { id } = server.standIn.team({ name: "Flamengo" });
  const path = `/players?team=${id}&season=${server.standIn.season}`;
  const [listed] = (await askProvider(server, path)) as { player: { lastname: string } }[];
  answer(server, path, []);
  await importAll(server);
  const players = await server.db.selectFrom("players").selectAll().execute();
  expect(players.map(({ fullName }) => fullName).join()).toContain(listed?.player.lastname);
});
