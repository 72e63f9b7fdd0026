import type { Bell } from "@football/domain/alert-choice";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const REMEMBERED = 300;

export const bellsSlice = createSlice({
  name: "bells",
  initialState: { items: [] as Bell[] },
  reducers: {
    bellSet(state, { payload }: PayloadAction<Bell>) {
      const others = state.items.filter(({ matchId }) => matchId !== payload.matchId);
      state.items = [...others, payload].slice(-REMEMBERED);
    },
  },
});

export const { bellSet } = bellsSlice.actions;
