import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { describe } from "vitest";

/** Runs a suite if what it needs is here. Otherwise it is skipped aloud, or fails where all must run. */
export function describeIfAvailable(name: string, missing: string | undefined, suite: () => void) {
  if (!missing) return describe(name, suite);
  if (process.env.REQUIRE_ALL_SUITES) throw new Error(`"${name}" needs ${missing}.`);
  process.stderr.write(`Skipped "${name}": it needs ${missing}.\n`);
  return describe.skip(name, () => {});
}

const sharedData = fileURLToPath(new URL("../../../../shared/data", import.meta.url));

/** A suite on the recorded data that sits beside the repository. It is handed a path builder. */
export function withSharedData(
  name: string,
  suite: (path: (...parts: string[]) => string) => void,
) {
  const missing = existsSync(sharedData) ? undefined : "the recordings in ../shared/data";
  return describeIfAvailable(name, missing, () => suite((...parts) => join(sharedData, ...parts)));
}
