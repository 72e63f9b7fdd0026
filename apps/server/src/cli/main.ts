import { Command } from "commander";
import { version } from "../../../../package.json";
import { addDatabaseCommands } from "./database-commands";
import { DatabaseUnavailable } from "../platform/database/unavailable";
import { addNewsCommands } from "./news-commands";
import { OperatorError } from "../platform/operator-error";
import { startServer } from "./server";
import { readSettings } from "../platform/settings";
import { addCheckCommand } from "./check/command";
import { addReplayCommand } from "./replay";
import { serve } from "./serve";
import { startDemoServer } from "./stand-in-server";

const program = new Command("football-news-scores")
  .version(version)
  .showHelpAfterError("Run it with --help for the commands.")
  .description(
    "Football news, live scores and a prediction game. Settings come from environment variables.",
  );

program
  .command("serve")
  .description("serve the API and the web app; without PROVIDER_KEY, on demo data")
  .action(() => {
    const settings = readSettings(process.env);
    return serve(settings, settings.mode === "demo" ? startDemoServer : startServer);
  });

addCheckCommand(program);
addReplayCommand(program);
addNewsCommands(program);
addDatabaseCommands(program);

try {
  const args = process.argv.slice(2);
  await program.parseAsync(args.length > 0 ? args : ["serve"], { from: "user" });
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof DatabaseUnavailable)) throw error;
  program.showHelpAfterError(false).error(error.message);
}
