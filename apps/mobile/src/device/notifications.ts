import { HOUR } from "@football/domain/time";
import * as Device from "expo-device";
import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import {
  type DeviceNotification,
  nearestReminders,
  type Outcome,
  type Permission,
  type Reminder,
} from "./notification";

const CHANNEL = "matches";
const CHOICES = "choices";

/** A phone shows its own banner over the open app, so no toast is needed beside it. */
export const bannersOverApp: boolean = true;
export const systemName: string = Device.osName ?? Platform.OS;
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
/** How late a reminder may come. Android keeps exact alarms for apps that the user has allowed them. */
export const reminderLateness: number = Platform.OS === "android" ? HOUR : 0;
/** Whether notifications need the web app to be on the home screen first. */
export const needsHomeScreen: boolean = false;

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android files notifications under a named channel, and shows no prompt until the app has one. */
export async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reads "denied" before it has ever asked, and "can ask again" after one refusal. */
export async function readPermission(askedBefore: boolean): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain && !askedBefore ? "askable" : "denied";
}

export async function requestPermission(): Promise<void> {
  const { granted } = await Notifications.requestPermissionsAsync();
  if (granted) await scheduleReminders(wanted);
}

function content({
  title,
  body,
  path,
  choices,
}: DeviceNotification): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { path, choices } };
}

/** The system draws the buttons of a category that was named beforehand. */
async function categoryFor({
  choices,
}: DeviceNotification): Promise<{ categoryIdentifier?: string }> {
  if (!choices) return {};
  const buttons = choices.map(({ label, path }, index) => ({
    identifier: String(index),
    buttonTitle: label,
    options: { opensAppToForeground: path !== undefined },
  }));
  await Notifications.setNotificationCategoryAsync(CHOICES, buttons);
  return { categoryIdentifier: CHOICES };
}

export async function showNotification(
  key: string,
  notification: DeviceNotification,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { ...content(notification), ...(await categoryFor(notification)) },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
  });
}

async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const reminder of nearestReminders(reminders)) {
    await Notifications.scheduleNotificationAsync({
      content: content(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.at,
        channelId: CHANNEL,
      },
    });
  }
}

let wanted: readonly Reminder[] = [];
let scheduling = Promise.resolve();

/** Replaces all reminders with the nearest of these. They fire while the app is closed. */
export function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  wanted = reminders;
  // One after another, or two overlapping calls would leave both sets behind.
  scheduling = scheduling
    .then(() => replaceReminders(reminders))
    .catch(() => {
      // iOS refuses to schedule without permission.
    });
  return scheduling;
}

/** Reports taps on notifications, including the one that started the app. Returns how to stop. */
export function onNotificationOpened(listener: (outcome: Outcome) => void): () => void {
  function opened(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    const { identifier, content: shown } = response.notification.request;
    const { path, choices } = (shown.data ?? {}) as Partial<DeviceNotification>;
    if (typeof path !== "string") return;
    Notifications.clearLastNotificationResponse();
    const choice = choices?.[Number(response.actionIdentifier)];
    // Android leaves a notification in place when one of its buttons is pressed.
    if (choice) void Notifications.dismissNotificationAsync(identifier);
    listener(choice ?? { path });
  }
  opened(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(opened);
  return () => subscription.remove();
}
