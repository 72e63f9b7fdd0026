import { DAY } from "@football/domain/time";
import { expect, it } from "vitest";
import { dumpTables } from "../../test/dump-tables";
import { pick, placeOf } from "../../test/game-world";
import { describeOnEachDatabase } from "../../test/harness";

describeOnEachDatabase("what is kept", (start) => {
  it("loses old articles, alerts, tokens and devices in three years, but no pick or point", async () => {
    const server = await start();
    const email = "ana@example.com";
    const fan = await server.signIn({ email });
    const match = server.standIn.match({ kickoff: server.clock.now() + 1000 });
    const post = server.standIn.publisher({ name: "Post", language: "en" });
    post.publish({ title: "Late goal wins Premier League match" });
    await server.runJobs();
    await pick(fan, match.id, "0-0");
    await pick(fan, match.id, "2-0");
    await server.call("POST /auth/email-link", { body: { email, language: "en" } });
    const prefs = { goal: true, redCard: true, kickoff: true, fullTime: true };
    await fan.call("PUT /devices/:deviceId", {
      params: { deviceId: "phone" },
      body: { pushToken: "local", language: "en", prefs },
    });
    server.clock.advance(2000);
    match.kickOff().goal("home");
    await server.runJobs();
    match.goal("home");
    await server.runJobs();
    match.finish();
    await server.runJobs();
    const place = await placeOf(fan);
    const before = await dumpTables(server.db);

    server.clock.advance(3 * 365 * DAY);
    await server.runJobs();

    const after = await dumpTables(server.db);
    for (const table of ["articles", "signIns", "sessions", "devices", "rateLimits"]) {
      expect(before[table], table).not.toEqual([]);
      expect(after[table], table).toEqual([]);
    }
    // The newest alert carries the cursor on.
    expect(before.alerts?.length).toBeGreaterThan(1);
    expect(after.alerts).toHaveLength(1);
    expect(before.picks).toHaveLength(2);
    expect(after.picks).toEqual(before.picks);
    expect(place).toMatchObject({ rank: 1, exactScores: 1 });
    expect(await placeOf(await server.signIn({ email }))).toEqual(place);
  });
});
