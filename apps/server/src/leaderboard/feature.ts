import { HOUR, SECOND } from "@football/domain/time";
import type { Context, Feature } from "../context";
import type { Job } from "../jobs/job";
import { pruneOldWeeks } from "./prune-weeks";
import { createLeaderboardReader } from "./read-leaderboard";
import { settleMatches } from "./settle";

function settlingJob(context: Context): Job {
  let isFirstRun = true;
  return {
    name: "settle picks",
    interval: SECOND / 2,
    async run(signal) {
      // The server that ran the jobs before may have died between publishing and announcing.
      if (isFirstRun) await context.changes.announce("leaderboard");
      isFirstRun = false;
      await settleMatches(context, { signal });
    },
  };
}

export function leaderboardFeature(context: Context): Feature {
  const readLeaderboard = createLeaderboardReader(context);
  return {
    routes(router) {
      router.route("GET /leaderboard", ({ query, session }) =>
        readLeaderboard(query, session.userId),
      );
    },
    jobs: () => [
      settlingJob(context),
      { name: "prune weeks", interval: HOUR, run: (signal) => pruneOldWeeks(context, signal) },
    ],
  };
}
