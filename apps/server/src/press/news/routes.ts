import { catalogOf } from "../../football/catalog/catalog";
import type { DataContext } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import type { JsonText } from "../../platform/http/reply";
import type { Router } from "../../platform/http/router";
import { articleMoves } from "../rumors/article-moves";
import { findArticle } from "./articles";
import type { ArticleIndex } from "./ranking/article-index";
import type { PageRequest } from "./ranking/feed-page";
import { createCardTags } from "./serve/cards";
import { createEdition } from "./serve/edition";
import { type IndexedArticle, updateArticleIndex, toIndexed } from "./serve/indexed-articles";

const topics = ["articles", "catalog", "rumors"] as const;

export function addNewsRoutes(router: Router, context: DataContext): void {
  const { db, changes, now } = context;
  const articleIndex = changes.derive<ArticleIndex<IndexedArticle>>(["articles"], (previous) =>
    updateArticleIndex(context, previous),
  );
  const cardTags = changes.derive(["catalog"], async () =>
    createCardTags(await catalogOf(context)),
  );
  const edition = changes.derive(topics, async () => {
    const tags = await cardTags();
    const moveOf = await articleMoves(context);
    return createEdition({ index: await articleIndex(), ...tags, moveOf }, now);
  });
  const page = async (request: PageRequest): Promise<JsonText> => (await edition()).page(request);

  // Never a cached route: its keys are addresses, and these hold a guest's follows.
  router.route("GET /feed", ({ query }) => page(query));

  router.cached("GET /teams/:id/news", { topics }, ({ params, query }) =>
    page({ ...query, filter: "latest", teams: [params.id], players: [] }),
  );

  router.cached("GET /players/:id/news", { topics }, ({ params, query }) =>
    page({ ...query, filter: "latest", teams: [], players: [params.id] }),
  );

  router.cached("GET /articles/:id", { topics }, async ({ params, query }) => {
    const row = await findArticle(db, "id", params.id);
    if (!row?.football || row.hiddenIn !== null) throw notFound("article");
    return (await edition()).articlePage(toIndexed(row), query.language);
  });
}
