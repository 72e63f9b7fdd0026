import { basename } from "node:path";
import { prospectsFor, trainedNetworks } from "@football/server/football/lineups/model/chances";
import { pickStarters } from "@football/server/football/lineups/model/pick-starters";
import { Command } from "commander";
import { type Tenth, tenthsOf, widestGap } from "../lineups/calibration";
import { type LineupCase, readCases } from "../lineups/cases";
import { foldOf } from "../lineups/folds";

const idsOf = (players: { id: string }[]): string[] => players.map(({ id }) => id);

function predict({ fixture, history }: LineupCase): string[] {
  return idsOf(pickStarters(prospectsFor(fixture, history)));
}

function lastXi({ history }: LineupCase): string[] {
  return [...(history[0]?.appearances ?? [])].flatMap(([id, { started }]) => (started ? id : []));
}

interface Measures {
  rows: number;
  /** By the one network that never saw the team: the fair figure for the training seasons. */
  heldOut: number;
  /** As the server predicts: fair only for seasons outside the training data. */
  allNetworks: number;
  lastXi: number;
  /** This and the rest are held out too. */
  absenteesPicked: number;
  widestGap: number;
  tenths: Tenth[];
}

/** Mean correct starters of eleven and the chances' calibration, without each team's first match. */
export function score(cases: LineupCase[]): Measures {
  const rows = cases
    .filter(({ history, starters }) => history.length > 0 && starters.length > 0)
    .map((row) => {
      const unseen = [trainedNetworks[foldOf(row.team)]!];
      const prospects = prospectsFor(row.fixture, row.history, unseen);
      return { ...row, prospects, picked: idsOf(pickStarters(prospects)) };
    });
  if (rows.length === 0) throw new Error("Scoring needs two rows with starters for some team.");
  const meanRight = (method: (row: (typeof rows)[number]) => string[]): number => {
    const right = rows.flatMap((row) => method(row).filter((id) => row.starters.includes(id)));
    return Number((right.length / rows.length).toFixed(3));
  };
  const tenths = tenthsOf(
    rows.flatMap(({ prospects, starters }) =>
      prospects.flatMap(({ id, chance, ruledOut }) =>
        ruledOut ? [] : { chance, started: starters.includes(id) },
      ),
    ),
  );
  return {
    rows: rows.length,
    heldOut: meanRight(({ picked }) => picked),
    allNetworks: meanRight(predict),
    lastXi: meanRight(lastXi),
    absenteesPicked: rows.flatMap(({ picked, fixture }) =>
      picked.filter((id) => fixture.availability?.chances.get(id) === 0),
    ).length,
    widestGap: widestGap(tenths),
    tenths,
  };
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
    .option("--score", "print the correct starters and the chances' calibration instead")
    .action(evaluate)
    .parseAsync(args, { from: "user" });
}
