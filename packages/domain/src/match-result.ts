import type { Match } from "./api/matches";

export type Side = "home" | "away";
export type TeamResult = "win" | "draw" | "loss";

/** Who won a finished match, a shoot-out included. In a second leg, who went through. */
export function winnerOf(match: Match): Side | undefined {
  const { status, homeScore, awayScore, shootOut, leg, tieWinnerId } = match;
  if (tieWinnerId) return tieWinnerId === match.homeTeamId ? "home" : "away";
  if (status !== "finished" || leg === 2) return undefined;
  const margin = shootOut ? shootOut.home - shootOut.away : (homeScore ?? 0) - (awayScore ?? 0);
  if (margin === 0) return undefined;
  return margin > 0 ? "home" : "away";
}

/** As records count it: a match that went to a shoot-out is a draw. */
export function resultFor(teamId: string, { homeTeamId, homeScore, awayScore }: Match): TeamResult {
  const margin = ((homeScore ?? 0) - (awayScore ?? 0)) * (teamId === homeTeamId ? 1 : -1);
  if (margin === 0) return "draw";
  return margin > 0 ? "win" : "loss";
}
