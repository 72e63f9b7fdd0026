import { usePicks } from "@football/client/predictions";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { pickInForce } from "../../picks/unsent-pick";
import { windowOf } from "../match-window";
import { useLockClock } from "../use-lock-clock";
import { useRefreshGameOnScoring } from "../use-refresh-game";

export interface RoundEntry {
  match: Match;
  saved: Prediction | undefined;
  open: boolean;
}

export function isUnpicked({ open, saved }: RoundEntry): boolean {
  return open && !pickInForce(saved);
}

export interface RoundEntries {
  data: RoundEntry[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Matches with their picks: first those that can still be picked, then the rest. */
export function useRoundEntries(source: UseQueryResult<{ items: Match[] }>): RoundEntries {
  const matches = source.data?.items;
  const picksQuery = usePicks(matches ?? [], true);
  const picks = picksQuery.data;
  useRefreshGameOnScoring(picks);
  const now = useLockClock(matches ?? []);
  const hasPick = (match: Match): boolean =>
    picks?.some(({ matchId }) => matchId === match.id) ?? false;
  // The clock ticks, but the list is rebuilt only when a match locks.
  const openFlags = matches
    ?.map((match) => Number(windowOf(match, now, hasPick(match)) === "open"))
    .join("");

  const data = useMemo(() => {
    if (!matches || !picks) return undefined;
    const entries = matches.map((match, index) => ({
      match,
      saved: picks.find(({ matchId }) => matchId === match.id),
      open: openFlags?.[index] === "1",
    }));
    return [...entries.filter(({ open }) => open), ...entries.filter(({ open }) => !open)];
  }, [matches, picks, openFlags]);

  return {
    data,
    error: source.error ?? picksQuery.error,
    refetch: () => Promise.all([source.refetch(), picksQuery.refetch()]),
  };
}
