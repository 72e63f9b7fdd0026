import { refreshGame } from "@football/client/leaderboard";
import type { Prediction } from "@football/domain/api/predictions";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

/** New points mean that a match was scored, and so every other figure of the game has moved. */
export function useRefreshGameOn(points: number | string | undefined): void {
  const queryClient = useQueryClient();
  const seen = useRef(points);
  useEffect(() => {
    if (points === undefined) return;
    if (seen.current !== undefined && seen.current !== points) void refreshGame(queryClient);
    seen.current = points;
  }, [points, queryClient]);
}

export function useRefreshGameOnScoring(picks: Prediction[] | undefined): void {
  const scored = picks?.filter(({ state }) => state === "scored");
  useRefreshGameOn(scored?.map(({ matchId, points }) => `${matchId} ${points}`).join());
}
