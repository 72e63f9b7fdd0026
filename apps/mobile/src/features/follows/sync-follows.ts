import { errorStatus } from "@football/client/api-error";
import { call } from "@football/client/call";
import { showToast } from "@football/ui/toast";
import { i18n } from "../../i18n/i18n";
import { accountFollowsLoaded, followChangeSent, followsMerged } from "../../store/follows";
import type { AppStore } from "../../store/store";

const refusals = new Set<number | undefined>([400, 404, 409, 422]);

/** A change that the server will never take must not hold up the ones behind it. */
function passOverRefusal(error: unknown): void {
  if (!refusals.has(errorStatus(error))) throw error;
  showToast(i18n.t("follow.refused"), { tone: "danger" });
}

/** Tells the account what changed on this device, then takes the account's list. */
export async function syncFollows(store: AppStore, signal: AbortSignal): Promise<null> {
  const { needsMerge, items } = store.getState().follows;
  if (needsMerge) {
    const follows = items.map(({ targetType, targetId }) => ({ targetType, targetId }));
    await call("POST /follows/merge", { body: { follows } }, signal).catch(passOverRefusal);
    store.dispatch(followsMerged());
  }
  do {
    for (const change of store.getState().follows.unsent) {
      const { following, ...params } = change;
      const route = `${following ? "PUT" : "DELETE"} /follows/:targetType/:targetId` as const;
      await call(route, { params }, signal).catch(passOverRefusal);
      store.dispatch(followChangeSent(change));
    }
    store.dispatch(accountFollowsLoaded((await call("GET /follows", {}, signal)).items));
  } while (store.getState().follows.unsent.length > 0);
  return null;
}
