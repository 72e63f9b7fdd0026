import type { FollowTarget } from "@football/domain/api/follows";
import type { Language } from "@football/domain/languages";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { FollowChange } from "./follows";

/** A session that has ended on this device, with what its account has yet to hear. */
export interface Departure {
  /** Its token is in the keychain under this name. */
  id: string;
  unmerged: FollowTarget[];
  changes: FollowChange[];
  language: Language | null;
}

export const departuresSlice = createSlice({
  name: "departures",
  initialState: { items: [] as Departure[] },
  reducers: {
    departed(state, { payload }: PayloadAction<Departure>) {
      state.items.push(payload);
    },
    departureSettled(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((departure) => departure.id !== id);
    },
  },
});

export const { departed, departureSettled } = departuresSlice.actions;
