import { byKey } from "../../../platform/database/rows";
import type { Database, Tables } from "../../../platform/database/schema";
import type { AbsenceReport } from "../../../provider/reports";
import { OMISSIONS_TO_WITHDRAW } from "../../matches/events/omissions";

type Row = Tables["absences"];

const NOBODY = "[]";

export const parseAbsences = (json: string | null): AbsenceReport[] =>
  JSON.parse(json ?? NOBODY) as AbsenceReport[];

/** With no list before it, an empty reply may only mean that the provider does not cover the match. */
function afterEmptyReply(stored: Row | undefined, now: number): Row | undefined {
  if (!stored) return undefined;
  const omissions = stored.omissions + 1;
  if (omissions < OMISSIONS_TO_WITHDRAW) return { ...stored, omissions };
  return { ...stored, omissions, players: NOBODY, asOf: now };
}

/** Stores the lists of the matches asked about, and says whether any names other players now. */
export async function storeAbsences(
  db: Database,
  { matchIds, absences }: { matchIds: string[]; absences: AbsenceReport[] },
  now: number,
): Promise<boolean> {
  const stored = byKey(
    await db.selectFrom("absences").selectAll().where("matchId", "in", matchIds).execute(),
    "matchId",
  );
  const rows = matchIds.flatMap((matchId) => {
    const listed = absences.filter((absence) => absence.matchId === matchId);
    if (listed.length === 0) return afterEmptyReply(stored.get(matchId), now) ?? [];
    return { matchId, players: JSON.stringify(listed), asOf: now, omissions: 0 };
  });
  if (rows.length === 0) return false;
  await db
    .insertInto("absences")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("matchId").doUpdateSet((eb) => ({
        players: eb.ref("excluded.players"),
        asOf: eb.ref("excluded.asOf"),
        omissions: eb.ref("excluded.omissions"),
      })),
    )
    .execute();
  return rows.some(({ matchId, players }) => players !== stored.get(matchId)?.players);
}
