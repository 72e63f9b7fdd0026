import type { RumorPage, RumorReport } from "@football/domain/api/rumors";
import { HOUR, isoTime } from "@football/domain/time";
import { catalogOf } from "../../football/catalog/catalog";
import { cachedByKey } from "../../platform/cache";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { heatOf } from "./evidence/heat";
import { type Ledger, ledgerOf } from "./ledger";
import { isShortFor, subjectOf } from "./names";
import { clubParty, isListed, presentRumor } from "./present";
import { RUMOR_WINDOW, type Saga } from "./evidence/saga";
import { shownTrackRecord, tallyTrackRecords, type TrackRecords } from "./evidence/track-records";

const MAX_REPORTS = 100;

function isSamePlayer({ player: one }: Saga, { player: other }: Saga): boolean {
  return one.id !== null || isShortFor(one.name, other.name) || isShortFor(other.name, one.name);
}

function rivalsOf({ subjects }: Ledger, saga: Saga): Saga[] {
  return (subjects.get(subjectOf(saga.player))?.sagas ?? [])
    .filter(
      (other) =>
        other !== saga &&
        isSamePlayer(saga, other) &&
        other.firstReportedAt - saga.lastReportedAt <= RUMOR_WINDOW &&
        saga.firstReportedAt - other.lastReportedAt <= RUMOR_WINDOW,
    )
    .sort(
      (one, other) =>
        Number(other.confirmed) - Number(one.confirmed) || heatOf(other) - heatOf(one),
    );
}

async function timelineOf(
  db: Database,
  saga: Saga,
  trackRecords: TrackRecords,
): Promise<RumorReport[]> {
  // An article may name one player in two ways, and so report his move twice.
  const byArticle = new Map(saga.reports.map((report) => [report.articleId, report]));
  const reports = [...byArticle.values()].slice(-MAX_REPORTS).reverse();
  const rows = await db
    .selectFrom("rumorReports")
    .select(["articleId", "sourceName", "language", "title", "url"])
    .where(
      "articleId",
      "in",
      reports.map(({ articleId }) => articleId),
    )
    .execute();
  const articles = new Map(rows.map((row) => [row.articleId, row]));
  return reports.flatMap(({ articleId, publisher, publishedAt, stage, fee }) => {
    const article = articles.get(articleId);
    if (!article) return [];
    return {
      ...article,
      stage,
      fee,
      publishedAt: isoTime(publishedAt),
      trackRecord: shownTrackRecord(trackRecords, publisher),
    };
  });
}

/** Counting takes every rumor, and a rumor settles by the day, so one count serves many pages. */
const trackRecordsOf = cachedByKey<void, TrackRecords>(
  { topics: ["rumors"], maxAge: HOUR, limit: 1, keyOf: () => "all" },
  async (context): Promise<TrackRecords> => {
    const { sagas, prunedTrackRecords } = await ledgerOf(context);
    return tallyTrackRecords(sagas.values(), context.now(), prunedTrackRecords);
  },
);

export async function readRumorPage(context: DataContext, id: string): Promise<RumorPage> {
  const [ledger, catalog] = await Promise.all([ledgerOf(context), catalogOf(context)]);
  const saga = ledger.sagas.get(id);
  if (!saga || !isListed(catalog, saga)) throw notFound("rumor");
  const now = context.now();
  const { record, reported, confirmed } = saga;
  return {
    ...presentRumor(catalog, saga, now),
    reached: confirmed ? "official" : (reported.at(-1) ?? null),
    reported,
    transfer: record && {
      to: clubParty(catalog, record.to),
      date: isoTime(record.date).slice(0, 10),
    },
    reports: await timelineOf(context.db, saga, await trackRecordsOf(context)),
    rivals: rivalsOf(ledger, saga)
      .filter((rival) => isListed(catalog, rival))
      .map((rival) => presentRumor(catalog, rival, now)),
  };
}
