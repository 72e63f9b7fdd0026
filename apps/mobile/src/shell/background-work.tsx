import { InBackground } from "@football/client/in-view";
import { type ReactNode, useDeferredValue } from "react";
import { useDepartures } from "../features/accounts/departures";
import { useProfileSync } from "../features/accounts/use-profile-sync";
import { useAlerts } from "../features/alerts/use-alerts";
import { useConnectionWatcher } from "../features/connection/use-connection-watcher";
import { useFollowSync } from "../features/follows/use-follow-sync";
import { usePickReminders } from "../features/predictions/use-pick-reminders";

function Watchers(): null {
  useConnectionWatcher();
  useProfileSync();
  useDepartures();
  useFollowSync();
  useAlerts();
  usePickReminders();
  return null;
}

/** What runs on every screen, once the first is drawn. Its updates redraw nothing else. */
export function BackgroundWork(): ReactNode {
  return (
    useDeferredValue(true, false) && (
      <InBackground value>
        <Watchers />
      </InBackground>
    )
  );
}
