import { sql } from "kysely";
import Libsql from "libsql";
import { describe, expect, it, type TestContext } from "vitest";
import { createCaller } from "../api-caller";
import { networkFaults, startFaultyRelay } from "../faulty-relay";
import { type Fan, importMatches, pick, pickOf } from "../game-world";
import { describeOnPostgres, startTestServer } from "../harness";
import { startSmtpInbox } from "../smtp-inbox";
import { createTestServer, type TestServer } from "../test-server";

const UNAVAILABLE = "503 database_unavailable";
const problemsOf = ({ logLines }: TestServer) =>
  logLines.filter((line) => JSON.parse(line).level >= 40);

/** The faults take seconds of waiting and little work, so they run side by side. */
function itSurvives(what: string, test: (fault: Fault, context: TestContext) => Promise<void>) {
  it.concurrent.for(networkFaults)(`${what} %s`, test);
}
type Fault = (typeof networkFaults)[number];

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

    relay.fail(fault);
    healthy.clock.advance(2 * 60_000);
    for (let round = 0; round < 2; round++) {
      await Promise.all([
        expect(readMatch()).resolves.toEqual(match),
        expect(pick(fan, id, "2-0")).rejects.toThrow(UNAVAILABLE),
        ...Array.from({ length: 30 }, () => expect(pickOf(fan, id)).rejects.toThrow(UNAVAILABLE)),
      ]);
    }
    expect(problemsOf(healthy)).toHaveLength(1);

    relay.recover();
    await expect.poll(() => pickOf(fan, id)).toMatchObject({ homeGoals: 1 });
    await pick(fan, id, "3-0");
    expect(await pickOf(account, id)).toMatchObject({ homeGoals: 3, revision: 2 });
    await fan.call("POST /auth/sign-out");
    await expect.poll(() => account.call("GET /account").catch(String)).toContain("401");
  });

  it.concurrent("when it holds a request up, but is there", async ({ expect, onTestFinished }) => {
    const server = await createTestServer({ engine: "postgres" });
    onTestFinished(() => server.close());
    const fan = await server.signIn();
    await server.db.transaction().execute(async (transaction) => {
      await sql`lock table follows`.execute(transaction);
      await expect(fan.call("GET /follows")).rejects.toThrow("503 too_slow");
      await fan.call("GET /account");
    });
    expect(await fan.call("GET /follows")).toEqual({ items: [] });
  });
});

describe("a clear refusal, until it is back,", () => {
  itSurvives("when the mail server", async (fault, { expect, onTestFinished }) => {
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
      await Promise.all(asked.map((ask) => expect(ask).rejects.toThrow("503 mail_unavailable")));
    }
    relay.recover();
    await askForMail();
    expect(inbox.mails).toHaveLength(1);
  });
});

describe("an embedded database", () => {
  it("is read while the disk is full, and loses no pick that it acknowledged", async () => {
    const server = await startTestServer();
    const [id = ""] = await importMatches(server, 1);
    const fan = await server.signIn();
    await sql`pragma max_page_count = 1`.execute(server.db);

    let revision = 0;
    const saveUntilFull = async () => {
      for (;;) ({ revision } = await pick(fan, id, `${revision % 2}-0`));
    };
    await expect(saveUntilFull()).rejects.toThrow(UNAVAILABLE);
    await expect(saveUntilFull()).rejects.toThrow(UNAVAILABLE);
    expect(await pickOf(fan, id)).toMatchObject({ revision });
    expect(problemsOf(server)).toEqual([expect.stringContaining("disk is full")]);

    await sql`pragma max_page_count = 1000000`.execute(server.db);
    await pick(fan, id, "5-5");
    await server.restart();
    expect(await pickOf(fan, id)).toMatchObject({ homeGoals: 5, revision: revision + 1 });
  });

  it("is read while another program locks it, and commits every write afterwards", async () => {
    const server = await startTestServer();
    const fan = await server.signIn({ displayName: "Ana" });
    const other = new Libsql(server.context.settings.databaseUrl);
    await sql`pragma busy_timeout = 10`.execute(server.db);

    other.exec("begin immediate");
    const changeLanguage = fan.call("PATCH /account", { body: { language: "fr" } });
    await expect(changeLanguage).rejects.toThrow(UNAVAILABLE);
    expect(await fan.call("GET /account")).toMatchObject({ language: "en" });
    other.exec("rollback");

    await fan.call("PATCH /account", { body: { displayName: "Bea" } });
    expect(other.prepare("select displayName from users").all()).toEqual([{ displayName: "Bea" }]);
    other.close();
  });
});
