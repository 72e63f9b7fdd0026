import { inBatches } from "../platform/database/batches";
import type { Database } from "../platform/database/schema";
import type { Season } from "../provider/reports";

export function seasonSubject({ competitionId, season }: Season): string {
  return `${competitionId}/${season}`;
}

export function seasonIn(subject: string): Season {
  const [competitionId = "", season = ""] = subject.split("/");
  return { competitionId, season };
}

/**
 * The subjects of a kind of refresh that are due, in the order given. A new one is due at once, and
 * so is one put off past `longestWait`, as happens when the quota was short or the clock was ahead.
 */
export async function dueSubjects(
  db: Database,
  kind: string,
  subjects: string[],
  { now, longestWait }: { now: number; longestWait: number },
): Promise<string[]> {
  if (subjects.length === 0) return [];
  const waiting = await db
    .selectFrom("refreshes")
    .select("subject")
    .where("kind", "=", kind)
    .where("dueAt", ">", now)
    .where("dueAt", "<=", now + longestWait)
    .execute();
  const notDue = new Set(waiting.map(({ subject }) => subject));
  return [...new Set(subjects)].filter((subject) => !notDue.has(subject));
}

export async function postpone(
  db: Database,
  kind: string,
  subjects: string[],
  dueAt: number,
): Promise<void> {
  await inBatches(subjects, 1000, (batch) =>
    db
      .insertInto("refreshes")
      .values(batch.map((subject) => ({ kind, subject, dueAt })))
      .onConflict((conflict) => conflict.columns(["kind", "subject"]).doUpdateSet({ dueAt }))
      .execute(),
  );
}

export async function makeDue(db: Database, kind: string, subjects: string[]): Promise<void> {
  if (subjects.length === 0) return;
  await db
    .deleteFrom("refreshes")
    .where("kind", "=", kind)
    .where("subject", "in", subjects)
    .execute();
}

/** The next run of the jobs asks the provider for everything again. */
export async function makeEverythingDue(db: Database): Promise<void> {
  await db.deleteFrom("refreshes").execute();
  await db
    .updateTable("matches")
    .set({ detailsAt: null })
    .where("detailsAt", "is not", null)
    .execute();
}

/** A row that is overdue says no more than a missing one. */
export async function forgetOverdue(db: Database, now: number): Promise<void> {
  await db.deleteFrom("refreshes").where("dueAt", "<=", now).execute();
}
