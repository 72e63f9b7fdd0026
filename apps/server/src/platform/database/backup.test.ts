import { join } from "node:path";
import { HOUR } from "@football/domain/time";
import { expect, it, onTestFinished } from "vitest";
import { dumpTables } from "../../../test/dump-tables";
import { describeOnEachDatabase, describeOnPostgres, startTestServer } from "../../../test/harness";
import { detailOf } from "../../../test/match-day";
import { createScratchDatabase } from "../../../test/scratch-database";
import type { TestServer } from "../../../test/test-server";
import { backUp, restore } from "./backup";
import { createJobLock, openDatabase } from "./open-database";
import type { Engine } from "./schema";

async function fill(server: TestServer) {
  const match = server.standIn.match({ kickoff: server.clock.now() + HOUR });
  server.standIn
    .publisher({ name: "Gazette", language: "pt" })
    .publish({ title: "São Paulo vence o clássico" });
  await server.runJobs();
  const { homeTeam } = await detailOf(server, match);
  expect((await fetch(homeTeam.badgeUrl ?? "")).status).toBe(200);
  const fan = await server.signIn({ displayName: "Zoë" });
  const params = { matchId: String(match.id) };
  await fan.call("PUT /predictions/:matchId", { params, body: { homeGoals: 2, awayGoals: 1 } });
  server.clock.advance(3 * HOUR);
  match.finish({ home: 2, away: 1 });
  await server.runJobs();
  const tables = await dumpTables(server.db);
  expect(tables.picks).toHaveLength(1);
  return tables;
}

async function restoreInto(engine: Engine, file: string) {
  const target = await createScratchDatabase(engine);
  onTestFinished(target.remove);
  await restore(file, () => target.url);
  const db = await openDatabase(target.url);
  return dumpTables(db).finally(() => db.destroy());
}

describeOnEachDatabase("a backup", (start, engine) => {
  it("taken while the server runs restores every row", async () => {
    const server = await start();
    const tables = await fill(server);
    const file = join(server.folder, "backup's.db");
    await backUp(server.context.settings.databaseUrl, file);
    expect(await restoreInto(engine, file)).toEqual(tables);
  });

  it("overwrites neither a file nor a database in use", async () => {
    const { folder, context } = await start();
    const [url, file] = [context.settings.databaseUrl, join(folder, "backup.db")];
    await backUp(url, file);
    await expect(backUp(url, file)).rejects.toThrow("exists already");
    await expect(restore(file, () => url)).rejects.toThrow("in use already");
    await expect(restore(`${file}.typo`, () => url)).rejects.toThrow("no database at");
  });
});

describeOnPostgres("moving an embedded database", () => {
  it("copies every row, once its server has stopped", async () => {
    const server = await startTestServer();
    const tables = await fill(server);
    const file = server.context.settings.databaseUrl;
    const runningServer = createJobLock(file);
    await runningServer.hold();
    await expect(restoreInto("postgres", file)).rejects.toThrow("Stop it first");
    await runningServer.release();
    expect(await restoreInto("postgres", file)).toEqual(tables);
  });
});
