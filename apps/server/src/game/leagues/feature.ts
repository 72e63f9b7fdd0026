import { SECOND } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import type { Job } from "../../platform/jobs/job";
import { playDemoRivals } from "./demo-rivals";
import { reminderJobs } from "./reminders/jobs";
import { serveReminders } from "./reminders/routes";
import { serveLeagueChanges, serveLeagues } from "./routes";
import { notePostponements } from "./seasons/calendar";
import { rollSeasonsOver } from "./seasons/end-season";
import { serveStandings } from "./standings/routes";

export function leaguesFeature(context: Context): Feature {
  const demoJobs: Job[] = [
    { name: "demo-rivals", interval: 2 * SECOND, run: () => playDemoRivals(context) },
  ];
  return {
    routes(router) {
      serveLeagues(router, context);
      serveLeagueChanges(router, context);
      serveStandings(router, context);
      serveReminders(router, context);
    },
    jobs: () => [
      ...(context.settings.mode === "demo" ? demoJobs : []),
      { name: "note-postponements", interval: 2 * SECOND, run: () => notePostponements(context) },
      {
        name: "league-seasons",
        interval: 10 * SECOND,
        run: (signal) => rollSeasonsOver(context, signal),
      },
      ...reminderJobs(context),
    ],
  };
}
