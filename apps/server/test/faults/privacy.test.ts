import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { routes } from "@football/domain/api";
import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";
import { dumpTables } from "../dump-tables";
import { describeOnEachDatabase, startTestServer } from "../harness";
import { beRemovedAfterASeason } from "../league-world";
import { liveIn } from "../lived-in-world";
import { createScratchDatabase } from "../scratch-database";
import type { TestServer } from "../test-server";

async function tablesHolding({ db }: TestServer, traces: string[]) {
  return Object.entries(await dumpTables(db))
    .filter(([, rows]) => traces.some((trace) => rows.join().includes(trace)))
    .map(([table]) => table);
}

describeOnEachDatabase("a fan who has used everything", (start) => {
  it("is in no table once the account is deleted, and the others' game goes on", async () => {
    const server = await start();
    const { ana, bruno } = await liveIn(server);
    await beRemovedAfterASeason(server, ana);
    await server.call("POST /auth/email-link", { body: { email: ana.email } });
    const traces = [ana.id, ana.email, "Simões", "simoes", "of-ana"];
    const aboutUsers = (await server.db.introspection.getTables())
      .filter(({ columns }) => columns.some(({ name }) => /userId|ownerId|email/.test(name)))
      .map(({ name }) => name);
    // A new table about users fails here until `liveIn` fills it.
    expect(await tablesHolding(server, traces)).toEqual(expect.arrayContaining(aboutUsers));

    await ana.call("DELETE /account");
    expect(await tablesHolding(server, traces)).toEqual([]);
    await server.runJobs();
    expect(await tablesHolding(server, traces)).toEqual([]);
    expect(await bruno.call("GET /leaderboard")).toMatchObject({
      items: [{ rank: 1, displayName: "Bruno", points: 3 }],
      players: 1,
    });
    const inherited = { ownerId: bruno.id, memberCount: 1 };
    expect((await bruno.call("GET /leagues")).items).toMatchObject([inherited, inherited]);
  });

  it("leaves no address, code, token or key in the log, even when everything fails", async () => {
    const server = await start();
    const { ana, bruno, leagues } = await liveIn(server);
    const [{ code }] = leagues;
    server.standIn.fail(500);
    await server.runJobs();
    for (const table of ["signIns", "users", "leagues", "devices"]) {
      await sql`alter table ${sql.id(table)} rename to ${sql.id(`${table}Gone`)}`.execute(
        server.db,
      );
    }
    for (const failing of [
      () => server.call("POST /auth/email-link", { body: { email: ana.email } }),
      () => server.call("POST /auth/verify", { body: { email: ana.email, code: "987654" } }),
      () => ana.call("GET /invites/:code", { params: { code } }),
      () => ana.call("DELETE /account"),
    ]) {
      await expect(failing()).rejects.toThrow("500 internal");
    }

    // Without the process id, which could be taken for a code.
    const log = server.logLines.join().replaceAll(/"pid":\d+/g, "");
    expect(log).toMatch(/live scores are unavailable.*request failed/s);
    const secrets = [...ana.secrets, ...bruno.secrets, code, "987654", server.standIn.providerKey];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});

it("gives a guest nothing of a route that needs a session", async () => {
  const { url } = await startTestServer();
  for (const [route, { access }] of Object.entries(routes)) {
    const [method, path] = route.split(" ");
    const { status } = await fetch(`${url}/api${path}`, { method });
    expect(status === 401, route).toBe(access === "user");
  }
});

it("serves the web app with security headers, and no file from outside its folder", async () => {
  const { folder, remove } = await createScratchDatabase("libsql");
  onTestFinished(remove);
  const webDirectory = join(folder, "web");
  mkdirSync(webDirectory);
  writeFileSync(join(webDirectory, "index.html"), "the app");
  writeFileSync(join(folder, "private.txt"), "private");
  const { url } = await startTestServer({ webDirectory });

  for (const path of [
    "",
    "sign-in?token=abc",
    "..%2fprivate.txt",
    "%2e%2e%5cprivate.txt",
    "%",
    "%00",
  ]) {
    const response = await fetch(`${url}/${path}`);
    expect(await response.text(), path).toBe("the app");
    expect(Object.fromEntries(response.headers), path).toMatchObject({
      "content-security-policy": expect.stringMatching(/^default-src 'self';(?!.*script-src)/),
      "referrer-policy": "no-referrer",
      "strict-transport-security": expect.stringContaining("max-age"),
      "x-content-type-options": "nosniff",
      "x-frame-options": "DENY",
    });
  }
});
