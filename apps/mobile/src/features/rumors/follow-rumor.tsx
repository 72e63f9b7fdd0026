import type { Rumor } from "@football/domain/api/rumors";
import { Card } from "@football/ui/card";
import { SwitchRow } from "@football/ui/switch-row";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { rumorFollowed, rumorUnfollowed } from "../../store/followed-rumors";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { usePermission } from "../alerts/use-permission";

/** Alerts for one move. A record has settled it for good, so it can then only be unfollowed. */
export function FollowRumor({ rumor: { id, confirmed, closed } }: { rumor: Rumor }): ReactNode {
  const { t } = useTranslation("rumors");
  const dispatch = useAppDispatch();
  const { ask } = usePermission();
  const follows = useAppSelector((state) => state.followedRumors.ids.includes(id));
  const alertsAreOn = useAppSelector((state) => state.preferences.transferAlerts);
  if ((confirmed || closed) && !follows) return null;

  function follow(on: boolean): void {
    dispatch(on ? rumorFollowed(id) : rumorUnfollowed(id));
    if (on) void ask();
  }

  return (
    <Card paddingHorizontal="$md" paddingVertical="$xs">
      <SwitchRow
        label={t("follow.label")}
        hint={t(alertsAreOn ? "follow.hint" : "follow.alertsOff")}
        value={follows}
        onChange={follow}
      />
    </Card>
  );
}
