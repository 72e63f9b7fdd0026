import { addTo } from "@football/domain/groups";
import { catalogOf } from "../../football/catalog/catalog";
import { cachedValue } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import { type Bearer, bearerOf, resolvePartialNames } from "./evidence/partial-names";
import { type Saga, sagasOf } from "./evidence/saga";
import type { TrackRecords } from "./evidence/track-records";
import type { Report, TransferRecord } from "./move";
import { loadDossiers } from "./subjects";

interface Entry extends Bearer {
  revision: string;
  records: TransferRecord[];
  /** The stored reports from which `sagas` were worked out, once partial names were resolved. */
  weighed?: Report[];
  sagas: Saga[];
}

/** Every rumor, kept in memory. */
export interface Ledger {
  subjects: Map<string, Entry>;
  sagas: Map<string, Saga>;
  /** The rumor of each article's lead move. */
  sagasByArticle: Map<string, Saga>;
  prunedTrackRecords: TrackRecords;
}

export function isLead({ position, inPassing }: Report): boolean {
  return position === 0 && !inPassing;
}

function replaceSagas({ sagas, sagasByArticle }: Ledger, entry: Entry, fresh: Saga[]): void {
  for (const saga of entry.sagas) {
    sagas.delete(saga.id);
    for (const { articleId } of saga.reports) {
      // A retagged article may already belong to another subject.
      if (sagasByArticle.get(articleId) === saga) sagasByArticle.delete(articleId);
    }
  }
  entry.sagas = fresh;
  for (const saga of fresh) {
    sagas.set(saga.id, saga);
    for (const { articleId } of saga.reports.filter(isLead)) sagasByArticle.set(articleId, saga);
  }
}

/** Loads the subjects whose revision has changed, and forgets those that are gone. */
async function updateSubjects(context: DataContext, ledger: Ledger): Promise<void> {
  const { subjects } = ledger;
  const rows = await context.db.selectFrom("rumorSubjects").selectAll().execute();
  const { players } = await catalogOf(context);
  const revised = rows.filter(
    ({ subject, revision }) => subjects.get(subject)?.revision !== revision,
  );
  await inBatches(revised, 200, async (batch) => {
    const dossierOf = await loadDossiers(
      context.db,
      batch.map(({ subject }) => subject),
    );
    for (const { subject, revision } of batch) {
      const { reports, records } = dossierOf(subject);
      const listed = players.get(subject);
      const bearer = bearerOf(subject, reports, listed ? [listed.name, listed.fullName ?? ""] : []);
      subjects.set(subject, {
        ...bearer,
        revision,
        records,
        sagas: subjects.get(subject)?.sagas ?? [],
      });
    }
  });
  if (subjects.size === rows.length) return;
  const stored = new Set(rows.map(({ subject }) => subject));
  for (const entry of subjects.values()) {
    if (stored.has(entry.subject)) continue;
    replaceSagas(ledger, entry, []);
    subjects.delete(entry.subject);
  }
}

/** Works out again the rumors of each subject that has other reports than before. */
async function weighSubjects(ledger: Ledger): Promise<void> {
  const entries = [...ledger.subjects.values()];
  const resolved = resolvePartialNames(entries);
  const adopted = new Map<string, Report[]>();
  for (const [report, { subject }] of resolved) addTo(adopted, subject, report);
  const changed = entries.flatMap((entry) => {
    const own = entry.reports.filter((report) => !resolved.has(report));
    const reports = [...own, ...(adopted.get(entry.subject) ?? [])];
    const { weighed } = entry;
    const isSame =
      weighed?.length === reports.length && reports.every((each, at) => each === weighed[at]);
    return isSame ? [] : { entry, reports };
  });
  await inBatches(changed, 200, async (batch) => {
    for (const { entry, reports } of batch) {
      const named = reports.map((report) => {
        const player = resolved.get(report)?.player;
        return player ? { ...report, player } : report;
      });
      replaceSagas(ledger, entry, sagasOf(named, entry.records));
      entry.weighed = reports;
    }
  });
}

/** The process's one ledger, which the feed, the provider's poller and the routes share. */
export const ledgerOf = cachedValue<Ledger>(["rumors"], async (context, previous) => {
  const pruned = await context.db.selectFrom("prunedTrackRecords").selectAll().execute();
  const ledger: Ledger = {
    subjects: new Map(),
    sagas: new Map(),
    sagasByArticle: new Map(),
    ...previous,
    prunedTrackRecords: new Map(pruned.map(({ publisher, ...record }) => [publisher, record])),
  };
  await updateSubjects(context, ledger);
  await weighSubjects(ledger);
  return ledger;
});
