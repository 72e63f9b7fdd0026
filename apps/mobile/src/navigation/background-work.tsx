import { useConnectionWatcher } from "../features/connection/use-connection-watcher";

/** What runs on every screen. A component of its own, so that its updates redraw nothing. */
export function BackgroundWork(): null {
  useConnectionWatcher();
  return null;
}
