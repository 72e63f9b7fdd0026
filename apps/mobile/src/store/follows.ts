import type { Follow, FollowTarget } from "@football/domain/api/follows";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signedIn } from "./session";

/** A followed team or player, with enough to draw it offline. */
export interface Followed extends FollowTarget {
  name: string;
  imageUrl: string | null;
  national: boolean;
}

export interface FollowChange extends FollowTarget {
  following: boolean;
}

interface FollowsState {
  items: Followed[];
  /** The account that `items` mirror, or null for a guest. It outlasts an expired session. */
  accountId: string | null;
  /** True from a sign-in until the server has taken in the follows made before it. */
  needsMerge: boolean;
  /** Changes that the account has yet to hear of, oldest first. */
  unsent: FollowChange[];
}

const initialState: FollowsState = { items: [], accountId: null, needsMerge: false, unsent: [] };

export function targetOf({ targetType, targetId }: FollowTarget): FollowTarget {
  return { targetType, targetId };
}

export function followRoute(
  following: boolean,
): `${"PUT" | "DELETE"} /follows/:targetType/:targetId` {
  return `${following ? "PUT" : "DELETE"} /follows/:targetType/:targetId`;
}

export function sameTarget(a: FollowTarget, b: FollowTarget): boolean {
  return a.targetType === b.targetType && a.targetId === b.targetId;
}

/** Sorted, so that the same follows always make the same query key. */
export function selectFollowedIds(state: FollowsState, type: FollowTarget["targetType"]): string[] {
  return state.items
    .filter(({ targetType }) => targetType === type)
    .map(({ targetId }) => targetId)
    .sort();
}

function queue(state: FollowsState, target: FollowTarget, following: boolean): void {
  if (state.accountId === null) return;
  state.unsent = state.unsent.filter((change) => !sameTarget(change, target));
  state.unsent.push({ ...targetOf(target), following });
}

export const followsSlice = createSlice({
  name: "follows",
  initialState,
  reducers: {
    followed(state, { payload }: PayloadAction<Followed>) {
      if (state.items.some((item) => sameTarget(item, payload))) return;
      state.items.push(payload);
      queue(state, payload, true);
    },
    unfollowed(state, { payload }: PayloadAction<FollowTarget>) {
      state.items = state.items.filter((item) => !sameTarget(item, payload));
      queue(state, payload, false);
    },
    followChangeSent(state, { payload }: PayloadAction<FollowChange>) {
      state.unsent = state.unsent.filter(
        (change) => !sameTarget(change, payload) || change.following !== payload.following,
      );
    },
    followsMerged(state) {
      state.needsMerge = false;
    },
    accountFollowsLoaded(state, { payload }: PayloadAction<Follow[]>) {
      // With unsent changes the list is already out of date, and is asked for again after them.
      if (state.accountId === null || state.unsent.length > 0) return;
      state.items = payload.map(({ targetType, targetId, name, imageUrl, national }) => {
        const known = state.items.find((item) => sameTarget(item, { targetType, targetId }));
        if (name === null && known) return known;
        return { targetType, targetId, name: name ?? `#${targetId}`, imageUrl, national };
      });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state, { payload: { id } }) =>
      state.accountId === id ? state : { ...state, accountId: id, needsMerge: true, unsent: [] },
    ),
});

export const { followed, unfollowed, followChangeSent, followsMerged, accountFollowsLoaded } =
  followsSlice.actions;
