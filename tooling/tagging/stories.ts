import { likenessOf } from "@football/server/press/stories/likeness";
import { profileOf, type StoryArticle } from "@football/server/press/stories/profile";
import { createStoryIndex } from "@football/server/press/stories/story-index";
import { STORY_WINDOW, StoryShelf } from "@football/server/press/stories/story-shelf";
import type { Weights } from "@football/server/platform/linear-model";
import type { Tagger } from "@football/server/press/tagging/types";
import { fitLogistic, type Example } from "./fit-logistic";
import { readTable, textOf, type ArticleRow } from "./material";
import { measure, type Measure } from "./scores";

/** Story ids by article id. */
export type Stories = ReadonlyMap<string, string>;

export function readStories(file: string | URL): Stories {
  return new Map(readTable<"id" | "story">(file).map(({ id, story }) => [id, story]));
}

/** Tagged and oldest first, without other sports, as the server hands them to the index. */
export function storyArticles(rows: readonly ArticleRow[], tagger: Tagger): StoryArticle[] {
  return rows
    .flatMap((row) => {
      const article = textOf(row);
      const tags = tagger.tag(article);
      const time = row.date ?? row.firstSeen ?? "";
      // A time with no zone is read as UTC, so that every machine gives the same result.
      const publishedAt = Date.parse(/T[\d:.]+$/.test(time) ? `${time}Z` : time) || 0;
      return tags.football ? { ...article, ...tags, id: row.id, publishedAt } : [];
    })
    .sort((one, other) => one.publishedAt - other.publishedAt);
}

export function cluster(articles: readonly StoryArticle[], weights?: Weights): Stories {
  const index = createStoryIndex(weights);
  const stories = new Map<string, string>();
  for (const article of articles) {
    stories.set(article.id, index.assign(article));
    for (const { from, into } of index.takeMerges()) {
      for (const [id, story] of stories) if (story === from) stories.set(id, into);
    }
  }
  return stories;
}

function pairsWithin(groups: readonly string[]): number {
  const sizes = new Map<string, number>();
  let pairs = 0;
  for (const group of groups) {
    pairs += sizes.get(group) ?? 0;
    sizes.set(group, (sizes.get(group) ?? 0) + 1);
  }
  return pairs;
}

/** Pairwise. A labelled article that was given no story counts as standing alone. */
export function scoreStories(
  expected: Stories,
  found: Stories,
): Measure & { articles: number; pairs: number } {
  const rows = [...expected].map(([id, story]) => [story, found.get(id) ?? id] as const);
  const pairs = pairsWithin(rows.map(([story]) => story));
  const correct = pairsWithin(rows.map((row) => row.join()));
  return {
    articles: rows.length,
    pairs,
    ...measure(correct, pairsWithin(rows.map(([, story]) => story)), pairs),
  };
}

/** Replays the labelled days, and learns from each story that the index would have weighed. */
export function fitLikeness(articles: readonly StoryArticle[], stories: Stories): Weights {
  const shelf = new StoryShelf();
  const examples = articles.flatMap((article): Example[] => {
    shelf.removeBefore(article.publishedAt - STORY_WINDOW);
    const profile = profileOf(article);
    const storyId = stories.get(article.id) ?? article.id;
    const weighed = shelf.candidatesFor(profile).map((story) => {
      const likeness = likenessOf(profile, story, shelf.rarity);
      return {
        features: Object.keys(likeness),
        values: Object.values(likeness),
        positive: story.id === storyId,
      };
    });
    shelf.put(profile, storyId);
    return weighed;
  });
  return fitLogistic(examples, { leastUses: 1, penaltyOf: () => 1, steps: 1000 });
}
