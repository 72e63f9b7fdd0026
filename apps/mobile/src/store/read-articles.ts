import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const REMEMBERED = 500;

/** Ids of the articles opened last. */
export const readArticlesSlice = createSlice({
  name: "readArticles",
  initialState: { ids: [] as string[] },
  reducers: {
    articleRead(state, { payload: id }: PayloadAction<string>) {
      if (!state.ids.includes(id)) state.ids = [...state.ids, id].slice(-REMEMBERED);
    },
  },
});

export const { articleRead } = readArticlesSlice.actions;
