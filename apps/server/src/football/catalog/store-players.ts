// Each function says whether it changed anything. An empty report erases nothing.
import { byKey, differs } from "../../platform/database/rows";
import type { Database } from "../../platform/database/schema";
import type { PlayerProfileReport, SquadMemberReport } from "../../provider/reports";
import { displayName, fullName } from "./names";
import type { PlayerRow } from "./players";

const youthTeamName = / U\d\d$/;

async function readPlayerRows(db: Database, ids: string[]): Promise<Map<string, PlayerRow>> {
  return byKey(await db.selectFrom("players").selectAll().where("id", "in", ids).execute(), "id");
}

async function writeChanged(
  db: Database,
  rows: PlayerRow[],
  stored: Map<string, PlayerRow>,
): Promise<boolean> {
  const changed = rows.filter((row) => differs(row, stored.get(row.id)));
  if (changed.length === 0) return false;
  await db
    .insertInto("players")
    .values(changed)
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet((eb) => ({
        name: eb.ref("excluded.name"),
        fullName: eb.ref("excluded.fullName"),
        teamId: eb.ref("excluded.teamId"),
        position: eb.ref("excluded.position"),
        nationality: eb.ref("excluded.nationality"),
        birthDate: eb.ref("excluded.birthDate"),
        age: eb.ref("excluded.age"),
        photoUrl: eb.ref("excluded.photoUrl"),
      })),
    )
    .execute();
  return true;
}

/** A first team comes before a youth team or a country, and a new club before one he has left. */
async function readOwnTeams(db: Database, playerIds: string[]): Promise<Map<string, string>> {
  const places = await db
    .selectFrom("squadPlaces")
    .innerJoin("teams", "teams.id", "squadPlaces.teamId")
    .select(["playerId", "teamId", "joinedAt", "name", "national"])
    .where("playerId", "in", playerIds)
    .orderBy("teamId")
    .execute();
  const rank = ({ name, national }: (typeof places)[number]): number =>
    national ? 0 : youthTeamName.test(name) ? 1 : 2;
  places.sort((a, b) => rank(a) - rank(b) || a.joinedAt - b.joinedAt);
  return new Map(places.map(({ playerId, teamId }) => [playerId, teamId]));
}

export async function storeSquad(
  db: Database,
  teamId: string,
  squad: SquadMemberReport[],
  now: number,
): Promise<boolean> {
  const members = byKey(squad, "id");
  if (members.size === 0) return false;
  const before = byKey(
    await db.selectFrom("squadPlaces").selectAll().where("teamId", "=", teamId).execute(),
    "playerId",
  );
  const places = [...members.values()].map(({ id, number }) => ({
    teamId,
    playerId: id,
    number,
    joinedAt: before.get(id)?.joinedAt ?? now,
  }));
  const placesChanged =
    places.length !== before.size ||
    places.some((place) => differs(place, before.get(place.playerId)));
  if (placesChanged) {
    await db.deleteFrom("squadPlaces").where("teamId", "=", teamId).execute();
    await db.insertInto("squadPlaces").values(places).execute();
  }

  const playerIds = [...new Set([...members.keys(), ...before.keys()])];
  const stored = await readPlayerRows(db, playerIds);
  const ownTeams = await readOwnTeams(db, playerIds);
  const rows = playerIds.map((id): PlayerRow => {
    const [member, known] = [members.get(id), stored.get(id)];
    return {
      id,
      // A squad abbreviates the name that a profile has spelt out.
      name: (known?.fullName ? known.name : (member?.name ?? known?.name)) ?? "",
      fullName: known?.fullName ?? null,
      teamId: ownTeams.get(id) ?? null,
      position: member?.position ?? known?.position ?? null,
      nationality: known?.nationality ?? null,
      birthDate: known?.birthDate ?? null,
      age: member?.age ?? known?.age ?? null,
      photoUrl: member?.photoUrl ?? known?.photoUrl ?? null,
    };
  });
  return (await writeChanged(db, rows, stored)) || placesChanged;
}

/** Completes the players whom a squad has named. */
export async function storePlayerProfiles(
  db: Database,
  reports: PlayerProfileReport[],
): Promise<boolean> {
  const profiles = byKey(reports, "id");
  if (profiles.size === 0) return false;
  const stored = await readPlayerRows(db, [...profiles.keys()]);
  const rows = [...profiles.values()].flatMap((profile) => {
    const known = stored.get(profile.id);
    if (!known) return [];
    const spelt = fullName(profile);
    const names = spelt === null ? {} : { name: displayName(profile), fullName: spelt };
    return {
      ...known,
      ...names,
      nationality: profile.nationality ?? known.nationality,
      birthDate: profile.birthDate ?? known.birthDate,
    };
  });
  return writeChanged(db, rows, stored);
}
