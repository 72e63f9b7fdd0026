import { existsSync } from "node:fs";

/** Runs the script in `folder` that the first argument names, with the other arguments. */
export async function runNamedScript(folder: string, usage: string): Promise<void> {
  const [name = "", ...args] = process.argv.slice(2);
  const file = new URL(`${name}.ts`, folder);
  if (name === "main" || !/^[a-z-]+$/.test(name) || !existsSync(file)) {
    console.error(usage);
    process.exit(2);
  }
  const script: { run: (args: string[]) => Promise<void> } = await import(file.href);
  await script.run(args);
}
