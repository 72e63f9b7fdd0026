import type { Expression, SqlBool } from "kysely";
import { countsIn, fixtureOf } from "./counted-picks";

export function isCountedRevision(startedAt: Expression<number | null>): Expression<SqlBool> {
  return countsIn({ ...fixtureOf("matches"), startedAt });
}
