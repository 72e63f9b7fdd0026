import { configureClient } from "@football/client/call";
import { healthQuery } from "@football/client/health";
import type { UserProfile } from "@football/domain/api/accounts";
import type { UnknownAction } from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";
import { deleteToken, readToken, saveToken } from "../../device/token";
import { cacheSaved } from "../../store/cache";
import { sessionExpired, signedIn, signedOut } from "../../store/session";
import type { AppStore } from "../../store/store";

export interface AppData {
  store: AppStore;
  queryClient: QueryClient;
}

/** Any reply may hold something of the account's, so all go and those on screen are fetched anew. */
function forgetReplies({ store, queryClient }: AppData): void {
  store.dispatch(cacheSaved([]));
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey[0] !== healthQuery.queryKey[0],
  });
}

async function dropSession(app: AppData, reason: UnknownAction): Promise<void> {
  configureClient({ sessionToken: undefined });
  app.store.dispatch(reason);
  forgetReplies(app);
  await deleteToken();
}

/** Picks up the session of the last run. */
export async function resumeSession(app: AppData): Promise<void> {
  configureClient({
    sessionToken: undefined,
    onSessionRefused: () => void dropSession(app, sessionExpired()),
  });
  // The iOS keychain outlives an uninstall, so a token counts only beside its profile.
  if (!app.store.getState().session.profile) return;
  const token = await readToken().catch(() => null);
  if (token) configureClient({ sessionToken: token });
  else await dropSession(app, sessionExpired());
}

export async function beginSession(
  app: AppData,
  sessionToken: string,
  profile: UserProfile,
): Promise<void> {
  await saveToken(sessionToken);
  const previous = app.store.getState().session.profile;
  // A link for another account must not hand it this one's follows and drafts.
  if (previous && previous.id !== profile.id) app.store.dispatch(signedOut());
  configureClient({ sessionToken });
  app.store.dispatch(signedIn(profile));
  if (previous) forgetReplies(app);
  else void app.queryClient.invalidateQueries();
}

export function endSession(app: AppData): Promise<void> {
  return dropSession(app, signedOut());
}
