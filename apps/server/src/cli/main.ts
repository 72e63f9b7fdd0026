import { Command } from "commander";
import { addNewsCommands } from "../news/commands";
import { OperatorError } from "../operator-error";
import { readSettings } from "../settings";
import { serve } from "./serve";

const program = new Command("football-news-scores").description(
  "Football news, live scores and a prediction game. Settings come from environment variables.",
);

program
  .command("serve", { isDefault: true })
  .description("serve the API and the web app; without PROVIDER_KEY, on demo data")
  .action(() => serve(readSettings(process.env)));

addNewsCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
