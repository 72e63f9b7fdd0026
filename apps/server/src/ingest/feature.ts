import { DAY } from "@football/domain/time";
import type { Context, Feature } from "../platform/context";
import { liveScoresJob } from "./polling/live-scores";
import { matchDetailsJob } from "./polling/match-details";
import { startPolling } from "./polling/polling";
import { quotaJob } from "./polling/quota-job";
import { refreshJob } from "./polling/refresh-job";
import { forgetOverdue } from "./schedule";

export function ingestFeature(context: Context): Feature {
  const { db, now } = context;
  return {
    jobs() {
      const polling = startPolling(context);
      return [
        liveScoresJob(polling),
        matchDetailsJob(polling),
        refreshJob(polling),
        quotaJob(polling),
        { name: "prune-refreshes", interval: DAY, run: () => forgetOverdue(db, now()) },
      ];
    },
  };
}
