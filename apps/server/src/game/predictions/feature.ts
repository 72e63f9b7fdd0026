import type { Prediction } from "@football/domain/api/predictions";
import { RECENT_PICKS_PERIOD } from "@football/domain/pick-lock";
import type { Context, Feature } from "../../platform/context";
import { prepared } from "../../platform/database/prepared";
import { notFound } from "../../platform/http/api-error";
import type { Router } from "../../platform/http/router";
import { ownMatchId } from "../../football/matches/own-id";
import { matchReplies } from "../../football/matches/served";
import { readCrowd } from "./crowd";
import { createHistoryReader } from "./history";
import { openPrediction, selectPicks, toPrediction } from "./read-picks";
import { readRound, readTeamMatches } from "./rounds";
import { createPickSaver } from "./save-picks";
import { createStatsReader } from "./stats";

function servePicks(router: Router, context: Context): void {
  const { db, now } = context;
  const savePick = createPickSaver(context);
  const recentPicks = prepared(db, ({ userId, since }: { userId: string; since: number }) =>
    selectPicks(db, userId).where((eb) =>
      eb("matches.kickoff", ">=", since).or("status", "=", "postponed"),
    ),
  );
  const onePick = prepared(db, ({ userId, matchId }: Record<"userId" | "matchId", string>) =>
    selectPicks(db, userId).where("picks.matchId", "=", matchId),
  );

  async function readPredictions(userId: string, matchIds: string[]): Promise<Prediction[]> {
    const picks = await (matchIds.length > 0
      ? selectPicks(db, userId).where("picks.matchId", "in", matchIds).execute()
      : recentPicks({ userId, since: now() - RECENT_PICKS_PERIOD }));
    return picks.map((pick) => toPrediction(userId, pick, now()));
  }

  router.route("PUT /predictions/:matchId", async ({ params, body, session: { userId } }) => {
    const matchId = await ownMatchId(context, params.matchId);
    return openPrediction(userId, await savePick({ ...body, matchId, userId }));
  });

  router.route("GET /predictions/:matchId", async ({ params, session: { userId } }) => {
    const [pick] = await onePick({ userId, matchId: await ownMatchId(context, params.matchId) });
    if (!pick) throw notFound("prediction");
    return toPrediction(userId, pick, now());
  });

  router.route("GET /predictions", async ({ query, session }) => ({
    items: await readPredictions(session.userId, query.matchIds),
  }));
}

function serveOverviews(router: Router, context: Context): void {
  const readHistory = createHistoryReader(context);
  const readStats = createStatsReader(context);

  router.cached("GET /predictions/:matchId/crowd", { topics: ["matches", "picks"] }, ({ params }) =>
    readCrowd(context, params.matchId),
  );
  router.cached("GET /game/round", matchReplies, ({ query }) => readRound(context, query));
  // Not cached by address, since each fan follows other teams.
  router.route("GET /game/team-matches", async ({ query }) => ({
    items: await readTeamMatches(context, query.teams),
  }));
  router.route("GET /game/history", ({ query, session }) => readHistory(session.userId, query));
  router.route("GET /game/stats", ({ session }) => readStats(session.userId));
}

export function predictionsFeature(context: Context): Feature {
  return {
    routes(router) {
      servePicks(router, context);
      serveOverviews(router, context);
    },
  };
}
