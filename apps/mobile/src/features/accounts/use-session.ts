import { call } from "@football/client/call";
import { freshness } from "@football/client/freshness";
import { useServerQuery } from "@football/client/server-query";
import type { RouteInput, RouteOutput } from "@football/domain/api";
import type { UserProfile } from "@football/domain/api/accounts";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAppStore } from "../../store/hooks";
import { profileChanged } from "../../store/session";
import { type AppData, beginSession, endSession } from "./session";
import { useSignedIn } from "./use-profile";

type Verified = RouteOutput<"POST /auth/verify">;
type Proof = RouteInput<"POST /auth/verify">["body"];
type ProfileChange = RouteInput<"PATCH /account">["body"];

export function useAppData(): AppData {
  const store = useAppStore();
  const queryClient = useQueryClient();
  return useMemo(() => ({ store, queryClient }), [store, queryClient]);
}

export type Verification = UseMutationResult<Verified, Error, Proof>;

/** Trades the mailed link or code for a session. */
export function useVerification(): Verification {
  const app = useAppData();
  return useMutation({
    mutationFn: async (body: Proof) => {
      const verified = await call("POST /auth/verify", { body });
      await beginSession(app, verified.sessionToken, verified.profile);
      return verified;
    },
  });
}

export function useProfileChange(): UseMutationResult<UserProfile, Error, ProfileChange> {
  const { store, queryClient } = useAppData();
  return useMutation({
    mutationFn: (body: ProfileChange) => call("PATCH /account", { body }),
    onSuccess: (profile, { displayName }) => {
      store.dispatch(profileChanged(profile));
      // The name shows in rankings and leagues.
      if (displayName) void queryClient.invalidateQueries();
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const app = useAppData();
  return useMutation({
    mutationFn: async () => {
      // Leaving a device must work offline too. Nobody holds the token afterwards.
      await call("POST /auth/sign-out", {}).catch(() => undefined);
      await endSession(app);
    },
  });
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const app = useAppData();
  return useMutation({
    mutationFn: async () => {
      await call("DELETE /account", {});
      await endSession(app);
    },
  });
}

/** Picks up a name that was changed on another device. */
export function useProfileSync(): void {
  const store = useAppStore();
  useServerQuery({
    queryKey: ["profile sync"],
    queryFn: async ({ signal }) => {
      store.dispatch(profileChanged(await call("GET /account", {}, signal)));
      return null;
    },
    enabled: useSignedIn(),
    pace: freshness.calm,
    meta: { stored: false, background: true },
  });
}
