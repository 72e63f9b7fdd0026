import { configureClient } from "@football/client/call";
import { prefetchFeed } from "@football/client/feed";
import { createQueryClient } from "@football/client/query-client";
import { languageOf } from "@football/domain/languages";
import { deviceLocales } from "../device/region";
import { serverUrl } from "../device/server-url";
import { type AppData, resumeSession } from "../features/accounts/session";
import { chooseFeed, chooseLanguages } from "../features/feed/feed-choice";
import { chooseLocale } from "../i18n/choose-locale";
import { switchLocale } from "../i18n/i18n";
import { persistQueries } from "../store/query-cache";
import { openStore } from "../store/store";

export interface RunningApp extends AppData {
  stop: () => void;
}

/** Reads what the device has stored: all that the screen at `path` needs. It waits for no reply. */
export async function startApp(path: string): Promise<RunningApp> {
  configureClient({ serverUrl });
  const store = await openStore();
  const queryClient = createQueryClient();
  const stopPersisting = persistQueries(store, queryClient);
  const { preferences, follows, newsChoices } = store.getState();
  const locale = chooseLocale(preferences.language, deviceLocales());
  if (path === "/" && preferences.onboarded) {
    // The news travels while the first screen is built.
    const languages = chooseLanguages(languageOf(locale), newsChoices.languages);
    prefetchFeed(queryClient, chooseFeed("all", languages, follows));
  }
  await Promise.all([resumeSession({ store, queryClient }), switchLocale(locale)]);

  function stop(): void {
    stopPersisting();
    queryClient.clear();
  }

  return { store, queryClient, stop };
}
