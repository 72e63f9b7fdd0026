import type { LikelyScore } from "@football/domain/api/forecast";
import { hasPassed, HOUR, SECOND } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import type { Job } from "../../platform/jobs/job";
import { refreshForecasts, someMatchLacksForecast } from "./refresh-forecasts";

function forecastJob(context: Context): Job {
  const { changes, now } = context;
  let last = { results: -1, at: 0 };
  return {
    name: "forecasts",
    interval: 3 * SECOND,
    async run() {
      const current = { results: changes.version(["results"]), at: now() };
      const outdated = current.results !== last.results || hasPassed(HOUR, last.at, current.at);
      if (!outdated && !(await someMatchLacksForecast(context))) return;
      await refreshForecasts(context);
      last = current;
    },
  };
}

export function forecastFeature(context: Context): Feature {
  return {
    routes({ cached }) {
      cached("GET /matches/:id/forecast", { topics: ["forecasts"] }, async ({ params }) => {
        const row = await context.db
          .selectFrom("forecasts")
          .select("likeliestScores")
          .where("matchId", "=", params.id)
          .executeTakeFirst();
        return { scores: row ? (JSON.parse(row.likeliestScores) as LikelyScore[]) : [] };
      });
    },
    jobs: () => [forecastJob(context)],
  };
}
