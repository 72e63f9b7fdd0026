import { randomUUID } from "node:crypto";
import { groupBy } from "@football/domain/groups";
import { inBatches } from "../../platform/database/batches";
import type { Database, Tables } from "../../platform/database/schema";
import { type ClearMove, type Report, reportsOf, type TransferRecord } from "./move";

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

/** All that is stored about one subject. */
export interface Dossier {
  reports: Report[];
  records: TransferRecord[];
}

export function recordOf(row: Tables["transfers"]): TransferRecord {
  return {
    date: row.date,
    from: row.fromName === null ? null : { id: row.fromTeamId, name: row.fromName },
    to: { id: row.toTeamId, name: row.toName },
    kind: row.kind,
  };
}

export async function loadDossiers(
  db: Database,
  subjects: readonly string[],
): Promise<(subject: string) => Dossier> {
  const claims = await db
    .selectFrom("rumorClaims")
    .innerJoin("rumorReports", "rumorReports.articleId", "rumorClaims.articleId")
    .selectAll("rumorClaims")
    .select(["publisher", "sourceName", "publishedAt"])
    .where("subject", "in", subjects)
    .execute();
  const transfers = await db
    .selectFrom("transfers")
    .selectAll()
    .where("playerId", "in", subjects)
    .execute();
  const claimsBySubject = groupBy(claims, ({ subject }) => subject);
  const transfersByPlayer = groupBy(transfers, ({ playerId }) => playerId);
  return (subject) => ({
    reports: (claimsBySubject.get(subject) ?? []).flatMap(
      ({ subject: _subject, move, ...source }) => reportsOf(JSON.parse(move) as ClearMove, source),
    ),
    records: (transfersByPlayer.get(subject) ?? []).map(recordOf),
  });
}
