import { isInPlay } from "@football/domain/match-polling";
import { pairingChange } from "@football/domain/pairing";
import { appendAlerts } from "../football/alerts/alert-log";
import type { RaisedAlert } from "../football/alerts/tables";
import { addUnknownTeams } from "../football/catalog/store-teams";
import type { Topic } from "../platform/database/changes";
import { byKey, differs } from "../platform/database/rows";
import type { Database } from "../platform/database/schema";
import type { MatchReport } from "../provider/reports";
import { readTrackedEvents } from "../football/matches/events/event-store";
import { isBeingReported, nextMatchState } from "../football/matches/match-state";
import { isFrozen } from "./missing-matches";
import { reconcileMatch } from "./reconcile-match";
import type { MatchRow, ReportedColumns } from "../football/matches/tables";

export interface Origin {
  /** When the request left. */
  askedAt: number;
  /** A `list` is a day, a season or a head to head. */
  source: "live" | "details" | "list";
  isWholeSeason?: boolean;
}

export interface Reconciled {
  topics: Set<Topic>;
  /** Known matches whose result came in or changed. */
  newResults: ReportedColumns[];
  /** Known matches that changed in any way, and are or were finished. */
  touchedResultIds: string[];
}

/** The live list is the newest word on a match. Any other reply must not turn its score back. */
function isOutdated(stored: MatchRow, { askedAt, source }: Origin, now: number): boolean {
  if (source === "live") return false;
  const changedSince = askedAt < stored.updatedAt && stored.updatedAt <= now;
  return changedSince || (source === "list" && isBeingReported(stored, now));
}

function isNews(
  report: MatchReport,
  stored: MatchRow | undefined,
  origin: Origin,
  now: number,
): boolean {
  if (!stored) return true;
  if (isOutdated(stored, origin, now) || isFrozen(stored, report, now)) return false;
  // Most of a list says nothing new, and is passed over without reading its events.
  return origin.source !== "list" || differs(nextMatchState(stored, report, now), stored);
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
  const news = [...byKey(reports, "id").values()].filter((report) =>
    isNews(report, stored.get(report.id), origin, now),
  );
  // Picks lock match rows in this order too, so the two cannot deadlock.
  news.sort((a, b) => (a.id < b.id ? -1 : 1));
  const events = await readTrackedEvents(
    trx,
    news.map(({ id }) => id).filter((id) => stored.has(id)),
  );

  const topics = new Set<Topic>();
  const newResults: ReportedColumns[] = [];
  const touchedResultIds: string[] = [];
  const teams = news.flatMap(({ homeTeam, awayTeam, competitionId }) =>
    [homeTeam, awayTeam].map((team) => ({ ...team, competitionId })),
  );
  if (await addUnknownTeams(trx, teams)) topics.add("catalog");

  const added: MatchRow[] = [];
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
    // It is made again within seconds.
    if (known.match && pairingChange(known.match, match)) {
      await trx.deleteFrom("forecasts").where("matchId", "=", match.id).execute();
      topics.add("forecasts").add("fixtures");
    }
    raised.push(...alerts.map((alert) => ({ ...alert, matchId: match.id })));
    if (changed) topics.add("matches");
    if (changed && !(known.match && isInPlay(known.match) && isInPlay(match)))
      topics.add("fixtures");
    if (lineupsChanged) topics.add("lineups");
    if (changed && [match.status, known.match?.status].includes("finished")) {
      topics.add("results");
      if (known.match) touchedResultIds.push(match.id);
      if (known.match && !hasSameResult(match, known.match)) newResults.push(match);
    }
  }
  if (added.length > 0) await trx.insertInto("matches").values(added).execute();
  await appendAlerts(trx, raised, now);
  if (raised.length > 0) topics.add("alerts");
  return { topics, newResults, touchedResultIds };
}

function hasSameResult(a: ReportedColumns, b: ReportedColumns): boolean {
  return a.status === b.status && a.homeScore === b.homeScore && a.awayScore === b.awayScore;
}
