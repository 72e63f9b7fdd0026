import { createTagger } from "@football/server/press/tagging/tagger";
import { Command } from "commander";
import { readArticles, readCatalog } from "../tagging/material";
import { cluster, readStories, scoreStories, storyArticles } from "../tagging/stories";

function evaluate(catalog: string, files: string[], options: { score?: string }): void {
  const expected = options.score === undefined ? undefined : readStories(options.score);
  const rows = files
    .flatMap((file) => readArticles(file))
    .filter(({ id }) => expected?.has(id) ?? true);
  const found = cluster(storyArticles(rows, createTagger(readCatalog(catalog))));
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
    .action(evaluate)
    .parseAsync(args, { from: "user" });
}
