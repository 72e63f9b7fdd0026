import { isoTime } from "@football/domain/time";
import { readNameUsage } from "@football/server/press/tagging/linker/name-usage";
import type { StoryArticle } from "@football/server/press/stories/profile";
import { createTagger } from "@football/server/press/tagging/tagger";
import type { Tagger } from "@football/server/press/tagging/types";
import { Command, Option } from "commander";
import { labelsFolder, readCorpus, type Corpus } from "../tagging/corpus";
import { countNames } from "../tagging/count-names";
import { fitClassifiers } from "../tagging/fit-classifiers";
import { textOf, type ArticleRow } from "../tagging/material";
import { saveWeights } from "../tagging/save-weights";
import { labelsOf, scoreTags, type Outcome } from "../tagging/scores";
import {
  asBacklog,
  cluster,
  fitLikeness,
  periodsOf,
  readStories,
  scoreStories,
  storyArticles,
} from "../tagging/stories";

const FOLDS = 5;
const STORY_FOLDS = 3;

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

const storyLabels = readStories(new URL("stories-train.tsv", labelsFolder));

function storyPeriods({ training }: Corpus, tagger: Tagger): StoryArticle[][] {
  const rows = training.filter(({ id }) => storyLabels.has(id));
  return periodsOf(storyArticles(rows, tagger));
}

/** Prints each labelled period's figures, as dated and as a backlog, by weights that did not see it. */
function crossValidateStories(corpus: Corpus): void {
  const periods = storyPeriods(corpus, createTagger(corpus.catalog));
  for (let fold = 0; fold < STORY_FOLDS; fold++) {
    const unseen = periods.filter((_, index) => index % STORY_FOLDS === fold);
    const seen = periods.filter((period) => !unseen.includes(period));
    const weights = fitLikeness(seen, storyLabels);
    for (const articles of unseen) {
      const expected = new Map(articles.map(({ id }) => [id, storyLabels.get(id) ?? id]));
      const [dated, backlog] = [articles, asBacklog(articles)].map((order) =>
        scoreStories(expected, cluster(order, weights)),
      );
      console.log(JSON.stringify({ from: isoTime(articles[0]?.publishedAt ?? 0), dated, backlog }));
    }
  }
}

function train(corpus: Corpus): void {
  const { catalog, training, invented } = corpus;
  const names = countNames(training.map(textOf));
  const usage = readNameUsage(names);
  const classifiers = fitClassifiers([...training.filter(isLabelled), ...invented], catalog, usage);
  saveWeights("press/tagging/names", names);
  saveWeights("press/tagging/classifiers", classifiers);
  const periods = storyPeriods(corpus, createTagger(catalog, { usage, classifiers }));
  saveWeights("press/stories/likeness", fitLikeness(periods, storyLabels));
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run train -- tagging")
    .description("Retrains the tagger and the story index")
    .argument("<folder>", "holds articles/, feeds/ and labelled/")
    .addOption(
      new Option("--cross-validate <model>", "print the measures and write nothing").choices([
        "tags",
        "stories",
      ]),
    )
    .action((folder: string, { crossValidate: model }: { crossValidate?: string }) => {
      const corpus = readCorpus(folder);
      if (model === "tags") console.log(JSON.stringify(scoreTags(crossValidate(corpus))));
      else if (model === "stories") crossValidateStories(corpus);
      else train(corpus);
    })
    .parseAsync(args, { from: "user" });
}
