import type { MatchFacts } from "@football/domain/api/matches";
import { resultFor, type TeamResult } from "@football/domain/match-result";
import type { DataContext } from "../../platform/context";
import { type CalendarEntry, readMatches, resultsOf, teamCalendar } from "./queries";
import { countScorers, leadersBy } from "./scorers";
import { loadFirst } from "./served";

const FORM_LENGTH = 5;
const MEETINGS = 10;
const SCORERS_PER_TEAM = 3;

async function leadingScorers(
  context: DataContext,
  teamId: string,
  newestFirst: CalendarEntry[],
): Promise<{ leaders: MatchFacts["scorers"]; partial: boolean }> {
  const results = await readMatches(context.db, newestFirst.map(({ id }) => id).reverse());
  const { scorers, counted } = await countScorers(context, results, teamId);
  const leaders = leadersBy("goals", scorers)
    .slice(0, SCORERS_PER_TEAM)
    .map(({ playerId, name, goals, listed }) => ({ teamId, playerId, name, goals, listed }));
  return { leaders, partial: counted < results.length };
}

/** What was known of the two teams going into the match. */
export async function readFacts(context: DataContext, match: CalendarEntry): Promise<MatchFacts> {
  const { db } = context;
  const { homeTeamId, awayTeamId } = match;
  const home = resultsOf(await teamCalendar(db, homeTeamId), match.kickoff);
  const away = resultsOf(await teamCalendar(db, awayTeamId), match.kickoff);
  const isThisSeason = ({ competitionId, season }: CalendarEntry): boolean =>
    competitionId === match.competitionId && season === match.season;

  const meetings = await loadFirst(
    db,
    MEETINGS,
    home.filter((entry) => entry.homeTeamId === awayTeamId || entry.awayTeamId === awayTeamId),
  );
  const homeResults = meetings.map((meeting) => resultFor(homeTeamId, meeting));
  const count = (result: TeamResult): number =>
    homeResults.filter((each) => each === result).length;
  const scorers = [
    await leadingScorers(context, homeTeamId, home.filter(isThisSeason)),
    await leadingScorers(context, awayTeamId, away.filter(isThisSeason)),
  ];
  return {
    headToHead: {
      homeWins: count("win"),
      draws: count("draw"),
      awayWins: count("loss"),
      matches: meetings,
    },
    homeForm: await loadFirst(db, FORM_LENGTH, home),
    awayForm: await loadFirst(db, FORM_LENGTH, away),
    scorers: scorers.flatMap(({ leaders }) => leaders),
    scorersPartial: scorers.some(({ partial }) => partial),
  };
}
