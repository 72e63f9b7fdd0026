import { fileURLToPath } from "node:url";
import { build } from "esbuild";

/** Writes the command line as one file, which needs only `libsql` and `pg` installed above it. */
export async function bundleCommandLine(outfile: string): Promise<void> {
  await build({
    entryPoints: [fileURLToPath(new URL("src/cli/main.ts", import.meta.url))],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: ["libsql", "pg"],
    // Bundled CommonJS libraries still `require` Node's own modules.
    banner: {
      js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`,
    },
    logLevel: "warning",
  });
}
