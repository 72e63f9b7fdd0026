import { call, callAs } from "@football/client/call";
import type { RouteInput, RouteOutput } from "@football/domain/api";
import type { UserProfile } from "@football/domain/api/accounts";
import { showToast } from "@football/ui/toast";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../store/hooks";
import { profileChanged } from "../../store/session";
import { type AppData, beginSession, signOut } from "./session";

type Verified = RouteOutput<"POST /auth/verify">;
type Proof = RouteInput<"POST /auth/verify">["body"];

export function useAppData(): AppData {
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMemo(() => ({ store, queryClient }), [store, queryClient]);
}

export type Verification = UseMutationResult<Verified, Error, Proof>;

/** Trades the mailed link or code for a session. */
export function useVerification(): Verification {
  const { t } = useTranslation("accounts");
  const app = useAppData();
  return useMutation({
    mutationFn: async (body: Proof) => {
      const verified = await callAs(undefined, "POST /auth/verify", { body });
      await beginSession(app, verified.sessionToken, verified.profile);
      showToast(t("signedInAs", { email: verified.profile.email }));
      return verified;
    },
  });
}

export function useRename(): UseMutationResult<UserProfile, Error, string> {
  const { store, queryClient } = useAppData();
  return useMutation({
    mutationFn: (displayName: string) => call("PATCH /account", { body: { displayName } }),
    onSuccess: (profile) => {
      store.dispatch(profileChanged(profile));
      // The name shows in rankings and leagues.
      void queryClient.invalidateQueries();
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const app = useAppData();
  return useMutation({
    mutationFn: () => signOut(app),
  });
}
