import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const REMEMBERED = 300;

interface AlertsState {
  deviceId: string | null;
  /** Whether the system's permission prompt has been shown. */
  asked: boolean;
  /** How far the server's alert log has been read. */
  cursor: string | null;
  /** The keys of the latest alerts raised on this device. */
  raised: string[];
  /** The keys of the latest transfer alerts that the log held, raised or not. */
  transfersSeen: string[];
}

const initialState: AlertsState = {
  deviceId: null,
  asked: false,
  cursor: null,
  raised: [],
  transfersSeen: [],
};

export const alertsSlice = createSlice({
  name: "alerts",
  initialState,
  reducers: {
    deviceIdChosen(state, { payload }: PayloadAction<string>) {
      state.deviceId = payload;
    },
    transfersSeen(state, { payload }: PayloadAction<string[]>) {
      state.transfersSeen = payload;
    },
    permissionAsked(state) {
      state.asked = true;
    },
    alertLogRead(state, { payload }: PayloadAction<{ cursor: string; raised: string[] }>) {
      state.cursor = payload.cursor;
      if (payload.raised.length === 0) return;
      state.raised = [...state.raised, ...payload.raised].slice(-REMEMBERED);
    },
  },
});

export const { deviceIdChosen, permissionAsked, alertLogRead, transfersSeen } = alertsSlice.actions;
