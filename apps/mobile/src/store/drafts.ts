import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface DraftPick {
  homeGoals: number;
  awayGoals: number;
}

/** Picks that are set but not submitted. */
const initialState: { byMatch: Record<string, DraftPick> } = { byMatch: {} };

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<DraftPick & { matchId: string }>) {
      state.byMatch[payload.matchId] = {
        homeGoals: payload.homeGoals,
        awayGoals: payload.awayGoals,
      };
    },
    draftCleared(state, { payload: matchId }: PayloadAction<string>) {
      delete state.byMatch[matchId];
    },
  },
});

export const { draftChanged, draftCleared } = draftsSlice.actions;
