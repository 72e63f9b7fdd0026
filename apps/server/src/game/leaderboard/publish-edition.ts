import { pairingChange } from "@football/domain/pairing";
import { isSameScore } from "@football/domain/points";
import type { Database } from "../../platform/database/schema";
import { resultsFor } from "../predictions/settled-results";
import type { BoardCount } from "./count-board";
import { recheckResults } from "./recheck";
import {
  lockScoringState,
  type Rescoring,
  saveScoringState,
  type ScoringState,
} from "./scoring-state";

async function recordSettlement(db: Database, { matchId, apply }: Rescoring): Promise<void> {
  const settlement = db.updateTable("settlements").where("matchId", "=", matchId);
  if (!apply) {
    await settlement.set({ scored: 0 }).execute();
    return;
  }
  const { result, homeTeamId, awayTeamId, startedAt, kickoff, season } = apply;
  const settled = await db
    .selectFrom("settlements")
    .selectAll()
    .where("matchId", "=", matchId)
    .executeTakeFirstOrThrow();
  const known = resultsFor(pairingChange(settled, apply), settled);
  const isCorrection = known.result && !isSameScore(known.result, result);
  const earlier = isCorrection ? known.result : known.correctedFrom;
  await settlement
    .set({ scored: 1, homeTeamId, awayTeamId, startedAt, kickoff, season })
    .set({ homeScore: result.home, awayScore: result.away })
    .set({ earlierHomeScore: earlier?.home ?? null, earlierAwayScore: earlier?.away ?? null })
    .execute();
}

async function storeCount(db: Database, { boardId, ladder, leaderIds }: BoardCount): Promise<void> {
  await db
    .updateTable("boards")
    .set({ ladder: JSON.stringify(ladder) })
    .where("id", "=", boardId)
    .execute();
  await db.deleteFrom("leaders").where("boardId", "=", boardId).execute();
  if (leaderIds.length === 0) return;
  // Copied from the totals, so that an account deleted since the count stays out.
  const columns = ["boardId", "userId", "points", "exactScores"] as const;
  await db
    .insertInto("leaders")
    .columns(columns)
    .expression(
      db
        .selectFrom("totals")
        .select(columns)
        .where("boardId", "=", boardId)
        .where("userId", "in", leaderIds),
    )
    .execute();
}

/** In one transaction, shows readers the new totals, ranks and picks' points. */
export async function publishEdition(
  db: Database,
  counted: ScoringState,
  counts: BoardCount[],
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const state = await lockScoringState(transaction);
    // While the jobs change hands, another server may have moved on since the count.
    const isCurrent =
      state.published === counted.published && state.matches.length === counted.matches.length;
    if (!isCurrent) return;

    for (const rescoring of state.matches) await recordSettlement(transaction, rescoring);
    // A match may have changed back while it was being scored, and been found to agree.
    const matchIds = state.matches.map(({ matchId }) => matchId);
    await recheckResults(transaction, matchIds);
    for (const count of counts) await storeCount(transaction, count);
    await saveScoringState(transaction, {
      published: state.published + 1,
      matches: [],
      cursor: null,
      staleBoardIds: state.staleBoardIds.slice(counted.staleBoardIds.length),
    });
  });
}
