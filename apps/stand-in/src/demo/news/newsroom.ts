import { DAY, MINUTE, startOfDay } from "../../time";
import type { Picture } from "../art/pictures";
import type { Club } from "../clubs/club";
import { memoize, range, sortedBy } from "../lookup";
import type { Saga } from "../people/transfer-market";
import type { Universe } from "../universe";
import { clubTopics, transferTopics } from "./club-topics";
import { matchTopics } from "./match-topics";
import { type Publisher, PUBLISHERS } from "./publishers";
import type { Topic } from "./topic";
import { writeUp } from "./write-up";

export interface Article {
  /** Starts with the day of publication, which is all that is needed to write it again. */
  id: string;
  publisher: Publisher;
  title: string;
  summary: string;
  publishedAt: number;
  picture: Picture;
}

const NEWS_DAYS = 3;
/** Long enough for a specialist to have a track record. */
const TRANSFER_DAYS = 45;

function appealOf(club: Club | undefined, { phrasebook }: Publisher): number {
  if (!club) return 0;
  const fame = (Math.max(club.strength - 66, 0) / 24) ** 2;
  return phrasebook.markets.includes(club.country) ? 0.25 + 0.75 * fame : 0.03 + 0.5 * fame;
}

function chanceOfCoverage({ facts, reach }: Topic, publisher: Publisher): number {
  const isTransfer = facts.fee !== undefined;
  if (publisher.transfersOnly) return isTransfer ? 0.65 * reach : 0;
  return reach * Math.max(appealOf(facts.club, publisher), appealOf(facts.other, publisher));
}

export class Newsroom {
  constructor(private readonly universe: Universe) {}

  /** What a publisher's feed holds at this time, newest first. */
  articlesOf(publisher: Publisher, time: number): Article[] {
    const oldest = time - (publisher.transfersOnly ? TRANSFER_DAYS : NEWS_DAYS) * DAY;
    const articles = this.articlesAround(time).filter(
      (article) => article.publisher === publisher && article.publishedAt > oldest,
    );
    return sortedBy(articles, ({ publishedAt }) => -publishedAt);
  }

  find(id: string, time: number): Article | undefined {
    const endOfDay = (Number.parseInt(id, 10) + 1) * DAY;
    const earliest = this.universe.genesis.createdAt - TRANSFER_DAYS * DAY;
    if (!(endOfDay > earliest)) return undefined;
    return this.articlesAround(Math.min(endOfDay, time)).find((article) => article.id === id);
  }

  private articlesAround(time: number): Article[] {
    const days = range(NEWS_DAYS + 3, -NEWS_DAYS - 1).map((day) => startOfDay(time) + day * DAY);
    return [
      ...days.flatMap(this.articlesOfDay),
      ...this.universe.market.sagasUntil(time, TRANSFER_DAYS).flatMap(this.articlesOfSaga),
    ].filter(({ publishedAt }) => publishedAt <= time);
  }

  private readonly articlesOfDay = memoize((day: number) =>
    this.cover([...matchTopics(this.universe, day), ...clubTopics(this.universe, day)]),
  );

  private readonly articlesOfSaga = memoize((saga: Saga) => this.cover(transferTopics(saga)));

  private cover(topics: Topic[]): Article[] {
    const { dice } = this.universe.genesis;
    return topics.flatMap((topic) => {
      const editors = dice("coverage", topic.key);
      return PUBLISHERS.filter((publisher) =>
        editors.chance(chanceOfCoverage(topic, publisher)),
      ).map((publisher) => {
        const publishedAt =
          topic.at + editors.between(1, topic.kind === "opener" ? 4 : 25) * MINUTE;
        return {
          id: `${Math.floor(publishedAt / DAY)}-${publisher.slug}-${topic.key}`,
          publisher,
          publishedAt,
          picture: { ...topic.picture, variant: editors.integer(0, 5) },
          ...writeUp(topic, publisher, dice("wording", topic.key)),
        };
      });
    });
  }
}
