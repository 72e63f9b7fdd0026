import type { Command } from "commander";
import { OperatorError } from "../platform/operator-error";
import { readSettings } from "../platform/settings";
import { backUp, restore } from "../platform/database/backup";
import { engineOf } from "../platform/database/open-database";

export function addDatabaseCommands(program: Command): void {
  const databaseUrl = (): string => readSettings(process.env, { sendsMail: false }).databaseUrl;
  const say = (line: string): void => void process.stdout.write(`${line}\n`);

  program
    .command("backup")
    .description("write a consistent copy of the database to a new file, while it is in use")
    .argument("<file>")
    .action(async (file: string) => {
      await backUp(databaseUrl(), file);
      say(`Backed up to ${file}.`);
    });

  program
    .command("restore")
    .description("fill the empty database at DATABASE_URL from a backup")
    .argument("<file>")
    .action(async (file: string) => say(`Restored ${await restore(file, databaseUrl())} rows.`));

  program
    .command("move-to-postgres")
    .description("copy the embedded database into an empty PostgreSQL database")
    .argument("<url>", "postgres://…")
    .action(async (url: string) => {
      if (engineOf(url) !== "postgres")
        throw new OperatorError("The target must be a postgres:// address.");
      const rows = await restore(databaseUrl(), url);
      say(`Copied ${rows} rows. Set DATABASE_URL to that address and start the servers.`);
    });
}
