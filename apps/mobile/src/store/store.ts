import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  type StateFromReducersMapObject,
  configureStore,
  type EnhancedStore,
  type Reducer,
} from "@reduxjs/toolkit";
import { createMigrate, persistReducer, persistStore } from "redux-persist";
import { accountSlice } from "./account";
import { alertsSlice } from "./alerts";
import { bellsSlice } from "./bells";
import { cacheReducer } from "./cache";
import { departuresSlice } from "./departures";
import { draftsSlice } from "./drafts";
import { followedRumorsSlice } from "./followed-rumors";
import { followsSlice } from "./follows";
import { keptPicksSlice } from "./kept-picks";
import { migrations, STORE_VERSION } from "./migrations";
import { newsChoicesSlice } from "./news-choices";
import { ownXisSlice } from "./own-xis";
import { preferencesSlice } from "./preferences";
import { readArticlesSlice } from "./read-articles";
import { personLeft, sessionSlice } from "./session";

/**
 * Each part has its own storage key, so one that cannot be read (Android refuses a value over
 * 2 MB) starts afresh without taking the others along.
 */
function persisted(key: string, reducer: Reducer): Reducer {
  // With a timeout, a slow read would count as nothing stored, and then be overwritten.
  const config = { key, storage: AsyncStorage, version: STORE_VERSION, timeout: 0 };
  const migrate = createMigrate(migrations[key] ?? {});
  return persistReducer({ ...config, migrate }, reducer);
}

/** What stays when another person takes the device. */
const deviceParts = {
  session: sessionSlice.reducer,
  departures: departuresSlice.reducer,
  preferences: preferencesSlice.reducer,
  alerts: alertsSlice.reducer,
};

/**
 * What tells anything of a person. A guest's passes to the account that signs in, and an account's
 * is emptied at sign-out, at deletion and when another signs in. Its slices need do nothing.
 */
const personalParts = {
  account: accountSlice.reducer,
  follows: followsSlice.reducer,
  followedRumors: followedRumorsSlice.reducer,
  drafts: draftsSlice.reducer,
  readArticles: readArticlesSlice.reducer,
  newsChoices: newsChoicesSlice.reducer,
  bells: bellsSlice.reducer,
  keptPicks: keptPicksSlice.reducer,
  ownXis: ownXisSlice.reducer,
  cache: cacheReducer,
};

function personal(reducer: Reducer): Reducer {
  return (state, action) => reducer(personLeft.match(action) ? undefined : state, action);
}

type Parts = typeof deviceParts & typeof personalParts;
export type AppState = StateFromReducersMapObject<Parts>;
export type AppStore = EnhancedStore<AppState> & {
  /** Writes every change to the device now. */
  flush: () => Promise<unknown>;
};

/** The store, filled with what the device has kept. */
export function openStore(): Promise<AppStore> {
  const parts = Object.entries({ ...deviceParts, ...personalParts }) as [string, Reducer][];
  const stored = parts.map(([key, part]) => [
    key,
    persisted(key, key in personalParts ? personal(part) : part),
  ]);
  const store = configureStore({
    reducer: Object.fromEntries(stored) as Parts,
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () =>
      resolve({ ...store, flush: () => persistor.flush() }),
    );
  });
}
