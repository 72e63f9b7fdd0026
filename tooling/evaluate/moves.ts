import { Command } from "commander";
import { casesOf, readCase } from "../moves/cases";
import { type Material, readMaterial, withFullCatalog } from "../moves/labelled";
import { scoreMoves } from "../moves/score";
import { readTraps, scoreTraps } from "../moves/traps";
import { labelsFolder } from "../tagging/corpus";

function score(material: Material): Record<string, number> {
  return scoreMoves(casesOf(material).map((each) => readCase(each)));
}

function evaluate(folder: string, options: { articles?: boolean }): void {
  const material = readMaterial("held-out", folder);
  if (options.articles) {
    for (const article of material.articles) console.log(JSON.stringify(article));
    return;
  }
  const scores = {
    givenCatalog: score(material),
    fullCatalog: score(withFullCatalog(material)),
    traps: scoreTraps(readTraps(new URL("moves-traps-held-out.tsv", labelsFolder))),
  };
  console.log(JSON.stringify(scores, null, 2));
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run -s evaluate -- moves")
    .description("Scores the tagger and the reader of transfer articles on the held-out labels")
    .argument("<folder>", "holds articles/ and labelled/")
    .option("--articles", "print the labelled articles, as input for `evaluate -- tagging`")
    .action(evaluate)
    .parseAsync(args, { from: "user" });
}
