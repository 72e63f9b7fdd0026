import { groupBy } from "@football/domain/groups";
import { DAY } from "@football/domain/time";
import type { Report, TransferRecord } from "../move";
import { clubKey, isSameClub } from "../names";

const NEARBY = 21 * DAY;

/**
 * Drops each report whose buyer is, by more reports of that window, the club that he would leave.
 * One misread headline then makes no rumor of a move to the player's own club.
 */
function withoutReversals(reports: readonly Report[]): Report[] {
  const buyers = groupBy(reports, ({ to }) => clubKey(to));
  const sellers = groupBy(reports, ({ from }) => (from ? clubKey(from) : ""));
  return reports.filter(({ to, publishedAt }) => {
    const countNear = (others: Report[] = []): number =>
      others.filter((other) => Math.abs(other.publishedAt - publishedAt) <= NEARBY).length;
    const asSeller = sellers.get(clubKey(to));
    return !asSeller || countNear(asSeller) <= countNear(buyers.get(clubKey(to))) + 1;
  });
}

/** A report with a recent record's two clubs the other way round was misread. */
function rightWayRound(report: Report, records: readonly TransferRecord[]): Report {
  const { from, to, publishedAt } = report;
  const isMirrored = (record: TransferRecord): boolean =>
    Math.abs(record.date - publishedAt) <= NEARBY &&
    Boolean(from && record.from && isSameClub(record.to, from) && isSameClub(record.from, to));
  // A club may buy a player and lend him straight back.
  return from && report.kind !== "loan" && records.some(isMirrored)
    ? { ...report, from: to, to: from }
    : report;
}

/** One subject's reports, checked against each other and the records for clubs read the wrong way round. */
export function mendReversals(
  reports: readonly Report[],
  records: readonly TransferRecord[],
): Report[] {
  return withoutReversals(reports.map((report) => rightWayRound(report, records)));
}
