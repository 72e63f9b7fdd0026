import { call } from "@football/client/call";
import { alertKey } from "@football/domain/alert-choice";
import type { Alert } from "@football/domain/api/alerts";
import type { Prediction } from "@football/domain/api/predictions";
import { showToast } from "@football/ui/toast";
import { router } from "expo-router";
import { AppState } from "react-native";
import { bannersOverApp, readPermission, showNotification } from "../../device/notifications";
import type { AppData } from "../accounts/session";
import { describeAlert } from "./alert-text";

async function findPick({ type, matchId }: Alert): Promise<Prediction | undefined> {
  if (type !== "lineups" && type !== "full_time") return undefined;
  // Without a pick, or without an answer, the alert still goes out.
  return call("GET /predictions/:matchId", { params: { matchId } }).catch(() => undefined);
}

export async function raiseAlert({ store, queryClient }: AppData, alert: Alert): Promise<void> {
  // The score on screen must not lag behind the alert about it.
  void queryClient.invalidateQueries({ queryKey: ["GET /matches"] });
  void queryClient.invalidateQueries({
    queryKey: ["GET /matches/:id", { params: { id: alert.matchId } }],
  });

  const { session, alerts } = store.getState();
  const notification = describeAlert(alert, session.profile ? await findPick(alert) : undefined);
  const granted = (await readPermission(alerts.asked)) === "granted";

  if (AppState.currentState !== "background" && !(granted && bannersOverApp)) {
    const { title, body, path } = notification;
    showToast(title, { tone: "info", detail: body, onPress: () => router.push(path) });
  }
  if (granted) await showNotification(alertKey(alert), notification);
}
