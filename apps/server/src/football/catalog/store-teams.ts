// Each function says whether it changed anything. An empty report erases nothing.
import { byKey, differs } from "../../platform/database/rows";
import type { Database, Tables } from "../../platform/database/schema";
import type { Season, TeamProfileReport, TeamReport } from "../../provider/reports";
import { shortTeamName } from "./names";
import { readEntrantIds } from "./teams";

const NATIONS_LEAGUE = "5";

/** Adds the teams that a match or table names, until a list of teams tells us more. */
export async function addUnknownTeams(
  db: Database,
  teams: (TeamReport & { competitionId: string })[],
): Promise<boolean> {
  const unknown = byKey(teams, "id");
  if (unknown.size === 0) return false;
  const known = await db
    .selectFrom("teams")
    .select("id")
    .where("id", "in", [...unknown.keys()])
    .execute();
  for (const { id } of known) unknown.delete(id);
  if (unknown.size === 0) return false;

  const rows = [...unknown.values()].map(({ competitionId, ...team }) => ({
    ...team,
    shortName: shortTeamName(team.name),
    national: Number(competitionId === NATIONS_LEAGUE),
  }));
  await db
    .insertInto("teams")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return true;
}

async function storeProfiles(db: Database, profiles: TeamProfileReport[]): Promise<boolean> {
  const reported = byKey(profiles, "id");
  if (reported.size === 0) return false;
  const query = db.selectFrom("teams").selectAll();
  const stored = byKey(await query.where("id", "in", [...reported.keys()]).execute(), "id");
  const rows = [...reported.values()]
    .map((team): Tables["teams"] => ({
      id: team.id,
      name: team.name,
      shortName: shortTeamName(team.name),
      country: team.country ?? stored.get(team.id)?.country ?? null,
      national: Number(team.national),
      badgeUrl: team.badgeUrl ?? stored.get(team.id)?.badgeUrl ?? null,
    }))
    .filter((row) => differs(row, stored.get(row.id)));
  for (const row of rows) {
    await db
      .insertInto("teams")
      .values(row)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
      .execute();
  }
  return rows.length > 0;
}

async function replaceEntrants(
  db: Database,
  competitionId: string,
  teamIds: string[],
): Promise<boolean> {
  const entrants = new Set(teamIds);
  const stored = await readEntrantIds(db, competitionId);
  const same = stored.length === entrants.size && stored.every((teamId) => entrants.has(teamId));
  if (same || entrants.size === 0) return false;

  await db.deleteFrom("entrants").where("competitionId", "=", competitionId).execute();
  await db
    .insertInto("entrants")
    .values([...entrants].map((teamId) => ({ competitionId, teamId })))
    .execute();
  return true;
}

export async function storeEntrants(
  db: Database,
  competitionId: string,
  profiles: TeamProfileReport[],
): Promise<boolean> {
  const profilesChanged = await storeProfiles(db, profiles);
  const teamIds = profiles.map(({ id }) => id);
  return (await replaceEntrants(db, competitionId, teamIds)) || profilesChanged;
}

/** The matches decide who takes part only as a last resort: play-offs bring in other divisions. */
export async function inferEntrants(
  db: Database,
  { competitionId, season }: Season,
): Promise<boolean> {
  if ((await readEntrantIds(db, competitionId)).length > 0) return false;
  const matches = await db
    .selectFrom("matches")
    .select(["homeTeamId", "awayTeamId"])
    .where("competitionId", "=", competitionId)
    .where("season", "=", season)
    .execute();
  const teamIds = matches.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]);
  return replaceEntrants(db, competitionId, teamIds);
}
