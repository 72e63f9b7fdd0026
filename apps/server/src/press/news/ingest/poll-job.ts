import { setTimeout } from "node:timers/promises";
import { SECOND } from "@football/domain/time";
import type { Context } from "../../../platform/context";
import { byKey } from "../../../platform/database/rows";
import type { Job } from "../../../platform/jobs/job";
import { FeedError } from "../feeds/feed-error";
import type { FeedReader } from "../feeds/feed-reader";
import {
  findDueSources,
  registerSources,
  retryDelay,
  saveSourceState,
} from "../sources/source-state";
import { watchSources } from "../sources/source-list";
import type { Source } from "../sources/sources";
import type { SourceRow } from "../tables";
import type { Pipeline } from "./pipeline";

const SQUADS_HEAD_START = 4 * SECOND;

/** A new demo has its main squads within seconds, and waiting saves tagging everything twice. */
async function letSquadsArrive({ db, settings }: Context, signal: AbortSignal): Promise<void> {
  if (settings.mode !== "demo") return;
  const player = await db.selectFrom("players").select("id").limit(1).executeTakeFirst();
  if (!player) await setTimeout(SQUADS_HEAD_START, null, { signal });
}

export function createPollJob(context: Context, reader: FeedReader, pipeline: Pipeline): Job {
  const { db, log, now } = context;
  const { pollInterval } = context.settings.news;
  const interval = Math.min(pollInterval, SECOND);
  const listSources = watchSources(context);
  const polling = new Map<string, Promise<void>>();
  let registered: string | undefined;

  function read(
    source: Source,
    state: SourceRow,
    signal: AbortSignal,
  ): Promise<Partial<SourceRow>> {
    return reader.read({ ...state, ...source }, signal, async (feed) => {
      if (!feed) return {};
      const { items, ...validators } = feed;
      await pipeline.ingest(source, items, signal);
      // Saved only after the items are, or a 304 would hide the ones that a crash lost.
      return { ...validators, itemCount: items.length };
    });
  }

  async function poll(source: Source, state: SourceRow, signal: AbortSignal): Promise<void> {
    const { name, url } = source;
    try {
      const outcome = await read(source, state, signal);
      const nextPollAt = now() + Math.round(pollInterval);
      await saveSourceState(db, url, {
        ...outcome,
        failures: 0,
        error: null,
        readAt: now(),
        polledAt: now(),
        nextPollAt,
      });
    } catch (err) {
      if (signal.aborted) return;
      const problem =
        err instanceof FeedError ? err : new FeedError("could not be stored; see the log");
      if (problem === err) log.warn({ source: name, reason: problem.message }, "a source failed");
      else log.error({ err, source: name }, "a source's articles could not be stored");
      const failures = state.failures + 1;
      const nextPollAt = now() + Math.round(retryDelay(pollInterval, failures, problem.retryAfter));
      await saveSourceState(db, url, {
        failures,
        error: problem.message,
        polledAt: now(),
        nextPollAt,
      });
    }
  }

  async function startDuePolls(signal: AbortSignal): Promise<void> {
    const sources = await listSources();
    if (!sources) return;
    const listed = JSON.stringify(sources);
    if (listed !== registered) await registerSources(db, sources);
    registered = listed;

    const idle = byKey(
      sources.filter(({ url }) => !polling.has(url)),
      "url",
    );
    for (const state of await findDueSources(db, now())) {
      const source = idle.get(state.url);
      if (!source) continue;
      const finished = poll(source, state, signal)
        .catch((err: unknown) => log.error({ err }, "a source's state could not be saved"))
        .finally(() => polling.delete(source.url));
      polling.set(source.url, finished);
    }
  }

  return {
    name: "poll-feeds",
    interval,
    async run(signal) {
      if (registered === undefined) await letSquadsArrive(context, signal);
      // Goes on starting polls while it waits, so that a slow source delays no other.
      do {
        await startDuePolls(signal);
        await Promise.race([
          Promise.all(polling.values()),
          setTimeout(interval, null, { ref: false }),
        ]);
      } while (polling.size > 0 && !signal.aborted);
      await Promise.all(polling.values());
    },
  };
}
