import type { CountedPick } from "@football/domain/league-standings";
import { inBatches } from "../../../platform/database/batches";
import type { Database } from "../../../platform/database/schema";
import { createTurnstile } from "../../../platform/turns";
import { countedPicks } from "../../predictions/counted-picks";

// A few milliseconds of the embedded database.
const PICKS_AT_ONCE = 500;

type Listed<Key extends string> = readonly Record<Key, string>[];

/** The picks that count. Whoever hands one to another member checks first that play was seen. */
export async function picksOf(
  db: Database,
  members: Listed<"userId">,
  matches: Listed<"id">,
  beforeBatch?: () => Promise<void>,
): Promise<CountedPick[]> {
  if (members.length === 0) return [];
  const userIds = members.map(({ userId }) => userId);
  const matchIds = matches.map(({ id }) => id);
  const picks: CountedPick[] = [];
  await inBatches(matchIds, Math.ceil(PICKS_AT_ONCE / userIds.length), async (batch) => {
    await beforeBatch?.();
    const query = countedPicks(db).where("picks.matchId", "in", batch);
    picks.push(...(await query.where("picks.userId", "in", userIds).execute()));
  });
  return picks;
}

const turnstile = createTurnstile();

/** For whole seasons. However many leagues are read at once, other requests wait for one batch. */
export function picksInTurn(
  db: Database,
  members: Listed<"userId">,
  matches: Listed<"id">,
): Promise<CountedPick[]> {
  return picksOf(db, members, matches, turnstile);
}

/** For each member, which of the matches they have not picked. */
export function unpickedBy<Match extends { id: string }>(
  picks: readonly CountedPick[],
  matches: readonly Match[],
): (userId: string) => Match[] {
  const picked = new Set(picks.map(({ userId, matchId }) => `${userId} ${matchId}`));
  return (userId) => matches.filter(({ id }) => !picked.has(`${userId} ${id}`));
}
