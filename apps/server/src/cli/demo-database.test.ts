import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { claimForMode, openDatabase } from "../platform/database/open-database";
import { writeState } from "../platform/database/state";
import { readSettings } from "../platform/settings";
import { startDemoServer } from "./stand-in-server";

it("leaves an earlier release's demo as it is, and keeps to the one that it starts", async () => {
  const folder = mkdtempSync(join(tmpdir(), "demo-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const earlier = join(folder, "demo.db");
  const db = await openDatabase(earlier, "008-forecasts");
  await claimForMode(db, "demo");
  await writeState(db, "createdAt", 1);
  await db.destroy();
  const bytes = readFileSync(earlier);

  async function databaseUsed(DATABASE_URL: string) {
    const settings = readSettings({ PORT: "0", DATABASE_URL });
    const server = await startDemoServer(settings, { runsJobs: false });
    await server.close();
    return server.context.settings.databaseUrl;
  }
  const successor = join(folder, "demo-2.db");
  expect([await databaseUsed(earlier), await databaseUsed(earlier)]).toEqual([
    successor,
    successor,
  ]);
  expect(await databaseUsed(successor)).toBe(successor);
  expect(readFileSync(earlier).equals(bytes)).toBe(true);
});
