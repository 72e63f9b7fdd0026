import { setImmediate } from "node:timers/promises";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import type { Database, Engine } from "../../platform/database/schema";
import { letRequestsIn, nextRange } from "../predictions/player-ranges";
import { addPoints } from "./add-points";
import { type BoardCount, countBoard } from "./count-board";
import { findDueMatches } from "./due-matches";
import { publishEdition } from "./publish-edition";
import {
  lockScoringState,
  readScoringState,
  type Rescoring,
  saveScoringState,
} from "./scoring-state";

// A step holds the embedded database for about twenty milliseconds. On PostgreSQL it holds up no
// reader, but each of its round trips waits its turn among the requests.
const PLAYERS_PER_STEP: Record<Engine, number> = { libsql: 2500, postgres: 50_000 };
const PLAYERS_PER_COUNT: Record<Engine, number> = { libsql: 25_000, postgres: 100_000 };
const BOARDS_AT_ONCE: Record<Engine, number> = { libsql: 1, postgres: 3 };
// Small matches share an edition, and so one count of the boards. Big ones do not keep them waiting.
const STEPS_PER_EDITION = 200;

interface SettleOptions {
  signal: AbortSignal;
  playersPerStep?: number;
}

/** Adds a match to the next edition, unless another server has changed the edition meanwhile. */
async function beginMatch(db: Database, rescoring: Rescoring, published: number): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const state = await lockScoringState(transaction);
    const isBegun = state.matches.some(({ matchId }) => matchId === rescoring.matchId);
    if (isBegun || state.published !== published || state.cursor !== null) return;

    const boardIds = [rescoring.undo, rescoring.apply].flatMap(
      (verdict) => verdict?.boardIds ?? [],
    );
    await transaction
      .insertInto("boards")
      .values([...new Set(boardIds)].map((id) => ({ id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await saveScoringState(transaction, {
      published,
      matches: [...state.matches, rescoring],
      cursor: "",
      staleBoardIds: [...new Set([...state.staleBoardIds, ...boardIds])],
    });
  });
}

/** Scores the next range of players and moves the cursor with them. Says whether any remain. */
function takeStep({ db, engine }: DataContext, size: number): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const state = await lockScoringState(transaction);
    const current = state.matches.at(-1);
    if (!current || state.cursor === null) return false;

    const { matchId, undo, apply } = current;
    const edition = state.published + 1;
    const range = await nextRange(transaction, { matchId }, state.cursor, size);
    const step = { db: transaction, engine };
    if (undo) await addPoints(step, { matchId, edition, verdict: undo, sign: -1 }, range);
    if (apply) await addPoints(step, { matchId, edition, verdict: apply, sign: 1 }, range);
    await saveScoringState(transaction, { ...state, cursor: range.last ?? null });
    return range.last !== undefined;
  });
}

async function writeEdition(context: DataContext, options: Required<SettleOptions>): Promise<void> {
  const { db, now } = context;
  const { signal, playersPerStep } = options;
  let steps = 0;
  async function finishMatch(): Promise<void> {
    for (let remains = true; remains && !signal.aborted; steps += 1) {
      remains = await takeStep(context, playersPerStep);
      await (remains ? letRequestsIn() : setImmediate());
    }
  }

  const { published, cursor } = await readScoringState(db);
  if (cursor !== null) await finishMatch();
  for (const rescoring of await findDueMatches(db, now())) {
    if (signal.aborted || steps >= STEPS_PER_EDITION) return;
    await beginMatch(db, rescoring, published);
    await finishMatch();
  }
}

/** Side by side on PostgreSQL. The embedded database would run their steps with no pause between. */
async function countBoards(
  { db, engine }: DataContext,
  boardIds: string[],
  { signal, playersPerStep }: Required<SettleOptions>,
): Promise<BoardCount[]> {
  const rangeSize = Math.min(10 * playersPerStep, PLAYERS_PER_COUNT[engine]);
  const counts: BoardCount[] = [];
  await inBatches([...new Set(boardIds)], BOARDS_AT_ONCE[engine], async (batch) => {
    if (signal.aborted) return;
    counts.push(...(await Promise.all(batch.map((id) => countBoard(db, id, rangeSize)))));
  });
  return counts;
}

/**
 * Brings totals and ranks in line with the stored matches. Readers see nothing of an edition until
 * it is whole, so this can stop or crash at any point and carry on later.
 */
export async function settleMatches(
  context: DataContext,
  { signal, playersPerStep = PLAYERS_PER_STEP[context.engine] }: SettleOptions,
): Promise<void> {
  const { db, changes } = context;
  for (;;) {
    await writeEdition(context, { signal, playersPerStep });
    const state = await readScoringState(db);
    if (state.cursor !== null || state.staleBoardIds.length === 0) return;

    const counts = await countBoards(context, state.staleBoardIds, { signal, playersPerStep });
    if (signal.aborted) return;
    await publishEdition(db, state, counts);
    await changes.announce("leaderboard");
  }
}
