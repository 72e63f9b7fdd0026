import { setImmediate } from "node:timers/promises";

/** In milliseconds: about the longest that a request should wait behind tagging. */
const TIME_SLICE = 10;

type Queue = <Result>(place: "first" | "last", task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time. */
export function createQueue(): Queue {
  const waiting: (() => void)[] = [];
  let busy = false;
  return async (place, task) => {
    if (busy) await new Promise<void>((go) => waiting[place === "first" ? "unshift" : "push"](go));
    busy = true;
    try {
      return await task();
    } finally {
      busy = waiting.length > 0;
      waiting.shift()?.();
    }
  };
}

/** Awaited between the steps of long work, it lets the rest of the server run now and then. */
export function createBreather(): (signal: AbortSignal) => Promise<void> {
  let sliceStart = performance.now();
  return async (signal) => {
    signal.throwIfAborted();
    if (performance.now() - sliceStart < TIME_SLICE) return;
    await setImmediate();
    sliceStart = performance.now();
  };
}
