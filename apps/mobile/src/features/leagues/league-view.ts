import type { SeasonKey } from "@football/client/league-tables";
import type { League } from "@football/domain/api/leagues";
import { router } from "expo-router";
import type { ReactNode } from "react";

export const leagueTabs = ["table", "rounds", "picks", "members"] as const;
export type LeagueTab = (typeof leagueTabs)[number];

export interface LeagueTabProps {
  league: League;
  /** The season on show, which may be a past one. */
  shown: SeasonKey;
  /** Scrolls with the tab's content. */
  header: ReactNode;
}

/** The screen's address holds what is on show, so that a reload or a shared link opens the same. */
export function showInLeague(view: { tab: LeagueTab; round?: string; season?: string }): void {
  router.setParams(view);
}
