import { groupBy } from "@football/domain/groups";
import type { Language } from "@football/domain/languages";
import type { Moment } from "./moment";
import { versionsOf } from "./retagging";
import { type RankingFacts, Stacks, Timeline } from "./timeline";
import { computeTrends, type Trends } from "./trends";

export type Indexable = RankingFacts & { language: Language };

const MOMENTS_KEPT = 200;

/**
 * The recent articles in time order. News changes at its newest end, so an update takes articles
 * off that end as far back as the oldest change, and puts them on again.
 */
export class ArticleIndex<Article extends Indexable> {
  /** The last stored change that it holds. */
  revision = 0;
  /** Oldest first, hidden ones and replaced versions included. */
  readonly #all: Article[] = [];
  readonly #stories = new Stacks<Article>();
  readonly #trends = new Map<string, Trends>();
  readonly #timelines: Record<Language, Timeline<Article>> = {
    en: new Timeline(),
    es: new Timeline(),
    pt: new Timeline(),
    fr: new Timeline(),
  };

  get oldestTime(): number {
    return this.#all[0]?.publishedAt ?? Infinity;
  }

  timeline(language: Language): Timeline<Article> {
    return this.#timelines[language];
  }

  /** A story's articles in every language, oldest first. */
  story(storyId: string): readonly Article[] {
    return this.#stories.get(storyId) ?? [];
  }

  trends(moment: Moment): Trends {
    const key = `${moment.time}.${moment.revision}`;
    const known = this.#trends.get(key);
    if (known) return known;
    const trends = computeTrends(this.#all, moment);
    if (this.#trends.size >= MOMENTS_KEPT) this.#trends.clear();
    this.#trends.set(key, trends);
    return trends;
  }

  /** Adds or replaces some articles and removes others. An article's time never changes. */
  update(revision: number, changed: readonly Article[], removed: readonly Article[] = []): void {
    const touched = [...changed, ...removed];
    const ids = new Set(touched.map(({ id }) => id));
    const since = touched.reduce((time, { publishedAt }) => Math.min(time, publishedAt), Infinity);
    const popped = this.#popSince(since);
    const held = groupBy(
      popped.filter(({ id }) => ids.has(id)),
      ({ id }) => id,
    );
    this.#pushAll([
      ...popped.filter(({ id }) => !ids.has(id)),
      ...changed.flatMap((article) => versionsOf(article, held.get(article.id))),
    ]);
    this.#trends.clear();
    this.revision = revision;
  }

  /** Rewrites the whole index. */
  forgetBefore(time: number): void {
    this.#pushAll(this.#popSince(-Infinity).filter(({ publishedAt }) => publishedAt >= time));
  }

  #popSince(time: number): Article[] {
    const popped = this.#all.splice(this.#all.findLastIndex((a) => a.publishedAt < time) + 1);
    for (const { hiddenIn, language, storyId, replacedBy } of popped) {
      if (hiddenIn !== null) continue;
      this.#timelines[language].pop();
      if (!replacedBy) this.#stories.pop(storyId);
    }
    return popped;
  }

  #pushAll(articles: Article[]): void {
    for (const article of articles.sort((a, b) => a.publishedAt - b.publishedAt)) {
      this.#all.push(article);
      if (article.hiddenIn !== null) continue;
      this.#timelines[article.language].push(article);
      if (!article.replacedBy) this.#stories.push(article.storyId, article);
    }
  }
}
