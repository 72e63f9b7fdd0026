/** What a tap on a notification, or on one of its buttons, does. */
export interface Outcome {
  /** The screen that it opens. */
  path?: string;
  /** For the store. */
  action?: { type: string; payload: string };
}

export interface DeviceNotification {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** Buttons. A browser's own notifications show none. */
  choices?: (Outcome & { label: string })[];
}

export interface Reminder extends DeviceNotification {
  /** Epoch milliseconds by the device's clock. */
  at: number;
}

/** `askable` until the system's prompt has been answered. */
export type Permission = "granted" | "askable" | "denied";

/** iOS keeps only 64 scheduled notifications. */
const MAX_REMINDERS = 50;

export function nearestReminders(reminders: readonly Reminder[]): Reminder[] {
  return reminders
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
