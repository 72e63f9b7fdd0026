import { Command } from "commander";
import { addDatabaseCommands } from "../database/commands";
import { addNewsCommands } from "../news/commands";
import { OperatorError } from "../operator-error";
import { startServer } from "../server";
import { readSettings } from "../settings";
import { addReplayCommand } from "./replay";
import { serve } from "./serve";
import { startDemoServer } from "./stand-in-server";

const program = new Command("football-news-scores").description(
  "Football news, live scores and a prediction game. Settings come from environment variables.",
);

program
  .command("serve", { isDefault: true })
  .description("serve the API and the web app; without PROVIDER_KEY, on demo data")
  .action(() => {
    const settings = readSettings(process.env);
    return serve(settings, settings.mode === "demo" ? startDemoServer : startServer);
  });

addReplayCommand(program);
addNewsCommands(program);
addDatabaseCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
