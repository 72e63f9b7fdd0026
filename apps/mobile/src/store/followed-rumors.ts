import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** A rumor is over within months, so the oldest give way. */
const REMEMBERED = 100;

export const followedRumorsSlice = createSlice({
  name: "followedRumors",
  initialState: { ids: [] as string[] },
  reducers: {
    rumorFollowed(state, { payload }: PayloadAction<string>) {
      state.ids = [...new Set([...state.ids, payload])].slice(-REMEMBERED);
    },
    rumorUnfollowed(state, { payload }: PayloadAction<string>) {
      state.ids = state.ids.filter((id) => id !== payload);
    },
  },
});

export const { rumorFollowed, rumorUnfollowed } = followedRumorsSlice.actions;
