import { useProfileSync } from "../features/accounts/use-session";
import { useAlerts } from "../features/alerts/use-alerts";
import { useConnectionWatcher } from "../features/connection/use-connection-watcher";
import { useFollowSync } from "../features/follows/use-follow-sync";
import { usePickReminders } from "../features/predictions/use-pick-reminders";

/** What runs on every screen. A component of its own, so that its updates redraw nothing. */
export function BackgroundWork(): null {
  useConnectionWatcher();
  useProfileSync();
  useFollowSync();
  useAlerts();
  usePickReminders();
  return null;
}
