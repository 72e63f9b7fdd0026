import { setImmediate } from "node:timers/promises";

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
