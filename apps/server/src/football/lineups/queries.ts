import type { Database } from "../../platform/database/schema";
import { resultsOf, teamCalendar } from "../matches/queries";
import type { LineupReport } from "../../provider/reports";
import { isComplete } from "./sheet";
import { parseSheet } from "./store";

/** The team's sheet in its last result before an instant, if all of it is known. */
export async function previousSheet(
  db: Database,
  teamId: string,
  instant: number,
): Promise<LineupReport | null> {
  const [lastResult] = resultsOf(await teamCalendar(db, teamId), instant);
  if (!lastResult) return null;
  const row = await db
    .selectFrom("lineups")
    .select("sheet")
    .where("matchId", "=", lastResult.id)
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
