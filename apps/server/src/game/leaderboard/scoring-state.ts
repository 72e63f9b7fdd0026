import type { Score } from "@football/domain/api/matches";
import type { Database } from "../../platform/database/schema";
import { readState, writeState } from "../../platform/database/state";
import type { Fixture } from "../predictions/counted-picks";

/** Everything that a match's points depend on, besides the picks. */
export interface Verdict extends Fixture {
  result: Score;
  kickoff: number;
  season: string;
  boardIds: string[];
}

/** A correction takes the old verdict out of the totals and puts the new one in. */
export interface Rescoring {
  matchId: string;
  undo: Verdict | null;
  apply: Verdict | null;
}

/** The scoring job's progress. It is saved with each step, so any server can carry on from it. */
export interface ScoringState {
  /** The edition that readers see. */
  published: number;
  /** The matches in the next edition. All but the last are written in full. */
  matches: Rescoring[];
  /** The last player written for the last match; null once it is complete. */
  cursor: string | null;
  /** Boards to count again for the next edition. Only publishing removes any. */
  staleBoardIds: string[];
}

const KEY = "scoring";
const initial: ScoringState = { published: 0, matches: [], cursor: null, staleBoardIds: [] };

export async function readScoringState(db: Database): Promise<ScoringState> {
  return (await readState<ScoringState>(db, KEY)) ?? initial;
}

/** Whoever changes totals holds this until their transaction ends. */
export async function lockScoringState(transaction: Database): Promise<ScoringState> {
  const { value } = await transaction
    .insertInto("state")
    .values({ key: KEY, value: JSON.stringify(initial) })
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ key: KEY }))
    .returning("value")
    .executeTakeFirstOrThrow();
  return JSON.parse(value) as ScoringState;
}

export async function saveScoringState(transaction: Database, state: ScoringState): Promise<void> {
  await writeState(transaction, KEY, state);
}
