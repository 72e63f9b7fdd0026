import type { Compilable } from "kysely";
import type { Database } from "./schema";

class Slot {
  constructor(readonly name: string | symbol) {}
}

const names = new Map<string, string>();

/** Under a name, PostgreSQL keeps a query's plan for as long as the connection lasts. */
export function preparedName(sql: string): string | undefined {
  return names.get(sql);
}

/**
 * Builds and plans a hot query once, since each costs about as much as running it. `build` gets
 * stand-ins for the values: it may bind them, but must not look at them.
 */
export function prepared<Values extends object, Row>(
  db: Database,
  build: (values: Values) => Compilable<Row>,
): (values: Values) => Promise<Row[]> {
  const slots = new Proxy({} as Values, { get: (_, name) => new Slot(name) });
  const query = build(slots).compile();
  if (!names.has(query.sql)) names.set(query.sql, `query ${names.size}`);
  return async (values) => {
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
