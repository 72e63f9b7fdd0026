// No test runner here: a benchmark starts these processes too.
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { bundleCommandLine } from "../bundle";
import type { Environment } from "../src/platform/settings";
import { createCaller } from "./api-caller";

export type ServerProcess = Awaited<ReturnType<CommandLine["serve"]>>;
export type CommandLine = Awaited<ReturnType<typeof buildCommandLine>>;

/** The address that a starting server prints, unless it ends first. `onLine` gets its other lines. */
export function printedAddress(output: Readable, onLine: (line: string) => void) {
  return new Promise<string | undefined>((resolve) => {
    createInterface(output)
      .on("close", () => resolve(undefined))
      .on("line", (line) => {
        const address = / is at (\S+)$/.exec(line)?.[1];
        if (address) resolve(address);
        else onLine(line);
      });
  });
}

/** The program as it is released. `remove` also ends the processes that are still running. */
export async function buildCommandLine() {
  const file = fileURLToPath(new URL(`../dist/${randomUUID()}.mjs`, import.meta.url));
  await bundleCommandLine(file);
  const started: ReturnType<typeof spawn>[] = [];

  function start(args: string[], env: Environment) {
    const child = spawn(process.execPath, [file, ...args], { env });
    started.push(child);
    const status = once(child, "close").then(([code]) => code as number | null);
    return { child, status, errors: text(child.stderr) };
  }

  return {
    async run(args: string[], environment: Environment) {
      const { child, status, errors } = start(args, environment);
      return { output: await text(child.stdout), errors: await errors, status: await status };
    },

    async serve(environment: Environment) {
      const { child, status, errors } = start(["serve"], environment);
      const lines: string[] = [];
      const url = await printedAddress(child.stdout, (line) => lines.push(line));
      if (!url) throw new Error(`The server did not start. ${await errors}`);
      return {
        url,
        lines,
        call: createCaller(() => url),
        runsJobs: () => lines.findLast((line) => line.includes("the jobs"))?.includes("running"),
        /** Gives the exit status. */
        stop(signal: NodeJS.Signals) {
          child.kill(signal);
          return status;
        },
      };
    },

    async remove() {
      for (const child of started) child.kill("SIGKILL");
      await rm(file);
    },
  };
}
