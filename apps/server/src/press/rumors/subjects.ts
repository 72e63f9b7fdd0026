import { randomUUID } from "node:crypto";
import { groupBy } from "@football/domain/groups";
import { inBatches } from "../../platform/database/batches";
import type { Database } from "../../platform/database/schema";
import { type ClearMove, reportsOf, type TransferRecord } from "./move";
import { type Saga, sagasOf } from "./saga";

/** Marks the subjects as changed. Call it in the transaction that changes them. */
export async function reviseSubjects(db: Database, subjects: readonly string[]): Promise<void> {
  const revision = randomUUID();
  // One order for all writers, so that their row locks cannot deadlock.
  await inBatches([...new Set(subjects)].sort(), 500, (batch) =>
    db
      .insertInto("rumorSubjects")
      .values(batch.map((subject) => ({ subject, revision })))
      .onConflict((conflict) => conflict.column("subject").doUpdateSet({ revision }))
      .execute(),
  );
}

/** Each subject's rumors, worked out from what is stored now. */
export async function loadSagas(
  db: Database,
  subjects: readonly string[],
): Promise<Map<string, Saga[]>> {
  const reportRows = await db
    .selectFrom("rumorReports")
    .select(["subject", "articleId", "move", "publisher", "publishedAt"])
    .where("subject", "in", subjects)
    .execute();
  const transferRows = await db
    .selectFrom("transfers")
    .selectAll()
    .where("playerId", "in", subjects)
    .execute();
  const reportsBySubject = groupBy(reportRows, ({ subject }) => subject);
  const transfersByPlayer = groupBy(transferRows, ({ playerId }) => playerId);

  return new Map(
    subjects.map((subject) => {
      const reports = (reportsBySubject.get(subject) ?? []).flatMap(
        ({ articleId, move, publisher, publishedAt }) =>
          reportsOf(JSON.parse(move) as ClearMove, { articleId, publisher, publishedAt }),
      );
      const records = (transfersByPlayer.get(subject) ?? []).map((row): TransferRecord => ({
        date: row.date,
        from: row.fromName === null ? null : { id: row.fromTeamId, name: row.fromName },
        to: { id: row.toTeamId, name: row.toName },
        kind: row.kind,
      }));
      return [subject, sagasOf(reports, records)];
    }),
  );
}
