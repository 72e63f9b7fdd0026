import type { UserProfile } from "@football/domain/api/accounts";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SessionState {
  profile: UserProfile | null;
  /** Where sign-in was opened. It is stored, since the mailed link may start the app afresh. */
  returnTo: string | null;
}

const initialState: SessionState = { profile: null, returnTo: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signInOpened(state, { payload }: PayloadAction<string>) {
      state.returnTo = payload;
    },
    signedIn(state, { payload }: PayloadAction<UserProfile>) {
      state.profile = payload;
    },
    profileChanged(state, { payload }: PayloadAction<UserProfile>) {
      if (state.profile?.id === payload.id) state.profile = payload;
    },
    /** The server refused the token. Follows and drafts stay for the next sign-in. */
    sessionExpired: () => initialState,
    /** The user left. The other slices drop the account's data too. */
    signedOut: () => initialState,
  },
});

export const { signInOpened, signedIn, profileChanged, sessionExpired, signedOut } =
  sessionSlice.actions;
