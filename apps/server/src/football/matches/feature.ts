import { supportedId } from "../catalog/seasons";
import { readTeamSummaries } from "../catalog/teams";
import type { Context, Feature } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { createMatchDetailReader, type ReadLineups } from "./match-detail";
import { matchesBetween, resultsOf, seasonMatches, teamCalendar, upcomingOf } from "./queries";
import { loadFirst, matchTopics, serveMatches } from "./served";

const TEAM_LIST_LENGTH = 5;

const matchData = { topics: matchTopics };

export function matchesFeature(context: Context, readLineups: ReadLineups): Feature {
  const { db, now } = context;
  const readMatchDetail = createMatchDetailReader(context, readLineups);
  return {
    routes(router) {
      router.cached("GET /matches", matchData, async ({ query }) => ({
        items: await serveMatches(db, await matchesBetween(db, query)),
      }));
      router.cached("GET /matches/:id", matchData, ({ params, query }) =>
        readMatchDetail(params.id, query.language),
      );
      router.cached("GET /competitions/:id/matches", matchData, async ({ params }) => ({
        items: await serveMatches(db, await seasonMatches(db, supportedId(params.id))),
      }));
      router.cached("GET /teams/:id/matches", matchData, async ({ params }) => {
        if ((await readTeamSummaries(db, [params.id])).size === 0) throw notFound("team");
        const calendar = await teamCalendar(db, params.id);
        return {
          upcoming: await loadFirst(db, TEAM_LIST_LENGTH, upcomingOf(calendar, now())),
          results: await loadFirst(db, TEAM_LIST_LENGTH, resultsOf(calendar)),
        };
      });
    },
  };
}
