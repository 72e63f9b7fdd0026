import { groupBy } from "@football/domain/groups";
import type { Database } from "../../../platform/database/schema";
import type { TrackedEvent } from "./identity";

/** Each match's events in the order of play, the hidden ones too. */
export async function readTrackedEvents(
  db: Database,
  matchIds: string[],
): Promise<Map<string, TrackedEvent[]>> {
  if (matchIds.length === 0) return new Map();
  const rows = await db
    .selectFrom("matchEvents")
    .selectAll()
    .where("matchId", "in", matchIds)
    .orderBy("position")
    .execute();
  return new Map(
    [...groupBy(rows, ({ matchId }) => matchId)].map(([matchId, events]) => [
      matchId,
      events.map(({ matchId: _match, position: _position, ...event }) => ({
        ...event,
        hidden: event.hidden === 1,
      })),
    ]),
  );
}

/** What happened in a match, in the order of play. */
export async function readEvents(db: Database, matchId: string): Promise<TrackedEvent[]> {
  const events = await readTrackedEvents(db, [matchId]);
  return events.get(matchId)?.filter(({ hidden }) => !hidden) ?? [];
}

export async function replaceEvents(
  trx: Database,
  matchId: string,
  events: TrackedEvent[],
): Promise<void> {
  await trx.deleteFrom("matchEvents").where("matchId", "=", matchId).execute();
  await trx
    .insertInto("matchEvents")
    .values(
      events.map((event, position) => ({
        ...event,
        matchId,
        position,
        hidden: Number(event.hidden),
      })),
    )
    .execute();
}
