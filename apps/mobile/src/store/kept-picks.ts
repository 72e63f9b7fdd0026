import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const REMEMBERED = 100;

/** The matches whose pick the user has chosen to keep after seeing the lineups. */
export const keptPicksSlice = createSlice({
  name: "keptPicks",
  initialState: { matchIds: [] as string[] },
  reducers: {
    pickKept(state, { payload }: PayloadAction<string>) {
      const others = state.matchIds.filter((id) => id !== payload);
      state.matchIds = [...others, payload].slice(-REMEMBERED);
    },
  },
});

export const { pickKept } = keptPicksSlice.actions;
