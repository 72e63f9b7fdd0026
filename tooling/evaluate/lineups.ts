import { basename } from "node:path";
import type { Network } from "@football/server/football/lineups/model/network";
import {
  pickStarters,
  trainedNetworks,
} from "@football/server/football/lineups/model/pick-starters";
import { Command } from "commander";
import { type LineupCase, readCases } from "../lineups/cases";
import { foldOf } from "../lineups/folds";

function predict({ fixture, history }: LineupCase, networks?: Network[]): string[] {
  return pickStarters(fixture, history, networks).map(({ id }) => id);
}

function lastXi({ history }: LineupCase): string[] {
  return [...(history[0]?.appearances ?? [])].flatMap(([id, { started }]) => (started ? id : []));
}

const methods = {
  /** By the one network that never saw the team: the fair figure for the training seasons. */
  heldOut: (row: LineupCase) => predict(row, [trainedNetworks[foldOf(row.team)]!]),
  /** As the server predicts: fair only for seasons outside the training data. */
  allNetworks: (row: LineupCase) => predict(row),
  lastXi,
};

/** Mean correct starters of eleven, over every match but each team's first. */
export function score(cases: LineupCase[]): Record<string, number> {
  const scored = cases.filter(({ history, starters }) => history.length > 0 && starters.length > 0);
  if (scored.length === 0) throw new Error("Scoring needs two rows with starters for some team.");
  const means = Object.entries(methods).map(([name, method]) => {
    const right = scored.flatMap((row) => method(row).filter((id) => row.starters.includes(id)));
    return [name, Number((right.length / scored.length).toFixed(3))] as const;
  });
  return { rows: scored.length, ...Object.fromEntries(means) };
}

function evaluate(files: string[], options: { score?: boolean }): void {
  const seasons = files.map((file) => ({ file: basename(file), cases: readCases(file) }));
  const all = seasons.flatMap(({ cases }) => cases);
  if (!options.score) {
    for (const row of all) console.log(JSON.stringify({ starters: predict(row) }));
    return;
  }
  if (seasons.length > 1) seasons.push({ file: "all", cases: all });
  for (const { file, cases } of seasons) console.log(JSON.stringify({ file, ...score(cases) }));
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run -s evaluate -- lineups")
    .description("Prints each row's probable starters, from earlier rows only")
    .argument("<jsonl...>", "one row for each team and match, oldest first")
    .option("--score", "print the mean number of correct starters instead")
    .action(evaluate)
    .parseAsync(args, { from: "user" });
}
