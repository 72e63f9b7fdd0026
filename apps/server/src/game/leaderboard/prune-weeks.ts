import type { DataContext } from "../../platform/context";
import { inRange, playerRanges } from "../predictions/player-ranges";
import { isExpiredBoard } from "./board-ids";
import { readScoringState } from "./scoring-state";

const PLAYERS_PER_STEP = 5000;

/** Drops weekly boards that are no longer shown. Their picks and points stay. */
export async function pruneOldWeeks({ db, now }: DataContext, signal: AbortSignal): Promise<void> {
  const boards = await db.selectFrom("boards").select("id").execute();
  // After a long downtime, an unfinished edition may still be writing to an expired week.
  const { staleBoardIds } = await readScoringState(db);
  const expired = boards.filter(
    ({ id }) => isExpiredBoard(id, now()) && !staleBoardIds.includes(id),
  );
  for (const { id: boardId } of expired) {
    for await (const range of playerRanges(db, { boardId }, PLAYERS_PER_STEP)) {
      if (signal.aborted) return;
      await db.deleteFrom("totals").where("boardId", "=", boardId).where(inRange(range)).execute();
    }
    await db.deleteFrom("leaders").where("boardId", "=", boardId).execute();
    await db.deleteFrom("boards").where("id", "=", boardId).execute();
  }
}
