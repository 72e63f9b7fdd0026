import type { UserProfile } from "@football/domain/api/accounts";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface AwaitedMail {
  email: string;
  /** By the device's clock. */
  sentAt: number;
  /** The mail server had yet to take it. */
  delayed: boolean;
}

// Reading the mail may end the app, and its link may start it afresh, so all of this is stored.
interface SessionState {
  profile: UserProfile | null;
  /** Where sign-in was opened. */
  returnTo: string | null;
  awaitedMail: AwaitedMail | null;
}

const initialState: SessionState = { profile: null, returnTo: null, awaitedMail: null };

/** Empties every personal part of the store. */
export const personLeft = createAction("personLeft");

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signInOpened(state, { payload }: PayloadAction<string>) {
      state.returnTo = payload;
    },
    mailAwaited(state, { payload }: PayloadAction<AwaitedMail | null>) {
      state.awaitedMail = payload;
    },
    signedIn(state, { payload }: PayloadAction<UserProfile>) {
      state.profile = payload;
      state.awaitedMail = null;
    },
    profileChanged(state, { payload }: PayloadAction<UserProfile>) {
      if (state.profile?.id === payload.id) state.profile = payload;
    },
    sessionEnded: () => initialState,
  },
});

export const { signInOpened, mailAwaited, signedIn, profileChanged, sessionEnded } =
  sessionSlice.actions;
