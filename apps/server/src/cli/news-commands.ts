import type { Command } from "commander";
import { withData } from "./with-data";
import type { DataContext } from "../platform/context";
import { hideArticle, listSources, unhideArticle } from "../press/news/editor";

function print(tool: (context: DataContext) => Promise<string>): Promise<void> {
  return withData(async (context) => void process.stdout.write(`${await tool(context)}\n`));
}

export function addNewsCommands(program: Command): void {
  program
    .command("sources")
    .description("list the news sources with their health")
    .action(() => print(listSources));

  program
    .command("hide")
    .description("take an article out of the feeds, counts and rumors")
    .argument("<article>", "its id or its address")
    .action((article: string) => print((context) => hideArticle(context, article)));

  program
    .command("unhide")
    .description("show a hidden article again")
    .argument("<article>", "its id or its address")
    .action((article: string) => print((context) => unhideArticle(context, article)));
}
