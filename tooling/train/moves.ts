import { hash } from "node:crypto";
import type { Weights } from "@football/server/platform/linear-model";
import { scorerOf } from "@football/server/press/rumors/reading/choices";
import { Command } from "commander";
import { type Case, casesOf, readCase } from "../moves/cases";
import { fitWeights } from "../moves/fit";
import { readMaterial, withFullCatalog } from "../moves/labelled";
import { lessonsOf } from "../moves/lessons";
import { patternCases } from "../moves/patterns";
import { scoreMoves } from "../moves/score";
import { saveWeights } from "../tagging/save-weights";

const FOLDS = 5;

/** Every other article is tagged with a catalogue that lists everyone, so both kinds are learned. */
function workingCases(folder: string): Case[] {
  const material = readMaterial("working", folder);
  const listed = casesOf(withFullCatalog(material));
  return casesOf(material).map((plain, index) => (index % 2 ? plain : listed[index]!));
}

function learn(cases: Case[]): Weights {
  return fitWeights(
    [...cases, ...patternCases()].flatMap(({ article, tags }) => lessonsOf(article, tags)),
  );
}

/** All reports on one player share a fold, so that no saga is tested on what it taught. */
function foldOf({ article }: Case): number {
  return hash("sha1", article.names?.player ?? article.id, "buffer").readUInt32BE() % FOLDS;
}

function crossValidate(cases: Case[]): Record<string, number> {
  const pairs = Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const scoreOf = scorerOf(learn(cases.filter((each) => foldOf(each) !== fold)));
    return cases.filter((each) => foldOf(each) === fold).map((each) => readCase(each, scoreOf));
  });
  return scoreMoves(pairs);
}

function train(folder: string, options: { crossValidate?: boolean }): void {
  const cases = workingCases(folder);
  if (options.crossValidate) console.log(JSON.stringify(crossValidate(cases), null, 2));
  else saveWeights("press/rumors/reading/moves", learn(cases));
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run train -- moves")
    .description("Fits the reader of transfer articles to the working labels")
    .argument("<folder>", "holds articles/ and labelled/")
    .option("--cross-validate", "print the measures and write nothing")
    .action(train)
    .parseAsync(args, { from: "user" });
}
