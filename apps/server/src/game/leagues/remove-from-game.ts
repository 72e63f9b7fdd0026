import type { Database } from "../../platform/database/schema";
import { lockScoringState, saveScoringState } from "../leaderboard/scoring-state";
import { leaveAllLeagues } from "./membership";

/** Call in the transaction that deletes the account, before its row goes. */
export async function removeFromGame(transaction: Database, userId: string): Promise<void> {
  const state = await lockScoringState(transaction);
  await leaveAllLeagues(transaction, userId);
  await transaction.deleteFrom("picks").where("userId", "=", userId).execute();
  await transaction.deleteFrom("leaders").where("userId", "=", userId).execute();
  const removed = await transaction
    .deleteFrom("totals")
    // Naming the boards lets the primary key find the rows.
    .where("boardId", "in", transaction.selectFrom("boards").select("id"))
    .where("userId", "=", userId)
    .returning("boardId")
    .execute();
  const staleBoardIds = [...state.staleBoardIds, ...removed.map(({ boardId }) => boardId)];
  await saveScoringState(transaction, { ...state, staleBoardIds });
}
