import type { Context, Feature } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { readPlayer } from "../catalog/players";
import { readTeamSummaries } from "../catalog/teams";
import { readMatchLog } from "./appearances/career";
import { appearancesJob } from "./appearances/count-appearances";
import { readLastLineup } from "./last-lineup";
import { readPlayerPage, teamAbsencesOf } from "./player-page";
import { readSelections } from "./selections";
import { readTeamNews } from "./team-news";

// Live scores change none of these replies, so none waits on the much busier "matches" topic.
const past = { topics: ["results", "appearances", "catalog"] } as const;
const coming = { topics: [...past.topics, "lineups"] } as const;

export function lineupsFeature(context: Context): Feature {
  const { db, now } = context;
  return {
    routes({ cached }) {
      cached("GET /matches/:id/team-news", coming, ({ params }) =>
        readTeamNews(context, params.id),
      );
      cached("GET /matches/:id/selections", coming, async ({ params }) => ({
        items: await readSelections(context, params.id),
      }));
      cached("GET /teams/:id/last-lineup", past, async ({ params }) => ({
        last: await readLastLineup(db, params.id),
      }));
      cached("GET /teams/:id/absences", coming, async ({ params }) => {
        if ((await readTeamSummaries(db, [params.id])).size === 0) throw notFound("team");
        return { items: await teamAbsencesOf(context, params.id) };
      });
      cached("GET /players/:id", coming, ({ params }) => readPlayerPage(context, params.id));
      cached("GET /players/:id/matches", past, async ({ params, query }) => {
        if (!(await readPlayer(db, params.id, now()))) throw notFound("player");
        return readMatchLog(db, params.id, query.season);
      });
    },
    jobs: () => [appearancesJob(context)],
  };
}
