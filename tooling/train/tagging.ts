import { createTagger } from "@football/server/tagging/tagger";
import { Command } from "commander";
import { readCorpus, type Corpus } from "../tagging/corpus";
import { countNames } from "../tagging/count-names";
import { fitClassifiers } from "../tagging/fit-classifiers";
import { textOf, type ArticleRow } from "../tagging/material";
import { labelsOf, scoreTags, type Outcome } from "../tagging/scores";
import { saveWeights } from "../tagging/save-weights";

const FOLDS = 5;

function isLabelled({ category, football }: ArticleRow): boolean {
  return category !== undefined || football !== undefined;
}

/** Tags each labelled article with classifiers that did not see it: the figures to tune on. */
export function crossValidate({ catalog, training }: Corpus): Outcome[] {
  const names = countNames(training.map(textOf));
  const rows = training.filter(isLabelled);
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const seen = rows.filter((_, index) => index % FOLDS !== fold);
    const tagger = createTagger(catalog, {
      names,
      classifiers: fitClassifiers(seen, catalog, names),
    });
    return rows
      .filter((_, index) => index % FOLDS === fold)
      .map((expected) => ({ expected, found: labelsOf(tagger.tag(textOf(expected))) }));
  });
}

export async function run(args: string[]): Promise<void> {
  const command = new Command("npm run train -- tagging")
    .argument("<folder>", "holds articles/ and labelled/")
    .option("--cross-validate", "print the measures and write nothing")
    .parse(args, { from: "user" });
  const corpus = readCorpus(command.processedArgs[0]);
  if (command.opts().crossValidate) {
    console.log(JSON.stringify(scoreTags(crossValidate(corpus)), null, 2));
    return;
  }
  const names = countNames(corpus.training.map(textOf));
  saveWeights("tagging/names", names);
  saveWeights(
    "tagging/classifiers",
    fitClassifiers(corpus.training.filter(isLabelled), corpus.catalog, names),
  );
}
