import { recheckResults } from "../../game/leaderboard/recheck";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import type { Topic } from "../../platform/database/changes";
import type { Database } from "../../platform/database/schema";
import { underOurIds } from "../fixture-ids";
import { noteReported } from "../missing-matches";
import { type Origin, reconcileMatches } from "../reconcile";
import { createQueue } from "../../platform/turns";
import type { MatchReport } from "../../provider/reports";
import { makeDue, seasonSubject } from "../schedule";

// Each transaction holds up requests for a few milliseconds at most.
const LISTED_PER_TRANSACTION = 100;
const POLLED_PER_TRANSACTION = 10;

/** Requests run side by side, but the transactions that store their replies take turns. */
export class Writer {
  readonly #queue = createQueue();

  constructor(private readonly context: DataContext) {}

  /** Gives the topic if the write changed anything, and leaves announcing it to the caller. */
  async store(topic: Topic, write: (trx: Database) => Promise<boolean>): Promise<Topic[]> {
    return (await this.#inTurn(write)) ? [topic] : [];
  }

  /** For a change that fans must see at once. */
  async changeFixtures(write: (trx: Database) => Promise<boolean>): Promise<void> {
    if (await this.#inTurn(write)) await this.context.changes.announce("matches", "fixtures");
  }

  /** Gives the reports that it used, under our ids. */
  async storeMatches(reported: MatchReport[], origin: Origin): Promise<MatchReport[]> {
    if (reported.length === 0) return [];
    const { changes, now } = this.context;
    const { reports, isReissued } = await this.#inTurn((trx) =>
      underOurIds(trx, reported, !!origin.isWholeSeason),
    );
    const size = origin.source === "list" ? LISTED_PER_TRANSACTION : POLLED_PER_TRANSACTION;
    const changed: Topic[] = isReissued ? ["fixtures"] : [];
    try {
      await inBatches(reports, size, async (batch) => {
        const topics = await this.#inTurn(async (trx) => {
          const { topics, newResults, touchedResultIds } = await reconcileMatches(
            trx,
            batch,
            origin,
            now(),
          );
          await noteReported(
            trx,
            batch.map(({ id }) => id),
          );
          await recheckResults(trx, touchedResultIds);
          await makeDue(trx, "standings", newResults.map(seasonSubject));
          return topics;
        });
        changed.push(...topics);
      });
    } finally {
      await changes.announce(...changed);
    }
    return reports;
  }

  #inTurn<Result>(work: (trx: Database) => Promise<Result>): Promise<Result> {
    return this.#queue("last", () => this.context.db.transaction().execute(work));
  }
}
