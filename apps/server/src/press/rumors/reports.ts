import { inBatches } from "../../platform/database/batches";
import type { Database, Tables } from "../../platform/database/schema";
import type { ClearMove } from "./move";
import { subjectOf } from "./names";
import { reviseSubjects } from "./subjects";

/** Raise it when the reader changes its mind about stored reports, and they are read again. */
export const READER_VERSION = 3;
const BATCH_SIZE = 500;

export type MoveEntry = Omit<Tables["rumorReports"], "readerVersion"> & { moves: ClearMove[] };

async function deleteReports(db: Database, articleIds: readonly string[]): Promise<string[]> {
  const subjects: string[] = [];
  await inBatches(articleIds, BATCH_SIZE, async (batch) => {
    await db.deleteFrom("rumorReports").where("articleId", "in", batch).execute();
    const claims = await db
      .deleteFrom("rumorClaims")
      .where("articleId", "in", batch)
      .returning("subject")
      .execute();
    subjects.push(...claims.map(({ subject }) => subject));
  });
  return subjects;
}

/**
 * Replaces what these articles said before. One with no clear move stays a plain article.
 * Returns whether the caller must announce "rumors" after its commit.
 */
export async function saveMoves(db: Database, entries: readonly MoveEntry[]): Promise<boolean> {
  const latest = new Map(entries.map((entry) => [entry.articleId, entry]));
  const reporting = [...latest.values()].filter(({ moves }) => moves.length > 0);
  const reports = reporting.map(
    ({ articleId, publisher, publishedAt, sourceName, language, title, lead, url }) => ({
      articleId,
      publisher,
      publishedAt,
      sourceName,
      language,
      title,
      lead,
      url,
      readerVersion: READER_VERSION,
    }),
  );
  const claims = reporting.flatMap(({ articleId, moves }) =>
    moves.map((move, position) => ({
      articleId,
      position,
      subject: subjectOf(move.player),
      move: JSON.stringify(move),
    })),
  );
  const subjects = [
    ...(await deleteReports(db, [...latest.keys()])),
    ...claims.map(({ subject }) => subject),
  ];
  await inBatches(reports, BATCH_SIZE, (batch) =>
    db.insertInto("rumorReports").values(batch).execute(),
  );
  await inBatches(claims, BATCH_SIZE, (batch) =>
    db.insertInto("rumorClaims").values(batch).execute(),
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
