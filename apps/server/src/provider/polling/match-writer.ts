import type { DataContext } from "../../context";
import { inBatches } from "../../database/batches";
import type { Topic } from "../../database/changes";
import { type Origin, reconcileMatches } from "../../matches/reconcile";
import type { MatchReport } from "../reports";
import { makeDue, seasonSubject } from "../schedule";

// Each transaction holds up requests for a few milliseconds at most.
const LISTED_PER_TRANSACTION = 100;
const POLLED_PER_TRANSACTION = 10;

export type WriteMatches = (reports: MatchReport[], origin: Origin) => Promise<void>;

/** The jobs run side by side, but their transactions on matches take turns. */
export function createMatchWriter({ db, changes, now }: DataContext): WriteMatches {
  let lastTurn: Promise<unknown> = Promise.resolve();

  function commit(reports: MatchReport[], origin: Origin): Promise<Set<Topic>> {
    const turn = lastTurn.then(() =>
      db.transaction().execute(async (trx) => {
        const { topics, newResults } = await reconcileMatches(trx, reports, origin, now());
        await makeDue(trx, "standings", newResults.map(seasonSubject));
        return topics;
      }),
    );
    lastTurn = turn.catch(() => {});
    return turn;
  }

  return async (reports, origin) => {
    const size = origin.isList ? LISTED_PER_TRANSACTION : POLLED_PER_TRANSACTION;
    const changed: Topic[] = [];
    try {
      await inBatches(reports, size, async (batch) =>
        changed.push(...(await commit(batch, origin))),
      );
    } finally {
      await changes.announce(...changed);
    }
  };
}
