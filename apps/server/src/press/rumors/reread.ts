import { catalogOf } from "../../football/catalog/catalog";
import type { DataContext } from "../../platform/context";
import { inBatches } from "../../platform/database/batches";
import { createTagger } from "../tagging/tagger";
import { readMoves } from "./reading/read-move";
import { READER_VERSION, saveMoves } from "./reports";

const BATCH_SIZE = 25;

/** Reads again the reports that an earlier reader stored, the newest first. */
export async function rereadReports(context: DataContext, signal: AbortSignal): Promise<void> {
  const { db, changes } = context;
  const outdated = await db
    .selectFrom("rumorReports")
    .select("articleId")
    .where("readerVersion", "<", READER_VERSION)
    .orderBy("publishedAt", "desc")
    .execute();
  if (outdated.length === 0) return;
  const { teams, players } = await catalogOf(context);
  const tagger = createTagger({ teams: [...teams.values()], players: [...players.values()] });

  await inBatches(outdated, BATCH_SIZE, async (batch) => {
    signal.throwIfAborted();
    await db.transaction().execute(async (trx) => {
      // Only those still outdated, since an article may have been hidden or edited meanwhile.
      const reports = await trx
        .updateTable("rumorReports")
        .set({ readerVersion: READER_VERSION })
        .where(
          "articleId",
          "in",
          batch.map(({ articleId }) => articleId),
        )
        .where("readerVersion", "<", READER_VERSION)
        .returningAll()
        .execute();
      const entries = reports.map((report) => {
        const article = { ...report, text: report.lead };
        return { ...report, moves: readMoves(article, tagger.tag(article)) };
      });
      await saveMoves(trx, entries);
    });
    await changes.announce("rumors");
  });
}
