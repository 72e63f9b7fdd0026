import type { Category } from "../../tagging/types";

/** What ranking needs to know of an article. */
export interface RankingFacts {
  id: string;
  publishedAt: number;
  category: Category;
  teamIds: readonly string[];
  playerIds: readonly string[];
  storyId: string;
  publisher: string;
  /** The revision at which it entered the feeds. */
  shownIn: number;
  /** The revision at which the editor hid it, if it is hidden. */
  hiddenIn: number | null;
}

export interface Follows {
  teams: readonly string[];
  players: readonly string[];
}

/** Articles newest first, laid out so that ranking reads numbers and few objects. */
export interface Timeline<Article extends RankingFacts> {
  articles: Article[];
  times: Float64Array;
  /** Each tag's positions in `articles`. */
  teams: Map<string, number[]>;
  players: Map<string, number[]>;
}

export function append<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function createTimeline<Article extends RankingFacts>(
  newestFirst: Article[],
): Timeline<Article> {
  const times = new Float64Array(newestFirst.length);
  const teams = new Map<string, number[]>();
  const players = new Map<string, number[]>();
  newestFirst.forEach((article, position) => {
    times[position] = article.publishedAt;
    for (const id of article.teamIds) append(teams, id, position);
    for (const id of article.playerIds) append(players, id, position);
  });
  return { articles: newestFirst, times, teams, players };
}

/** How many of the follows each position matches, and the highest of those counts. */
export function countMatches(
  timeline: Timeline<RankingFacts>,
  follows: Follows,
): { matches: Uint8Array; most: number } {
  const matches = new Uint8Array(timeline.times.length);
  const lists = [
    ...follows.teams.map((id) => timeline.teams.get(id)),
    ...follows.players.map((id) => timeline.players.get(id)),
  ];
  let most = 0;
  for (const positions of lists) {
    for (const position of positions ?? []) {
      const count = (matches[position] ?? 0) + 1;
      matches[position] = count;
      if (count > most) most = count;
    }
  }
  return { matches, most };
}
