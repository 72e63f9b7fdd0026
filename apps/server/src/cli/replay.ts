import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Command } from "commander";
import { readSettings } from "../platform/settings";
import { serve } from "./serve";
import { type ReplayChoice, startReplayServer } from "./stand-in-server";

async function replay(choice: ReplayChoice): Promise<void> {
  // Each run moves the recordings to its own today, so by default it keeps nothing.
  const scratch = await mkdtemp(join(tmpdir(), "football-news-scores-replay-"));
  try {
    const DATABASE_URL = process.env.DATABASE_URL?.trim() || join(scratch, "replay.db");
    const settings = readSettings({ ...process.env, DATABASE_URL }, { mode: "replay" });
    await serve(settings, async (_, options) => {
      const server = await startReplayServer(choice, settings, options);
      const matches = server.fullMatches.join(", ");
      if (matches) process.stdout.write(`Recorded in full today: ${matches}\n`);
      return server;
    });
  } finally {
    await rm(scratch, { recursive: true });
  }
}

export function addReplayCommand(program: Command): void {
  program
    .command("replay")
    .description("serve the app on recorded provider replies and feeds, moved to today")
    .requiredOption("--provider <folder>", "API-Football replies, as .json or .json.gz")
    .requiredOption("--feeds <folder>", "feeds, named en-….xml, es-….xml, pt-….xml or fr-….xml")
    .option("--day <YYYY-MM-DD>", "the recorded day to make today")
    .action(replay);
}
