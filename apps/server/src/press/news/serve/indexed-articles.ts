import { FEED_WINDOW } from "@football/domain/feed-ranking";
import { DAY } from "@football/domain/time";
import { setImmediate } from "node:timers/promises";
import { cachedValue } from "../../../platform/cache";
import type { DataContext } from "../../../platform/context";
import type { Database } from "../../../platform/database/schema";
import { splitIds } from "../articles";
import { ArticleIndex, type Indexable } from "../ranking/article-index";
import type { ArticleRow } from "../tables";

/** A little longer than the feed shows, for readers who opened it a while ago. */
const INDEX_WINDOW = FEED_WINDOW + DAY;
const ROWS_PER_READ = 1000;

export type IndexedArticle = Indexable &
  Pick<ArticleRow, "url" | "sourceName" | "title" | "summary" | "imageUrl" | "matchRole">;

export function toIndexed(row: ArticleRow): IndexedArticle {
  return {
    id: row.id,
    language: row.language,
    publishedAt: row.publishedAt,
    category: row.category,
    teamIds: splitIds(row.teamIds),
    playerIds: splitIds(row.playerIds),
    matchId: row.matchId,
    storyId: row.storyId,
    publisher: row.publisher,
    shownIn: row.shownIn,
    hiddenIn: row.hiddenIn,
    revision: row.revision,
    url: row.url,
    sourceName: row.sourceName,
    title: row.title,
    summary: row.summary,
    imageUrl: row.imageUrl,
    matchRole: row.matchRole,
  };
}

export const articleIndexOf = cachedValue<ArticleIndex<IndexedArticle>>(
  ["articles"],
  updateArticleIndex,
);

/** Brings the index up to date, reading only the rows that changed since it last was. */
async function updateArticleIndex(
  { db, now }: DataContext,
  index = new ArticleIndex<IndexedArticle>(),
): Promise<ArticleIndex<IndexedArticle>> {
  const oldest = now() - INDEX_WINDOW;
  if (index.oldestTime < oldest - DAY) index.forgetBefore(oldest);

  // By id, since an article may change again between two reads.
  const changed = new Map<string, IndexedArticle>();
  const removed = new Map<string, IndexedArticle>();
  let revision = index.revision;
  let after = { revision: revision + 1, id: "" };
  for (;;) {
    const rows = await readChanges(db, after, oldest);
    for (const row of rows) {
      changed.delete(row.id);
      (row.football ? changed : removed).set(row.id, toIndexed(row));
      revision = row.revision;
      after = row;
    }
    if (rows.length < ROWS_PER_READ) break;
    await setImmediate();
  }
  index.update(revision, [...changed.values()], [...removed.values()]);
  return index;
}

function readChanges(
  db: Database,
  after: Pick<ArticleRow, "revision" | "id">,
  oldest: number,
): Promise<ArticleRow[]> {
  return db
    .selectFrom("articles")
    .selectAll()
    .where((eb) => eb(eb.refTuple("revision", "id"), ">", eb.tuple(after.revision, after.id)))
    .where("publishedAt", ">=", oldest)
    .orderBy("revision")
    .orderBy("id")
    .limit(ROWS_PER_READ)
    .execute();
}
