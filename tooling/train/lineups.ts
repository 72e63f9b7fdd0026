import { candidatesFor } from "@football/server/football/lineups/model/candidates";
import { featuresOf } from "@football/server/football/lineups/model/features";
import { Command } from "commander";
import { type LineupCase, readCases } from "../lineups/cases";
import { type Example, fitNetwork } from "../lineups/fit-network";
import { foldOf, FOLDS } from "../lineups/folds";
import { saveWeights } from "../tagging/save-weights";

function examplesOf({ fixture, history, starters }: LineupCase): Example[] {
  const candidates = candidatesFor(fixture, history);
  return featuresOf(candidates, fixture, history).map((inputs, index) => ({
    inputs,
    label: Number(starters.includes(candidates[index]!.id)),
  }));
}

function rounded(weights: number[]): number[] {
  return weights.map((weight) => Number(weight.toFixed(3)));
}

function train(files: string[]): void {
  const cases = files
    .flatMap(readCases)
    .filter(({ starters }) => starters.length > 0)
    .map((lineupCase) => ({ fold: foldOf(lineupCase.team), examples: examplesOf(lineupCase) }));
  const networks = Array.from({ length: FOLDS }, (_, heldOut) => {
    const examples = cases.flatMap(({ fold, examples }) => (fold === heldOut ? [] : examples));
    if (examples.length === 0) throw new Error("The files hold too few teams to train on.");
    console.log(`Network ${heldOut + 1} of ${FOLDS}: ${examples.length} examples`);
    return fitNetwork(examples, heldOut);
  });
  saveWeights(
    "football/lineups/model/starters",
    networks.map(({ hidden, output }) => ({
      hidden: hidden.map(rounded),
      output: rounded(output),
    })),
  );
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run train -- lineups")
    .description("Fits the probable-XI model and rewrites its weights")
    .argument("<jsonl...>", "one file for each league season")
    .action(train)
    .parseAsync(args, { from: "user" });
}
