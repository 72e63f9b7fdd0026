import { setImmediate } from "node:timers/promises";
import { MINUTE, SECOND } from "@football/domain/time";
import { readSeasons } from "../../football/catalog/seasons";
import type { Topic } from "../../platform/database/changes";
import type { Job } from "../../platform/jobs/job";
import { recordImportProgress } from "../health";
import type { Provider } from "../../provider/provider";
import { dueSubjects, postpone } from "../schedule";
import { ProviderError } from "../../provider/wire/envelope";
import * as catalog from "./catalog-refreshes";
import * as matches from "./match-refreshes";
import type { Polling } from "./polling";
import type { Refresh, Subjects } from "./refresh";

type Describe = (polling: Polling, provider: Provider) => Refresh;

/** About the five best-known leagues, whose players fans search for and news is about. */
const LEADING_TEAMS = 100;

function forLeadingTeams(describe: Describe): Describe {
  return (polling, provider) => {
    const all = describe(polling, provider);
    return { ...all, subjects: async () => (await all.subjects()).slice(0, LEADING_TEAMS) };
  };
}

/** Everything but live scores and the watched matches, in the order that a fan would miss it. */
const refreshes: Describe[] = [
  catalog.seasons,
  catalog.teams,
  matches.today,
  catalog.standings,
  matches.nearDetails,
  forLeadingTeams(catalog.squads),
  matches.fixtures,
  forLeadingTeams(catalog.profiles),
  // Again, for the days around today that the seasons have brought.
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
/** After this many in a row an endpoint is taken to be down, and the run goes on without it. */
const OUTAGES_BEFORE_RESTING = 3;
/** What failed waits longer than what was not tried, so it cannot keep standing in the way. */
const TICKS_BEFORE_RETRY = { untried: 6, outage: 12, request: 120 };

/** One pass over everything that is due. */
class RefreshRun {
  isCutShort = false;
  #isComplete = true;
  #outages = 0;
  #checkpointAt = performance.now();
  readonly #done: string[] = [];
  readonly #changed: Topic[] = [];
  readonly #deadline = performance.now() + LONGEST_RUN;

  constructor(private readonly polling: Polling) {}

  async run(provider: Provider): Promise<void> {
    for (const [index, describe] of refreshes.entries()) {
      await setImmediate();
      const progress = (share: number): number => (index + share) / refreshes.length;
      await this.#workThrough(describe(this.polling, provider), progress);
    }
    const { db } = this.polling.context;
    if (this.#isComplete && (await readSeasons(db)).length > 0) await recordImportProgress(db, 1);
  }

  async #workThrough(refresh: Refresh, progress: (share: number) => number): Promise<void> {
    const { context, pace } = this.polling;
    // Twice, since the tick moves a little with every reply.
    const longestWait = 2 * Math.max(refresh.period, TICKS_BEFORE_RETRY.request * pace.tick);
    const due = await dueSubjects(context.db, refresh.kind, await refresh.subjects(), {
      now: context.now(),
      longestWait,
    });
    const total = due.length;
    this.#outages = 0;
    while (due.length > 0 && this.#mayAsk(refresh)) {
      // A batch of matches is large enough by itself.
      await this.#askAll(refresh, due.splice(0, refresh.perRequest ?? this.polling.pace.atOnce));
      if (this.#outages >= OUTAGES_BEFORE_RESTING) {
        await this.#retryLater(refresh, due.splice(0), "untried");
      }
      if (performance.now() - this.#checkpointAt > CHECKPOINT_INTERVAL) {
        await this.#checkpoint(refresh, progress(1 - due.length / total));
      }
    }
    if (due.length < total) await this.#checkpoint(refresh, progress(1 - due.length / total));
    if (due.length > 0) this.#isComplete = false;
  }

  #mayAsk({ priority }: Refresh): boolean {
    const { pace, failures } = this.polling;
    this.isCutShort ||= performance.now() > this.#deadline;
    if (this.isCutShort || failures.live > 0) return false;
    return priority !== "backfill" || pace.allowsBackfill;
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
    const { context, failures } = this.polling;
    const isEssential = refresh.priority === "essential";
    try {
      this.#changed.push(...((await refresh.run(subjects)) ?? []));
      this.#done.push(...subjects);
      this.#outages = 0;
      if (isEssential) failures.lists = 0;
    } catch (err) {
      if (!(err instanceof ProviderError)) throw err;
      context.log.warn({ err, kind: refresh.kind, subjects }, "a refresh failed");
      if (isEssential) failures.lists += 1;
      if (err.kind === "outage") {
        this.#outages += 1;
        this.#isComplete = false;
      }
      await this.#retryLater(refresh, subjects, err.kind);
    }
  }

  #retryLater(
    { kind }: Refresh,
    subjects: string[],
    why: keyof typeof TICKS_BEFORE_RETRY,
  ): Promise<void> {
    const { context, pace } = this.polling;
    return postpone(
      context.db,
      kind,
      subjects,
      context.now() + TICKS_BEFORE_RETRY[why] * pace.tick,
    );
  }

  async #checkpoint({ kind, period }: Refresh, progress: number): Promise<void> {
    const { db, now, changes } = this.polling.context;
    await changes.announce(...this.#changed.splice(0));
    await postpone(db, kind, this.#done.splice(0), now() + period);
    if (this.#isComplete) await recordImportProgress(db, progress);
    this.#checkpointAt = performance.now();
  }
}

export function refreshJob(polling: Polling): Job {
  let latest: RefreshRun | undefined;
  return {
    name: "provider-refresh",
    get interval() {
      return latest?.isCutShort ? 0 : 2 * polling.pace.tick;
    },
    async run(signal) {
      if (polling.failures.live > 0) return;
      latest = new RefreshRun(polling);
      await latest.run(polling.provider(signal));
    },
  };
}
