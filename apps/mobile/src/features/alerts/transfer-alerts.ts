import { isFollowedMove } from "@football/domain/alert-choice";
import type { TransferAlert } from "@football/domain/api/rumors";
import type { DeviceNotification } from "../../device/notification";
import { i18n } from "../../i18n/i18n";
import { createNames } from "../../i18n/names";
import { rumorPath } from "../../navigation/links";
import { transfersSeen } from "../../store/alerts";
import { selectFollowedIds } from "../../store/follows";
import type { AppStore } from "../../store/store";

/** The log's transfer alerts that are new to this device and meant for it. */
export function takeTransferAlerts(store: AppStore, log: TransferAlert[]): TransferAlert[] {
  const { alerts, follows, followedRumors, preferences } = store.getState();
  const fresh = log.filter(({ key }) => !alerts.transfersSeen.includes(key));
  if (fresh.length > 0) store.dispatch(transfersSeen(log.map(({ key }) => key)));
  const followed = {
    rumorIds: followedRumors.ids,
    playerIds: selectFollowedIds(follows, "player"),
    teamIds: selectFollowedIds(follows, "team"),
  };
  return fresh.filter((alert) => preferences.transferAlerts && isFollowedMove(alert, followed));
}

export function describeTransfer(alert: TransferAlert): DeviceNotification {
  const { rumorId, player, to, stage, confirmed, closed } = alert;
  const t = i18n.getFixedT(null, "rumors");
  const club = createNames(i18n.getFixedT(null, "names")).team(to);
  const outcome = confirmed ? "confirmed" : closed ? "closed" : stage;
  const isCorroboration = !confirmed && stage !== "denied";
  return {
    title: `🔁 ${player.name} → ${club}`,
    body: isCorroboration
      ? t("alert.corroborated", { status: t(`status.${outcome}`) })
      : t(`status.${outcome}`),
    path: rumorId ? rumorPath(rumorId) : "/rumors?tab=deals",
  };
}
