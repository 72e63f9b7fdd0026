import { FEED_WINDOW } from "@football/domain/feed-ranking";
import { DAY, isoTime } from "@football/domain/time";
import { setImmediate } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../../../platform/context";
import type { Database } from "../../../platform/database/schema";
import { splitIds } from "../articles";
import { ArticleIndex, type Indexable } from "../ranking/article-index";
import type { ArticleRow } from "../tables";
import { fieldsPiece, type Piece } from "./pieces";

/** A little longer than the feed shows, for readers who opened it a while ago. */
const INDEX_WINDOW = FEED_WINDOW + DAY;
const ROWS_PER_READ = 1000;

export type IndexedArticle = Indexable & {
  /** The fields that only its card needs. */
  text: Piece;
};

// Each row brings its own copy of every text, where thousands of articles can share one.
const texts = new LRUCache<string, string>({ max: 50_000, memoMethod: (text) => text });

function shared<Text extends string>(text: Text): Text {
  return texts.memo(text) as Text;
}

export function toIndexed(row: ArticleRow): IndexedArticle {
  const { url, sourceName, title, summary, imageUrl } = row;
  const publishedAt = isoTime(row.publishedAt);
  return {
    id: row.id,
    language: shared(row.language),
    publishedAt: row.publishedAt,
    category: shared(row.category),
    teamIds: splitIds(row.teamIds).map(shared),
    playerIds: splitIds(row.playerIds).map(shared),
    storyId: row.storyId,
    publisher: shared(row.publisher),
    shownIn: row.shownIn,
    hiddenIn: row.hiddenIn,
    revision: row.revision,
    text: fieldsPiece({ url, sourceName, title, summary, imageUrl, publishedAt }),
  };
}

/** Brings the index up to date, reading only the rows that changed since it last was. */
export async function updateArticleIndex(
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
