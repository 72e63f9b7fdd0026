import { type Kysely, sql } from "kysely";

interface Tables {
  articles: { id: string; url: string; imageUrl: string | null; hiddenIn: number | null };
  rumorReports: { articleId: string };
  newsSources: { etag: string | null; lastModified: string | null };
}

/** An article stored under both http and https becomes the second, and is hidden if either was. */
async function joinTwins(db: Kysely<Tables>): Promise<void> {
  const twins = await db
    .selectFrom("articles as plain")
    .innerJoin("articles as secure", (join) =>
      join.on("secure.url", "=", sql<string>`'https' || substr(plain.url, 5)`),
    )
    .where("plain.url", "like", "http:%")
    .select(["plain.id", "plain.hiddenIn", "secure.id as keptId"])
    .execute();
  for (const { id, hiddenIn, keptId } of twins) {
    const gone = hiddenIn === null ? [id] : [id, keptId];
    await db.deleteFrom("rumorReports").where("articleId", "in", gone).execute();
    await db.deleteFrom("articles").where("id", "=", id).execute();
    if (hiddenIn === null) continue;
    await db.updateTable("articles").set({ hiddenIn }).where("id", "=", keptId).execute();
  }
}

export async function up(db: Kysely<Tables>): Promise<void> {
  await db.schema
    .createIndex("articlesByPublisher")
    .on("articles")
    .columns(["publisher", "firstSeenAt", "hiddenIn"])
    .execute();
  await joinTwins(db);
  await db
    .updateTable("articles")
    .set({ imageUrl: sql`'https' || substr(${sql.ref("imageUrl")}, 5)` })
    .where("imageUrl", "like", "http:%")
    .where("imageUrl", "not like", "http://%:%/%")
    .execute();
  // Each feed is read whole once more, which mends the titles and pictures that it still lists.
  await db.updateTable("newsSources").set({ etag: null, lastModified: null }).execute();
}
