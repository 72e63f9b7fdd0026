import { RECENT_PICKS_PERIOD } from "@football/domain/pick-lock";
import { SECOND } from "@football/domain/time";
import type { Context, Feature } from "../context";
import { notFound } from "../http/api-error";
import type { Router } from "../http/router";
import { createCrowdReader } from "./crowd";
import { playDemoRivals } from "./demo-rivals";
import { readHistory } from "./history";
import { openPrediction, type PickQuery, selectPicks, toPrediction } from "./read-picks";
import { createTeamMatchesReader, readRound } from "./rounds";
import { createPickSaver } from "./save-picks";
import { statsOf } from "./stats";

function serveRoutes(router: Router, context: Context): void {
  const { db, now } = context;
  const savePick = createPickSaver(context);
  const readCrowd = createCrowdReader(context);
  const readTeamMatches = createTeamMatchesReader(context);
  const picksOf = (userId: string): PickQuery => selectPicks(db).where("picks.userId", "=", userId);

  router.route("PUT /predictions/:matchId", async ({ params, body, session }) =>
    openPrediction(await savePick({ ...body, matchId: params.matchId, userId: session.userId })),
  );

  router.route("GET /predictions/:matchId", async ({ params, session }) => {
    const pick = await picksOf(session.userId)
      .where("picks.matchId", "=", params.matchId)
      .executeTakeFirst();
    if (!pick) throw notFound("prediction");
    return toPrediction(pick, now());
  });

  router.route("GET /predictions", async ({ query: { matchIds }, session }) => {
    const picks = await picksOf(session.userId)
      .where((eb) =>
        matchIds.length > 0
          ? eb("picks.matchId", "in", matchIds)
          : eb("matches.kickoff", ">=", now() - RECENT_PICKS_PERIOD).or("status", "=", "postponed"),
      )
      .execute();
    return { items: picks.map((pick) => toPrediction(pick, now())) };
  });

  router.cached("GET /predictions/:matchId/crowd", { topics: ["matches", "picks"] }, ({ params }) =>
    readCrowd(params.matchId),
  );

  const fixtures = { topics: ["matches", "catalog", "forecasts"] } as const;
  router.cached("GET /game/round", fixtures, ({ query }) => readRound(context, query));

  // Not cached by address, since a guest's follows are kept nowhere.
  router.route("GET /game/team-matches", async ({ query }) => ({
    items: await readTeamMatches(query.teams),
  }));

  router.route("GET /game/history", ({ query, session }) =>
    readHistory(context, session.userId, query),
  );

  router.route("GET /game/stats", async ({ session }) => {
    const picks = await picksOf(session.userId)
      .where("settlements.scored", "=", 1)
      .orderBy("matches.kickoff")
      .orderBy("picks.matchId")
      .execute();
    return statsOf(picks, now());
  });
}

export function predictionsFeature(context: Context): Feature {
  const demoRivals = {
    name: "demo rivals",
    interval: 2 * SECOND,
    run: () => playDemoRivals(context),
  };
  return {
    routes: (router) => serveRoutes(router, context),
    jobs: () => (context.settings.mode === "demo" ? [demoRivals] : []),
  };
}
