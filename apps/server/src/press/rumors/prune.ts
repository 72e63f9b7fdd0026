import { DAY } from "@football/domain/time";
import { sql } from "kysely";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import type { Database } from "../../platform/database/schema";
import type { Saga } from "./evidence/saga";
import { tallyTrackRecords } from "./evidence/track-records";
import { ledgerOf } from "./ledger";
import type { Report } from "./move";
import { reviseSubjects } from "./subjects";

/** Long enough for a pre-contract signed in January to be confirmed in July. */
const KEEP_RUMORS = 210 * DAY;
const KEEP_TRANSFERS = 800 * DAY;
/** Longer than anything counts as news, so that no alert is raised a second time. */
const KEEP_ALERTS = 30 * DAY;

/** A claim goes with the rumor that it is about, and takes its further suitors along. */
function ownClaims({ reports }: Saga): Report[] {
  return reports.filter(({ inPassing }) => !inPassing);
}

async function keepTrackRecords(db: Database, sagas: Saga[], now: number): Promise<void> {
  for (const [publisher, { cameTrue, settled }] of tallyTrackRecords(sagas, now)) {
    await db
      .insertInto("prunedTrackRecords")
      .values({ publisher, cameTrue, settled })
      .onConflict((conflict) =>
        conflict.column("publisher").doUpdateSet({
          cameTrue: sql`${sql.ref("prunedTrackRecords.cameTrue")} + ${cameTrue}`,
          settled: sql`${sql.ref("prunedTrackRecords.settled")} + ${settled}`,
        }),
      )
      .execute();
  }
}

async function deleteClaims(db: Database, claims: Report[]): Promise<void> {
  const subjects: string[] = [];
  for (const { articleId, position } of claims) {
    const deleted = await db
      .deleteFrom("rumorClaims")
      .where("articleId", "=", articleId)
      .where("position", "=", position)
      .returning("subject")
      .execute();
    subjects.push(...deleted.map(({ subject }) => subject));
    const remaining = db.selectFrom("rumorClaims").select("articleId");
    await db
      .deleteFrom("rumorReports")
      .where("articleId", "=", articleId)
      .where("articleId", "not in", remaining.where("articleId", "=", articleId))
      .execute();
  }
  await reviseSubjects(db, subjects);
}

/** Deletes old rumors, keeping what they added to each publisher's track record. */
export async function pruneRumors(context: DataContext): Promise<void> {
  const { db, changes } = context;
  const now = context.now();
  const due = [...(await ledgerOf(context)).sagas.values()].filter(
    (saga) => now - saga.lastReportedAt > KEEP_RUMORS && ownClaims(saga).length > 0,
  );
  await inBatches(due, 50, async (batch) => {
    await db.transaction().execute(async (trx) => {
      await keepTrackRecords(trx, batch, now);
      await deleteClaims(trx, batch.flatMap(ownClaims));
    });
    await changes.announce("rumors");
  });
  const empty = [...(await ledgerOf(context)).subjects.values()].filter(
    ({ reports }) => reports.length === 0,
  );
  await inBatches(empty, 200, (batch) =>
    db
      .deleteFrom("rumorSubjects")
      // One that has been revised meanwhile has reports again.
      .where(
        "subject",
        "in",
        batch.map(({ subject }) => subject),
      )
      .where(
        "revision",
        "in",
        batch.map(({ revision }) => revision),
      )
      .execute(),
  );
  await db
    .deleteFrom("transfers")
    .where("date", "<", now - KEEP_TRANSFERS)
    .execute();
  await db
    .deleteFrom("transferAlerts")
    .where("detectedAt", "<", now - KEEP_ALERTS)
    .execute();
}
