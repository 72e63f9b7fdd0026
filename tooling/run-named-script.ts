import { existsSync } from "node:fs";

/** Scripts refuse input with a plain `Error`, and Node and the CSV reader with one that has a code. */
function isAboutInput(error: unknown): error is Error {
  return error instanceof Error && (error.constructor === Error || "code" in error);
}

/** Runs the script in `folder` that the first argument names, with the other arguments. */
export async function runNamedScript(folder: string, usage: string): Promise<void> {
  const [name = "", ...args] = process.argv.slice(2);
  const file = new URL(`${name}.ts`, folder);
  if (name === "main" || !/^[a-z-]+$/.test(name) || !existsSync(file)) {
    console.error(usage);
    process.exit(2);
  }
  const script: { run: (args: string[]) => Promise<void> } = await import(file.href);
  try {
    await script.run(args);
  } catch (error) {
    if (!isAboutInput(error)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
