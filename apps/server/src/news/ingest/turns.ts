import { setImmediate } from "node:timers/promises";

/** In milliseconds: about the longest that a request should wait behind tagging. */
const TIME_SLICE = 5;

/** Runs tasks one at a time, in the order given. */
export function createQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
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
