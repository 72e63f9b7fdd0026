import { isOpen, RUMOR_WINDOW, type Saga, STALE_AFTER } from "./saga";

/** With fewer, a count says more about luck than about the publisher. */
const MIN_SETTLED = 10;

export interface TrackRecord {
  cameTrue: number;
  settled: number;
}

export type TrackRecords = Map<string, TrackRecord>;

/** Whether the move happened, or null while it still might. */
function outcomeOf(saga: Saga, now: number): boolean | null {
  const quiet = now - saga.lastReportedAt;
  const settled = saga.record !== null || quiet >= (isOpen(saga) ? RUMOR_WINDOW : STALE_AFTER);
  return settled ? saga.stage === "official" : null;
}

/** Adds the settled rumors to the earlier counts, once for each publisher that backed them. */
export function tallyTrackRecords(
  sagas: Iterable<Saga>,
  now: number,
  earlier?: TrackRecords,
): TrackRecords {
  const records = new Map(earlier);
  for (const saga of sagas) {
    const happened = outcomeOf(saga, now);
    if (happened === null) continue;
    // Passing on a club's announcement foretold nothing, and neither did a denial or a list of suitors.
    const claims = saga.reports.filter(
      ({ stage, inPassing }) =>
        !inPassing && stage !== "denied" && !(happened && stage === "official"),
    );
    for (const publisher of new Set(claims.map((report) => report.publisher))) {
      const { cameTrue, settled } = records.get(publisher) ?? { cameTrue: 0, settled: 0 };
      records.set(publisher, { cameTrue: cameTrue + Number(happened), settled: settled + 1 });
    }
  }
  return records;
}

export function shownTrackRecord(records: TrackRecords, publisher: string): TrackRecord | null {
  const record = records.get(publisher);
  return record && record.settled >= MIN_SETTLED ? record : null;
}
