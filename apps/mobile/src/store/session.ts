import type { UserProfile } from "@football/domain/api/accounts";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SessionState {
  profile: UserProfile | null;
}

const initialState: SessionState = { profile: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<UserProfile>) => ({ profile: payload }),
    profileChanged(state, { payload }: PayloadAction<UserProfile>) {
      if (state.profile?.id === payload.id) state.profile = payload;
    },
    /** The server refused the token. Follows and drafts stay for the next sign-in. */
    sessionExpired: () => initialState,
    /** The user left. The other slices drop the account's data too. */
    signedOut: () => initialState,
  },
});

export const { signedIn, profileChanged, sessionExpired, signedOut } = sessionSlice.actions;
