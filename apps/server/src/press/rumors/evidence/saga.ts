import { createHash } from "node:crypto";
import type { MoveKind, Rumor } from "@football/domain/api/rumors";
import { foldedWords } from "@football/domain/fold-text";
import { groupBy } from "@football/domain/groups";
import { rumorStages } from "@football/domain/rumor-stages";
import { DAY } from "@football/domain/time";
import { feeRange } from "./fees";
import type { Named, Report, TransferRecord } from "../move";
import { clubKey, isSameClub, subjectOf } from "../names";
import { mostReported } from "./most-reported";
import { mendReversals } from "./reversals";
import { fullNames, withOneNameForEachClub } from "./spellings";
import { type Progress, progressOf } from "./stage";

/** After this much silence, the same player and club make a new rumor. */
export const RUMOR_WINDOW = 90 * DAY;
export const STALE_AFTER = 21 * DAY;
/** A pre-contract signed in January is recorded for July. */
const CONFIRMS_UNTIL = 200 * DAY;
/** The provider may date a move from before the press wrote about it. */
const CONFIRMS_FROM = 30 * DAY;
/** Reports that go on this long after a transfer are about the player's next move. */
const CLOSES_FROM = 14 * DAY;

/** All that is known of one player's move to one club: a rumor, before the catalogue dresses it. */
export interface Saga extends Progress {
  id: string;
  player: Named;
  /** Some report states the move outright, and he is known to be a player. */
  vouched: boolean;
  from: Named | null;
  to: Named;
  kind: MoveKind | null;
  fees: Rumor["fees"];
  /** The provider's record of this move, or of the move elsewhere that closed it. */
  record: TransferRecord | null;
  confirmed: boolean;
  /** Since its last report, two publishers have told of his signing for another club. */
  overtaken: boolean;
  /** Oldest first. */
  reports: Report[];
  firstReportedAt: number;
  lastReportedAt: number;
}

type Run = [Report, ...Report[]];

function compareReports(one: Report, other: Report): number {
  return (
    one.publishedAt - other.publishedAt ||
    rumorStages.indexOf(one.stage) - rumorStages.indexOf(other.stage) ||
    (one.articleId === other.articleId
      ? one.position - other.position
      : one.articleId < other.articleId
        ? -1
        : 1)
  );
}

function splitAtSilences(reports: readonly Report[]): Run[] {
  const runs: Run[] = [];
  let previousAt = -Infinity;
  for (const report of reports) {
    if (report.publishedAt - previousAt > RUMOR_WINDOW) runs.push([report]);
    else runs.at(-1)?.push(report);
    previousAt = report.publishedAt;
  }
  return runs;
}

function isVouchedFor(player: Named, reports: readonly Report[]): boolean {
  const isPlayer = player.id !== null || reports.some(({ vouched }) => vouched);
  // What an earlier reader stored has no such mark, and stands until it is read again.
  return isPlayer && reports.some(({ outright }) => outright !== false);
}

function sagaOf(id: string, player: Named, reports: Run, records: readonly TransferRecord[]): Saga {
  const [{ to, publishedAt: firstReportedAt }] = reports;
  const lastReportedAt = reports.at(-1)?.publishedAt ?? firstReportedAt;
  const seller = mostReported(
    reports.flatMap(({ from }) => from ?? []),
    clubKey,
  );
  const confirming = records.find(
    (record) =>
      isSameClub(record.to, to) &&
      record.date >= firstReportedAt - CONFIRMS_FROM &&
      record.date <= lastReportedAt + CONFIRMS_UNTIL,
  );
  const closing = records.find(
    (record) =>
      // A club that has just bought him may be lending him on.
      !(seller && isSameClub(record.to, seller)) &&
      record.date >= lastReportedAt - CLOSES_FROM &&
      record.date <= lastReportedAt + RUMOR_WINDOW,
  );
  const record = confirming ?? closing ?? null;
  const stage = confirming ? "official" : "denied";
  const settled: Partial<Progress> | null = record && {
    stage,
    corroborated: true,
    claimedBy: null,
    milestone: { stage, at: record.date },
  };
  return {
    ...progressOf(reports),
    ...settled,
    id,
    player,
    vouched: Boolean(confirming) || isVouchedFor(player, reports),
    from: confirming?.from ?? seller ?? record?.from ?? null,
    to,
    kind:
      confirming?.kind ?? mostReported(reports.flatMap(({ kind }) => kind ?? []).reverse(), String),
    fees: feeRange(reports.flatMap(({ fee }) => fee ?? [])),
    record,
    confirmed: Boolean(confirming),
    overtaken: false,
    reports,
    firstReportedAt,
    lastReportedAt,
  };
}

/** What the same player's other rumors tell of this one. */
function amongRivals(saga: Saga, sagas: readonly Saga[]): Saga {
  // Outside the catalogue, one name may be two men's.
  if (saga.player.id === null || saga.record) return saga;
  const rivals = sagas.filter(
    (other) => other !== saga && Math.abs(other.lastReportedAt - saga.lastReportedAt) < STALE_AFTER,
  );
  const overtaken = rivals.some(
    ({ milestone, to }) =>
      milestone?.stage === "official" &&
      milestone.at > saga.lastReportedAt &&
      // A club that has just bought him may be lending him on.
      !(saga.from && isSameClub(to, saga.from)),
  );
  // Once he has signed somewhere, the club that sold him is no longer his.
  const sellers =
    rivals.some(({ stage }) => stage === "official") && !overtaken
      ? []
      : rivals.flatMap(({ reports }) => reports.flatMap(({ from }) => from ?? []));
  const seller = mostReported(
    sellers.filter((club) => !isSameClub(club, saga.to)),
    clubKey,
  );
  return { ...saga, overtaken: overtaken && isOpen(saga), from: saga.from ?? seller };
}

function idOf(...parts: (string | number)[]): string {
  return createHash("sha256").update(parts.join("\n")).digest("hex").slice(0, 16);
}

/**
 * The rumors about one subject. They depend on nothing but the two lists' contents, so the order
 * in which articles and records arrived cannot matter.
 */
export function sagasOf(reports: readonly Report[], records: readonly TransferRecord[]): Saga[] {
  const datedRecords = records.toSorted(
    (one, other) => one.date - other.date || one.to.name.localeCompare(other.to.name, "en"),
  );
  const byClub = groupBy(
    mendReversals(withOneNameForEachClub(reports), records).sort(compareReports),
    ({ to }) => clubKey(to),
  );
  const sagas = [...byClub].flatMap(([club, clubReports]) => {
    const names = fullNames(clubReports);
    const nameOf = ({ player }: Report): string => names.get(player.name) ?? player.name;
    const byPlayer = groupBy(
      clubReports,
      (report) => report.player.id ?? foldedWords(nameOf(report)).join(" "),
    );
    return [...byPlayer].flatMap(([fullName, playerReports], namesake) =>
      splitAtSilences(playerReports).map((run, index, runs) => {
        const [first] = run;
        // Shared links hold the id, so it must not change when a report is added or hidden.
        const who = namesake === 0 ? subjectOf(first.player) : fullName;
        const id = index === runs.length - 1 ? idOf(who, club) : idOf(who, club, first.publishedAt);
        return sagaOf(id, { id: first.player.id, name: nameOf(first) }, run, datedRecords);
      }),
    );
  });
  return sagas.map((saga) => amongRivals(saga, sagas));
}

export function isOpen({ stage }: Saga): boolean {
  return stage !== "official" && stage !== "denied";
}

export function isStale(saga: Saga, now: number): boolean {
  return isOpen(saga) && (saga.overtaken || now - saga.lastReportedAt >= STALE_AFTER);
}
