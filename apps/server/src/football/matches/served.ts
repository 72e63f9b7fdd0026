import type { TeamSummary } from "@football/domain/api/catalog";
import type { Match, Probabilities } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import { isoTime } from "@football/domain/time";
import { readTeamSummaries } from "../catalog/teams";
import type { Database } from "../../platform/database/schema";
import { scoreOf } from "./match-state";
import { readMatches } from "./queries";
import type { MatchRow } from "./tables";
import { readTies, type Tie } from "./ties";

/** What a served match is made from. */
export const matchTopics = ["matches", "catalog", "forecasts"] as const;

/** The rule for a cached reply that holds matches. One poll can outdate hundreds of them. */
export const matchReplies = { topics: matchTopics, takesTurns: true } as const;

function toMatch(
  row: MatchRow,
  homeTeam: TeamSummary,
  awayTeam: TeamSummary,
  { probabilities, tie }: { probabilities: Probabilities | null; tie: Tie | undefined },
): Match {
  const inPlay = isInPlay(row);
  // A suspended match keeps its score for when it resumes, but shows none while it is postponed.
  const showsScore = row.status !== "postponed";
  const redCards = { home: row.homeRedCards, away: row.awayRedCards };
  return {
    id: row.id,
    competitionId: row.competitionId,
    season: row.season,
    round: row.round,
    homeTeamId: row.homeTeamId,
    awayTeamId: row.awayTeamId,
    homeTeam,
    awayTeam,
    kickoff: isoTime(row.kickoff),
    status: row.status,
    detail: row.detail,
    minute: inPlay ? row.minute : null,
    addedMinute: inPlay ? row.addedMinute : null,
    homeScore: showsScore ? row.homeScore : null,
    awayScore: showsScore ? row.awayScore : null,
    regularScore: scoreOf(row.regularHomeScore, row.regularAwayScore),
    shootOut: scoreOf(row.shootOutHomeScore, row.shootOutAwayScore),
    redCards: showsScore && redCards.home + redCards.away > 0 ? redCards : undefined,
    ...tie,
    playSeen: row.playSeenAt !== null,
    lineupsOut: row.lineupsOut === 1,
    probabilities,
    updatedAt: isoTime(row.updatedAt),
  };
}

async function readForecasts(db: Database, rows: MatchRow[]): Promise<Map<string, Probabilities>> {
  const ids = rows.map(({ id }) => id);
  const forecasts = await db
    .selectFrom("forecasts")
    .select(["matchId", "home", "draw", "away"])
    .where("matchId", "in", ids)
    .execute();
  return new Map(forecasts.map(({ matchId, ...probabilities }) => [matchId, probabilities]));
}

/** Stored matches as the API gives them, in the same order. */
export async function serveMatches(db: Database, rows: MatchRow[]): Promise<Match[]> {
  if (rows.length === 0) return [];
  const teams = await readTeamSummaries(
    db,
    rows.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]),
  );
  const forecasts = await readForecasts(db, rows);
  const ties = await readTies(db, rows);
  return rows.flatMap((row) => {
    const [home, away] = [teams.get(row.homeTeamId), teams.get(row.awayTeamId)];
    const context = { probabilities: forecasts.get(row.id) ?? null, tie: ties.get(row.id) };
    return home && away ? toMatch(row, home, away, context) : [];
  });
}

/** In the order asked for, leaving out unknown ids. */
export async function loadMatches(db: Database, ids: string[]): Promise<Match[]> {
  return serveMatches(db, await readMatches(db, ids));
}

export function loadFirst(
  db: Database,
  count: number,
  entries: { id: string }[],
): Promise<Match[]> {
  const ids = entries.slice(0, count).map(({ id }) => id);
  return loadMatches(db, ids);
}
