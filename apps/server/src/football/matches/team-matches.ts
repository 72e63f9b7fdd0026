import type { RouteOutput } from "@football/domain/api";
import type { Match } from "@football/domain/api/matches";
import type { DataContext } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { catalogOf } from "../catalog/catalog";
import { readSeasons } from "../catalog/seasons";
import { matchList } from "./lists";
import { readMatches, resultsOf, teamCalendar, upcomingOf } from "./queries";

const SHORT_LIST_LENGTH = 5;

async function knownId(context: DataContext, teamId: string): Promise<string> {
  if (!(await catalogOf(context)).teams.has(teamId)) throw notFound("team");
  return teamId;
}

const nextAndLast = matchList(async (db, teamId: string, now) => {
  const calendar = await teamCalendar(db, teamId);
  const ids = [upcomingOf(calendar, now), resultsOf(calendar)].flatMap((entries) =>
    entries.slice(0, SHORT_LIST_LENGTH).map(({ id }) => id),
  );
  return readMatches(db, ids);
});

export async function nextAndLastMatches(
  context: DataContext,
  teamId: string,
): Promise<RouteOutput<"GET /teams/:id/matches">> {
  const matches = await nextAndLast(context, await knownId(context, teamId));
  return {
    upcoming: matches.filter(({ status }) => status !== "finished"),
    results: matches.filter(({ status }) => status === "finished"),
  };
}

const thisSeason = matchList(async (db, teamId: string) => {
  const seasons = await readSeasons(db);
  const current = (await teamCalendar(db, teamId)).filter((entry) =>
    seasons.some(
      ({ competitionId, season }) =>
        competitionId === entry.competitionId && season === entry.season,
    ),
  );
  return readMatches(
    db,
    current.map(({ id }) => id),
  );
});

/** A team's matches in each competition's current season, by kickoff. */
export async function teamFixtures(context: DataContext, teamId: string): Promise<Match[]> {
  return thisSeason(context, await knownId(context, teamId));
}
