import { FEED_WINDOW } from "@football/domain/feed-ranking";
import { DAY } from "@football/domain/time";
import { setImmediate } from "node:timers/promises";
import type { DataContext } from "../../context";
import { splitIds } from "../articles";
import { type ArticleIndex, createArticleIndex, type Indexable } from "../ranking/article-index";
import type { ArticleRow } from "../tables";

/** A little longer than the feed shows, for readers who opened it a while ago. */
const INDEX_WINDOW = FEED_WINDOW + DAY;
const ROWS_PER_READ = 1000;

export type IndexedArticle = Indexable &
  Pick<ArticleRow, "url" | "sourceName" | "title" | "summary" | "imageUrl">;

export function toIndexed(row: ArticleRow): IndexedArticle {
  return {
    id: row.id,
    language: row.language,
    publishedAt: row.publishedAt,
    category: row.category,
    teamIds: splitIds(row.teamIds),
    playerIds: splitIds(row.playerIds),
    storyId: row.storyId,
    publisher: row.publisher,
    shownIn: row.shownIn,
    hiddenIn: row.hiddenIn,
    url: row.url,
    sourceName: row.sourceName,
    title: row.title,
    summary: row.summary,
    imageUrl: row.imageUrl,
  };
}

/** The index as it is now, reading only the rows that changed since `previous`. */
export async function loadArticleIndex(
  { db, now }: DataContext,
  previous: ArticleIndex<IndexedArticle> | undefined,
): Promise<ArticleIndex<IndexedArticle>> {
  const oldest = now() - INDEX_WINDOW;
  const changed = new Map<string, IndexedArticle | null>();
  let revision = previous?.revision ?? 0;
  let after = { revision: revision + 1, id: "" };

  for (;;) {
    const { revision: afterRevision, id: afterId } = after;
    const rows = await db
      .selectFrom("articles")
      .selectAll()
      .where((eb) => eb(eb.refTuple("revision", "id"), ">", eb.tuple(afterRevision, afterId)))
      .where("publishedAt", ">=", oldest)
      .orderBy("revision")
      .orderBy("id")
      .limit(ROWS_PER_READ)
      .execute();
    for (const row of rows) {
      changed.set(row.id, row.football ? toIndexed(row) : null);
      revision = row.revision;
      after = row;
    }
    if (rows.length < ROWS_PER_READ) break;
    await setImmediate();
  }

  const kept = previous?.newestFirst.filter(
    ({ id, publishedAt }) => publishedAt >= oldest && !changed.has(id),
  );
  const added = [...changed.values()].filter((article) => article !== null);
  return createArticleIndex(added.concat(kept ?? []), revision);
}
