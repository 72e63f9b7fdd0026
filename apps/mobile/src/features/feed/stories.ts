import type { Article } from "@football/domain/api/news";

/** An article, and those right after it in the feed that cover the same story. */
export interface Story {
  head: Article;
  others: Article[];
}

export function groupStories(articles: readonly Article[]): Story[] {
  const stories: Story[] = [];
  for (const article of articles) {
    const last = stories.at(-1);
    if (last?.head.storyId === article.storyId) last.others.push(article);
    else stories.push({ head: article, others: [] });
  }
  return stories;
}
