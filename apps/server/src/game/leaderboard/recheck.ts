import type { Database } from "../../platform/database/schema";

/** Has scoring compare these matches with their settlements. Call it in the transaction that changed them. */
export async function recheckResults(transaction: Database, matchIds: string[]): Promise<void> {
  if (matchIds.length === 0) return;
  await transaction
    .updateTable("settlements")
    .set((eb) => ({ unchecked: eb("unchecked", "+", 1) }))
    .where("matchId", "in", matchIds)
    .execute();
}

/** A change that came after the comparison has moved the count on, and keeps the mark. */
export async function markChecked(
  db: Database,
  { matchId, unchecked }: { matchId: string; unchecked: number },
): Promise<void> {
  await db
    .updateTable("settlements")
    .set({ unchecked: 0 })
    .where("matchId", "=", matchId)
    .where("unchecked", "=", unchecked)
    .execute();
}
