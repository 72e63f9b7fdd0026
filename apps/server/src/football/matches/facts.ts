import type { MatchFacts } from "@football/domain/api/matches";
import { resultFor, type TeamResult } from "@football/domain/match-result";
import type { Database } from "../../platform/database/schema";
import { type CalendarEntry, resultsOf, teamCalendar } from "./queries";
import { loadFirst } from "./served";

const FORM_LENGTH = 5;
const MEETINGS = 10;
const SCORERS_PER_TEAM = 3;

async function readScorers(
  db: Database,
  teamId: string,
  matches: CalendarEntry[],
): Promise<MatchFacts["scorers"]> {
  if (matches.length === 0) return [];
  const scorers = await db
    .selectFrom("matchEvents")
    .leftJoin("players", "players.id", "matchEvents.playerId")
    .select(({ fn }) => [
      "playerId",
      fn.max(fn.coalesce("players.name", "playerName")).as("name"),
      fn.countAll<number>().as("goals"),
    ])
    .where(
      "matchId",
      "in",
      matches.map(({ id }) => id),
    )
    .where("matchEvents.teamId", "=", teamId)
    .where("kind", "in", ["goal", "penalty_goal"])
    .where("hidden", "=", 0)
    .groupBy("playerId")
    .orderBy("goals", "desc")
    .orderBy("playerId")
    .execute();
  return scorers
    .flatMap(({ playerId, name, goals }) =>
      playerId && name ? { teamId, playerId, name, goals } : [],
    )
    .slice(0, SCORERS_PER_TEAM);
}

/** What was known of the two teams going into the match. */
export async function readFacts(db: Database, match: CalendarEntry): Promise<MatchFacts> {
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
  return {
    headToHead: {
      homeWins: count("win"),
      draws: count("draw"),
      awayWins: count("loss"),
      matches: meetings,
    },
    homeForm: await loadFirst(db, FORM_LENGTH, home),
    awayForm: await loadFirst(db, FORM_LENGTH, away),
    scorers: [
      ...(await readScorers(db, homeTeamId, home.filter(isThisSeason))),
      ...(await readScorers(db, awayTeamId, away.filter(isThisSeason))),
    ],
  };
}
