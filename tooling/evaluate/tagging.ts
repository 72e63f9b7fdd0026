import { readMove } from "@football/server/press/rumors/reading/read-move";
import { createTagger } from "@football/server/press/tagging/tagger";
import { Command, Option } from "commander";
import type { PrintedMove } from "../moves/labelled";
import { printedMove, scoreMoves } from "../moves/score";
import {
  abbreviated,
  readArticles,
  readCatalog,
  readLabels,
  textOf,
  type ArticleRow,
} from "../tagging/material";
import { labelsOf, scoreTags } from "../tagging/scores";

interface Options {
  score?: boolean;
  labels?: string;
  textOnly?: boolean;
  initials?: "with-full-names" | "alone";
}

type Row = ArticleRow & { move?: PrintedMove | null };

function readRows(files: string[], { labels }: Options): Row[] {
  const rows = files.flatMap((file) => readArticles<Row>(file));
  if (labels === undefined) return rows;
  const labelled = readLabels(labels);
  return rows
    .filter(({ id }) => labelled.has(id))
    .map((row) => ({ ...row, ...labelled.get(row.id) }));
}

function evaluate(catalogFile: string, files: string[], options: Options): void {
  const catalog = readCatalog(catalogFile);
  const { initials } = options;
  const tagger = createTagger(initials ? abbreviated(catalog, initials !== "alone") : catalog);
  const outcomes = readRows(files, options).map((expected) => {
    const article = textOf(options.textOnly ? { ...expected, url: null } : expected);
    const tags = tagger.tag(article);
    const move = printedMove(readMove(article, tags));
    return { expected, found: { id: expected.id, ...labelsOf(tags), summary: tags.summary, move } };
  });
  if (!options.score) {
    for (const { found } of outcomes) console.log(JSON.stringify(found));
    return;
  }
  for (const [language, measures] of Object.entries(scoreTags(outcomes))) {
    console.log(JSON.stringify({ language, ...measures }));
  }
  const moves = outcomes.flatMap(({ expected, found }) =>
    expected.move === undefined ? [] : { expected: expected.move, printed: found.move },
  );
  if (moves.length > 0) console.log(JSON.stringify({ moves: scoreMoves(moves) }));
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run -s evaluate -- tagging")
    .description("Prints each article's teams, players, category, sport, summary and move")
    .argument("<catalog>", "JSON with teams and players")
    .argument("<articles...>", "JSON lines with id, lang, title and text")
    .option("--score", "print the measures against the articles' labels instead")
    .option("--labels <table>", "take only the articles in this table, and their labels from it")
    .option("--text-only", "leave out the articles' addresses")
    .addOption(
      new Option("--initials <kind>", 'list players as the provider does: "M. Neuer"').choices([
        "with-full-names",
        "alone",
      ]),
    )
    .action(evaluate)
    .parseAsync(args, { from: "user" });
}
