import type { Article } from "@football/domain/api/news";
import { isMuted, type MutedPublisher } from "../../store/news-choices";

const SHOWN_BENEATH = 2;

/** A story in the place of its best-ranked article. */
export interface Story {
  head: Article;
  /** On the card from the start. They came on the head's page, so no later page makes a card grow. */
  beneath: Article[];
  /** Its other articles on the pages so far. */
  folded: Article[];
  page: number;
}

/** Each article once, and none of a muted publisher. */
export function foldStories(
  pages: readonly Article[][],
  muted: readonly MutedPublisher[],
): Story[] {
  const stories = new Map<string, Story>();
  // One that is ranked anew between two requests can be on both pages.
  const seen = new Set<string>();
  for (const [page, articles] of pages.entries()) {
    for (const article of articles) {
      if (seen.has(article.id) || isMuted(muted, article)) continue;
      seen.add(article.id);
      const story = stories.get(article.storyId);
      if (!story) stories.set(article.storyId, { head: article, beneath: [], folded: [], page });
      else if (story.page === page && story.beneath.length < SHOWN_BENEATH)
        story.beneath.push(article);
      else story.folded.push(article);
    }
  }
  return [...stories.values()];
}
