import { ownMatchId } from "../../football/matches/own-id";
import type { DataContext } from "../../platform/context";
import type { Router } from "../../platform/http/router";
import { readHomeShirt } from "./serve/club-colours";
import { readMatchDay } from "./serve/match-day";
import { newsTopics as topics, readArticlePage, readFeed, readPage } from "./serve/pages";

const latest = { filter: "latest", teams: [], players: [] } as const;

export function addNewsRoutes({ route, cached }: Router, context: DataContext): void {
  // Never cached routes: their keys are addresses, and these hold a guest's follows.
  route("GET /feed", ({ query }) => readFeed(context, query));
  route("GET /feed/matches", async ({ query }) => ({
    items: await readMatchDay(context, query.teams),
  }));

  cached("GET /teams/:id/news", { topics }, ({ params, query }) =>
    readPage(context, { ...query, ...latest, teams: [params.id] }),
  );
  cached("GET /players/:id/news", { topics }, ({ params, query }) =>
    readPage(context, { ...query, ...latest, players: [params.id] }),
  );
  cached("GET /matches/:id/news", { topics }, async ({ params, query }) =>
    readPage(context, { ...query, ...latest, matchId: await ownMatchId(context, params.id) }),
  );
  cached("GET /articles/:id", { topics }, ({ params, query }) =>
    readArticlePage(context, params.id, query.language),
  );
  cached("GET /teams/:id/colours", { topics: ["results"] }, async ({ params }) => ({
    shirt: await readHomeShirt(context.db, params.id),
  }));
}
