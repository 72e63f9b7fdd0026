import type { ProviderQuota, QuotaState } from "@football/domain/api/health";
import { DAY, MINUTE, SECOND } from "@football/domain/time";

// Live scores take one request a tick and may spend this share of what is left of the day's quota.
// Details and lists share the rest, at about this many requests a tick.
const LIVE_SHARE = 0.6;
const OTHER_REQUESTS_PER_TICK = 1.5;
/** Backfill stops when what is left would not pay for a request this often until the reset. */
const RESERVED_INTERVAL = 20 * SECOND;
const MINIMUM_RESERVE = 100;
const TICKS_WHILE_SPENT = 12;
/** Scores that are read less often than this are not live. */
const SLOWEST_LIVE = 2 * MINUTE;
/** The last calls of a day are spent at this pace at least, since each reply tells the quota anew. */
const SLOWEST_TICK = 15 * MINUTE;
/** The minute's limit is also applied per second, and bursts can get a key blocked. */
const SHARE_OF_MINUTE_LIMIT = 0.8;
const LONGEST_QUEUE = SECOND;
const MOST_AT_ONCE = 5;

export interface Quota {
  dayLimit?: number | null;
  dayRemaining: number | null;
  minuteLimit?: number | null;
}

/** Spreads what is left of the quota until it resets, at midnight UTC. */
export class Pace {
  readonly #pollInterval: number;
  readonly #now: () => number;
  #day: { remaining: number; endsAt: number } | undefined;
  #dayLimit: number | null = null;
  #minuteLimit = Infinity;

  constructor(pollInterval: number, now: () => number) {
    this.#pollInterval = pollInterval;
    this.#now = now;
  }

  /** A reply may lack any figure, which keeps the last one. */
  learn({ dayLimit, dayRemaining, minuteLimit }: Quota): void {
    if (dayLimit) this.#dayLimit = dayLimit;
    if (minuteLimit) this.#minuteLimit = minuteLimit;
    if (dayRemaining === null) return;
    this.#day = { remaining: dayRemaining, endsAt: this.#now() + this.#untilReset };
  }

  /** The pause between polls of the live scores. */
  get liveInterval(): number {
    return this.#stretched(1 / LIVE_SHARE);
  }

  /** The unit in which every other refresh period is counted. */
  get tick(): number {
    return this.#stretched(OTHER_REQUESTS_PER_TICK / (1 - LIVE_SHARE));
  }

  get quota(): ProviderQuota {
    const remaining = Number.isFinite(this.#remaining) ? this.#remaining : null;
    return { state: this.#quotaState, limit: this.#dayLimit, remaining };
  }

  get allowsBackfill(): boolean {
    return this.#remaining > MINIMUM_RESERVE + this.#untilReset / RESERVED_INTERVAL;
  }

  /** The least time between two requests. */
  get spacing(): number {
    return MINUTE / (this.#minuteLimit * SHARE_OF_MINUTE_LIMIT);
  }

  /** How many requests a backfill may have waiting, so that a live poll is not kept long. */
  get atOnce(): number {
    return Math.min(MOST_AT_ONCE, Math.max(1, Math.floor(LONGEST_QUEUE / this.spacing)));
  }

  get #quotaState(): QuotaState {
    if (this.#remaining === Infinity) return "unknown";
    if (this.#remaining === 0) return "spent";
    if (this.liveInterval <= this.#pollInterval) return "ample";
    return this.liveInterval > SLOWEST_LIVE ? "low" : "rationed";
  }

  get #untilReset(): number {
    return DAY - (this.#now() % DAY);
  }

  get #remaining(): number {
    return this.#day && this.#now() < this.#day.endsAt ? this.#day.remaining : Infinity;
  }

  #stretched(cost: number): number {
    // A refusal costs nothing, and the plan may be raised before midnight.
    if (this.#remaining === 0) return this.#pollInterval * TICKS_WHILE_SPENT;
    const affordable = (this.#untilReset * cost) / this.#remaining;
    return Math.round(
      Math.max(this.#pollInterval, Math.min(affordable, this.#untilReset, SLOWEST_TICK)),
    );
  }
}
