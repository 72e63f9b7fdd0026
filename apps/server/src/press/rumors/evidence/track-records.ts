import { countPublishers, type Report } from "../move";
import { isOpen, RUMOR_WINDOW, type Saga, STALE_AFTER } from "./saga";

/** With fewer, a count says more about luck than about the publisher. */
const MIN_SETTLED = 10;

export interface TrackRecord {
  cameTrue: number;
  settled: number;
}

export type TrackRecords = Map<string, TrackRecord>;

function isSettled(saga: Saga, now: number): boolean {
  const quiet = now - saga.lastReportedAt;
  return saga.record !== null || quiet >= (isOpen(saga) ? RUMOR_WINDOW : STALE_AFTER);
}

/**
 * Whether the provider or two other publishers bear a publisher's rumor out. Null if it cannot
 * count: one other's word is too little either way, and passing on a done deal foretold nothing.
 */
function outcomeFor(publisher: string, { confirmed, stage, reports }: Saga): boolean | null {
  const signings = reports.filter((report) => report.stage === "official");
  const others = countPublishers(signings.filter((report) => report.publisher !== publisher));
  if (stage !== "official" || (!confirmed && others === 0)) return false;
  if (!confirmed && others === 1) return null;
  return (
    claimsOf(reports).some((each) => each.publisher === publisher && each.stage !== "official") ||
    null
  );
}

/** Neither a denial nor a list of suitors backs a move. */
function claimsOf(reports: readonly Report[]): Report[] {
  return reports.filter(({ stage, inPassing }) => !inPassing && stage !== "denied");
}

/** Adds the settled rumors to the earlier counts, once for each publisher that backed them. */
export function tallyTrackRecords(
  sagas: Iterable<Saga>,
  now: number,
  earlier?: TrackRecords,
): TrackRecords {
  const records = new Map(earlier);
  for (const saga of sagas) {
    if (!saga.vouched || !isSettled(saga, now)) continue;
    for (const publisher of new Set(claimsOf(saga.reports).map((report) => report.publisher))) {
      const outcome = outcomeFor(publisher, saga);
      if (outcome === null) continue;
      const { cameTrue, settled } = records.get(publisher) ?? { cameTrue: 0, settled: 0 };
      records.set(publisher, { cameTrue: cameTrue + Number(outcome), settled: settled + 1 });
    }
  }
  return records;
}

export function shownTrackRecord(records: TrackRecords, publisher: string): TrackRecord | null {
  const record = records.get(publisher);
  return record && record.settled >= MIN_SETTLED ? record : null;
}
