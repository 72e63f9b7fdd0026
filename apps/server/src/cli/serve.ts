import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { readSources } from "../press/news/sources/source-list";
import type { RunningServer, ServerOptions } from "./server";
import type { Settings } from "../platform/settings";
import { limitMemory } from "./limit-memory";

// The build puts the web app beside the bundled command line.
const builtWebApp = fileURLToPath(new URL("web", import.meta.url));

type Start = (settings: Settings, options: ServerOptions) => Promise<RunningServer>;

/** Serves until the process is told to stop. */
export async function serve(settings: Settings, start: Start): Promise<void> {
  limitMemory();
  // A mistyped list stops the start. Once running, a broken one leaves the last good one in use.
  await readSources(settings.news.sourcesFile);
  // A log that cannot be written, as on a full disk, is no reason to stop serving.
  process.stdout.on("error", () => {});
  const stopped = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  const server = await start(settings, {
    webDirectory: existsSync(builtWebApp) ? builtWebApp : undefined,
  });
  process.stdout.write(`Football News Scores (${settings.mode}) is at ${server.url}\n`);
  if (server.metricsUrl) process.stdout.write(`Metrics: ${server.metricsUrl}\n`);
  await stopped;
  await server.close();
}
