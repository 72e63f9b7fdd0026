import { setMaxListeners } from "node:events";
import { setTimeout } from "node:timers/promises";
import { MINUTE, SECOND } from "@football/domain/time";
import type { Context } from "../context";
import { timed } from "../metrics";
import type { Job, JobLock } from "./job";

type Reporting = Pick<Context, "log" | "metrics">;

const RECHECK_INTERVAL = 5 * SECOND;

/** A job that polls slowly to save the provider's quota must not hurry because it failed. */
function retryAfter(job: Job): number {
  return job.retryAfter ?? Math.min(Math.max(job.interval, 5 * SECOND), MINUTE);
}

async function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  await setTimeout(milliseconds, undefined, { signal }).catch(() => {});
}

/** An interval may shrink during its pause, as polling's does when the provider's quota returns. */
async function pauseAfter(job: Job, signal: AbortSignal): Promise<void> {
  const start = performance.now();
  const left = (): number => start + job.interval - performance.now();
  do await pause(Math.max(0, Math.min(left(), RECHECK_INTERVAL)), signal);
  while (left() >= 1 && !signal.aborted);
}

/** Runs a job again and again until the signal aborts. A failed run is logged and tried again. */
export async function repeat(job: Job, reporting: Reporting, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await timed(reporting.metrics.jobSeconds.startTimer({ job: job.name }), () =>
        job.run(signal),
      );
      await pauseAfter(job, signal);
    } catch (err) {
      if (!signal.aborted) reporting.log.error({ err, job: job.name }, "job failed");
      await pause(retryAfter(job), signal);
    }
  }
}

function startAll(jobs: Job[], reporting: Reporting): () => Promise<void> {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  const running = jobs.map((job) => repeat(job, reporting, controller.signal));
  reporting.log.info("running the jobs");
  return async () => {
    controller.abort();
    await Promise.all(running);
    reporting.log.info("stopped the jobs");
  };
}

/** Runs the jobs whenever this server holds the lock, until the signal aborts. */
export async function runJobsWhileLocked(
  takeOver: () => Promise<Job[]>,
  lock: JobLock,
  reporting: Reporting,
  signal: AbortSignal,
): Promise<void> {
  let stopAll: (() => Promise<void>) | undefined;
  while (!signal.aborted) {
    if (await lock.hold()) {
      stopAll ??= startAll(await takeOver(), reporting);
    } else {
      await stopAll?.();
      stopAll = undefined;
    }
    await pause(SECOND, signal);
  }
  await stopAll?.();
  await lock.release();
}
