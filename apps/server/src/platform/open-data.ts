import type { DataContext } from "./context";
import { createChanges } from "./database/changes";
import { claimForMode, engineOf, openDatabase } from "./database/open-database";
import { createLog, type Log } from "./log";
import type { Settings } from "./settings";

export interface DataOptions {
  now?: () => number;
  log?: Log;
}

/** Opens the database for a server or an operator's tool. The caller ends with `db.destroy()`. */
export async function openData(
  settings: Settings,
  options: DataOptions = {},
): Promise<DataContext> {
  const { now = Date.now, log = createLog(settings.logLevel) } = options;
  const db = await openDatabase(settings.databaseUrl);
  try {
    await claimForMode(db, settings.mode);
    const changes = createChanges(db);
    await changes.sync();
    return { settings, db, engine: engineOf(settings.databaseUrl), changes, now, log };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
