import type { MatchDetail } from "@football/domain/api/matches";
import { STARTERS } from "@football/domain/lineup-layout";
import { missesOf, type OwnPlayer, type OwnXi, type XiScore } from "@football/domain/own-xi";
import { useEffect } from "react";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { type SavedXi, xiScored } from "../../../store/own-xis";
import { keyOf, type Side } from "../sides";

export function useSavedXi(matchId: string, teamId: string): SavedXi | undefined {
  return useAppSelector(({ ownXis }) =>
    ownXis.items.find((item) => item.matchId === matchId && item.teamId === teamId),
  );
}

/** Scores a saved XI once the team has named eleven, and again after a late change. */
export function useXiScore(
  match: MatchDetail | undefined,
  saved: SavedXi | undefined,
): (XiScore & { misses: OwnPlayer[] }) | null {
  const dispatch = useAppDispatch();
  const starters = match?.lineups.find(({ teamId }) => teamId === saved?.teamId)?.starters;
  const ready = saved && starters?.length === STARTERS;
  const misses = ready ? missesOf(saved.starters, starters) : null;
  const fan = misses && STARTERS - misses.length;
  const model = ready ? STARTERS - missesOf(saved.model, starters).length : null;
  useEffect(() => {
    if (!saved || fan === null || model === null) return;
    dispatch(xiScored({ matchId: saved.matchId, teamId: saved.teamId, fan, model }));
  }, [dispatch, saved, fan, model]);
  return misses && fan !== null && model !== null ? { fan, model, misses } : null;
}

/** The side with the fan's eleven in place of ours, and the photos that ours has. */
export function withOwnXi(side: Side, { formation, starters }: OwnXi): Side {
  const squad = [...(side.probable?.starters ?? []), ...(side.probable?.reserves ?? [])];
  const shown = starters.map((player) => ({
    ...player,
    hasPage: false,
    photoUrl: squad.find((known) => keyOf(known) === keyOf(player))?.photoUrl ?? null,
  }));
  return { ...side, eleven: { formation, layout: "pitch", starters: shown } };
}
