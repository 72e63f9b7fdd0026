import { isoTime } from "@football/domain/time";
import type { DataContext } from "../../platform/context";
import { OperatorError } from "../../platform/operator-error";
import { withdrawMoves } from "../rumors/reports";
import { createTagger } from "../tagging/tagger";
import { findArticle, reviseArticles } from "./articles";
import { articleUrl } from "./feeds/links";
import { loadTaggingCatalog, textOf } from "./ingest/reader";
import { reportMoves } from "./ingest/store";
import type { ArticleRow, SourceRow } from "./tables";

function describeHealth({ failures, error, readAt, itemCount, nextPollAt }: SourceRow): string {
  const lastRead = readAt === null ? "never read" : `last read ${isoTime(readAt)}`;
  if (failures > 0)
    return `failing (${failures} in a row): ${error}; ${lastRead}; next try ${isoTime(nextPollAt)}`;
  return readAt === null ? "not polled yet" : `ok: ${itemCount} items; ${lastRead}`;
}

/** Two lines a source, the failing ones first. */
export async function listSources({ db }: DataContext): Promise<string> {
  const sources = await db
    .selectFrom("newsSources")
    .selectAll()
    .orderBy("failures", "desc")
    .orderBy("language")
    .orderBy("name")
    .execute();
  if (sources.length === 0)
    return "No sources yet. The server lists them here once it has read NEWS_SOURCES.";
  return sources
    .map(
      (source) => `${source.name} (${source.language})  ${source.url}\n  ${describeHealth(source)}`,
    )
    .join("\n");
}

async function requireArticle({ db }: DataContext, idOrUrl: string): Promise<ArticleRow> {
  const url = articleUrl(idOrUrl);
  const article = await findArticle(db, url ? "url" : "id", url ?? idOrUrl.trim().toLowerCase());
  if (!article) throw new OperatorError(`No article has the id or address ${idOrUrl}`);
  return article;
}

/** Takes an article out of the feeds, the publisher counts and the rumors. */
export async function hideArticle(context: DataContext, idOrUrl: string): Promise<string> {
  const { id, title, hiddenIn } = await requireArticle(context, idOrUrl);
  if (hiddenIn !== null) return `Already hidden: ${title}`;
  await reviseArticles(context, async (trx, revision) => {
    await trx
      .updateTable("articles")
      .set({ hiddenIn: revision, revision })
      .where("id", "=", id)
      .execute();
    return { rumorsChanged: await withdrawMoves(trx, [id]) };
  });
  return `Hidden: ${title}`;
}

export async function unhideArticle(context: DataContext, idOrUrl: string): Promise<string> {
  const article = await requireArticle(context, idOrUrl);
  if (article.hiddenIn === null) return `Not hidden: ${article.title}`;
  const tags = createTagger(await loadTaggingCatalog(context)).tag(textOf(article));
  await reviseArticles(context, async (trx, revision) => {
    await trx
      .updateTable("articles")
      .set({ hiddenIn: null, shownIn: revision, revision })
      .where("id", "=", article.id)
      .execute();
    return { rumorsChanged: await reportMoves(trx, [{ draft: article, tags }]) };
  });
  return `Shown again: ${article.title}`;
}
