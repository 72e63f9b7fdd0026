import type { Database } from "../../../platform/database/schema";

/** The one extra reminder that a league's owner can ask for in each round. */
export interface Nudge {
  leagueId: string;
  roundId: string;
}

export async function wasNudged(db: Database, { leagueId, roundId }: Nudge): Promise<boolean> {
  const nudge = await db
    .selectFrom("nudges")
    .select("roundId")
    .where((eb) => eb.and({ leagueId, roundId }))
    .executeTakeFirst();
  return nudge !== undefined;
}

export async function askForNudge(db: Database, nudge: Nudge): Promise<void> {
  await db
    .insertInto("nudges")
    .values(nudge)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function unsentNudges(db: Database): Promise<Nudge[]> {
  return db
    .selectFrom("nudges")
    .select(["leagueId", "roundId"])
    .where("sentAt", "is", null)
    .execute();
}

export async function closeNudge(db: Database, nudge: Nudge, sentAt: number): Promise<void> {
  await db
    .updateTable("nudges")
    .set({ sentAt })
    .where((eb) => eb.and({ ...nudge }))
    .execute();
}
