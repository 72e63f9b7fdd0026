import { errorStatus, isOutage } from "@football/client/api-error";
import { call, callAs, currentSessionToken } from "@football/client/call";
import { showToast } from "@football/ui/toast";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { i18n } from "../../i18n/i18n";
import { deletionAsked, deletionFailed } from "../../store/account";
import { type AppData, forgetDeletedAccount, onSessionRefused } from "./session";
import { useAppData } from "./use-session";

/** After a lost reply the request stays on record, and the next refusal of the token confirms it. */
export async function deleteAccount(app: AppData): Promise<void> {
  const { store } = app;
  const token = currentSessionToken();
  const askedBefore = store.getState().account.deletionAskedAt !== null;
  store.dispatch(deletionAsked(Date.now()));
  await store.flush();
  try {
    await callAs(token, "DELETE /account", {});
  } catch (error) {
    if (token !== currentSessionToken()) return;
    if (isOutage(error)) {
      await call("GET /account", {}).catch(() => {});
      throw error;
    }
    if (!askedBefore) store.dispatch(deletionFailed());
    if (errorStatus(error) !== 401) throw error;
    if (!askedBefore) showToast(i18n.t("accounts:signInToDelete"), { tone: "warning" });
    return onSessionRefused(app);
  }
  if (token === currentSessionToken()) await forgetDeletedAccount(app);
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const app = useAppData();
  return useMutation({ mutationFn: () => deleteAccount(app) });
}
