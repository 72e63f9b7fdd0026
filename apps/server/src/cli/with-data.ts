import type { DataContext } from "../platform/context";
import { openData } from "../platform/open-data";
import { readSettings } from "../platform/settings";

/** Runs an operator's tool on the database that the server uses under the same settings. */
export async function withData(tool: (context: DataContext) => Promise<void>): Promise<void> {
  const context = await openData(readSettings(process.env, { sendsMail: false }));
  try {
    await tool(context);
  } finally {
    await context.db.destroy();
  }
}
