import { DAY } from "@football/domain/time";
import { sql } from "kysely";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import type { Database } from "../../platform/database/schema";
import { ledgerOf } from "./ledger";
import { leadArticleIds } from "./move";
import { withdrawMoves } from "./reports";
import type { Saga } from "./saga";
import { loadSagas } from "./subjects";
import { tallyTrackRecords } from "./track-records";

/** Long enough for a pre-contract signed in January to be confirmed in July. */
const KEEP_RUMORS = 210 * DAY;
const KEEP_TRANSFERS = 800 * DAY;

/** An article goes with the rumor that it leads with, and takes its further suitors along. */
function isDue({ lastReportedAt, reports }: Saga, now: number): boolean {
  return now - lastReportedAt > KEEP_RUMORS && leadArticleIds(reports).length > 0;
}

async function pruneSubjects(db: Database, subjects: string[], now: number): Promise<void> {
  const sagas = [...(await loadSagas(db, subjects)).values()].flat();
  const old = sagas.filter((saga) => isDue(saga, now));
  for (const [publisher, { cameTrue, settled }] of tallyTrackRecords(old, now)) {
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
  await withdrawMoves(
    db,
    old.flatMap(({ reports }) => leadArticleIds(reports)),
  );
  await db
    .deleteFrom("rumorSubjects")
    .where("subject", "in", subjects)
    .where(
      "subject",
      "not in",
      db.selectFrom("rumorReports").select("subject").where("subject", "in", subjects),
    )
    .execute();
}

/** Deletes old rumors, keeping what they added to each publisher's track record. */
export async function pruneRumors(context: DataContext): Promise<void> {
  const { db, changes } = context;
  const now = context.now();
  const { subjects } = await ledgerOf(context);
  const due = [...subjects].flatMap(([subject, { sagas }]) =>
    sagas.length === 0 || sagas.some((saga) => isDue(saga, now)) ? subject : [],
  );
  await inBatches(due, 200, async (batch) => {
    await db.transaction().execute((transaction) => pruneSubjects(transaction, batch, now));
    await changes.announce("rumors");
  });
  await db
    .deleteFrom("transfers")
    .where("date", "<", now - KEEP_TRANSFERS)
    .execute();
}
