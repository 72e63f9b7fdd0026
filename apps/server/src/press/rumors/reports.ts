import { inBatches } from "../../platform/database/batches";
import type { Database, Tables } from "../../platform/database/schema";
import { isClear, type Move } from "./move";
import { subjectOf } from "./names";
import { reviseSubjects } from "./subjects";

const BATCH_SIZE = 500;

export type MoveEntry = Omit<Tables["rumorReports"], "subject" | "move"> & {
  move: Move | null;
};

async function deleteReports(db: Database, articleIds: readonly string[]): Promise<string[]> {
  const subjects: string[] = [];
  await inBatches(articleIds, BATCH_SIZE, async (batch) => {
    const rows = await db
      .deleteFrom("rumorReports")
      .where("articleId", "in", batch)
      .returning("subject")
      .execute();
    subjects.push(...rows.map(({ subject }) => subject));
  });
  return subjects;
}

/**
 * Replaces what these articles said before. An unclear move leaves a plain article.
 * Returns whether the caller must announce "rumors" after its commit.
 */
export async function saveMoves(db: Database, entries: readonly MoveEntry[]): Promise<boolean> {
  const latest = new Map(entries.map((entry) => [entry.articleId, entry]));
  const rows = [...latest.values()].flatMap(
    ({ articleId, move, publisher, publishedAt, sourceName, language, title, url }) =>
      isClear(move)
        ? {
            articleId,
            subject: subjectOf(move.player),
            move: JSON.stringify(move),
            publisher,
            publishedAt,
            sourceName,
            language,
            title,
            url,
          }
        : [],
  );
  const subjects = [
    ...(await deleteReports(db, [...latest.keys()])),
    ...rows.map(({ subject }) => subject),
  ];
  await inBatches(rows, BATCH_SIZE, (batch) =>
    db.insertInto("rumorReports").values(batch).execute(),
  );
  await reviseSubjects(db, subjects);
  return subjects.length > 0;
}

/** Takes articles out of their rumors. Returns whether the caller must announce "rumors". */
export async function withdrawMoves(db: Database, articleIds: readonly string[]): Promise<boolean> {
  const subjects = await deleteReports(db, articleIds);
  await reviseSubjects(db, subjects);
  return subjects.length > 0;
}
