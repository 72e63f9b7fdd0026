import { addTo } from "@football/domain/groups";
import type { Category } from "../../tagging/types";

/** What ranking needs to know of an article. */
export interface RankingFacts {
  id: string;
  publishedAt: number;
  category: Category;
  teamIds: readonly string[];
  playerIds: readonly string[];
  matchId: string | null;
  storyId: string;
  publisher: string;
  /** The revision at which it entered the feeds. */
  shownIn: number;
  /** The revision at which the editor hid it, if it is hidden. */
  hiddenIn: number | null;
  /** The revision at which it last changed. */
  revision: number;
  /** Set on a version from before the article was tagged again. */
  replacedBy?: RankingFacts;
}

export interface Follows {
  teams: readonly string[];
  players: readonly string[];
  /** On a match's own page, its articles count as followed, whoever they are tagged with. */
  matchId?: string;
}

/** Lists by key, each changed only at its end. */
export class Stacks<Value> extends Map<string, Value[]> {
  push(key: string, value: Value): void {
    addTo(this, key, value);
  }

  pop(key: string): void {
    const stack = this.get(key);
    stack?.pop();
    if (stack?.length === 0) this.delete(key);
  }
}

/** One language's articles, oldest first, laid out so that ranking reads numbers and few objects. */
export class Timeline<Article extends RankingFacts> {
  readonly articles: Article[] = [];
  readonly times: number[] = [];
  /** Each tag's positions in `articles`. */
  readonly #teams = new Stacks<number>();
  readonly #players = new Stacks<number>();
  readonly #fixtures = new Stacks<number>();
  /** A Buffer, for its fast search of one byte. */
  #matches = Buffer.alloc(0);

  push(article: Article): void {
    const position = this.articles.push(article) - 1;
    this.times.push(article.publishedAt);
    for (const id of article.teamIds) this.#teams.push(id, position);
    for (const id of article.playerIds) this.#players.push(id, position);
    if (article.matchId) this.#fixtures.push(article.matchId, position);
  }

  pop(): void {
    const article = this.articles.pop();
    this.times.pop();
    for (const id of article?.teamIds ?? []) this.#teams.pop(id);
    for (const id of article?.playerIds ?? []) this.#players.pop(id);
    if (article?.matchId) this.#fixtures.pop(article.matchId);
  }

  /** How many follows each position matches, good until the next call, and the highest count. */
  countMatches({ teams, players, matchId }: Follows): { matches: Buffer; most: number } {
    if (this.#matches.length !== this.times.length) this.#matches = Buffer.alloc(this.times.length);
    const matches = this.#matches.fill(0);
    let most = 0;
    for (const id of teams) most = Math.max(most, countInto(matches, this.#teams.get(id)));
    for (const id of players) most = Math.max(most, countInto(matches, this.#players.get(id)));
    if (matchId) most = Math.max(most, countInto(matches, this.#fixtures.get(matchId)));
    return { matches, most };
  }
}

function countInto(matches: Uint8Array, positions: readonly number[] = []): number {
  let most = 0;
  for (let index = 0; index < positions.length; index++) {
    const position = positions[index] ?? 0;
    const count = (matches[position] ?? 0) + 1;
    matches[position] = count;
    if (count > most) most = count;
  }
  return most;
}
