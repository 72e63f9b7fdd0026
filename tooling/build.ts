import { cp, rm } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { bundleCommandLine } from "@football/server/bundle";
import { finishWebFiles } from "./web-files";

const root = fileURLToPath(new URL("..", import.meta.url));
const dist = join(root, "dist");

async function copyWebApp(): Promise<void> {
  const web = join(dist, "web");
  await cp(join(root, "apps/mobile/dist/web"), web, { recursive: true });
  await finishWebFiles(web);
}

await rm(dist, { recursive: true, force: true });
await Promise.all([bundleCommandLine(join(dist, "cli.mjs")), copyWebApp()]);
