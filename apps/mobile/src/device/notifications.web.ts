import { DAY } from "@football/domain/time";
import {
  type DeviceNotification,
  nearestReminders,
  type Outcome,
  type Permission,
  type Reminder,
} from "./notification";

export const bannersOverApp: boolean = false;
export const systemName: string = "web";
/** A page cannot open the browser's settings. */
export const openSystemSettings: (() => Promise<void>) | null = null;
export const reminderLateness: number = 0;
/** Only iOS has `standalone`, and it has no notifications until the app is on the home screen. */
export const needsHomeScreen: boolean =
  "standalone" in navigator && navigator.standalone === false && !("Notification" in window);

const permissions = { granted: "granted", default: "askable", denied: "denied" } as const;

function currentPermission(): Permission {
  return "Notification" in window ? permissions[Notification.permission] : "denied";
}

/** Only Android has channels. */
export async function nameChannel(): Promise<void> {}

export function readPermission(): Promise<Permission> {
  return Promise.resolve(currentPermission());
}

export async function requestPermission(): Promise<void> {
  if ("Notification" in window) await Notification.requestPermission();
}

let onOpened: ((outcome: Outcome) => void) | undefined;

export async function showNotification(
  key: string,
  { title, body, path }: DeviceNotification,
): Promise<void> {
  // The tag makes one notification of the same alert from several tabs.
  const options = { body, tag: key, icon: "/icon-192.png", data: { path } };
  try {
    new Notification(title, options).addEventListener("click", () => {
      window.focus();
      onOpened?.({ path });
    });
  } catch {
    // Mobile browsers notify only through the service worker.
    await (await navigator.serviceWorker.getRegistration())?.showNotification(title, options);
  }
}

let timers: ReturnType<typeof setTimeout>[] = [];

/** Replaces all reminders. In a browser they fire only while the page is open. */
export function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  timers.forEach(clearTimeout);
  timers = nearestReminders(reminders)
    // A delay of over 24 days overflows and fires at once.
    .filter(({ at }) => at - Date.now() < 24 * DAY)
    .map((reminder) =>
      setTimeout(() => {
        if (currentPermission() === "granted") void showNotification(reminder.path, reminder);
      }, reminder.at - Date.now()),
    );
  return Promise.resolve();
}

export function onNotificationOpened(listener: (outcome: Outcome) => void): () => void {
  onOpened = listener;
  return () => {
    onOpened = undefined;
  };
}
