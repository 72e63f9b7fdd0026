import { readFileSync } from "node:fs";
import type { Probabilities } from "@football/domain/api/matches";
import { Ratings, type Tuning } from "@football/server/forecast/ratings";
import { outcomeChances } from "@football/server/forecast/score-grid";
import { Command } from "commander";
import { parse } from "csv-parse/sync";
import { z } from "zod";

// A row may lack its result: it is still forecast, and teaches nothing.
const goalsSchema = z
  .string()
  .regex(/^\d*$/, "must be a whole number or empty")
  .optional()
  .transform((text) => (text ? Number(text) : undefined));

const rowSchema = z.object({
  date: z.iso.date("must be written as 2024-08-31").transform((date) => Date.parse(date)),
  season: z.string(),
  home: z.string().min(1),
  away: z.string().min(1),
  homeGoals: goalsSchema,
  awayGoals: goalsSchema,
});

export type ResultRow = z.infer<typeof rowSchema>;

export function readResults(path: string): ResultRow[] {
  const rows: unknown[] = parse(readFileSync(path), {
    bom: true,
    columns: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  return rows.map((row, index) => {
    const { data, error } = rowSchema.safeParse(row);
    if (!data) throw new Error(`${path}, row ${index + 1}:\n${z.prettifyError(error)}`);
    return data;
  });
}

export interface Forecast {
  row: ResultRow;
  chances: Probabilities;
}

/** Forecasts the rows of one league, each from the rows before it. */
export function walkForward(
  rows: ResultRow[],
  isWanted: (row: ResultRow) => boolean = () => true,
  tuning?: Tuning,
): Forecast[] {
  const ratings = new Ratings(() => ({ isLeague: true, level: 0 }), tuning);
  return rows.flatMap((row) => {
    const { date, season, home, away, homeGoals, awayGoals } = row;
    const fixture = {
      competitionId: "",
      season,
      kickoff: date,
      homeTeamId: home,
      awayTeamId: away,
    };
    const forecast = isWanted(row)
      ? [{ row, chances: outcomeChances(ratings.forecast(fixture)) }]
      : [];
    if (homeGoals !== undefined && awayGoals !== undefined) {
      ratings.learn(fixture, { home: homeGoals, away: awayGoals });
    }
    return forecast;
  });
}

/** Tells the rows of some seasons, chosen as `slice` would choose them. */
export function inSeasons(
  rows: ResultRow[],
  start: number,
  end?: number,
): (row: ResultRow) => boolean {
  const seasons = [...new Set(rows.map(({ season }) => season))].slice(start, end);
  return ({ season, homeGoals }) => seasons.includes(season) && homeGoals !== undefined;
}

export function measure(forecasts: Forecast[]): { matches: number; rps: number; logLoss: number } {
  let rps = 0;
  let logLoss = 0;
  for (const { row, chances } of forecasts) {
    const margin = (row.homeGoals ?? 0) - (row.awayGoals ?? 0);
    rps +=
      ((chances.home - Number(margin > 0)) ** 2 + (chances.away - Number(margin < 0)) ** 2) / 2;
    logLoss -= Math.log(margin > 0 ? chances.home : margin < 0 ? chances.away : chances.draw);
  }
  const matches = forecasts.length;
  return { matches, rps: rps / matches, logLoss: logLoss / matches };
}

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
    .argument("<csv...>", "a league each: date, season, home, away, homeGoals and awayGoals")
    .option("--score", "print the measures over each league's last two seasons instead")
    .action(evaluate)
    .parseAsync(args, { from: "user" });
}
