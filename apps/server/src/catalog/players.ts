import type { Player, Position, SquadMember, TeamSummary } from "@football/domain/api/catalog";
import { byKey } from "../database/rows";
import type { Database } from "../database/schema";
import type { CatalogTables } from "./tables";
import { readTeamSummaries } from "./teams";

type PlayerRow = CatalogTables["players"];

const positionOrder: (Position | null)[] = [
  "goalkeeper",
  "defender",
  "midfielder",
  "forward",
  null,
];

function toPlayer(row: PlayerRow, teams: Map<string, TeamSummary>): Player {
  const { id, name, teamId, position, nationality, photoUrl } = row;
  const team = (teamId && teams.get(teamId)) || null;
  return { id, name, teamId, team, position, nationality, photoUrl };
}

function teamsOf(db: Database, rows: PlayerRow[]): Promise<Map<string, TeamSummary>> {
  return readTeamSummaries(
    db,
    rows.flatMap(({ teamId }) => teamId ?? []),
  );
}

/** In the order asked for, leaving out unknown ids. */
export async function readPlayers(db: Database, ids: string[]): Promise<Player[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom("players").selectAll().where("id", "in", ids).execute();
  const [found, teams] = [byKey(rows, "id"), await teamsOf(db, rows)];
  return ids.flatMap((id) => found.get(id) ?? []).map((row) => toPlayer(row, teams));
}

/** By position, then shirt number. */
export async function readSquad(db: Database, teamId: string): Promise<SquadMember[]> {
  const rows = await db
    .selectFrom("squadPlaces")
    .innerJoin("players", "players.id", "squadPlaces.playerId")
    .selectAll("players")
    .select("number")
    .where("squadPlaces.teamId", "=", teamId)
    .orderBy("playerId")
    .execute();
  const teams = await teamsOf(db, rows);
  return rows
    .map((row) => ({ ...toPlayer(row, teams), number: row.number }))
    .sort(
      (a, b) =>
        positionOrder.indexOf(a.position) - positionOrder.indexOf(b.position) ||
        (a.number ?? 1000) - (b.number ?? 1000),
    );
}
