import type { NotificationPrefs } from "@football/domain/api/alerts";
import type { Language } from "@football/domain/languages";
import type { SpoilerDelay } from "@football/domain/spoiler-delay";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: "system" | "light" | "dark";
  onboarded: boolean;
  alerts: NotificationPrefs;
  transferAlerts: boolean;
  spoilerDelay: SpoilerDelay;
  /** Remind before a followed team's match that has no pick yet. */
  reminders: boolean;
  /** The competition, or the followed teams, last chosen for picking a round. */
  roundScope: string | null;
}

const initialState: Preferences = {
  language: null,
  theme: "system",
  onboarded: false,
  alerts: { goal: true, redCard: true, kickoff: true, fullTime: true, lineups: true },
  transferAlerts: true,
  spoilerDelay: 0,
  reminders: true,
  roundScope: null,
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
