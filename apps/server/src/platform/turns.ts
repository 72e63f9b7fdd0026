import { setImmediate, setTimeout } from "node:timers/promises";

type Queue = <Result>(place: "first" | "last", task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, or so many. */
export function createQueue(atOnce = 1): Queue {
  const waiting: (() => void)[] = [];
  let free = atOnce;
  return async (place, task) => {
    if (free > 0) free--;
    else await new Promise<void>((go) => waiting[place === "first" ? "unshift" : "push"](go));
    try {
      return await task();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else free++;
    }
  };
}

/** Lets callers go in the order that they came, each some time after the one before. */
export class Spacer {
  #nextTurn = 0;

  /** How long a caller who came now would wait. */
  get wait(): number {
    return Math.max(0, this.#nextTurn - performance.now());
  }

  async takeTurn(spacing: number, signal?: AbortSignal): Promise<void> {
    const { wait } = this;
    this.#nextTurn = performance.now() + wait + spacing;
    if (wait >= 1) await setTimeout(wait, undefined, { signal });
  }
}

/** Lets those who await it through one at a time, with a turn of the event loop between them. */
export function createTurnstile(): () => Promise<void> {
  let last = Promise.resolve();
  return () => (last = last.then(() => setImmediate()));
}

/** Awaited between the steps of long work, it lets the rest of the server run after each slice of time. */
export function createBreather(timeSlice: number): (signal: AbortSignal) => Promise<void> {
  let sliceStart = performance.now();
  return async (signal) => {
    signal.throwIfAborted();
    if (performance.now() - sliceStart < timeSlice) return;
    await setImmediate();
    sliceStart = performance.now();
  };
}
