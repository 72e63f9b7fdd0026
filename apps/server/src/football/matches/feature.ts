import { isBracketRound } from "@football/domain/bracket";
import { supportedCompetitions } from "@football/domain/competitions";
import { HOUR } from "@football/domain/time";
import { cachedByKey } from "../../platform/cache";
import type { Context, Feature } from "../../platform/context";
import { supportedId } from "../catalog/seasons";
import { readTables } from "../catalog/standings";
import { writeCalendar } from "./calendar";
import { matchList, seasonList } from "./lists";
import { createMatchDetailReader, type ReadLineups } from "./match-detail";
import { ownMatchId } from "./own-id";
import { matchesBetween } from "./queries";
import { readScorers } from "./scorers";
import { matchReplies, matchTopics } from "./served";
import { arrangeStandings } from "./standings/standings";
import { pruneReadings } from "./stat-readings";
import { nextAndLastMatches, teamFixtures } from "./team-matches";

const standings = { ...matchReplies, topics: [...matchTopics, "standings"] } as const;
const scorers = { ...matchReplies, topics: ["results", "catalog"], maxAge: HOUR } as const;
const calendars = { ...scorers, topics: ["fixtures", "catalog"] } as const;

const rangeList = matchList(matchesBetween);

const tablesOf = cachedByKey(
  { topics: ["standings", "catalog"], keyOf: String, limit: supportedCompetitions.length },
  ({ db }, competitionId: string) => readTables(db, competitionId),
);

export function matchesFeature(context: Context, readLineups: ReadLineups): Feature {
  const readMatchDetail = createMatchDetailReader(context, readLineups);
  return {
    routes({ cached }) {
      cached("GET /matches", matchReplies, async ({ query }) => ({
        items: await rangeList(context, query),
      }));
      cached("GET /matches/:id", matchReplies, async ({ params, query }) =>
        readMatchDetail(await ownMatchId(context, params.id), query.language),
      );
      cached("GET /competitions/:id/matches", matchReplies, async ({ params }) => ({
        items: await seasonList(context, supportedId(params.id)),
      }));
      cached("GET /competitions/:id/standings", standings, async ({ params }) => {
        const id = supportedId(params.id);
        const season = await seasonList(context, id);
        return {
          items: arrangeStandings(await tablesOf(context, id), season),
          hasResults: season.some(({ playSeen }) => playSeen),
          hasBracket: season.some(({ round }) => isBracketRound(round)),
        };
      });
      cached("GET /competitions/:id/scorers", scorers, async ({ params }) =>
        readScorers(context, await seasonList(context, supportedId(params.id))),
      );
      cached("GET /teams/:id/matches", matchReplies, ({ params }) =>
        nextAndLastMatches(context, params.id),
      );
      cached("GET /teams/:id/fixtures", matchReplies, async ({ params }) => ({
        items: await teamFixtures(context, params.id),
      }));
      cached("GET /teams/:id/calendar.ics", calendars, ({ params, query }) =>
        writeCalendar(context, params.id, query.language),
      );
    },
    jobs: () => [{ name: "prune-readings", interval: HOUR, run: () => pruneReadings(context) }],
  };
}
