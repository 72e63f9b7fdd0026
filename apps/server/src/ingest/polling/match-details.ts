import { isInPlay } from "@football/domain/match-polling";
import { DAY, hasPassed, HOUR, MINUTE } from "@football/domain/time";
import { inBatches } from "../../platform/database/batches";
import type { Job } from "../../platform/jobs/job";
import { inPlayStatuses, isBeingReported } from "../../football/matches/match-state";
import type { MatchRow } from "../../football/matches/tables";
import { MAX_IDS_PER_REQUEST, type Provider } from "../../provider/provider";
import type { MatchReport } from "../../provider/reports";
import { ProviderError } from "../../provider/wire/envelope";
import { byProviderId } from "../fixture-ids";
import { suspendSilent } from "../missing-matches";
import { backedOff, type Polling } from "./polling";

/** A match is watched for this long before and after its kickoff. */
export const WATCHED_FOR = 2 * DAY;
const LINEUPS_FROM = 75 * MINUTE;
const MATCH_DAY = 6 * HOUR;
/** More would delay the next run, which may have a final whistle to fetch. */
const MAX_MATCHES_PER_RUN = 5 * MAX_IDS_PER_REQUEST;

const watchedColumns = [
  "id",
  "providerId",
  "status",
  "detail",
  "kickoff",
  "updatedAt",
  "detailsAt",
] as const;
type Watched = Pick<MatchRow, (typeof watchedColumns)[number]>;

function ticksBetweenRequests(match: Watched, isListedLive: boolean, now: number): number {
  if (isInPlay(match)) {
    // Dropping out of the live list is the only sign that a match has ended.
    const droppedOut = !isListedLive && match.detail !== "suspended";
    return droppedOut && isBeingReported(match, now) ? 0 : 6;
  }
  const ahead = match.kickoff - now;
  if (Math.abs(ahead) > MATCH_DAY) return match.status === "finished" ? 180 : 24;
  return match.status === "scheduled" && ahead <= LINEUPS_FROM ? 3 : 6;
}

/** The most urgent first. */
async function dueMatchIds({ context, pace, inPlay }: Polling): Promise<string[]> {
  const now = context.now();
  const watched = await context.db
    .selectFrom("matches")
    .select(watchedColumns)
    .where((eb) =>
      eb.or([
        eb.between("kickoff", now - WATCHED_FOR, now + WATCHED_FOR),
        eb("status", "in", inPlayStatuses),
      ]),
    )
    .execute();
  return watched
    .map((match) => ({
      ...match,
      ticks: ticksBetweenRequests(match, inPlay.has(match.providerId ?? match.id), now),
    }))
    .filter(
      ({ detailsAt, ticks }) => detailsAt === null || hasPassed(ticks * pace.tick, detailsAt, now),
    )
    .sort((a, b) => a.ticks - b.ticks || (a.detailsAt ?? 0) - (b.detailsAt ?? 0))
    .slice(0, MAX_MATCHES_PER_RUN)
    .map(({ id }) => id);
}

/** The provider caches each endpoint apart, so a match in play takes its score from one only. */
function withLiveScore(report: MatchReport, live: MatchReport | undefined): MatchReport {
  if (!live) return report;
  return {
    ...live,
    events: live.events?.length ? live.events : report.events,
    details: report.details,
  };
}

export async function fetchDetails(
  polling: Polling,
  provider: Provider,
  matchIds: string[],
): Promise<void> {
  const { db, now } = polling.context;
  const askedAt = now();
  const replies = await provider.matchDetails([...(await byProviderId(db, matchIds)).keys()]);
  const reports = await polling.writer.storeMatches(
    replies.map((report) => withLiveScore(report, polling.inPlay.get(report.id))),
    { askedAt, source: "details" },
  );
  const asked = { askedIds: matchIds, answeredIds: new Set(reports.map(({ id }) => id)) };
  await polling.writer.changeFixtures((trx) => suspendSilent(trx, asked, now()));

  // Without this, a match that the provider says nothing about would be asked for without end.
  const answered = new Set(reports.filter(({ details }) => details).map(({ id }) => id));
  for (const id of matchIds.filter((id) => !answered.has(id))) {
    await db.updateTable("matches").set({ detailsAt: now() }).where("id", "=", id).execute();
  }
}

export function matchDetailsJob(polling: Polling): Job {
  const { context, pace, failures } = polling;
  return {
    name: "match-details",
    get interval() {
      return backedOff(pace.liveInterval, failures.details);
    },
    async run(signal) {
      try {
        await inBatches(await dueMatchIds(polling), MAX_IDS_PER_REQUEST, (matchIds) =>
          fetchDetails(polling, polling.provider(signal), matchIds),
        );
        failures.details = 0;
      } catch (err) {
        if (!(err instanceof ProviderError)) throw err;
        failures.details += 1;
        context.log.warn({ err }, "match details are unavailable");
      }
    },
  };
}
