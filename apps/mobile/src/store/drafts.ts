import type { Pairing } from "@football/domain/pairing";
import type { PickedGoals } from "@football/domain/points";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** With the teams that it was set for. Those from 0.1.0 name none. */
export type DraftPick = PickedGoals & Partial<Pairing>;

/** Picks that are set but not submitted. */
const initialState: { byMatch: Record<string, DraftPick> } = { byMatch: {} };

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<DraftPick & { matchId: string }>) {
      const { matchId, ...draft } = payload;
      state.byMatch[matchId] = draft;
    },
    draftCleared(state, { payload: matchId }: PayloadAction<string>) {
      delete state.byMatch[matchId];
    },
  },
});

export const { draftChanged, draftCleared } = draftsSlice.actions;
