import { onConnectionDoubted, useOnline, useOnReconnect } from "@football/client/connection";
import { healthQuery } from "@football/client/health";
import { SECOND } from "@football/domain/time";
// oxlint-disable-next-line no-restricted-imports -- The pace of health depends on the connection.
import { focusManager, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { onNetworkChange } from "../../device/network";

const WHEN_WELL = 30 * SECOND;
const WHEN_WAITING = 5 * SECOND;

/** Keeps the server's health current, pauses polling in the background and recovers from outages. */
export function useConnectionWatcher(): void {
  const queryClient = useQueryClient();
  const online = useOnline();
  const { data: providerTrouble } = useQuery({
    ...healthQuery,
    select: ({ provider }) => (provider.available ? provider.importProgress : "unavailable"),
    refetchInterval: ({ state: { data } }) =>
      online && data?.provider.available && data.provider.importProgress === null
        ? WHEN_WELL
        : WHEN_WAITING,
  });

  useEffect(() => {
    const appState = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state !== "background"),
    );
    const probe = (cancelRefetch: boolean) => (): void =>
      void queryClient.refetchQueries({ queryKey: healthQuery.queryKey }, { cancelRefetch });
    const stopNetwork = onNetworkChange(probe(true));
    const stopDoubting = onConnectionDoubted(probe(false));
    return () => {
      appState.remove();
      stopNetwork();
      stopDoubting();
    };
  }, [queryClient]);

  useOnReconnect(
    () =>
      void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false }),
  );

  // Screens fill as the first import goes on, and catch up when the provider is back.
  useEffect(() => {
    if (providerTrouble === null || providerTrouble === undefined) return undefined;
    return () => void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [providerTrouble, queryClient]);
}
