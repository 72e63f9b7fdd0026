import { inBatches } from "../../platform/database/batches";
import { cachedValue } from "../../platform/cache";
import type { Database } from "../../platform/database/schema";
import { leadArticleIds } from "./move";
import type { Saga } from "./saga";
import { loadSagas } from "./subjects";
import type { TrackRecords } from "./track-records";

/** Every rumor, kept in memory. */
export interface Ledger {
  subjects: Map<string, { revision: string; sagas: Saga[] }>;
  sagas: Map<string, Saga>;
  /** The rumor of each article's lead move. */
  sagasByArticle: Map<string, Saga>;
  prunedTrackRecords: TrackRecords;
}

function forget({ subjects, sagas, sagasByArticle }: Ledger, subject: string): void {
  for (const saga of subjects.get(subject)?.sagas ?? []) {
    sagas.delete(saga.id);
    for (const { articleId } of saga.reports) {
      // A retagged article may already belong to another subject.
      if (sagasByArticle.get(articleId) === saga) sagasByArticle.delete(articleId);
    }
  }
  subjects.delete(subject);
}

function remember(ledger: Ledger, subject: string, revision: string, sagas: Saga[]): void {
  forget(ledger, subject);
  ledger.subjects.set(subject, { revision, sagas });
  for (const saga of sagas) {
    ledger.sagas.set(saga.id, saga);
    for (const articleId of leadArticleIds(saga.reports))
      ledger.sagasByArticle.set(articleId, saga);
  }
}

/** Works out again only the subjects whose revision has changed, and takes over the previous maps. */
async function loadLedger(db: Database, previous?: Ledger): Promise<Ledger> {
  const rows = await db.selectFrom("rumorSubjects").selectAll().execute();
  const pruned = await db.selectFrom("prunedTrackRecords").selectAll().execute();
  const ledger: Ledger = {
    subjects: new Map(),
    sagas: new Map(),
    sagasByArticle: new Map(),
    ...previous,
    prunedTrackRecords: new Map(pruned.map(({ publisher, ...record }) => [publisher, record])),
  };
  const revised = rows.filter(
    ({ subject, revision }) => ledger.subjects.get(subject)?.revision !== revision,
  );
  await inBatches(revised, 200, async (batch) => {
    const loaded = await loadSagas(
      db,
      batch.map(({ subject }) => subject),
    );
    for (const { subject, revision } of batch)
      remember(ledger, subject, revision, loaded.get(subject) ?? []);
  });
  if (ledger.subjects.size > rows.length) {
    const stored = new Set(rows.map(({ subject }) => subject));
    for (const subject of ledger.subjects.keys()) if (!stored.has(subject)) forget(ledger, subject);
  }
  return ledger;
}

/** The process's one ledger, which the feed, the provider's poller and the routes share. */
export const ledgerOf = cachedValue<Ledger>(["rumors"], ({ db }, previous) =>
  loadLedger(db, previous),
);
