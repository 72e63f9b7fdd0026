import { once } from "node:events";
import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { readSources } from "../news/sources/source-list";
import { type ServerOptions, startServer } from "../server";
import type { Settings } from "../settings";

// The build puts the web app beside the bundled command line.
const builtWebApp = fileURLToPath(new URL("web", import.meta.url));

/** Serves until the process is told to stop. */
export async function serve(settings: Settings, options: ServerOptions = {}): Promise<void> {
  const stopped = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  // A mistyped list stops the start. Once running, a broken one leaves the last good one in use.
  await readSources(settings.news.sourcesFile);
  const webDirectory = existsSync(builtWebApp) ? builtWebApp : undefined;
  const server = await startServer(settings, { webDirectory, ...options });
  process.stdout.write(`Football News Scores (${settings.mode}) is at ${server.url}\n`);
  await stopped;
  await server.close();
}
