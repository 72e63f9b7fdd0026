import { writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

/** Writes `apps/server/src/<name>.weights.json`. */
export function saveWeights(name: string, weights: object): void {
  const file = fileURLToPath(
    new URL(`../../apps/server/src/${name}.weights.json`, import.meta.url),
  );
  writeFileSync(file, `${JSON.stringify(weights)}\n`);
  console.log(`Wrote ${file}`);
}
