import { DAY } from "@football/domain/time";
import { sql } from "kysely";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { underBothSchemes } from "./feeds/links";
import type { ArticleRow } from "./tables";

/** Longer than the feeds show them, so that a rumor's older reports still open. */
export const ARTICLE_LIFETIME = 30 * DAY;

/** An article with no date of its own would come back as new from a feed that still lists it. */
const UNDATED_LIFETIME = 365 * DAY;

export function splitIds(joined: string): string[] {
  return joined === "" ? [] : joined.split(",");
}

/**
 * Runs a change to articles under the next revision. The counter's row lock makes revisions commit
 * in order, so a reader that has seen one has seen all before it.
 */
export async function reviseArticles(
  { db, changes }: DataContext,
  change: (trx: Database, revision: number) => Promise<{ rumorsChanged: boolean }>,
): Promise<void> {
  const { rumorsChanged } = await db.transaction().execute(async (trx) => {
    const { value } = await trx
      .insertInto("articleRevision")
      .values({ id: 1, value: 1 })
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet({ value: sql`${sql.ref("articleRevision.value")} + 1` }),
      )
      .returning("value")
      .executeTakeFirstOrThrow();
    return change(trx, value);
  });
  await (rumorsChanged ? changes.announce("articles", "rumors") : changes.announce("articles"));
}

export function findArticle(
  db: Database,
  by: "id" | "url",
  value: string,
): Promise<ArticleRow | undefined> {
  return db
    .selectFrom("articles")
    .selectAll()
    .where(by, "in", underBothSchemes(value))
    .executeTakeFirst();
}

/** Hidden articles stay, so that a feed which still lists one cannot bring it back. */
export async function pruneArticles({ db, now }: DataContext): Promise<void> {
  await db
    .deleteFrom("articles")
    .where("publishedAt", "<", now() - ARTICLE_LIFETIME)
    .where((eb) =>
      eb("publishedAt", "!=", eb.ref("firstSeenAt")).or(
        "firstSeenAt",
        "<",
        now() - UNDATED_LIFETIME,
      ),
    )
    .where("hiddenIn", "is", null)
    .execute();
}
