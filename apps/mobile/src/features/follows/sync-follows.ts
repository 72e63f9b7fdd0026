import { errorStatus, isRefusal } from "@football/client/api-error";
import { call } from "@football/client/call";
import { MAX_FOLLOWS } from "@football/domain/limits";
import { showToast } from "@football/ui/toast";
import { i18n } from "../../i18n/i18n";
import {
  accountFollowsLoaded,
  followChangeSent,
  followRoute,
  followsMerged,
  sameTarget,
  targetOf,
} from "../../store/follows";
import type { AppStore } from "../../store/store";

/** A change that the server will never take must not hold up the ones behind it. */
function passOverRefusal(error: unknown): void {
  if (!isRefusal(error) || errorStatus(error) === 401) throw error;
  showToast(i18n.t("follow.refused"), { tone: "danger" });
}

async function mergeFollows(store: AppStore, signal: AbortSignal): Promise<void> {
  const follows = store.getState().follows.items.map(targetOf);
  const merged = await call("POST /follows/merge", { body: { follows } }, signal).catch(
    passOverRefusal,
  );
  store.dispatch(followsMerged());
  if (!merged) return;
  const count = follows.filter((own) => !merged.items.some((kept) => sameTarget(kept, own))).length;
  if (count === 0) return;
  showToast(i18n.t("accounts:followsLeftOut", { count, limit: MAX_FOLLOWS }), { tone: "warning" });
}

/** Tells the account what changed on this device, then takes the account's list. */
export async function syncFollows(store: AppStore, signal: AbortSignal): Promise<null> {
  if (store.getState().follows.needsMerge) await mergeFollows(store, signal);
  do {
    for (const change of store.getState().follows.unsent) {
      const { following, ...params } = change;
      await call(followRoute(following), { params }, signal).catch(passOverRefusal);
      store.dispatch(followChangeSent(change));
    }
    store.dispatch(accountFollowsLoaded((await call("GET /follows", {}, signal)).items));
  } while (store.getState().follows.unsent.length > 0);
  return null;
}
