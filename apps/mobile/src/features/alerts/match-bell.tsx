import { isBellOn } from "@football/domain/alert-choice";
import type { Match } from "@football/domain/api/matches";
import { IconButton } from "@football/ui/icon-button";
import { showToast } from "@football/ui/toast";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { bellSet } from "../../store/bells";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { useFollowedIds } from "../follows/use-follows";
import { usePermission } from "./use-permission";

interface MatchBellProps {
  match: Pick<Match, "id" | "homeTeamId" | "awayTeamId">;
}

/** Alerts for one match, on a navy header. It starts on for a followed team's match. */
export function MatchBell({ match }: MatchBellProps): ReactNode {
  const { t } = useTranslation("alerts");
  const dispatch = useAppDispatch();
  const { ask } = usePermission();
  const teamIds = useFollowedIds("team");
  const bells = useAppSelector((state) => state.bells.items);
  const on = isBellOn(match.id, [match.homeTeamId, match.awayTeamId], { teamIds, bells });

  function toggle(): void {
    dispatch(bellSet({ matchId: match.id, on: !on }));
    showToast(t(on ? "bell.off" : "bell.on"), { tone: "info" });
    if (!on) void ask();
  }

  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={t("bell.label")}
      icon={on ? BellRing : Bell}
      filled={on}
      color="onNavy"
      onPress={toggle}
    />
  );
}
