import { MINUTE } from "@football/domain/time";
import { byKey } from "../../platform/database/rows";
import type { Job } from "../../platform/jobs/job";
import { recordFreshness } from "../health";
import { ProviderError } from "../../provider/wire/envelope";
import { backedOff, type Polling } from "./polling";

/** When the quota is short, quiet hours are polled this much less, to save it for the matches. */
const QUIET_SLOWDOWN = 4;
const KICKOFF_MARGIN = 15 * MINUTE;
const GRACE = 2 * MINUTE;

async function isKickoffNear({ context: { db, now }, pace }: Polling): Promise<boolean> {
  const match = await db
    .selectFrom("matches")
    .select("id")
    .where("status", "=", "scheduled")
    .where("kickoff", ">", now() - KICKOFF_MARGIN)
    .where("kickoff", "<", now() + KICKOFF_MARGIN + QUIET_SLOWDOWN * pace.liveInterval)
    .limit(1)
    .executeTakeFirst();
  return match !== undefined;
}

export function liveScoresJob(polling: Polling): Job {
  const { context, pace, failures } = polling;
  const { db, now, log, settings } = context;
  let saving = false;
  const interval = (): number =>
    backedOff(pace.liveInterval * (saving ? QUIET_SLOWDOWN : 1), failures.live);

  async function poll(signal: AbortSignal): Promise<void> {
    const askedAt = now();
    const reports = await polling.provider(signal).liveMatches();
    polling.inPlay = byKey(reports, "id");
    await polling.writer.storeMatches(reports, { askedAt, source: "live" });

    // Once an outage is over, the other jobs' failures during it say nothing.
    if (failures.live > 0) Object.assign(failures, { live: 0, details: 0, lists: 0 });
    const isShort = pace.liveInterval > settings.provider.pollInterval;
    saving = isShort && reports.length === 0 && !(await isKickoffNear(polling));
    const restWorks = failures.details < 2 && failures.lists < 3;
    await recordFreshness(db, {
      updatedAt: now(),
      trustedUntil: restWorks ? now() + interval() + GRACE : null,
    });
  }

  return {
    name: "live-scores",
    get interval() {
      return interval();
    },
    async run(signal) {
      try {
        await poll(signal);
      } catch (err) {
        if (!(err instanceof ProviderError)) throw err;
        polling.inPlay = new Map();
        failures.live += 1;
        log.warn({ err }, "live scores are unavailable");
        // The last good poll's grace runs on. If there was none, nothing is trusted from now.
        await recordFreshness(db, {});
      }
    },
  };
}
