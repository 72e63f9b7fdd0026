import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  type StateFromReducersMapObject,
  configureStore,
  type EnhancedStore,
  type Reducer,
} from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";
import { alertsSlice } from "./alerts";
import { bellsSlice } from "./bells";
import { cacheReducer } from "./cache";
import { draftsSlice } from "./drafts";
import { followsSlice } from "./follows";
import { preferencesSlice } from "./preferences";
import { readArticlesSlice } from "./read-articles";
import { sessionSlice } from "./session";

/**
 * Each part has its own storage key, so one that cannot be read (Android refuses a value over
 * 2 MB) starts afresh without taking the others along.
 */
function persisted(key: string, reducer: Reducer): Reducer {
  // With a timeout, a slow read would count as nothing stored, and then be overwritten.
  const config = { key, storage: AsyncStorage, version: 1, timeout: 0 };
  return persistReducer(config, reducer);
}

const parts = {
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  follows: followsSlice.reducer,
  drafts: draftsSlice.reducer,
  readArticles: readArticlesSlice.reducer,
  alerts: alertsSlice.reducer,
  bells: bellsSlice.reducer,
  cache: cacheReducer,
};

export type AppState = StateFromReducersMapObject<typeof parts>;
export type AppStore = EnhancedStore<AppState>;

export function createStore(): AppStore {
  const stored = Object.entries(parts).map(([key, part]) => [key, persisted(key, part as Reducer)]);
  return configureStore({
    reducer: Object.fromEntries(stored) as typeof parts,
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
}
