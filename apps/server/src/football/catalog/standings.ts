import type { Standing, Tally, TeamSummary } from "@football/domain/api/catalog";
import { groupBy } from "@football/domain/groups";
import type { TeamResult } from "@football/domain/match-result";
import { listsDiffer } from "../../platform/database/rows";
import type { Database, Tables } from "../../platform/database/schema";
import type { Season, StandingReport } from "../../provider/reports";
import { readTeamSummaries } from "./teams";

/** Says whether anything changed. Only the current season's tables are kept. */
export async function storeStandings(
  db: Database,
  { competitionId, season }: Season,
  reports: StandingReport[],
): Promise<boolean> {
  // Before a season the provider sends either nothing or a table of zeros.
  if (!reports.some(({ played }) => played)) return false;
  const rows = reports.map(({ team, home, away, ...figures }, rowNumber) => ({
    ...figures,
    home: home && JSON.stringify(home),
    away: away && JSON.stringify(away),
    competitionId,
    season,
    rowNumber,
    teamId: team.id,
  }));
  const stored = await db
    .selectFrom("standings")
    .selectAll()
    .where("competitionId", "=", competitionId)
    .orderBy("rowNumber")
    .execute();
  if (!listsDiffer(rows, stored)) return false;

  await db.deleteFrom("standings").where("competitionId", "=", competitionId).execute();
  await db.insertInto("standings").values(rows).execute();
  return true;
}

const results: Record<string, TeamResult> = { W: "win", D: "draw", L: "loss" };

function toStanding(row: Tables["standings"], team: TeamSummary): Standing {
  const { season: _season, rowNumber: _rowNumber, form, home, away, ...figures } = row;
  const { points, played, won } = figures;
  const read = (json: string | null): Tally | undefined =>
    json === null ? undefined : (JSON.parse(json) as Tally);
  return {
    ...figures,
    team,
    average: won === null && points !== null && played ? points / played : undefined,
    form: form?.split("").flatMap((letter) => results[letter] ?? []),
    home: read(home),
    away: read(away),
  };
}

/** Argentina's tables all repeat one record at home and away, which takes in the play-offs. */
function withSoundHalves(table: Standing[]): Standing[] {
  const addUp = table.every(
    ({ home, away, played }) => (home?.played ?? NaN) + (away?.played ?? NaN) === played,
  );
  return addUp ? table : table.map((row) => ({ ...row, home: undefined, away: undefined }));
}

/** Order, rank and points are the provider's, since they include deductions and tie-breaks. */
export async function readTables(db: Database, competitionId: string): Promise<Standing[][]> {
  const rows = await db
    .selectFrom("standings")
    .innerJoin("seasons", "seasons.competitionId", "standings.competitionId")
    .selectAll("standings")
    .where("standings.competitionId", "=", competitionId)
    .whereRef("standings.season", "=", "seasons.season")
    .orderBy("rowNumber")
    .execute();
  const teams = await readTeamSummaries(
    db,
    rows.map(({ teamId }) => teamId),
  );
  const standings = rows.flatMap((row) => {
    const team = teams.get(row.teamId);
    return team ? toStanding(row, team) : [];
  });
  return [...groupBy(standings, ({ group }) => group).values()].map(withSoundHalves);
}
