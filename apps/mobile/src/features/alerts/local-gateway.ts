import { call } from "@football/client/call";
import { serverNow } from "@football/client/server-clock";
import { alertKey, chooseAlerts } from "@football/domain/alert-choice";
import type { Alert } from "@football/domain/api/alerts";
import type { TransferAlert } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";
import { type Release, releaseAlerts } from "@football/domain/spoiler-delay";
import { SECOND } from "@football/domain/time";
import { readPermission } from "../../device/notifications";
import { alertLogRead } from "../../store/alerts";
import { selectFollowedIds } from "../../store/follows";
import type { AppStore } from "../../store/store";
import type { PushGateway } from "./push-gateway";
import { takeTransferAlerts } from "./transfer-alerts";

export const ALERT_POLL_INTERVAL = 10 * SECOND;

/** Polls the server's one alert log and picks from it here, so follows never leave the device. */
export function createLocalGateway(
  store: AppStore,
  onLineups?: (matchId: string) => void,
): PushGateway {
  let { alerts: prefs } = store.getState().preferences;
  let registration: { deviceId: string; pushToken: string; language: Language } | undefined;

  async function saveRegistration(): Promise<void> {
    if (!registration) return;
    const { deviceId, ...rest } = registration;
    await call("PUT /devices/:deviceId", { params: { deviceId }, body: { ...rest, prefs } });
  }

  async function readLog(
    signal: AbortSignal,
  ): Promise<Omit<Release, "due"> & { due: (Alert | TransferAlert)[] }> {
    const after = store.getState().alerts.cursor ?? undefined;
    const {
      items,
      cursor,
      transfers = [],
    } = await call("GET /alerts", { query: { after } }, signal);
    // Whoever has the match open wants its lineups, with an alert or without.
    for (const { type, matchId } of items) if (type === "lineups") onLineups?.(matchId);
    const { alerts, bells, follows, preferences } = store.getState();
    const chosen = chooseAlerts(items, {
      prefs,
      teamIds: selectFollowedIds(follows, "team"),
      bells: bells.items,
      raised: alerts.raised,
    });
    const { due, wait } = releaseAlerts(chosen, preferences.spoilerDelay, serverNow());
    // The cursor stays before a held alert, so the log itself keeps it through a restart.
    const readTo = wait === null ? cursor : (after ?? cursor);
    store.dispatch(alertLogRead({ cursor: readTo, raised: due.map(alertKey) }));
    return { due: [...due, ...takeTransferAlerts(store, transfers)], wait };
  }

  return {
    async register(deviceId, pushToken, language) {
      registration = { deviceId, pushToken, language };
      await saveRegistration();
      return readPermission(store.getState().alerts.asked);
    },

    async setPrefs(changed) {
      if (changed === prefs) return;
      prefs = changed;
      await saveRegistration();
    },

    onReceive(handler) {
      const stopping = new AbortController();
      let timer: ReturnType<typeof setTimeout> | undefined;

      async function poll(): Promise<void> {
        // After a failure the cursor is where it was, so the next poll misses nothing.
        const { due, wait } = await readLog(stopping.signal).catch(() => ({ due: [], wait: null }));
        if (stopping.signal.aborted) return;
        timer = setTimeout(() => void poll(), Math.min(wait ?? Infinity, ALERT_POLL_INTERVAL));
        for (const alert of due) await handler(alert);
      }

      void poll();
      return () => {
        stopping.abort();
        clearTimeout(timer);
      };
    },
  };
}
