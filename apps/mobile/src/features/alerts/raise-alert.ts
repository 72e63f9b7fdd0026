import { alertKey } from "@football/domain/alert-choice";
import type { Alert } from "@football/domain/api/alerts";
import { showToast } from "@football/ui/toast";
import { router } from "expo-router";
import { AppState } from "react-native";
import type { Outcome } from "../../device/notification";
import { bannersOverApp, readPermission, showNotification } from "../../device/notifications";
import type { AppData } from "../accounts/session";
import { describeSelections } from "../lineups/load";
import { describeAlert } from "./alert-text";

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
  const notification = describeAlert(alert, pickLine, teamNews);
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
  if (granted) await showNotification(alertKey(alert), notification);
}
