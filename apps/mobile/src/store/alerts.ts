import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const REMEMBERED = 300;

interface Bell {
  matchId: string;
  /** False mutes a match of a followed team. */
  on: boolean;
}

interface AlertsState {
  deviceId: string | null;
  /** How far the server's alert log has been read. */
  cursor: string | null;
  /** The keys of the latest alerts raised on this device. */
  raised: string[];
  bells: Bell[];
}

const initialState: AlertsState = { deviceId: null, cursor: null, raised: [], bells: [] };

export const alertsSlice = createSlice({
  name: "alerts",
  initialState,
  reducers: {
    deviceIdChosen(state, { payload }: PayloadAction<string>) {
      state.deviceId = payload;
    },
    alertLogRead(state, { payload }: PayloadAction<{ cursor: string; raised: string[] }>) {
      state.cursor = payload.cursor;
      state.raised = [...state.raised, ...payload.raised].slice(-REMEMBERED);
    },
    bellSet(state, { payload }: PayloadAction<Bell>) {
      const others = state.bells.filter(({ matchId }) => matchId !== payload.matchId);
      state.bells = [...others, payload].slice(-REMEMBERED);
    },
  },
});

export const { deviceIdChosen, alertLogRead, bellSet } = alertsSlice.actions;
