import type { ArticleMove } from "@football/domain/api/rumors";
import { catalogOf } from "../../football/catalog/catalog";
import type { DataContext } from "../../platform/context";
import { ledgerOf } from "./ledger";
import { isPlausible, presentMove } from "./present";

/** Looks up an article's move strip. It is good until "rumors" or "catalog" changes. */
export async function articleMoves(
  context: DataContext,
): Promise<(articleId: string) => ArticleMove | null> {
  const [{ sagasByArticle }, catalog] = await Promise.all([ledgerOf(context), catalogOf(context)]);
  return (articleId) => {
    const saga = sagasByArticle.get(articleId);
    const report = saga?.reports.find((each) => each.articleId === articleId);
    return saga && report && isPlausible(catalog, saga) ? presentMove(catalog, saga, report) : null;
  };
}
