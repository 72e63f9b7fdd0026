import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import type { Tuning } from "@football/server/forecast/ratings";
import shipped from "../../apps/server/src/forecast/ratings.weights.json" with { type: "json" };
import { inSeasons, measure, readResults, walkForward } from "../evaluate/forecast";

const weightsFile = new URL("../../apps/server/src/forecast/ratings.weights.json", import.meta.url);
const STEPS = [1.6, 1.6, 1.25, 1.1, 1.04];
// A smaller gain is noise, and chasing it only fits these seasons.
const SMALLEST_GAIN = 0.000_005;

/**
 * Tunes one setting at a time. With `--hold-out` it leaves the last two seasons unseen, and prints
 * their score in place of writing the weights.
 */
export async function run(args: string[]): Promise<void> {
  const options = { "hold-out": { type: "boolean" } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const leagues = positionals.map(readResults);
  const end = values["hold-out"] ? -2 : undefined;
  const loss = (tuning: Tuning): number =>
    measure(leagues.flatMap((rows) => walkForward(rows, inSeasons(rows, 1, end), tuning))).logLoss;

  let best: Tuning = shipped;
  let bestLoss = loss(best);
  for (const step of STEPS) {
    for (const name of Object.keys(best) as (keyof Tuning)[]) {
      for (const factor of [step, 1 / step]) {
        const candidate = { ...best, [name]: Number((best[name] * factor).toPrecision(3)) };
        const candidateLoss = loss(candidate);
        if (candidateLoss < bestLoss - SMALLEST_GAIN) [best, bestLoss] = [candidate, candidateLoss];
      }
    }
    console.error(`log loss ${bestLoss.toFixed(5)}`);
  }
  if (values["hold-out"]) {
    const unseen = leagues.flatMap((rows) => walkForward(rows, inSeasons(rows, -2), best));
    console.log(JSON.stringify(measure(unseen)));
  } else {
    writeFileSync(weightsFile, `${JSON.stringify(best, null, 2)}\n`);
  }
}
