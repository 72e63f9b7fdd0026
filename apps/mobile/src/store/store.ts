import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineSlices, configureStore, type EnhancedStore, type Reducer } from "@reduxjs/toolkit";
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
function persisted<State extends object>(key: string, reducer: Reducer<State>): Reducer<State> {
  // With a timeout, a slow read would count as nothing stored, and then be overwritten.
  const config = { key, storage: AsyncStorage, version: 1, timeout: 0 };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

const reducer = combineSlices({
  session: persisted("session", sessionSlice.reducer),
  preferences: persisted("preferences", preferencesSlice.reducer),
  follows: persisted("follows", followsSlice.reducer),
  drafts: persisted("drafts", draftsSlice.reducer),
  readArticles: persisted("readArticles", readArticlesSlice.reducer),
  alerts: persisted("alerts", alertsSlice.reducer),
  bells: persisted("bells", bellsSlice.reducer),
  cache: persisted("cache", cacheReducer),
});

export type AppState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<AppState>;

export function createStore(): AppStore {
  return configureStore({
    reducer,
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
}
