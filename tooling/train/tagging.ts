import { readNameUsage } from "@football/server/press/tagging/linker/name-usage";
import { createTagger } from "@football/server/press/tagging/tagger";
import { Command } from "commander";
import { labelsFolder, readCorpus, type Corpus } from "../tagging/corpus";
import { countNames } from "../tagging/count-names";
import { fitClassifiers } from "../tagging/fit-classifiers";
import { textOf, type ArticleRow } from "../tagging/material";
import { saveWeights } from "../tagging/save-weights";
import { labelsOf, scoreTags, type Outcome } from "../tagging/scores";
import { fitLikeness, readStories, storyArticles } from "../tagging/stories";

const FOLDS = 5;

function isLabelled({ category, football }: ArticleRow): boolean {
  return category !== undefined || football !== undefined;
}

/** Tags each labelled article with classifiers that did not see it: the figures to tune on. */
function crossValidate({ catalog, training, invented }: Corpus): Outcome[] {
  const usage = readNameUsage(countNames(training.map(textOf)));
  const rows = training.filter(isLabelled);
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const seen = rows.filter((_, index) => index % FOLDS !== fold);
    const tagger = createTagger(catalog, {
      usage,
      classifiers: fitClassifiers([...seen, ...invented], catalog, usage),
    });
    return rows
      .filter((_, index) => index % FOLDS === fold)
      .map((expected) => {
        // Some training labels come from the address, so it must not help here.
        const tags = tagger.tag({ ...textOf(expected), url: undefined });
        return { expected, found: labelsOf(tags) };
      });
  });
}

function train({ catalog, training, invented }: Corpus): void {
  const names = countNames(training.map(textOf));
  const usage = readNameUsage(names);
  const classifiers = fitClassifiers([...training.filter(isLabelled), ...invented], catalog, usage);
  saveWeights("press/tagging/names", names);
  saveWeights("press/tagging/classifiers", classifiers);

  const stories = readStories(new URL("stories-train.tsv", labelsFolder));
  const rows = training.filter(({ id }) => stories.has(id));
  const articles = storyArticles(rows, createTagger(catalog, { usage, classifiers }));
  saveWeights("press/stories/likeness", fitLikeness(articles, stories));
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run train -- tagging")
    .description("Retrains the tagger and the story index")
    .argument("<folder>", "holds articles/, feeds/ and labelled/")
    .option("--cross-validate", "print the tagger's measures and write nothing")
    .action((folder: string, options: { crossValidate?: boolean }) => {
      const corpus = readCorpus(folder);
      if (options.crossValidate) console.log(JSON.stringify(scoreTags(crossValidate(corpus))));
      else train(corpus);
    })
    .parseAsync(args, { from: "user" });
}
