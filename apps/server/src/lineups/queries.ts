import type { SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../database/schema";
import type { LineupReport } from "../provider/reports";
import { isComplete } from "./sheet";
import { parseSheet } from "./store";

/** A team's matches that kick off before an instant, the latest first. */
export function matchesBefore(
  db: Database,
  teamId: string,
  instant: number,
): SelectQueryBuilder<Tables, "matches", object> {
  return db
    .selectFrom("matches")
    .where((eb) => eb.or([eb("homeTeamId", "=", teamId), eb("awayTeamId", "=", teamId)]))
    .where("kickoff", "<", instant)
    .orderBy("kickoff", "desc");
}

/** The team's sheet in its last result before an instant, if all of it is known. */
export async function previousSheet(
  db: Database,
  teamId: string,
  instant: number,
): Promise<LineupReport | null> {
  const lastResult = matchesBefore(db, teamId, instant)
    .where("status", "=", "finished")
    .select("id")
    .limit(1);
  const row = await db
    .selectFrom("lineups")
    .select("sheet")
    .where("matchId", "=", lastResult)
    .where("teamId", "=", teamId)
    .executeTakeFirst();
  const sheet = row && parseSheet(row.sheet);
  return sheet && isComplete(sheet) ? sheet : null;
}

/** By id, for those of the players who are in the catalogue. */
export type Photos = ReadonlyMap<string | null, string | null>;

export async function readPhotos(db: Database, playerIds: (string | null)[]): Promise<Photos> {
  const ids = playerIds.filter((id) => id !== null);
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom("players")
    .select(["id", "photoUrl"])
    .where("id", "in", ids)
    .execute();
  return new Map(rows.map(({ id, photoUrl }) => [id, photoUrl]));
}
