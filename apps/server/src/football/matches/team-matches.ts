import type { RouteOutput } from "@football/domain/api";
import type { Match } from "@football/domain/api/matches";
import type { DataContext } from "../../platform/context";
import { notFound } from "../../platform/http/api-error";
import { catalogOf } from "../catalog/catalog";
import { matchList, seasonList } from "./lists";
import { readMatches, resultsOf, teamCalendar, upcomingOf } from "./queries";

const SHORT_LIST_LENGTH = 5;

async function competitionsOf(context: DataContext, teamId: string): Promise<string[]> {
  const team = (await catalogOf(context)).teams.get(teamId);
  if (!team) throw notFound("team");
  return team.competitionIds;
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
  await competitionsOf(context, teamId);
  const matches = await nextAndLast(context, teamId);
  return {
    upcoming: matches.filter(({ status }) => status !== "finished"),
    results: matches.filter(({ status }) => status === "finished"),
  };
}

/** A team's matches in the current season of each of its competitions, by kickoff. */
export async function teamFixtures(context: DataContext, teamId: string): Promise<Match[]> {
  const matches: Match[] = [];
  for (const competitionId of await competitionsOf(context, teamId)) {
    const season = await seasonList(context, competitionId);
    matches.push(
      ...season.filter((match) => [match.homeTeamId, match.awayTeamId].includes(teamId)),
    );
  }
  return matches.sort((a, b) => a.kickoff.localeCompare(b.kickoff));
}
