import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { MINUTE } from "@football/domain/time";
import { sql } from "kysely";
import { describe, it, type TestContext } from "vitest";
import { createLog } from "../../src/platform/log";
import { startServer } from "../../src/cli/server";
import { readSettings } from "../../src/platform/settings";
import { createCaller } from "../api-caller";
import { type NetworkFault, networkFaults, startFaultyRelay } from "../faulty-relay";
import { type Fan, importMatches, pick, pickOf } from "../game-world";
import { describeOnPostgres } from "../harness";
import { startSmtpInbox } from "../smtp-inbox";
import { createTestServer } from "../test-server";

const UNAVAILABLE = "503 database_unavailable";

function itSurvives(
  what: string,
  test: (fault: NetworkFault, context: TestContext) => Promise<void>,
) {
  it.for(networkFaults)(`${what} %s`, { timeout: 3 * MINUTE }, test);
}

// The faults take seconds of waiting and little work, so they run side by side.
describe.concurrent("users get", () => {
  describe("stored scores and articles, until they are back,", () => {
    itSurvives(
      "when the way to the provider and the publishers",
      async (fault, { expect, onTestFinished }) => {
        const server = await createTestServer();
        const { standIn } = server;
        const relay = await startFaultyRelay(standIn.providerUrl);
        onTestFinished(() => server.close().then(relay.close));
        const match = standIn.match({ kickoff: Date.now() - MINUTE }).kickOff();
        const gazette = standIn.publisher({ name: "Gazette", language: "en" });
        gazette.publish({ title: "Striker scores twice in the derby" });
        // The last good poll is older than the grace that would cover a failure.
        server.clock.advance(-3 * MINUTE);
        await server.runJobs();
        const { host } = new URL(standIn.providerUrl);
        const relayed = (text: string) => text.replaceAll(host, new URL(relay.url).host);
        const NEWS_SOURCES = join(server.folder, "relayed.json");
        writeFileSync(NEWS_SOURCES, relayed(JSON.stringify(standIn.sources)));

        relay.fail(fault);
        match.goal("home");
        gazette.publish({ title: "Goalkeeper signs a new contract with the league champions" });
        const polling = await startServer(
          readSettings({
            ...server.environment,
            PROVIDER_URL: relayed(standIn.providerUrl),
            PROVIDER_POLL_SECONDS: "0.2",
            NEWS_SOURCES,
            NEWS_POLL_SECONDS: "0.2",
          }),
          { log: createLog("silent") },
        );
        onTestFinished(polling.close);
        const call = createCaller(() => polling.url);
        const shown = async () => {
          const { provider, feeds } = await call("GET /health");
          const { homeScore } = await call("GET /matches/:id", {
            params: { id: String(match.id) },
            query: {},
          });
          const { items } = await call("GET /feed", { query: {} });
          return {
            available: provider.available,
            failing: feeds.failing,
            homeScore,
            articles: items.length,
          };
        };
        await expect
          .poll(shown, { timeout: MINUTE })
          .toEqual({ available: false, failing: 1, homeScore: 0, articles: 1 });
        relay.recover();
        await expect
          .poll(shown, { timeout: MINUTE })
          .toEqual({ available: true, failing: 0, homeScore: 1, articles: 2 });
      },
    );
  });

  describeOnPostgres("stored replies, a clear refusal and one log line, until it is back,", () => {
    itSurvives("when the database", async (fault, { expect, onTestFinished }) => {
      const healthy = await createTestServer({ engine: "postgres" });
      const relay = await startFaultyRelay(healthy.context.settings.databaseUrl);
      onTestFinished(() => healthy.close().then(relay.close));
      const [id = ""] = await importMatches(healthy, 1);
      const server = await healthy.startSibling({ DATABASE_URL: relay.url });
      const account = await healthy.signIn();
      const fan: Fan = { ...account, call: createCaller(() => server.url, account.token) };
      const readMatch = () => server.call("GET /matches/:id", { params: { id }, query: {} });
      const match = await readMatch();
      await pick(fan, id, "1-0");
      const readHealth = () => server.call("GET /health");
      await expect.poll(readHealth).toMatchObject({ status: "ok" });

      relay.fail(fault);
      healthy.clock.advance(2 * MINUTE);
      for (let round = 0; round < 2; round++) {
        await Promise.all([
          expect(readMatch()).resolves.toEqual(match),
          readHealth(),
          expect(pick(fan, id, "2-0")).rejects.toThrow(UNAVAILABLE),
          ...Array.from({ length: 30 }, () => expect(pickOf(fan, id)).rejects.toThrow(UNAVAILABLE)),
        ]);
      }
      await expect
        .poll(readHealth)
        .toMatchObject({ status: "degraded", provider: { available: false } });
      expect(healthy.problems()).toHaveLength(1);

      relay.recover();
      await expect.poll(() => pickOf(fan, id)).toMatchObject({ homeGoals: 1 });
      await expect.poll(readHealth).toMatchObject({ status: "ok" });
      await pick(fan, id, "3-0");
      expect(await pickOf(account, id)).toMatchObject({ homeGoals: 3, revision: 2 });
      await fan.call("POST /auth/sign-out");
      await expect.poll(() => account.call("GET /account").catch(String)).toContain("401");
    });

    it("when it holds a request up, but is there", async ({ expect, onTestFinished }) => {
      const server = await createTestServer({ engine: "postgres" });
      onTestFinished(() => server.close());
      const fan = await server.signIn();
      await server.db.transaction().execute(async (transaction) => {
        await sql`lock table follows, "newsSources"`.execute(transaction);
        expect(await server.call("GET /health")).toMatchObject({ status: "degraded" });
        await expect(fan.call("GET /follows")).rejects.toThrow("503 too_slow");
        await fan.call("GET /account");
      });
      expect(await fan.call("GET /follows")).toEqual({ items: [] });
    });
  });

  describe("a clear refusal, until it is back,", () => {
    // One that hangs cannot be told from a slow one, which has a test of its own.
    it.for(["refuses", "returns rubbish"] as const)(
      "when the mail server %s",
      async (fault, { expect, onTestFinished }) => {
        const inbox = await startSmtpInbox();
        const relay = await startFaultyRelay(inbox.url);
        const server = await createTestServer({ environment: { SMTP_URL: relay.url } });
        onTestFinished(() => server.close().then(relay.close).then(inbox.close));
        const askForMail = () =>
          server.call("POST /auth/email-link", { body: { email: "ana@example.com" } });

        relay.fail(fault);
        // More tries than an address may have mails: those that never left must not lock it out.
        for (const tries of [3, 3]) {
          const asked = Array.from({ length: tries }, askForMail);
          await Promise.all(
            asked.map((ask) => expect(ask).rejects.toThrow("503 mail_unavailable")),
          );
        }
        relay.recover();
        await askForMail();
        expect(inbox.mails).toHaveLength(1);
      },
    );
  });
});
