import { setImmediate } from "node:timers/promises";
import { MINUTE, SECOND } from "@football/domain/time";
import type { Topic } from "../../database/changes";
import type { Job } from "../../jobs/job";
import { recordImportProgress } from "../health";
import type { Provider } from "../provider";
import { dueSubjects, postpone } from "../schedule";
import { ProviderError } from "../wire/envelope";
import * as catalog from "./catalog-refreshes";
import * as matches from "./match-refreshes";
import { backedOff, type Polling } from "./polling";
import type { Refresh, Subjects } from "./refresh";

/** Everything but live scores and the watched matches, in the order that a fan would miss it. */
const refreshes = [
  catalog.seasons,
  catalog.teams,
  matches.today,
  catalog.standings,
  matches.nearDetails,
  catalog.leadingSquads,
  matches.fixtures,
  matches.nearDetails,
  catalog.squads,
  matches.absences,
  catalog.awaitedTransfers,
  matches.earlierResults,
  catalog.profiles,
  matches.pastDetails,
  matches.meetings,
  catalog.transfers,
];

/** A longer run gives way, so that the next can start again from what matters most. */
const LONGEST_RUN = MINUTE;
/** Each announcement empties caches and restarts derived work, so they are gathered. */
const CHECKPOINT_INTERVAL = 10 * SECOND;
const OUTAGES_BEFORE_STOPPING = 3;
const TICKS_BEFORE_RETRY = { outage: 6, request: 120 };

/** One pass over everything that is due. */
class RefreshRun {
  /** How many requests in a row have met an outage. */
  outages = 0;
  isCutShort = false;
  #isComplete = true;
  #checkpointAt = performance.now();
  #done: string[] = [];
  #changed: Topic[] = [];
  readonly #deadline = performance.now() + LONGEST_RUN;

  constructor(private readonly polling: Polling) {}

  async run(provider: Provider): Promise<void> {
    for (const [index, describe] of refreshes.entries()) {
      const refresh = describe(this.polling, provider);
      const due = await this.#dueFor(refresh);
      const progress = (done: number): number =>
        this.#isComplete ? (index + done / due.length) / refreshes.length : 0;
      let done = 0;
      while (done < due.length && this.#mayAsk(refresh)) {
        // A batch of matches is large enough by itself.
        const batch = due.slice(done, done + (refresh.perRequest ?? this.polling.pace.atOnce));
        await this.#askAll(refresh, batch);
        done += batch.length;
        if (performance.now() - this.#checkpointAt > CHECKPOINT_INTERVAL) {
          await this.#checkpoint(refresh, progress(done));
        }
      }
      if (done > 0) await this.#checkpoint(refresh, progress(done));
      if (done < due.length) this.#isComplete = false;
    }
    const { db } = this.polling.context;
    const hasSeasons = await db.selectFrom("seasons").select("season").executeTakeFirst();
    if (this.#isComplete && hasSeasons) await recordImportProgress(db, 1);
  }

  async #dueFor({ kind, subjects }: Refresh): Promise<string[]> {
    const { db, now } = this.polling.context;
    await setImmediate();
    return dueSubjects(db, kind, await subjects(), now());
  }

  #mayAsk({ priority }: Refresh): boolean {
    const { pace, failures } = this.polling;
    this.isCutShort ||= performance.now() > this.#deadline;
    if (this.isCutShort || failures.live > 0) return false;
    return (
      this.outages < OUTAGES_BEFORE_STOPPING && (priority !== "backfill" || pace.allowsBackfill)
    );
  }

  async #askAll(refresh: Refresh, [first = "", ...rest]: string[]): Promise<void> {
    const requests: Subjects[] = refresh.perRequest
      ? [[first, ...rest]]
      : [first, ...rest].map((subject) => [subject]);
    const outcomes = await Promise.allSettled(requests.map((each) => this.#ask(refresh, each)));
    const fault = outcomes.find((outcome) => outcome.status === "rejected");
    if (!fault) return;
    await this.polling.context.changes.announce(...this.#changed);
    throw fault.reason;
  }

  async #ask(refresh: Refresh, subjects: Subjects): Promise<void> {
    const { context, pace, failures } = this.polling;
    const isEssential = refresh.priority === "essential";
    try {
      this.#changed.push(...((await refresh.run(subjects)) ?? []));
      this.#done.push(...subjects);
      this.outages = 0;
      if (isEssential) failures.lists = 0;
    } catch (err) {
      if (!(err instanceof ProviderError)) throw err;
      context.log.warn({ err, kind: refresh.kind, subjects }, "a refresh failed");
      if (isEssential) failures.lists += 1;
      if (err.kind === "outage") {
        this.outages += 1;
        this.#isComplete = false;
      }
      // A request that keeps failing must not stand in the way of the others.
      const retryAt = context.now() + TICKS_BEFORE_RETRY[err.kind] * pace.tick;
      await postpone(context.db, refresh.kind, subjects, retryAt);
    }
  }

  async #checkpoint({ kind, period }: Refresh, progress: number): Promise<void> {
    const { db, now, changes } = this.polling.context;
    await changes.announce(...this.#changed.splice(0));
    await postpone(db, kind, this.#done.splice(0), now() + period);
    await recordImportProgress(db, progress);
    this.#checkpointAt = performance.now();
  }
}

export function refreshJob(polling: Polling): Job {
  let latest: RefreshRun | undefined;
  return {
    name: "provider-refresh",
    get interval() {
      return latest?.isCutShort ? 0 : backedOff(2 * polling.pace.tick, latest?.outages ?? 0);
    },
    async run(signal) {
      if (polling.failures.live > 0) return;
      latest = new RefreshRun(polling);
      await latest.run(polling.provider(signal));
    },
  };
}
