import { chanceFrom, type Measures, type Weights } from "../../platform/linear-model";
import { standsApart } from "./apart";
import { likenessOf } from "./likeness";
import committedWeights from "./likeness.weights.json" with { type: "json" };
import { profileOf, type Profile, type StoryArticle } from "./profile";
import type { Story } from "./story";
import { STORY_WINDOW, StoryShelf } from "./story-shelf";

export { STORY_WINDOW, type StoryArticle };

/** Every article of story `from` now belongs to story `into`. */
export interface StoryMerge {
  from: string;
  into: string;
}

export interface StoryIndex {
  /** The story that the article joins. One that opens a story gives it its own id. */
  assign(article: StoryArticle): string;
  /** The stories found to be one since the last call, in order. Apply them to the stored ids. */
  takeMerges(): StoryMerge[];
  /** Puts back a stored article with the story that it had, as after a restart. */
  restore(article: StoryArticle, storyId: string): void;
  /** Takes out an article that turned out not to be football. */
  remove(articleId: string): void;
  /** Frees the articles published before this time. */
  forgetBefore(time: number): void;
}

/** Chosen by cross-validation. A wrong join hides an article, which is worse than a repeat. */
const LEAST_LIKENESS = 0.55;
/** The mean likeness of one story's articles to another, at which the two are one. */
const LEAST_TO_MERGE = 0.4;
/** An article this near to a second story is a reason to compare the two stories. */
const LEAST_BRIDGE = 0.05;
/** A story is about a move when this much of it reports the move. The rest is reactions. */
const LEAST_MOVER_SHARE = 0.3;

/** Outside the catalogue a mover is only a surname, which another club's player may share. */
function isSameMove({ article }: Profile, likeness: Measures): boolean {
  const mayBeNamesake =
    !article.playerIds.includes(article.mover ?? "") && likeness["no team shared"] === 1;
  return (likeness["same mover"] ?? 0) >= LEAST_MOVER_SHARE && !mayBeNamesake;
}

export function createStoryIndex(weights: Weights = committedWeights): StoryIndex {
  const shelf = new StoryShelf();
  const merges: StoryMerge[] = [];

  function chanceOf(profile: Profile, story: Story): number {
    if (standsApart(profile, story)) return 0;
    const likeness = likenessOf(profile, story, shelf);
    const chance = chanceFrom(likeness, weights);
    // The same move is enough to join. Likeness still chooses between several such stories.
    return isSameMove(profile, likeness) ? LEAST_LIKENESS + (1 - LEAST_LIKENESS) * chance : chance;
  }

  /** A preview and a report may open two stories, which only later articles show to be one. */
  function mergeIfOne(story: Story, other: Story): Story {
    if (story.terms.match.size > 0 && other.terms.match.size > 0) return story;
    const asked = other.latest();
    const total = asked.reduce((sum, member) => sum + chanceOf(member, story), 0);
    if (total / asked.length < LEAST_TO_MERGE) return story;
    const [smaller, larger] =
      other.members.size > story.members.size ? [story, other] : [other, story];
    for (const member of Array.from(smaller.members)) shelf.put(member, larger.id);
    merges.push({ from: smaller.id, into: larger.id });
    return larger;
  }

  return {
    assign(article) {
      shelf.remove(article.id);
      const profile = profileOf(article);
      const ranked = shelf
        .candidatesFor(profile)
        .map((story) => ({ story, chance: chanceOf(profile, story) }))
        .sort((one, other) => other.chance - one.chance);
      const anchored = article.matchId && shelf.storyOfMatch(article.matchId);
      const [best, ...others] = anchored ? [{ story: anchored, chance: 1 }, ...ranked] : ranked;
      if (!best || best.chance < LEAST_LIKENESS) {
        shelf.put(profile, article.id);
        return article.id;
      }
      shelf.put(profile, best.story.id);
      const bridged = others
        .filter(({ chance }) => chance > LEAST_BRIDGE)
        .map(({ story }) => story);
      return bridged.reduce(mergeIfOne, best.story).id;
    },
    takeMerges: () => merges.splice(0),
    restore: (article, storyId) => shelf.put(profileOf(article), storyId),
    remove: (articleId) => shelf.remove(articleId),
    forgetBefore: (time) => shelf.removeBefore(time),
  };
}
