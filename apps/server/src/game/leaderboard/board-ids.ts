import type { BoardQuery } from "@football/domain/api/leaderboard";
import { WEEK, weekStart } from "@football/domain/game-week";

const OVERALL = "overall";
const WEEK_PREFIX = "week:";

const weekBoard = (time: number): string => `${WEEK_PREFIX}${weekStart(time)}`;
export const seasonBoard = (competitionId: string, season: string): string =>
  `season:${competitionId}:${season}`;

/** Only this week and last week are shown, so older weeks are not kept. */
export function isExpiredBoard(boardId: string, now: number): boolean {
  if (!boardId.startsWith(WEEK_PREFIX)) return false;
  return Number(boardId.slice(WEEK_PREFIX.length)) < weekStart(now) - WEEK;
}

/** The boards that a match's points go to. */
export function boardsOfMatch(
  match: { competitionId: string; season: string; kickoff: number },
  now: number,
): string[] {
  const all = [OVERALL, weekBoard(match.kickoff), seasonBoard(match.competitionId, match.season)];
  return all.filter((boardId) => !isExpiredBoard(boardId, now));
}

export function boardOfQuery(
  { period, competitionId = "", season }: BoardQuery,
  now: number,
  currentSeasons: ReadonlyMap<string, string>,
): string {
  switch (period) {
    case "overall":
      return OVERALL;
    case "week":
      return weekBoard(now);
    case "last_week":
      return weekBoard(now - WEEK);
    case "season":
      return seasonBoard(competitionId, season ?? currentSeasons.get(competitionId) ?? "");
  }
}
