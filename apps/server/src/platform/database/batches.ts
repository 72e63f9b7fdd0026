import { setImmediate } from "node:timers/promises";

/**
 * Works through a long list a batch at a time. Requests are served between batches, and libsql
 * frees memory only then. Both databases take about 32,000 bound values in one statement.
 */
export async function inBatches<Item>(
  items: readonly Item[],
  size: number,
  work: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await setImmediate();
    await work(items.slice(start, start + size));
  }
}
