import { writeFileSync } from "node:fs";
import type { Tuning } from "@football/server/football/forecast/ratings";
import { Command } from "commander";
import { firstGuess } from "../forecast/first-guess";
import { readResults } from "../forecast/results";
import { inSeasons, measure, walkForward } from "../forecast/walk-forward";

const weightsFile = new URL(
  "../../apps/server/src/football/forecast/ratings.weights.json",
  import.meta.url,
);
const STEPS = [1.6, 1.25, 1.1];
// A smaller gain is noise, and chasing it only fits these seasons.
const SMALLEST_GAIN = 0.000_02;

/** Tunes one setting at a time. */
function train(files: string[], { holdOut }: { holdOut?: boolean }): void {
  const leagues = files.map(readResults);
  const end = holdOut ? -2 : undefined;
  const loss = (tuning: Tuning): number =>
    measure(leagues.flatMap((rows) => walkForward(rows, inSeasons(rows, 1, end), tuning))).logLoss;

  let best = firstGuess;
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
  if (holdOut) {
    const unseen = leagues.flatMap((rows) => walkForward(rows, inSeasons(rows, -2), best));
    console.log(JSON.stringify(measure(unseen)));
  } else {
    writeFileSync(weightsFile, `${JSON.stringify(best, null, 2)}\n`);
  }
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run train -- forecast")
    .description("Tunes the ratings and rewrites their weights")
    .argument("<csv...>", "a league each, as for `evaluate -- forecast`")
    .option("--hold-out", "leave the last two seasons unseen, print their score and write nothing")
    .action(train)
    .parseAsync(args, { from: "user" });
}
