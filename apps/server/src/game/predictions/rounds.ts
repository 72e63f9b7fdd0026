import type { ParsedInput } from "@football/domain/api";
import type { Match } from "@football/domain/api/matches";
import type { Round } from "@football/domain/api/predictions";
import { supportedCompetitions } from "@football/domain/competitions";
import { currentRound, roundsOf } from "@football/domain/rounds";
import { DAY, HOUR } from "@football/domain/time";
import { supportedId } from "../../football/catalog/seasons";
import type { DataContext } from "../../platform/context";
import { matchesBetween } from "../../football/matches/queries";
import { matchList, seasonList } from "../../football/matches/lists";

/** A round that has just ended stays for its points to be read, unless the next is upon it. */
const STAYS_AFTER_KICKOFF = 6 * HOUR;
const PLAYS_SOON = 7 * DAY;
const TEAMS_LOOK_BACK = DAY;
const TEAMS_LOOK_AHEAD = 14 * DAY;

/** The first competition of the list with a match to pick soon, or else the first of all. */
async function defaultCompetitionId({ db, now }: DataContext): Promise<string> {
  const playing = await db
    .selectFrom("matches")
    .select("competitionId")
    .distinct()
    .where("kickoff", ">", now())
    .where("kickoff", "<", now() + PLAYS_SOON)
    .where("status", "=", "scheduled")
    .execute();
  const soonest = supportedCompetitions.find(({ id }) =>
    playing.some(({ competitionId }) => competitionId === id),
  );
  return (soonest ?? supportedCompetitions[0]).id;
}

export async function readRound(
  context: DataContext,
  query: ParsedInput<"GET /game/round">["query"],
): Promise<Round> {
  const { now } = context;
  const competitionId = supportedId(query.competitionId ?? (await defaultCompetitionId(context)));
  const season = await seasonList(context, competitionId);
  const rounds = roundsOf(season);
  const isJustOver = ({ status, kickoff }: Match): boolean =>
    status === "finished" && Date.parse(kickoff) > now() - STAYS_AFTER_KICKOFF;
  const current = currentRound(season, now());
  const before = rounds[rounds.indexOf(current ?? "") - 1];
  const stays =
    season.some((match) => match.round === before && isJustOver(match)) &&
    !season.some(
      ({ round, kickoff }) =>
        round === current && Date.parse(kickoff) < now() + STAYS_AFTER_KICKOFF,
    );
  const round = rounds.find((name) => name === query.round) ?? (stays ? before : current) ?? null;
  const index = rounds.indexOf(round ?? "");
  return {
    competitionId,
    round,
    previous: rounds[index - 1] ?? null,
    following: rounds[index + 1] ?? null,
    items: season.filter((match) => match.round === round),
  };
}

const fortnightFrom = matchList((db, day: number) =>
  matchesBetween(db, { from: day * DAY - TEAMS_LOOK_BACK, to: (day + 1) * DAY + TEAMS_LOOK_AHEAD }),
);

/** Every fan's list is cut from one copy of the fortnight, which is read again when it changes. */
export async function readTeamMatches(context: DataContext, teamIds: string[]): Promise<Match[]> {
  const fortnight = await fortnightFrom(context, Math.floor(context.now() / DAY));
  const teams = new Set(teamIds);
  return fortnight.filter(
    ({ homeTeamId, awayTeamId }) => teams.has(homeTeamId) || teams.has(awayTeamId),
  );
}
