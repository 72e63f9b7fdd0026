import { HOUR, SECOND } from "@football/domain/time";
import { supportedId } from "../../football/catalog/seasons";
import type { Context, Feature } from "../../platform/context";
import { pastSeasonsOf } from "./past-seasons";
import { pruneOldWeeks } from "./prune-weeks";
import { createLeaderboardReader } from "./read-leaderboard";
import { settleMatches } from "./settle";

export function leaderboardFeature(context: Context): Feature {
  const readLeaderboard = createLeaderboardReader(context);
  return {
    routes(router) {
      router.route("GET /leaderboard", ({ query, session }) =>
        readLeaderboard(query, session.userId),
      );
      router.cached(
        "GET /leaderboard/seasons",
        { topics: ["leaderboard", "catalog"] },
        async ({ query }) => ({
          items: await pastSeasonsOf(context.db, supportedId(query.competitionId)),
        }),
      );
    },
    jobs: () => [
      {
        name: "settle-picks",
        interval: SECOND / 2,
        run: (signal) => settleMatches(context, { signal }),
      },
      { name: "prune-weeks", interval: HOUR, run: (signal) => pruneOldWeeks(context, signal) },
    ],
  };
}
