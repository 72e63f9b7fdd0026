import { HOUR, MINUTE, SECOND } from "@football/domain/time";
import type { Context, Feature } from "../../platform/context";
import type { Job } from "../../platform/jobs/job";
import { boardOf, PAGE_SIZE } from "./board/board";
import { listDeals, readWindow } from "./deals/done-deals";
import { pruneRumors } from "./prune";
import { rereadReports } from "./reread";
import { readRumorPage } from "./rumor-page";
import { detectTransferAlerts } from "./transfer-alerts";

const topics = ["rumors", "catalog"] as const;

function createAlertJob(context: Context): Job {
  let seen: number | undefined;
  return {
    name: "transfer-alerts",
    interval: 5 * SECOND,
    async run() {
      const version = context.changes.version(["rumors"]);
      if (version !== seen) await detectTransferAlerts(context);
      seen = version;
    },
  };
}

export function rumorsFeature(context: Context): Feature {
  const { now } = context;
  return {
    routes({ route, cached }) {
      // These two are not cached by URL, which would keep a guest's follows on the server.
      route("GET /rumors", async ({ query }) => (await boardOf(context)).page(query, now()));
      route("GET /transfers", ({ query }) => listDeals(context, query));
      cached("GET /rumors/:id", { topics }, ({ params }) => readRumorPage(context, params.id));
      cached("GET /teams/:id/rumors", { topics }, async ({ params: { id } }) => {
        const rumors = (await boardOf(context)).involving("team", id, now());
        return {
          ...(await readWindow(context, id)),
          ins: rumors.filter(({ toTeamId }) => toTeamId === id).slice(0, PAGE_SIZE),
          outs: rumors.filter(({ toTeamId }) => toTeamId !== id).slice(0, PAGE_SIZE),
        };
      });
      cached("GET /players/:id/rumors", { topics }, async ({ params: { id } }) => ({
        items: (await boardOf(context)).involving("player", id, now()).slice(0, PAGE_SIZE),
      }));
    },
    jobs: () => [
      { name: "reread-reports", interval: MINUTE, run: (signal) => rereadReports(context, signal) },
      createAlertJob(context),
      { name: "prune-rumors", interval: HOUR, run: () => pruneRumors(context) },
    ],
  };
}
