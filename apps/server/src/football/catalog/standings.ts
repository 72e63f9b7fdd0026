import type { Standing } from "@football/domain/api/catalog";
import { listsDiffer } from "../../platform/database/rows";
import type { Database } from "../../platform/database/schema";
import type { Season, StandingReport } from "../../provider/reports";
import { readTeamSummaries } from "./teams";

/** Says whether anything changed. Only the current season's tables are kept. */
export async function storeStandings(
  db: Database,
  { competitionId, season }: Season,
  reports: StandingReport[],
): Promise<boolean> {
  // Before a season the provider sends either nothing or a table of zeros.
  if (!reports.some(({ played }) => played > 0)) return false;
  const rows = reports.map(({ team, ...figures }, rowNumber) => ({
    ...figures,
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

/** Order, rank and points are the provider's, since they include deductions and tie-breaks. */
export async function readStandings(db: Database, competitionId: string): Promise<Standing[]> {
  const rows = await db
    .selectFrom("standings")
    .innerJoin("seasons", "seasons.competitionId", "standings.competitionId")
    .select(["group", "teamId", "position", "played", "won", "drawn", "lost"])
    .select(["goalsFor", "goalsAgainst", "points"])
    .where("standings.competitionId", "=", competitionId)
    .whereRef("standings.season", "=", "seasons.season")
    .orderBy("rowNumber")
    .execute();
  const teams = await readTeamSummaries(
    db,
    rows.map(({ teamId }) => teamId),
  );
  return rows.flatMap((row) => {
    const team = teams.get(row.teamId);
    return team ? { competitionId, ...row, team } : [];
  });
}
