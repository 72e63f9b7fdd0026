import type { Team, TeamSummary } from "@football/domain/api/catalog";
import { supportedCompetitions } from "@football/domain/competitions";
import type { Database, Tables } from "../../platform/database/schema";

type TeamRow = Tables["teams"];

/** Leaves out what a whole `Team` has besides. */
export function summaryOf({ id, name, shortName, badgeUrl, national }: TeamSummary): TeamSummary {
  return { id, name, shortName, badgeUrl, national };
}

function fromRow({ id, name, shortName, badgeUrl, national }: TeamRow): TeamSummary {
  return { id, name, shortName, badgeUrl, national: national === 1 };
}

/** All teams if no ids are given. */
async function readRows(db: Database, ids?: Iterable<string>): Promise<TeamRow[]> {
  const teams = db.selectFrom("teams").selectAll();
  if (!ids) return teams.execute();
  const wanted = [...new Set(ids)];
  return wanted.length > 0 ? teams.where("id", "in", wanted).execute() : [];
}

export async function readTeamSummaries(
  db: Database,
  ids: Iterable<string>,
): Promise<Map<string, TeamSummary>> {
  return new Map((await readRows(db, ids)).map((row) => [row.id, fromRow(row)]));
}

/** By name; all teams if no ids are given. */
export async function readTeams(db: Database, ids?: string[]): Promise<Team[]> {
  const rows = await readRows(db, ids);
  if (rows.length === 0) return [];
  const entrants = db.selectFrom("entrants").selectAll();
  const entries = await (ids ? entrants.where("teamId", "in", ids) : entrants).execute();
  const entered = new Set(entries.map(({ teamId, competitionId }) => `${teamId} ${competitionId}`));
  return rows
    .map((row) => ({
      ...fromRow(row),
      country: row.country,
      competitionIds: supportedCompetitions
        .map(({ id }) => id)
        .filter((id) => entered.has(`${row.id} ${id}`)),
    }))
    .sort((a, b) => a.name.localeCompare(b.name, "en"));
}

export async function readEntrantIds(db: Database, competitionId: string): Promise<string[]> {
  const entrants = await db
    .selectFrom("entrants")
    .select("teamId")
    .where("competitionId", "=", competitionId)
    .execute();
  return entrants.map(({ teamId }) => teamId);
}
