import { getEventListeners, once } from "node:events";
import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { describe, expect, it } from "vitest";
import { readAtMost, TimedOut, withTimeout } from "./bounded";

async function hang(signal: AbortSignal) {
  await once(signal, "abort");
  throw new Error("cut off");
}

describe("readAtMost", () => {
  it("takes a stream of exactly the limit, and gives up on an endless one", async () => {
    const stream = Readable.from([Buffer.from("ab"), Buffer.from("c")]);
    expect(String(await readAtMost(stream, 3))).toBe("abc");

    async function* endless() {
      for (;;) yield Buffer.from("ab");
    }
    expect(await readAtMost(endless(), 3)).toBeNull();
  });
});

describe("withTimeout", () => {
  it("ends work that hangs, even after garbage has been collected", async () => {
    setFlagsFromString("--expose-gc");
    const collectGarbage: () => void = runInNewContext("gc");
    const outcome = withTimeout(200, new AbortController().signal, hang).catch((error) => error);
    await setImmediate();
    collectGarbage();
    expect(await outcome).toBeInstanceOf(TimedOut);
  });

  it("passes on the caller's reason for stopping", async () => {
    const job = new AbortController();
    const work = withTimeout(60_000, job.signal, hang);
    job.abort(new Error("shutting down"));
    await expect(work).rejects.toThrow("shutting down");
  });

  it("leaves nothing on the caller's signal", async () => {
    const { signal } = new AbortController();
    expect(await withTimeout(60_000, signal, async () => "done")).toBe("done");
    expect(getEventListeners(signal, "abort")).toEqual([]);
  });
});
