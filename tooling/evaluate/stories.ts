import { createTagger } from "@football/server/press/tagging/tagger";
import { Command } from "commander";
import { readArticles, readCatalog } from "../tagging/material";
import {
  cluster,
  readSchedule,
  readStories,
  scoreStories,
  storyArticles,
} from "../tagging/stories";

interface Options {
  score?: string;
  fixtures?: string;
}

function evaluate(catalog: string, files: string[], options: Options): void {
  const expected = options.score === undefined ? undefined : readStories(options.score);
  const rows = files
    .flatMap((file) => readArticles(file))
    .filter(({ id }) => expected?.has(id) ?? true);
  const schedule = options.fixtures === undefined ? undefined : readSchedule(options.fixtures);
  const found = cluster(storyArticles(rows, createTagger(readCatalog(catalog)), schedule));
  if (expected) console.log(JSON.stringify(scoreStories(expected, found)));
  else for (const { id } of rows) console.log(JSON.stringify({ id, story: found.get(id) ?? null }));
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run -s evaluate -- stories")
    .description(
      "Prints each article's story: the id of the article that opened it, or null for another sport",
    )
    .argument("<catalog>", "JSON with teams and players")
    .argument("<articles...>", "JSON lines with id, lang, title, text and date")
    .option("--score <labels>", "cluster only the articles in this table, and print the measures")
    .option("--fixtures <table>", "anchor articles to these matches: kickoff, home, away")
    .action(evaluate)
    .parseAsync(args, { from: "user" });
}
