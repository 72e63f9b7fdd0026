import type { DataContext } from "../context";
import { inBatches } from "../database/batches";
import type { Database } from "../database/schema";
import type { Saga } from "./saga";
import { loadSagas } from "./subjects";
import type { TrackRecords } from "./track-records";

/** Every rumor, kept in memory. */
export interface Ledger {
  subjects: Map<string, { revision: string; sagas: Saga[] }>;
  sagas: Map<string, Saga>;
  sagasByArticle: Map<string, Saga>;
  prunedTrackRecords: TrackRecords;
}

/** Works out again only the subjects whose revision has changed. */
export async function loadLedger(db: Database, previous?: Ledger): Promise<Ledger> {
  const rows = await db.selectFrom("rumorSubjects").selectAll().execute();
  const subjects: Ledger["subjects"] = new Map();
  const revised = rows.filter(({ subject, revision }) => {
    const known = previous?.subjects.get(subject);
    if (known?.revision === revision) subjects.set(subject, known);
    return known?.revision !== revision;
  });
  await inBatches(revised, 200, async (batch) => {
    const loaded = await loadSagas(
      db,
      batch.map(({ subject }) => subject),
    );
    for (const { subject, revision } of batch)
      subjects.set(subject, { revision, sagas: loaded.get(subject) ?? [] });
  });
  const pruned = await db.selectFrom("prunedTrackRecords").selectAll().execute();

  const ledger: Ledger = {
    subjects,
    sagas: new Map(),
    sagasByArticle: new Map(),
    prunedTrackRecords: new Map(pruned.map(({ publisher, ...record }) => [publisher, record])),
  };
  for (const { sagas } of subjects.values()) {
    for (const saga of sagas) {
      ledger.sagas.set(saga.id, saga);
      for (const { articleId } of saga.reports) ledger.sagasByArticle.set(articleId, saga);
    }
  }
  return ledger;
}

const ledgers = new WeakMap<DataContext["changes"], () => Promise<Ledger>>();

/** The process's one ledger, which the feed, the provider's poller and the routes share. */
export function ledgerOf({ db, changes }: DataContext): Promise<Ledger> {
  let current = ledgers.get(changes);
  if (!current) {
    current = changes.derive<Ledger>(["rumors"], (previous) => loadLedger(db, previous));
    ledgers.set(changes, current);
  }
  return current();
}
