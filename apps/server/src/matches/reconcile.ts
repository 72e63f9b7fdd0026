import { MINUTE } from "@football/domain/time";
import { appendAlerts } from "../alerts/alert-log";
import { type AlertMemory, detectAlerts } from "../alerts/detect-alerts";
import type { RaisedAlert } from "../alerts/tables";
import { addUnknownTeams } from "../catalog/store-teams";
import type { Topic } from "../database/changes";
import { byKey, differs, listsDiffer } from "../database/rows";
import type { Database } from "../database/schema";
import { isComplete } from "../lineups/sheet";
import { storeLineups } from "../lineups/store";
import type { MatchReport } from "../provider/reports";
import { readTrackedEvents, replaceEvents } from "./events/event-store";
import type { TrackedEvent } from "./events/identity";
import { reconcileEvents } from "./events/reconcile-events";
import { isInPlay, nextMatchState } from "./match-state";
import type { MatchRow, ReportedColumns } from "./tables";

type Written = ReportedColumns &
  Pick<MatchRow, "lineupsOut" | "stats" | "alertMemory" | "detailsAt" | "updatedAt" | "revision">;

interface Known {
  match: MatchRow | undefined;
  events: TrackedEvent[];
}

interface Outcome {
  match: Written;
  alerts: RaisedAlert[];
  changed: boolean;
  lineupsChanged: boolean;
}

export interface Origin {
  /** When the request left. */
  askedAt: number;
  /** A season or a head to head, as opposed to a poll of these matches. */
  isList: boolean;
}

export interface Reconciled {
  topics: Set<Topic>;
  /** Known matches whose result came in or changed. */
  newResults: ReportedColumns[];
}

function watchForAlerts(
  known: Known,
  after: { match: Written; events: TrackedEvent[] },
  report: MatchReport,
  now: number,
): { alerts: RaisedAlert[]; alertMemory: string | null } {
  const stored = known.match?.alertMemory ?? null;
  // A match that is new to us is compared with itself, so nothing that it has had is raised.
  const before = known.match ? { match: known.match, events: known.events } : after;
  const memory = stored === null ? null : (JSON.parse(stored) as AlertMemory);
  const detected = detectAlerts({ before, after, memory }, now);
  const isWatched = stored !== null || report.events !== null || detected.alerts.length > 0;
  return {
    alerts: detected.alerts,
    alertMemory: isWatched ? JSON.stringify(detected.memory) : null,
  };
}

async function reconcileMatch(
  trx: Database,
  known: Known,
  report: MatchReport,
  now: number,
): Promise<Outcome> {
  const stored = known.match;
  const state = nextMatchState(stored, report, now);
  const { lineups = [], playerFigures = [], stats = [] } = report.details ?? {};
  const { sheets, changed: lineupsChanged } =
    report.details || report.events?.some(({ kind }) => kind === "sub")
      ? await storeLineups(trx, { matchId: report.id, lineups, playerFigures })
      : { sheets: [], changed: false };

  const events = reconcileEvents(state, known.events, report.events ?? [], sheets);
  const eventsChanged = listsDiffer(events, known.events);
  if (eventsChanged) await replaceEvents(trx, report.id, events);

  const fullSheets = sheets.filter(isComplete);
  const content = {
    ...state,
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
    alertMemory: null,
  };
  const { alerts, alertMemory } = watchForAlerts(known, { match, events }, report, now);
  return { match: { ...match, alertMemory }, alerts, changed, lineupsChanged };
}

/** A list may be older than what the live poll has stored, and must not turn a score back. */
function isOutdated(stored: MatchRow | undefined, { askedAt, isList }: Origin): boolean {
  if (!stored) return false;
  const isBeingPolled = isInPlay(stored) && askedAt - stored.updatedAt < 10 * MINUTE;
  return stored.updatedAt > askedAt || (isList && isBeingPolled);
}

/** Most of a season's list says nothing new, and is passed over without reading its events. */
function isNews(report: MatchReport, stored: MatchRow | undefined, now: number): boolean {
  if (report.events !== null || report.details !== null) return true;
  return differs(nextMatchState(stored, report, now), stored);
}

/** Brings matches, events, lineups and the alert log in line with reports, in one transaction. */
export async function reconcileMatches(
  trx: Database,
  reports: MatchReport[],
  origin: Origin,
  now: number,
): Promise<Reconciled> {
  const ids = reports.map(({ id }) => id);
  const stored = byKey(
    await trx.selectFrom("matches").selectAll().where("id", "in", ids).execute(),
    "id",
  );
  const news = [...byKey(reports, "id").values()].filter((report) => {
    const match = stored.get(report.id);
    return !isOutdated(match, origin) && isNews(report, match, now);
  });
  // Picks lock match rows in this order too, so the two cannot deadlock.
  news.sort((a, b) => (a.id < b.id ? -1 : 1));
  const events = await readTrackedEvents(
    trx,
    news.map(({ id }) => id).filter((id) => stored.has(id)),
  );

  const topics = new Set<Topic>();
  const newResults: ReportedColumns[] = [];
  const teams = news.flatMap(({ homeTeam, awayTeam, competitionId }) =>
    [homeTeam, awayTeam].map((team) => ({ ...team, competitionId })),
  );
  if (await addUnknownTeams(trx, teams)) topics.add("catalog");

  const added: Written[] = [];
  const raised: (RaisedAlert & { matchId: string })[] = [];
  for (const report of news) {
    const known = { match: stored.get(report.id), events: events.get(report.id) ?? [] };
    const { match, alerts, changed, lineupsChanged } = await reconcileMatch(
      trx,
      known,
      report,
      now,
    );
    if (!known.match) added.push(match);
    else if (differs(match, known.match)) {
      await trx.updateTable("matches").set(match).where("id", "=", match.id).execute();
    }
    raised.push(...alerts.map((alert) => ({ ...alert, matchId: match.id })));
    if (changed) topics.add("matches");
    if (lineupsChanged) topics.add("lineups");
    if (changed && [match.status, known.match?.status].includes("finished")) {
      topics.add("results");
      if (known.match && !hasSameResult(match, known.match)) newResults.push(match);
    }
  }
  if (added.length > 0) await trx.insertInto("matches").values(added).execute();
  await appendAlerts(trx, raised, now);
  if (raised.length > 0) topics.add("alerts");
  return { topics, newResults };
}

function hasSameResult(a: ReportedColumns, b: ReportedColumns): boolean {
  return a.status === b.status && a.homeScore === b.homeScore && a.awayScore === b.awayScore;
}
