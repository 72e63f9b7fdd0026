// Bounds on what the other end of a connection can cost us.
import { SECOND } from "@football/domain/time";

/** All of a stream's bytes, or null as soon as there are more than `maxBytes`. */
export async function readAtMost(
  stream: AsyncIterable<Uint8Array> | null,
  maxBytes: number,
): Promise<Buffer<ArrayBuffer> | null> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream ?? []) {
    size += chunk.length;
    if (size > maxBytes) return null;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export class TimedOut extends Error {
  override name = "TimedOut";
}

/**
 * Aborts the work when `signal` does, or after a time, and then fails with `TimedOut`.
 * `AbortSignal.any` cannot serve: Node 20 lets the garbage collector take a timeout given to it,
 * and keeps an entry for every request on a job's long-lived signal.
 */
export async function withTimeout<Result>(
  milliseconds: number,
  signal: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  signal?.throwIfAborted();
  const ending = new AbortController();
  const stop = (): void => ending.abort(signal?.reason);
  const timer = setTimeout(
    () => ending.abort(new TimedOut(`no full reply within ${milliseconds / SECOND} s`)),
    milliseconds,
  );
  signal?.addEventListener("abort", stop);
  try {
    return await work(ending.signal);
  } catch (error) {
    ending.signal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", stop);
  }
}
