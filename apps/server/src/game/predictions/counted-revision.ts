import { type Expression, type SqlBool, sql } from "kysely";

const NOT_STARTED = sql.lit(Number.MAX_SAFE_INTEGER);

function startOfPlay(startedAt: number | null | Expression<number | null>): Expression<number> {
  return sql`coalesce(${startedAt}, ${NOT_STARTED})`;
}

/** Of a pick's revisions, the last one saved before play began. None, if all came after. */
export function isCountedRevision(
  startedAt: number | null | Expression<number | null>,
): Expression<SqlBool> {
  const start = startOfPlay(startedAt);
  return sql`(picks."submittedAt" < ${start} and ${outlived(start)})`;
}

/** The counted revision or, for a pick that came too late altogether, its first. Always one. */
export function isShownRevision(startedAt: Expression<number | null>): Expression<SqlBool> {
  const start = startOfPlay(startedAt);
  return sql`((picks."submittedAt" < ${start} or picks.revision = 1) and ${outlived(start)})`;
}

function outlived(start: Expression<number>): Expression<SqlBool> {
  return sql`(picks."replacedAt" is null or picks."replacedAt" >= ${start})`;
}
