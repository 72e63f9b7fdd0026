// A feature declares each cache with these, once for its module. Each server holds its own copy,
// which ends when any server announces one of its topics.
import { hasPassed } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import type { DataContext } from "./context";
import type { Changes, Topic } from "./database/changes";

export interface CacheRule {
  topics: readonly Topic[];
  /** For what also depends on the clock, in milliseconds. */
  maxAge?: number;
}

interface KeyedRule<Input, Value> extends CacheRule {
  /** Inputs with the same key share a value. */
  keyOf: (input: Input) => string;
  /** How much is kept: so many values, or so much of `sizeOf`. The least used go first. */
  limit: number;
  sizeOf?: (value: Value) => number;
}

type Load<Value> = (context: DataContext, previous: Value | undefined) => Promise<Value>;

function keepCurrent<Value>(
  context: DataContext,
  topics: readonly Topic[],
  load: Load<Value>,
): () => Promise<Value> {
  let latest: Value | undefined;
  let current: Promise<Value> | undefined;
  let loading = false;
  let loadedVersion: number | undefined;
  const isOutdated = (): boolean => loadedVersion !== context.changes.version(topics);

  async function reload(): Promise<Value> {
    loading = true;
    loadedVersion = context.changes.version(topics);
    try {
      latest = await load(context, latest);
      return latest;
    } catch (error) {
      loadedVersion = undefined;
      throw error;
    } finally {
      loading = false;
    }
  }

  return async () => {
    if (loading && isOutdated()) await current;
    if (!current || (!loading && isOutdated())) current = reload();
    return current;
  };
}

/**
 * A value loaded on first use, and again on the first use after one of the topics changed. Loads
 * never overlap, so one may update the previous value in place.
 */
export function cachedValue<Value>(
  topics: readonly Topic[],
  load: Load<Value>,
): (context: DataContext) => Promise<Value> {
  const byServer = new WeakMap<Changes, () => Promise<Value>>();
  return (context) => {
    const current = byServer.get(context.changes) ?? keepCurrent(context, topics, load);
    byServer.set(context.changes, current);
    return current();
  };
}

/** The same for many values. Callers who ask meanwhile share a load, and a failed one is not kept. */
export function cachedByKey<Input, Value>(
  { topics, maxAge, keyOf, limit, sizeOf }: KeyedRule<Input, Value>,
  load: (context: DataContext, input: Input) => Promise<Value>,
): (context: DataContext, input: Input) => Promise<Value> {
  const entriesOf = cachedValue(
    topics,
    async (server) =>
      new LRUCache<string, { value: Value; loadedAt: number }, { input: Input }>({
        maxSize: limit,
        sizeCalculation: ({ value }) => sizeOf?.(value) ?? 1,
        ignoreFetchAbort: true,
        fetchMethod: async (_key, _old, { context }) => ({
          loadedAt: server.now(),
          value: await load(server, context.input),
        }),
      }),
  );
  return async (context, input) => {
    const entries = await entriesOf(context);
    const key = keyOf(input);
    const known = entries.peek(key);
    if (maxAge !== undefined && known && hasPassed(maxAge, known.loadedAt, context.now()))
      entries.delete(key);
    return (await entries.forceFetch(key, { context: { input } })).value;
  };
}
