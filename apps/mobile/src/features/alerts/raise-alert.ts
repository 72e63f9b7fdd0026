import { alertKey } from "@football/domain/alert-choice";
import type { Alert } from "@football/domain/api/alerts";
import type { TransferAlert } from "@football/domain/api/rumors";
import { showToast } from "@football/ui/toast";
import { router } from "expo-router";
import { AppState } from "react-native";
import type { DeviceNotification, Outcome } from "../../device/notification";
import { bannersOverApp, readPermission, showNotification } from "../../device/notifications";
import type { AppData } from "../accounts/session";
import { describeSelections } from "../lineups/load";
import { describeAlert } from "./alert-text";
import { describeTransfer } from "./transfer-alerts";

export function refreshMatch({ queryClient }: AppData, id: string): void {
  void queryClient.invalidateQueries({ queryKey: ["GET /matches"] });
  void queryClient.invalidateQueries({ queryKey: ["GET /matches/:id", { params: { id } }] });
}

export function carryOut({ store }: AppData, { path, action }: Outcome): void {
  if (action) store.dispatch(action);
  // Unlike `push`, this stays on the screen if it is open already.
  if (path) router.navigate(path);
}

export async function raiseAlert(
  app: AppData,
  alert: Alert,
  pickLine: string | null,
): Promise<void> {
  // The score on screen must not lag behind the alert about it.
  refreshMatch(app, alert.matchId);

  const teamNews = alert.type === "lineups" ? await describeSelections(alert) : [];
  await notify(app, alertKey(alert), describeAlert(alert, pickLine, teamNews));
}

export async function raiseTransferAlert(app: AppData, alert: TransferAlert): Promise<void> {
  for (const route of ["GET /rumors", "GET /rumors/:id", "GET /transfers"]) {
    void app.queryClient.invalidateQueries({ queryKey: [route] });
  }
  await notify(app, alert.key, describeTransfer(alert));
}

async function notify(app: AppData, key: string, notification: DeviceNotification): Promise<void> {
  const granted = (await readPermission(app.store.getState().alerts.asked)) === "granted";

  if (AppState.currentState !== "background" && !(granted && bannersOverApp)) {
    const { title, body, path, choices } = notification;
    showToast(title, {
      tone: "info",
      detail: body,
      onPress: () => carryOut(app, { path }),
      actions: choices?.map((choice) => ({ ...choice, onPress: () => carryOut(app, choice) })),
    });
  }
  if (granted) await showNotification(key, notification);
}
