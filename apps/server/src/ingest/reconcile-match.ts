import { type AlertMemory, detectAlerts } from "../football/alerts/detect-alerts";
import type { RaisedAlert } from "../football/alerts/tables";
import { differs, listsDiffer } from "../platform/database/rows";
import type { Database } from "../platform/database/schema";
import { isComplete } from "../football/lineups/sheet";
import { storeLineups } from "../football/lineups/store";
import type { MatchReport } from "../provider/reports";
import { replaceEvents } from "../football/matches/events/event-store";
import type { TrackedEvent } from "../football/matches/events/identity";
import { reconcileEvents } from "../football/matches/events/reconcile-events";
import { nextMatchState } from "../football/matches/match-state";
import { countRedCards } from "../football/matches/red-cards";
import { noteReading } from "../football/matches/stat-readings";
import type { MatchRow } from "../football/matches/tables";

interface Known {
  match: MatchRow | undefined;
  events: TrackedEvent[];
}

interface Outcome {
  match: MatchRow;
  alerts: RaisedAlert[];
  changed: boolean;
  /** In who is named, not just in their figures. */
  lineupsChanged: boolean;
}

function watchForAlerts(
  known: Known,
  after: { match: MatchRow; events: TrackedEvent[] },
  report: MatchReport,
  now: number,
): { alerts: RaisedAlert[]; alertMemory: string | null } {
  const stored = known.match?.alertMemory ?? null;
  // A match that is new to us is compared with itself, so nothing that it has had is raised.
  const before = known.match ? { match: known.match, events: known.events } : after;
  const memory = stored === null ? null : (JSON.parse(stored) as AlertMemory);
  const detected = detectAlerts({ before, after, memory }, now);
  const isWatched = stored ?? report.events ?? report.details ?? detected.alerts[0];
  return {
    alerts: detected.alerts,
    alertMemory: isWatched ? JSON.stringify(detected.memory) : null,
  };
}

/** Stores a report's events and lineups, and gives the row and alerts that the caller must write. */
export async function reconcileMatch(
  trx: Database,
  known: Known,
  report: MatchReport,
  now: number,
): Promise<Outcome> {
  const stored = known.match;
  const state = nextMatchState(stored, report, now);
  const { lineups = [], playerFigures = [], stats = [] } = report.details ?? {};
  const {
    sheets,
    sheetsChanged,
    changed: lineupsChanged,
  } = report.details || report.events?.some(({ kind }) => kind === "sub")
    ? await storeLineups(trx, { matchId: report.id, lineups, playerFigures })
    : { sheets: [], sheetsChanged: false, changed: false };

  const events = reconcileEvents(state, known.events, report, sheets);
  const eventsChanged = listsDiffer(events, known.events);
  if (eventsChanged) await replaceEvents(trx, report.id, events);

  await noteReading(trx, { stored, match: state }, stats, now);

  const fullSheets = sheets.filter(isComplete);
  const content = {
    ...state,
    ...countRedCards(state, events),
    lineupsOut: fullSheets.length === 2 ? 1 : (stored?.lineupsOut ?? 0),
    stats: stats.length > 0 ? JSON.stringify(stats) : (stored?.stats ?? null),
  };
  const changed = eventsChanged || lineupsChanged || differs(content, stored);
  // What a list changes, such as a corrected result, makes the details worth asking for again.
  const detailsAt = changed && report.events === null ? null : (stored?.detailsAt ?? null);
  const match = {
    ...content,
    detailsAt: report.details ? now : detailsAt,
    updatedAt: changed || !stored ? now : stored.updatedAt,
    revision: (stored?.revision ?? 0) + Number(changed),
    providerId: stored?.providerId ?? null,
    missedLists: stored?.missedLists ?? 0,
    alertMemory: null,
  };
  const { alerts, alertMemory } = watchForAlerts(known, { match, events }, report, now);
  return { match: { ...match, alertMemory }, alerts, changed, lineupsChanged: sheetsChanged };
}
