import { Command } from "commander";
import { readResults } from "../forecast/results";
import { inSeasons, measure, walkForward } from "../forecast/walk-forward";

function evaluate(files: string[], options: { score?: boolean }): void {
  const leagues = files.map(readResults);
  if (options.score) {
    const lastTwoSeasons = leagues.flatMap((rows) => walkForward(rows, inSeasons(rows, -2)));
    if (lastTwoSeasons.length === 0) throw new Error("Scoring needs rows with results.");
    console.log(JSON.stringify(measure(lastTwoSeasons)));
    return;
  }
  for (const { chances } of leagues.flatMap((rows) => walkForward(rows))) {
    console.log(JSON.stringify(chances));
  }
}

export async function run(args: string[]): Promise<void> {
  await new Command("npm run -s evaluate -- forecast")
    .description("Prints each row's win, draw and win probabilities, from earlier rows only")
    .argument(
      "<csv...>",
      "a league each: date, season, home, away, homeGoals, awayGoals and any shots",
    )
    .option("--score", "print the measures over each league's last two seasons instead")
    .action(evaluate)
    .parseAsync(args, { from: "user" });
}
