import type { Database } from "../../platform/database/schema";
import type { LineupReport } from "../../provider/reports";
import { resultsOf, teamCalendar } from "../matches/queries";
import { isComplete } from "./sheet";
import { parseSheet } from "./store";

export async function readSheet(
  db: Database,
  matchId: string,
  teamId: string,
): Promise<LineupReport | undefined> {
  const row = await db
    .selectFrom("lineups")
    .select("sheet")
    .where("matchId", "=", matchId)
    .where("teamId", "=", teamId)
    .executeTakeFirst();
  return row && parseSheet(row.sheet);
}

/** The team's sheet in its last result before an instant, if all of it is known. */
export async function previousSheet(
  db: Database,
  teamId: string,
  instant: number,
): Promise<LineupReport | null> {
  const [lastResult] = resultsOf(await teamCalendar(db, teamId), instant);
  const sheet = lastResult && (await readSheet(db, lastResult.id, teamId));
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

/** Those of the players whom the catalogue has at another club, and no longer at this one. */
export async function readDeparted(
  db: Database,
  teamId: string,
  playerIds: (string | null)[],
): Promise<ReadonlySet<string | null>> {
  const ids = playerIds.filter((id) => id !== null);
  if (ids.length === 0) return new Set();
  // An international's other squad is no sign that he has left this one.
  const places = await db
    .selectFrom("squadPlaces")
    .innerJoin("teams", "teams.id", "squadPlaces.teamId")
    .select(["playerId", "teamId"])
    .where("playerId", "in", ids)
    .where("national", "=", db.selectFrom("teams").select("national").where("id", "=", teamId))
    .execute();
  const stayed = places.flatMap((place) => (place.teamId === teamId ? place.playerId : []));
  return new Set(places.flatMap(({ playerId }) => (stayed.includes(playerId) ? [] : playerId)));
}
