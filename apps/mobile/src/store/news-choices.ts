import type { Article } from "@football/domain/api/news";
import { type Language, languages } from "@football/domain/languages";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type MutedPublisher = Pick<Article, "publisher" | "sourceName">;

export interface NewsChoices {
  /** Read besides the interface's language. */
  languages: Language[];
  muted: MutedPublisher[];
}

const initialState: NewsChoices = { languages: [], muted: [] };

export const newsChoicesSlice = createSlice({
  name: "newsChoices",
  initialState,
  reducers: {
    newsLanguageSet(state, { payload }: PayloadAction<{ language: Language; on: boolean }>) {
      state.languages = languages.filter((each) =>
        each === payload.language ? payload.on : state.languages.includes(each),
      );
    },
    publisherMuted(state, { payload: { publisher, sourceName } }: PayloadAction<MutedPublisher>) {
      if (!isMuted(state.muted, { publisher })) state.muted.push({ publisher, sourceName });
    },
    publisherUnmuted(state, { payload }: PayloadAction<MutedPublisher>) {
      state.muted = state.muted.filter(({ publisher }) => publisher !== payload.publisher);
    },
  },
});

export function isMuted(
  muted: readonly MutedPublisher[],
  article: Pick<Article, "publisher">,
): boolean {
  return muted.some(({ publisher }) => publisher === article.publisher);
}

export const { newsLanguageSet, publisherMuted, publisherUnmuted } = newsChoicesSlice.actions;
