import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import type { DehydratedState } from "@tanstack/react-query";

/** Server replies kept for the next start. */
export interface CacheState {
  queries: DehydratedState["queries"];
}

export const cacheSaved = createAction<CacheState["queries"]>("cache/saved");

// Not a slice, because Immer would walk and freeze every reply on each save.
export function cacheReducer(state: CacheState | undefined, action: UnknownAction): CacheState {
  return cacheSaved.match(action) ? { queries: action.payload } : (state ?? { queries: [] });
}
