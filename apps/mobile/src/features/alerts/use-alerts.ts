import { useOnline } from "@football/client/connection";
import type { Alert } from "@football/domain/api/alerts";
import type { TransferAlert } from "@football/domain/api/rumors";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { nameChannel, onNotificationOpened, systemName } from "../../device/notifications";
import { getRandomBytes } from "../../device/random";
import { useLanguage } from "../../i18n/use-locale";
import { deviceIdChosen } from "../../store/alerts";
import { useAppSelector } from "../../store/hooks";
import { useAppData } from "../accounts/use-session";
import { usePickLine } from "../picks/use-pick-line";
import { createLocalGateway } from "./local-gateway";
import { carryOut, raiseAlert, raiseTransferAlert, refreshMatch } from "./raise-alert";

function newDeviceId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

// A registration that fails is sent again when the connection returns, and at every start.
function tryLater(): void {}

/** Registers this device, raises its alerts on any screen, and opens the ones that are tapped. */
export function useAlerts(): void {
  const { t } = useTranslation("alerts");
  const app = useAppData();
  const [gateway] = useState(() =>
    createLocalGateway(app.store, (matchId) => refreshMatch(app, matchId)),
  );
  const deviceId = useAppSelector((state) => state.alerts.deviceId);
  const prefs = useAppSelector((state) => state.preferences.alerts);
  const userId = useAppSelector((state) => state.session.profile?.id);
  const language = useLanguage();
  const online = useOnline();
  const pickLine = usePickLine();

  const receive = useEffectEvent(async (alert: Alert | TransferAlert) => {
    if ("key" in alert) return raiseTransferAlert(app, alert);
    const aboutPick = alert.type === "lineups" || alert.type === "full_time";
    return raiseAlert(app, alert, aboutPick ? await pickLine(alert.matchId) : null);
  });

  useEffect(() => {
    if (!deviceId) app.store.dispatch(deviceIdChosen(newDeviceId()));
    else if (online)
      gateway.register(deviceId, `local:${systemName}:${deviceId}`, language).catch(tryLater);
    // The server ties the device to whoever is signed in, so a change of user registers again.
  }, [app, gateway, deviceId, language, online, userId]);

  useEffect(() => void nameChannel(t("channel")), [t]);
  useEffect(() => void gateway.setPrefs(prefs).catch(tryLater), [gateway, prefs]);
  useEffect(() => gateway.onReceive((alert) => receive(alert)), [gateway]);
  useEffect(() => onNotificationOpened((outcome) => carryOut(app, outcome)), [app]);
}
