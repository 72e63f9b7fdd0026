import type { Language } from "@football/domain/languages";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** What the user asked of the account, with no answer from the server yet. */
interface AccountState {
  unsentLanguage: Language | null;
  /** By the device's clock. While it is set, a refused token means that the account is gone. */
  deletionAskedAt: number | null;
}

const initialState: AccountState = { unsentLanguage: null, deletionAskedAt: null };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.unsentLanguage = payload;
    },
    languageSent(state, { payload }: PayloadAction<Language>) {
      if (state.unsentLanguage === payload) state.unsentLanguage = null;
    },
    deletionAsked(state, { payload }: PayloadAction<number>) {
      state.deletionAskedAt = payload;
    },
    deletionFailed(state) {
      state.deletionAskedAt = null;
    },
  },
});

export const { languageChosen, languageSent, deletionAsked, deletionFailed } = accountSlice.actions;
