// The provider links no legs and names no winner of a tie, so both are read from the season's matches.
import type { Match, Score } from "@football/domain/api/matches";
import { groupBy } from "@football/domain/groups";
import { isKnockoutRound } from "@football/domain/ties";
import type { Database } from "../../platform/database/schema";
import { scoreOf } from "./match-state";
import type { MatchRow } from "./tables";

const legColumns = [
  "id",
  "competitionId",
  "season",
  "round",
  "kickoff",
  "status",
  "detail",
  "homeTeamId",
  "awayTeamId",
  "homeScore",
  "awayScore",
  "shootOutHomeScore",
  "shootOutAwayScore",
] as const;
type Leg = Pick<MatchRow, (typeof legColumns)[number]>;

export type Tie = Pick<Match, "leg" | "aggregate" | "tieWinnerId">;

const teamsOf = ({ homeTeamId, awayTeamId }: Leg): string[] => [homeTeamId, awayTeamId];

/** In a small league under a knockout's name, the two would play others between their meetings. */
function otherLegOf(match: Leg, theirs: Leg[]): Leg | undefined {
  const round = theirs.filter((each) => each.round === match.round);
  const at = round.findIndex(({ id }) => id === match.id);
  return [round[at - 1], round[at + 1]].find(
    (other) => other?.homeTeamId === match.awayTeamId && other.awayTeamId === match.homeTeamId,
  );
}

function aggregateOf(first: Leg, second: Leg): Score | undefined {
  const carried = scoreOf(first.awayScore, first.homeScore);
  if (first.status !== "finished" || !carried || second.status === "cancelled") return undefined;
  const counts = second.status !== "postponed";
  return {
    home: carried.home + (counts ? (second.homeScore ?? 0) : 0),
    away: carried.away + (counts ? (second.awayScore ?? 0) : 0),
  };
}

function leaderOf(match: Leg, score: Score | null | undefined): string | undefined {
  if (!score || score.home === score.away) return undefined;
  return score.home > score.away ? match.homeTeamId : match.awayTeamId;
}

/** Away goals, seeding and walkovers decide ties too. Whoever alone plays on has gone through. */
function whoPlaysOn(match: Leg, theirs: Leg[]): string | undefined {
  const later = theirs.filter(({ kickoff }) => kickoff > match.kickoff).flatMap(teamsOf);
  const [only, other] = teamsOf(match).filter((teamId) => later.includes(teamId));
  return other ? undefined : only;
}

/** `season` holds at least the two teams' matches in the competition and season, by kickoff. */
export function tieOf(match: Leg, season: Leg[]): Tie {
  const theirs = season.filter((each) => teamsOf(each).some((id) => teamsOf(match).includes(id)));
  const other = otherLegOf(match, theirs);
  if (other && other.kickoff > match.kickoff) return { leg: 1 };

  const aggregate = other && aggregateOf(other, match);
  const legs: Tie = other ? { leg: 2, aggregate } : {};
  if (match.status !== "finished" && match.status !== "cancelled") return legs;

  const goals = other ? aggregate : scoreOf(match.homeScore, match.awayScore);
  const shootOut = scoreOf(match.shootOutHomeScore, match.shootOutAwayScore);
  const onThePitch =
    match.status === "finished" ? (leaderOf(match, shootOut) ?? leaderOf(match, goals)) : undefined;
  // A lone match may be one leg of an old tie, so its result is not called the tie's.
  if (onThePitch && !other) return legs;
  return { ...legs, tieWinnerId: onThePitch ?? whoPlaysOn(match, theirs) };
}

/** By match id, for those in a knockout round. */
export async function readTies(db: Database, matches: Leg[]): Promise<Map<string, Tie>> {
  const knockouts = matches.filter(({ round }) => isKnockoutRound(round));
  if (knockouts.length === 0) return new Map();
  const distinct = (read: (match: Leg) => string | string[]): string[] => [
    ...new Set(knockouts.flatMap(read)),
  ];
  const teamIds = distinct(teamsOf);
  const stored = await db
    .selectFrom("matches")
    .select(legColumns)
    .where(
      "competitionId",
      "in",
      distinct(({ competitionId }) => competitionId),
    )
    .where(
      "season",
      "in",
      distinct(({ season }) => season),
    )
    .where((eb) => eb("homeTeamId", "in", teamIds).or("awayTeamId", "in", teamIds))
    .execute();
  const seasonKey = ({ competitionId, season }: Leg): string => `${competitionId} ${season}`;
  const seasons = groupBy(
    stored.sort((a, b) => a.kickoff - b.kickoff),
    seasonKey,
  );
  return new Map(
    knockouts.map((match) => [match.id, tieOf(match, seasons.get(seasonKey(match)) ?? [])]),
  );
}
