import type { Command } from "commander";
import { OperatorError } from "../platform/operator-error";
import { backUp, restore } from "../platform/database/backup";
import { engineOf } from "../platform/database/open-database";
import { describeDatabase, findDatabase, toolSettings } from "./with-data";

function say(line: string): void {
  process.stdout.write(`${line}\n`);
}

export function addDatabaseCommands(program: Command): void {
  program
    .command("backup")
    .description("write a consistent copy of the database to a new file, while it is in use")
    .argument("<file>")
    .action(async (file: string) => {
      const url = findDatabase();
      say(`Backed up ${describeDatabase(url, await backUp(url, file))} to ${file}.`);
    });

  program
    .command("restore")
    .description("fill the empty database at DATABASE_URL from a backup")
    .argument("<file>")
    .action(async (file: string) => {
      const { url, mode, rows } = await restore(file, (kind) => toolSettings(kind).databaseUrl);
      say(`Restored ${rows} rows into ${describeDatabase(url, mode)}.`);
    });

  program
    .command("move-to-postgres")
    .description("copy the embedded database into an empty PostgreSQL database")
    .argument("<url>", "postgres://…")
    .action(async (url: string) => {
      if (engineOf(url) !== "postgres")
        throw new OperatorError("The target must be a postgres:// address.");
      const source = findDatabase();
      const { mode, rows } = await restore(source, () => url);
      say(`Copied ${rows} rows from ${describeDatabase(source, mode)}.`);
      say("Set DATABASE_URL to the new address and start the servers.");
    });
}
