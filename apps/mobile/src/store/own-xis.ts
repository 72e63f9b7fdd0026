import type { PlayerRef } from "@football/domain/api/lineups";
import type { OwnXi, XiScore } from "@football/domain/own-xi";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Older elevens are forgotten. Their scores stay. */
const REMEMBERED = 60;

interface XiKey {
  matchId: string;
  teamId: string;
}

export interface SavedXi extends XiKey, OwnXi {
  kickoff: string;
  /** The probable XI as it stood at the fan's last edit, so that both knew the same. */
  model: PlayerRef[];
}

interface OwnXis {
  items: SavedXi[];
  /** By team, then match. */
  scores: Record<string, Record<string, XiScore>>;
}

const without = (items: SavedXi[], { matchId, teamId }: XiKey): SavedXi[] =>
  items.filter((item) => item.matchId !== matchId || item.teamId !== teamId);

export const ownXisSlice = createSlice({
  name: "ownXis",
  initialState: { items: [], scores: {} } as OwnXis,
  reducers: {
    xiSaved(state, { payload }: PayloadAction<SavedXi>) {
      state.items = [...without(state.items, payload), payload].slice(-REMEMBERED);
    },
    xiRemoved(state, { payload }: PayloadAction<XiKey>) {
      state.items = without(state.items, payload);
    },
    xiScored(state, { payload }: PayloadAction<XiKey & XiScore>) {
      const { matchId, teamId, fan, model } = payload;
      (state.scores[teamId] ??= {})[matchId] = { fan, model };
    },
  },
});

export const { xiSaved, xiRemoved, xiScored } = ownXisSlice.actions;
