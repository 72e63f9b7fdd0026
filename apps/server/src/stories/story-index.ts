import type { Language } from "@football/domain/languages";
import { DAY } from "@football/domain/time";
import type { Category } from "../tagging/types";

export interface StoryArticle {
  id: string;
  title: string;
  summary: string;
  language: Language;
  /** Epoch milliseconds. */
  publishedAt: number;
  category: Category;
  teamIds: readonly string[];
  playerIds: readonly string[];
}

export interface StoryIndex {
  /** The story that the article joins. One that opens a story gives it its own id. */
  assign(article: StoryArticle): string;
  /** Puts back a stored article with the story that it had, as after a restart. */
  restore(article: StoryArticle, storyId: string): void;
  /** Frees the articles published before this time. */
  forgetBefore(time: number): void;
}

/** Articles further apart than this are never compared, so a rebuild needs none older. */
export const STORY_WINDOW = 2 * DAY;

export function createStoryIndex(): StoryIndex {
  const known = new Map<string, { article: StoryArticle; storyId: string }>();
  const subjectOf = (article: StoryArticle): string =>
    [article.category, ...article.playerIds, ...article.teamIds].toSorted().join();

  return {
    assign(article) {
      const match = [...known.values()].find(
        (other) =>
          article.playerIds.length > 0 &&
          Math.abs(other.article.publishedAt - article.publishedAt) < STORY_WINDOW &&
          subjectOf(other.article) === subjectOf(article),
      );
      const storyId = match?.storyId ?? article.id;
      known.set(article.id, { article, storyId });
      return storyId;
    },
    restore(article, storyId) {
      known.set(article.id, { article, storyId });
    },
    forgetBefore(time) {
      for (const [id, { article }] of known) if (article.publishedAt < time) known.delete(id);
    },
  };
}
