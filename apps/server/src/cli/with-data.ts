// The operator's tools often run without the server's settings, as under cron.
import { existsSync } from "node:fs";
import type { Mode } from "@football/domain/api/health";
import type { DataContext } from "../platform/context";
import {
  latestVersion,
  nameDatabase,
  openExistingDatabase,
} from "../platform/database/open-database";
import { openData } from "../platform/open-data";
import { OperatorError } from "../platform/operator-error";
import { readSettings, type Settings } from "../platform/settings";
import { demoDatabaseInUse } from "./demo-database";

export function toolSettings(mode?: Mode): Settings {
  return readSettings(process.env, { mode, sendsMail: false });
}

/** `DATABASE_URL`, or else the live database in the data folder, or else the demo's. */
export function findDatabase(): string {
  const live = toolSettings("live").databaseUrl;
  return existsSync(live) ? live : demoDatabaseInUse(toolSettings().databaseUrl);
}

export function describeDatabase(url: string, mode: Mode): string {
  return `the ${mode} database at ${nameDatabase(url)}`;
}

/** Runs a tool on a database that a server of this release has used, and says which. */
export async function withData(tool: (context: DataContext) => Promise<void>): Promise<void> {
  const databaseUrl = findDatabase();
  const { db, mode, version } = await openExistingDatabase(databaseUrl);
  await db.destroy();
  process.stderr.write(`Using ${describeDatabase(databaseUrl, mode)}.\n`);
  // Upgrading it here could break an older server that is still running on it.
  if (version !== latestVersion) {
    throw new OperatorError("It is from an earlier release. Start the server to upgrade it.");
  }
  const context = await openData({ ...toolSettings(mode), databaseUrl });
  await tool(context).finally(() => context.db.destroy());
}
