import type { RumorPage, RumorReport } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";
import { HOUR, isoTime } from "@football/domain/time";
import { catalogOf } from "../../football/catalog/catalog";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { notFound } from "../../platform/http/api-error";
import { heatOf } from "./heat";
import { type Ledger, ledgerOf } from "./ledger";
import { isShortFor, subjectOf } from "./names";
import { clubParty, isPlausible, presentRumor } from "./present";
import { RUMOR_WINDOW, type Saga } from "./saga";
import { shownTrackRecord, tallyTrackRecords, type TrackRecords } from "./track-records";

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
  language: Language,
  trackRecords: TrackRecords,
): Promise<RumorReport[]> {
  const reports = saga.reports.slice(-MAX_REPORTS).reverse();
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
      title: article.language === language ? article.title : null,
      stage,
      fee,
      publishedAt: isoTime(publishedAt),
      trackRecord: shownTrackRecord(trackRecords, publisher),
    };
  });
}

export function createRumorPages(
  context: DataContext,
): (id: string, language: Language) => Promise<RumorPage> {
  // Counting takes every rumor, and a rumor settles by the day, so one count serves many pages.
  let tally: { ledger: Ledger; hour: number; records: TrackRecords } | undefined;
  function trackRecordsAt(ledger: Ledger, now: number): TrackRecords {
    const hour = Math.floor(now / HOUR);
    if (tally?.ledger !== ledger || tally.hour !== hour) {
      tally = {
        ledger,
        hour,
        records: tallyTrackRecords(ledger.sagas.values(), now, ledger.prunedTrackRecords),
      };
    }
    return tally.records;
  }

  return async (id, language) => {
    const [ledger, catalog] = await Promise.all([ledgerOf(context), catalogOf(context)]);
    const saga = ledger.sagas.get(id);
    if (!saga) throw notFound("rumor");
    const now = context.now();
    const { record } = saga;
    return {
      ...presentRumor(catalog, saga, now),
      reached: saga.reached,
      transfer: record && {
        to: clubParty(catalog, record.to),
        date: isoTime(record.date).slice(0, 10),
      },
      reports: await timelineOf(context.db, saga, language, trackRecordsAt(ledger, now)),
      rivals: rivalsOf(ledger, saga)
        .filter((rival) => isPlausible(catalog, rival))
        .map((rival) => presentRumor(catalog, rival, now)),
    };
  };
}
