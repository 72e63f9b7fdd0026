import type { Rumor } from "@football/domain/api/rumors";
import { Command } from "commander";
import { serveFortnight } from "../moves/fortnight";

async function listBoard(
  folder: string,
  day: string,
  { squads }: { squads: boolean },
): Promise<void> {
  const until = Date.parse(day);
  if (Number.isNaN(until)) throw new Error(`${day} is not a date such as 2026-08-23.`);
  const server = await serveFortnight({ folder, until, squads });
  const rumors: Rumor[] = [];
  let cursor: string | undefined;
  do {
    const page = await server.call("GET /rumors", { query: { cursor } });
    rumors.push(...page.items);
    cursor = page.next;
  } while (cursor);
  for (const { id, player, from, to, stage, corroborated, fees } of rumors) {
    const { reports } = await server.call("GET /rumors/:id", { params: { id }, query: {} });
    const timeline = reports.map((report) => `${report.stage}: ${report.title}`);
    console.log(JSON.stringify({ player, from, to, stage, corroborated, fees, timeline }));
  }
  await server.close();
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run -s evaluate -- rumors")
    .description("Prints the board that a server makes of a fortnight's articles, hottest first")
    .argument("<folder>", "holds articles/ and labelled/")
    .argument("<day>", "the day after the fortnight, such as 2026-08-23")
    .option("--no-squads", "leave out the players' clubs, which are those of 2025-26")
    .action(listBoard)
    .parseAsync(args, { from: "user" });
}
