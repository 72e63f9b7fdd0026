import { isRefusal } from "@football/client/api-error";
import { callAs, currentSessionToken } from "@football/client/call";
import { freshness } from "@football/client/freshness";
import { useServerQuery } from "@football/client/server-query";
import { useQueryClient } from "@tanstack/react-query";
import { deleteToken, readToken, saveToken } from "../../device/token";
import { type Departure, departed, departureSettled } from "../../store/departures";
import { followRoute, targetOf } from "../../store/follows";
import { useAppSelector, useAppStore } from "../../store/hooks";
import type { AppStore } from "../../store/store";

/** Sets the current session aside, to be told its unsent changes and then revoked. */
export async function recordDeparture(store: AppStore): Promise<void> {
  const token = currentSessionToken();
  if (!token) return;
  const { follows, account } = store.getState();
  const departure: Departure = {
    id: `departure-${Date.now()}-${store.getState().departures.items.length}`,
    unmerged: follows.needsMerge ? follows.items.map(targetOf) : [],
    changes: follows.unsent,
    language: account.unsentLanguage,
  };
  // A keychain that fails must not keep anyone signed in.
  await saveToken(token, departure.id).catch(() => {});
  store.dispatch(departed(departure));
}

/** What the server will never take must not keep the token alive. */
function passOverRefusal(error: unknown): void {
  if (!isRefusal(error)) throw error;
}

async function settle({ id, unmerged, changes, language }: Departure): Promise<void> {
  const token = await readToken(id);
  if (!token) return;
  if (unmerged.length > 0) {
    const body = { follows: unmerged };
    await callAs(token, "POST /follows/merge", { body }).catch(passOverRefusal);
  }
  for (const { following, ...params } of changes) {
    await callAs(token, followRoute(following), { params }).catch(passOverRefusal);
  }
  if (language)
    await callAs(token, "PATCH /account", { body: { language } }).catch(passOverRefusal);
  await callAs(token, "POST /auth/sign-out", {}).catch(passOverRefusal);
  await deleteToken(id);
}

/** Tells the server of sign-outs, as soon as it can be reached. */
export function useDepartures(): void {
  const store = useAppStore();
  const queryClient = useQueryClient();
  const next = useAppSelector((state) => state.departures.items[0]);
  useServerQuery({
    queryKey: ["departure", next?.id],
    queryFn: async () => {
      await settle(next!);
      store.dispatch(departureSettled(next!.id));
      // The same account may have signed in again meanwhile.
      void queryClient.invalidateQueries({ queryKey: ["follow sync"] });
      return null;
    },
    enabled: next !== undefined,
    pace: freshness.live,
    meta: { stored: false },
  });
}
