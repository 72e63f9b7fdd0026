import type { Compilable } from "kysely";
import type { Database } from "./schema";

class Slot {
  constructor(readonly name: string | symbol) {}
}

/**
 * Builds a hot query once, since building one costs about as much as running it. `build` gets
 * stand-ins for the values: it may bind them, but must not look at them.
 */
export function prepared<Values extends object, Row>(
  db: Database,
  build: (values: Values) => Compilable<Row>,
): (values: Values) => Promise<Row[]> {
  const slots = new Proxy({} as Values, { get: (_, name) => new Slot(name) });
  const query = build(slots).compile();
  return async (values) => {
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
