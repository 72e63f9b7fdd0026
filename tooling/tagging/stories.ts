import { HOUR } from "@football/domain/time";
import { moverOf } from "@football/server/press/news/ingest/mover";
import { anchorToMatch } from "@football/server/press/stories/match-anchor";
import { Schedule } from "@football/server/press/stories/schedule";
import { standsApart } from "@football/server/press/stories/apart";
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

export function readSchedule(file: string | URL): Schedule {
  return new Schedule(
    readTable<"kickoff" | "home" | "away">(file).map(({ kickoff, home, away }, index) => ({
      id: String(index),
      homeTeamId: home,
      awayTeamId: away,
      kickoff: Date.parse(kickoff),
    })),
  );
}

/** Tagged and oldest first, without other sports, as the server hands them to the index. */
export function storyArticles(
  rows: readonly ArticleRow[],
  tagger: Tagger,
  schedule = new Schedule([]),
): StoryArticle[] {
  return rows
    .flatMap((row): StoryArticle | [] => {
      const time = row.date ?? row.firstSeen ?? "";
      // A time with no zone is read as UTC, so that every machine gives the same result.
      const publishedAt = Date.parse(/T[\d:.]+$/.test(time) ? `${time}Z` : time) || 0;
      const article = { ...textOf(row), publishedAt };
      const tags = tagger.tag(article, (teamIds) => schedule.meetingOf(teamIds, publishedAt));
      if (!tags.football) return [];
      return {
        ...article,
        ...tags,
        ...(!row.date && { firstSeenAt: publishedAt }),
        id: row.id,
        publisher: row.source,
        matchId: anchorToMatch(article, tags, schedule)?.matchId ?? null,
        mover: moverOf(article, tags),
      };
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
function likenessExamples(articles: readonly StoryArticle[], stories: Stories): Example[] {
  const shelf = new StoryShelf();
  return articles.flatMap((article): Example[] => {
    shelf.removeBefore(article.publishedAt - STORY_WINDOW);
    const profile = profileOf(article);
    const storyId = stories.get(article.id) ?? article.id;
    const weighed = shelf
      .candidatesFor(profile)
      .filter((story) => !standsApart(profile, story))
      .map((story) => {
        const likeness = likenessOf(profile, story, shelf);
        return {
          features: Object.keys(likeness),
          values: Object.values(likeness),
          positive: story.id === storyId,
        };
      });
    shelf.put(profile, storyId);
    return weighed;
  });
}

/** The labelled days come in runs, with at least this long between them. */
const PERIOD_GAP = 20 * HOUR;

export function periodsOf(articles: readonly StoryArticle[]): StoryArticle[][] {
  const periods: StoryArticle[][] = [];
  articles.forEach((article, index) => {
    const gap = article.publishedAt - (articles[index - 1]?.publishedAt ?? -Infinity);
    if (gap > PERIOD_GAP) periods.push([]);
    periods.at(-1)?.push(article);
  });
  return periods;
}

/** The same articles as a first poll of feeds without dates finds them: at once, in no order. */
export function asBacklog(articles: readonly StoryArticle[]): StoryArticle[] {
  const digestOf = ({ id }: StoryArticle): string => id.slice(id.indexOf("-"));
  return articles
    .map((article) => ({ ...article, publishedAt: 0, firstSeenAt: 0 }))
    .sort((one, other) => (digestOf(one) < digestOf(other) ? -1 : 1));
}

export function fitLikeness(periods: readonly StoryArticle[][], stories: Stories): Weights {
  const examples = periods
    .flatMap((articles) => [articles, asBacklog(articles)])
    .flatMap((articles) => likenessExamples(articles, stories));
  return fitLogistic(examples, { leastUses: 1, penaltyOf: () => 3, steps: 600 });
}
