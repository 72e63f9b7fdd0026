import { alertKey } from "@football/domain/alert-choice";
import type { Alert } from "@football/domain/api/alerts";
import { showToast } from "@football/ui/toast";
import { router } from "expo-router";
import { AppState } from "react-native";
import { bannersOverApp, readPermission, showNotification } from "../../device/notifications";
import type { AppData } from "../accounts/session";
import { describeAlert } from "./alert-text";

export async function raiseAlert(
  { store, queryClient }: AppData,
  alert: Alert,
  pickLine: string | null,
): Promise<void> {
  // The score on screen must not lag behind the alert about it.
  void queryClient.invalidateQueries({ queryKey: ["GET /matches"] });
  void queryClient.invalidateQueries({
    queryKey: ["GET /matches/:id", { params: { id: alert.matchId } }],
  });

  const { alerts } = store.getState();
  const notification = describeAlert(alert, pickLine);
  const granted = (await readPermission(alerts.asked)) === "granted";

  if (AppState.currentState !== "background" && !(granted && bannersOverApp)) {
    const { title, body, path } = notification;
    showToast(title, { tone: "info", detail: body, onPress: () => router.navigate(path) });
  }
  if (granted) await showNotification(alertKey(alert), notification);
}
