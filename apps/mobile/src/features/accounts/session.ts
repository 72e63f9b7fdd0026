import { configureClient } from "@football/client/call";
import { healthQuery } from "@football/client/health";
import type { UserProfile } from "@football/domain/api/accounts";
import { showToast } from "@football/ui/toast";
import type { QueryClient } from "@tanstack/react-query";
import { deleteToken, readToken, saveToken } from "../../device/token";
import { i18n } from "../../i18n/i18n";
import { deletionFailed } from "../../store/account";
import { cacheSaved } from "../../store/cache";
import { personLeft, sessionEnded, signedIn } from "../../store/session";
import type { AppStore } from "../../store/store";
import { recordDeparture } from "./departures";

export interface AppData {
  store: AppStore;
  queryClient: QueryClient;
}

/** The account that the store's personal parts belong to. It outlasts an expired session. */
function ownerOf(store: AppStore): string | null {
  return store.getState().follows.accountId;
}

// The token changes after the store is written, and goes before another account arrives. So
// whenever the app is ended, a stored token stands beside its own account's data or beside none.

async function closeSession({ store, queryClient }: AppData): Promise<void> {
  configureClient({ sessionToken: undefined });
  store.dispatch(sessionEnded());
  // Any reply may hold something of the account's, so all go and those in view are fetched anew.
  store.dispatch(cacheSaved([]));
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey[0] !== healthQuery.queryKey[0],
  });
  await store.flush();
  await deleteToken();
}

function forgetAccount(app: AppData): Promise<void> {
  app.store.dispatch(personLeft());
  return closeSession(app);
}

export async function forgetDeletedAccount(app: AppData): Promise<void> {
  await forgetAccount(app);
  showToast(i18n.t("accounts:deleted"));
}

/** The server no longer knows the token. What is personal waits for the same account's return. */
export function onSessionRefused(app: AppData): Promise<void> {
  const deleted = app.store.getState().account.deletionAskedAt !== null;
  return deleted ? forgetDeletedAccount(app) : closeSession(app);
}

/** Works offline too: the server hears of it when it can. */
export async function signOut(app: AppData): Promise<void> {
  await recordDeparture(app.store);
  await forgetAccount(app);
}

/** Picks up the session of the last run. */
export async function resumeSession(app: AppData): Promise<void> {
  configureClient({ sessionToken: undefined, onSessionRefused: () => void onSessionRefused(app) });
  // The iOS keychain outlives an uninstall, so a token counts only beside its profile.
  if (!app.store.getState().session.profile) return;
  const token = await readToken().catch(() => null);
  if (token) configureClient({ sessionToken: token });
  else await closeSession(app);
}

/** A guest's follows, drafts and the like become the account's. Another account's are dropped. */
export async function beginSession(
  app: AppData,
  sessionToken: string,
  profile: UserProfile,
): Promise<void> {
  const { store, queryClient } = app;
  const previous = store.getState().session.profile;
  if (previous?.id === profile.id) await recordDeparture(store);
  else if (previous) await signOut(app);
  if ((ownerOf(store) ?? profile.id) !== profile.id) store.dispatch(personLeft());

  // Requests under way were made as a guest.
  void queryClient.cancelQueries();
  configureClient({ sessionToken });
  store.dispatch(deletionFailed());
  store.dispatch(signedIn(profile));
  void queryClient.invalidateQueries();
  await store.flush();
  await saveToken(sessionToken);
}
