import type { Match } from "./api/matches";

export type Side = "home" | "away";
export type TeamResult = "win" | "draw" | "loss";

/** Who went through a finished match as its winner, a shoot-out included. */
export function winnerOf({ status, homeScore, awayScore, shootOut }: Match): Side | undefined {
  if (status !== "finished") return undefined;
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
