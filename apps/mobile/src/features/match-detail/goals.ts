import type { MatchEvent } from "@football/domain/api/matches";

export function isGoal({ type }: MatchEvent): boolean {
  return type === "goal" || type === "own_goal" || type === "penalty_goal";
}
