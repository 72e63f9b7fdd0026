import type { DataContext } from "../context";
import type { Changes, Topic } from "./changes";
import type { Database } from "./schema";

/** `changes.derive` for a large value that several features share: a server holds one copy. */
export function derivedOnce<Value>(
  topics: readonly Topic[],
  load: (db: Database, previous: Value | undefined) => Promise<Value>,
): (context: DataContext) => Promise<Value> {
  const byServer = new WeakMap<Changes, () => Promise<Value>>();
  return ({ db, changes }) => {
    const current =
      byServer.get(changes) ?? changes.derive<Value>(topics, (previous) => load(db, previous));
    byServer.set(changes, current);
    return current();
  };
}
