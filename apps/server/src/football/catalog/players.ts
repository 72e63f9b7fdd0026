import type { Player, Position, SquadMember, TeamSummary } from "@football/domain/api/catalog";
import { isoTime } from "@football/domain/time";
import type { Database, Tables } from "../../platform/database/schema";
import { readTeamSummaries, summaryOf } from "./teams";

export type PlayerRow = Tables["players"];

const positionOrder: (Position | null)[] = [
  "goalkeeper",
  "defender",
  "midfielder",
  "forward",
  null,
];

/** In whole years at an instant. Without a birth date it is the age that his squad gives. */
export function ageOf(
  { birthDate, age }: Pick<PlayerRow, "birthDate" | "age">,
  instant: number,
): number | null {
  if (birthDate === null) return age;
  const day = isoTime(instant);
  const beforeBirthday = day.slice(5, 10) < birthDate.slice(5);
  return Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4)) - Number(beforeBirthday);
}

export function toPlayer(row: PlayerRow, teams: Map<string, TeamSummary>): Player {
  const { id, name, teamId, position, nationality, photoUrl } = row;
  const team = teamId === null ? undefined : teams.get(teamId);
  return { id, name, teamId, team: team ? summaryOf(team) : null, position, nationality, photoUrl };
}

function teamsOf(db: Database, rows: PlayerRow[]): Promise<Map<string, TeamSummary>> {
  return readTeamSummaries(
    db,
    rows.flatMap(({ teamId }) => teamId ?? []),
  );
}

/** With the number that he wears for his own team. */
export async function readPlayer(
  db: Database,
  id: string,
  now: number,
): Promise<(SquadMember & { age: number | null }) | undefined> {
  const row = await db
    .selectFrom("players")
    .leftJoin("squadPlaces", (join) =>
      join.onRef("playerId", "=", "id").onRef("squadPlaces.teamId", "=", "players.teamId"),
    )
    .selectAll("players")
    .select("number")
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) return undefined;
  return { ...toPlayer(row, await teamsOf(db, [row])), number: row.number, age: ageOf(row, now) };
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
