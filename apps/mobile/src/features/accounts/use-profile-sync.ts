import { call } from "@football/client/call";
import { freshness } from "@football/client/freshness";
import { useServerQuery } from "@football/client/server-query";
import { hasPassed, MINUTE } from "@football/domain/time";
import { deletionFailed, languageSent } from "../../store/account";
import { useAppSelector, useAppStore } from "../../store/hooks";
import { profileChanged } from "../../store/session";
import type { AppStore } from "../../store/store";
import { useSignedIn } from "./use-profile";

/** An account that still answers this long after a request to delete it was not deleted. */
const LONGEST_DELETION = MINUTE;

async function syncProfile(store: AppStore, signal: AbortSignal): Promise<null> {
  const { unsentLanguage: language, deletionAskedAt } = store.getState().account;
  const deletionIsOver =
    deletionAskedAt !== null && hasPassed(LONGEST_DELETION, deletionAskedAt, Date.now());
  const profile = await (language
    ? call("PATCH /account", { body: { language } }, signal)
    : call("GET /account", {}, signal));
  store.dispatch(profileChanged(profile));
  if (language) store.dispatch(languageSent(language));
  if (deletionIsOver && store.getState().account.deletionAskedAt === deletionAskedAt) {
    store.dispatch(deletionFailed());
  }
  return null;
}

/** Sends the language chosen here, and picks up a name that was changed on another device. */
export function useProfileSync(): void {
  const store = useAppStore();
  const { unsentLanguage, deletionAskedAt } = useAppSelector((state) => state.account);
  useServerQuery({
    queryKey: ["profile sync", unsentLanguage],
    queryFn: ({ signal }) => syncProfile(store, signal),
    enabled: useSignedIn(),
    pace: deletionAskedAt === null ? freshness.calm : freshness.live,
    meta: { stored: false },
  });
}
