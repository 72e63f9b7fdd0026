import type { Probabilities } from "@football/domain/api/matches";
import { Ratings, type Tuning } from "@football/server/football/forecast/ratings";
import { outcomeChances } from "@football/server/football/forecast/score-grid";
import type { Shots } from "@football/server/football/forecast/shots";
import { scoreOf } from "@football/server/football/matches/match-state";
import type { ResultRow } from "./results";

export interface Forecast {
  row: ResultRow;
  chances: Probabilities;
}

function shotsOf(row: ResultRow): Shots | undefined {
  const all = scoreOf(row.homeShots ?? null, row.awayShots ?? null);
  const onTarget = scoreOf(row.homeOnTarget ?? null, row.awayOnTarget ?? null);
  return all && onTarget ? { all, onTarget } : undefined;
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
      ratings.learn(fixture, { home: homeGoals, away: awayGoals }, shotsOf(row));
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
