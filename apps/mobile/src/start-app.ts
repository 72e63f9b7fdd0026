import { configureClient } from "@football/client/call";
import { createQueryClient } from "@football/client/query-client";
import { getLocales } from "expo-localization";
import { persistStore } from "redux-persist";
import { serverUrl } from "./device/server-url";
import { type AppData, resumeSession } from "./features/accounts/session";
import { chooseLocale } from "./i18n/choose-locale";
import { switchLocale } from "./i18n/i18n";
import { persistQueries } from "./store/query-cache";
import { createStore } from "./store/store";

export interface RunningApp extends AppData {
  stop: () => void;
}

/** Reads what the device has stored: all that the first screen needs, with no network. */
export async function startApp(): Promise<RunningApp> {
  configureClient({ serverUrl });
  const store = createStore();
  const queryClient = createQueryClient();
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  const stopPersisting = persistQueries(store, queryClient);
  await Promise.all([
    resumeSession({ store, queryClient }),
    switchLocale(chooseLocale(store.getState().preferences.language, getLocales())),
  ]);

  function stop(): void {
    stopPersisting();
    queryClient.clear();
  }

  return { store, queryClient, stop };
}
