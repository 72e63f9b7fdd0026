import { setTimeout } from "node:timers/promises";
import { type Expression, type SqlBool, sql } from "kysely";
import type { Database } from "../../platform/database/schema";

/** Players whose id is above `after` and at most `last`. The final range has no `last`. */
export interface PlayerRange {
  after: string;
  last: string | undefined;
}

/** The rows of one match or one board, which both lie in the order of their players' ids. */
export type PlayerRows = { matchId: string } | { boardId: string };

export async function nextRange(
  db: Database,
  rows: PlayerRows,
  after: string,
  size: number,
): Promise<PlayerRange> {
  const players =
    "matchId" in rows
      ? db.selectFrom("picks").select("userId").where("matchId", "=", rows.matchId)
      : db.selectFrom("totals").select("userId").where("boardId", "=", rows.boardId);
  const { rows: found } = await sql<{ userId: string }>`
    select "userId" from ${players} as players
    where "userId" > ${after} order by "userId" limit 1 offset ${size - 1}`.execute(db);
  return { after, last: found[0]?.userId };
}

/** Longer than one turn of the event loop, in which Node would accept only one new connection. */
export async function letRequestsIn(): Promise<void> {
  await setTimeout(4);
}

/** Walks a match or a board in small steps, and lets requests be served between them. */
export async function* playerRanges(
  db: Database,
  rows: PlayerRows,
  size: number,
): AsyncGenerator<PlayerRange> {
  let range = await nextRange(db, rows, "", size);
  yield range;
  while (range.last !== undefined) {
    await letRequestsIn();
    range = await nextRange(db, rows, range.last, size);
    yield range;
  }
}

export function inRange({ after, last }: PlayerRange, column = "userId"): Expression<SqlBool> {
  const userId = sql.ref(column);
  return last === undefined
    ? sql`${userId} > ${after}`
    : sql`${userId} > ${after} and ${userId} <= ${last}`;
}
