import { expect, it } from "vitest";
import { cachedValue } from "../platform/cache";
import { describeOnEachDatabase, describeOnPostgres } from "../../test/harness";
import { createJobLock } from "../platform/database/open-database";
import { openData } from "../platform/open-data";
import { readSettings } from "../platform/settings";

describeOnEachDatabase("servers on one database", (start) => {
  it("refuse it in another mode, so a forgotten key writes no demo data into it", async () => {
    const { environment } = await start();
    await expect(openData(readSettings({ ...environment, PROVIDER_KEY: "" }))).rejects.toThrow(
      "holds live data, but the server is in demo mode. Set PROVIDER_KEY",
    );
  });

  it("hold the lock on the jobs one at a time", async () => {
    const { databaseUrl } = (await start()).context.settings;
    const [first, second] = [createJobLock(databaseUrl), createJobLock(databaseUrl)];
    expect([await first.hold(), await second.hold(), await first.hold()]).toEqual([
      true,
      false,
      true,
    ]);
    await first.release();
    await expect.poll(second.hold).toBe(true);
    await second.release();
  });

  it("reload what they derived once any of them announces a change", async () => {
    const server = await start();
    const { context } = await server.startSibling();
    let loads = 0;
    const countOf = cachedValue(["standings"], async () => ++loads);
    const derived = () => countOf(context);
    expect(await Promise.all([derived(), derived()])).toEqual([1, 1]);

    await server.context.changes.announce("alerts");
    await context.changes.sync();
    expect(await derived()).toBe(1);
    await server.context.changes.announce("standings");
    await expect.poll(derived).toBe(2);
  });
});

describeOnPostgres("running servers", (start) => {
  it("run the jobs on one of them at a time, and hand them over", async () => {
    const server = await start({ runsJobs: true });
    const count = (message: string) =>
      server.logLines.filter((line) => line.includes(message)).length;
    await expect.poll(() => count("running the jobs")).toBe(1);
    const sibling = await server.startSibling();
    await sibling.call("GET /health");
    expect(count("running the jobs")).toBe(1);

    await server.restart();
    await expect.poll(() => count("running the jobs")).toBe(2);
    expect(count("stopped the jobs")).toBe(1);
  });
});
