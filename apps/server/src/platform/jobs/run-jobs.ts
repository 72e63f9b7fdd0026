import { setMaxListeners } from "node:events";
import { setTimeout } from "node:timers/promises";
import { MINUTE, SECOND } from "@football/domain/time";
import type { Log } from "../log";
import type { Job, JobLock } from "./job";

/** A job that polls slowly to save the provider's quota must not hurry because it failed. */
function retryAfter(job: Job): number {
  return job.retryAfter ?? Math.min(Math.max(job.interval, 5 * SECOND), MINUTE);
}

async function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  await setTimeout(milliseconds, undefined, { signal }).catch(() => {});
}

/** Runs a job again and again until the signal aborts. A failed run is logged and tried again. */
export async function repeat(job: Job, log: Log, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(signal);
      await pause(job.interval, signal);
    } catch (err) {
      if (!signal.aborted) log.error({ err, job: job.name }, "job failed");
      await pause(retryAfter(job), signal);
    }
  }
}

function startAll(jobs: Job[], log: Log): () => Promise<void> {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  const running = jobs.map((job) => repeat(job, log, controller.signal));
  log.info("running the jobs");
  return async () => {
    controller.abort();
    await Promise.all(running);
    log.info("stopped the jobs");
  };
}

/** Runs the jobs whenever this server holds the lock, until the signal aborts. */
export async function runJobsWhileLocked(
  takeOver: () => Promise<Job[]>,
  lock: JobLock,
  log: Log,
  signal: AbortSignal,
): Promise<void> {
  let stopAll: (() => Promise<void>) | undefined;
  while (!signal.aborted) {
    if (await lock.hold()) {
      stopAll ??= startAll(await takeOver(), log);
    } else {
      await stopAll?.();
      stopAll = undefined;
    }
    await pause(SECOND, signal);
  }
  await stopAll?.();
  await lock.release();
}
