import { sql } from "kysely";
import type { DataContext } from "../../../platform/context";
import type { Database } from "../../../platform/database/schema";
import { readMoves } from "../../rumors/reading/read-move";
import { saveMoves } from "../../rumors/reports";
import type { StoryMerge } from "../../stories/story-index";
import type { Tags } from "../../tagging/types";
import { reviseArticles } from "../articles";
import type { ArticleRow } from "../tables";
import { type Draft, editable } from "./drafts";
import { type Reading, textOf } from "./reader";

export interface FinishedArticle extends Reading {
  draft: Draft;
  mover: string | null;
  storyId: string;
}

const MODEL_TRIES = 3;

const rewritten = [
  ...editable,
  "summary",
  "category",
  "football",
  "teamIds",
  "playerIds",
  "beat",
  "matchId",
  "matchRole",
  "mover",
  "embeddedReading",
  "modelTriesLeft",
  "storyId",
  "revision",
] satisfies (keyof ArticleRow)[];

function toRow(
  { draft, tags, match, mover, embeddedReading, byModel, storyId }: FinishedArticle,
  revision: number,
): ArticleRow {
  return {
    ...draft,
    summary: tags.summary,
    category: tags.category,
    football: Number(tags.football),
    teamIds: tags.teamIds.join(),
    playerIds: tags.playerIds.join(),
    matchId: match?.matchId ?? null,
    matchRole: match?.role ?? null,
    mover,
    embeddedReading,
    modelTriesLeft: byModel ? 0 : MODEL_TRIES,
    storyId,
    shownIn: revision,
    hiddenIn: null,
    revision,
  };
}

/** Records what each article says about a transfer, or that it says nothing any more. */
export function reportMoves(
  trx: Database,
  articles: { draft: Draft; tags: Tags }[],
): Promise<boolean> {
  return saveMoves(
    trx,
    articles.map(({ draft, tags }) => ({
      ...draft,
      articleId: draft.id,
      moves: readMoves(textOf(draft), tags),
    })),
  );
}

/** Writes new and changed articles with their rumor reports. A hidden one stays hidden. */
export async function storeArticles(
  context: DataContext,
  articles: FinishedArticle[],
  merges: StoryMerge[],
): Promise<void> {
  if (articles.length === 0) return;
  await reviseArticles(context, async (trx, revision) => {
    const stored = await trx
      .insertInto("articles")
      .values(articles.map((article) => toRow(article, revision)))
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet((eb) => ({
          ...Object.fromEntries(rewritten.map((column) => [column, sql.ref(`excluded.${column}`)])),
          // One that turns out to be football after all arrives now, for readers who are paging.
          shownIn: eb
            .case()
            .when("articles.football", "=", 1)
            .then(eb.ref("articles.shownIn"))
            .else(eb.ref("excluded.shownIn"))
            .end(),
        })),
      )
      .returning(["id", "hiddenIn"])
      .execute();
    for (const { from, into } of merges) {
      await trx
        .updateTable("articles")
        .set({ storyId: into, revision })
        .where("storyId", "=", from)
        .execute();
    }
    const shown = new Set(stored.filter(({ hiddenIn }) => hiddenIn === null).map(({ id }) => id));
    const reporting = articles.filter(({ draft }) => shown.has(draft.id));
    return { rumorsChanged: await reportMoves(trx, reporting) };
  });
}
