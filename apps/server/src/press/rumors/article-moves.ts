import type { ArticleMove } from "@football/domain/api/rumors";
import { catalogOf } from "../../football/catalog/catalog";
import type { DataContext } from "../../platform/context";
import { isLead, ledgerOf } from "./ledger";
import { isListed, presentMove } from "./present";

/** Looks up an article's move strip. It is good until "rumors" or "catalog" changes. */
export async function articleMoves(
  context: DataContext,
): Promise<(articleId: string) => ArticleMove | null> {
  const [{ sagasByArticle }, catalog] = await Promise.all([ledgerOf(context), catalogOf(context)]);
  return (articleId) => {
    const saga = sagasByArticle.get(articleId);
    const report = saga?.reports.find((each) => each.articleId === articleId && isLead(each));
    return saga && report && isListed(catalog, saga) ? presentMove(catalog, saga, report) : null;
  };
}
