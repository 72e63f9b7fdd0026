import {
  askedMatchDay,
  chooseMatchDay,
  kickoffOf,
  localDay,
  wholeDaysBetween,
} from "./replay/match-day";
import { readFeeds } from "./replay/recorded-feeds";
import { readRecordings, recordedFixtures } from "./replay/recordings";
import { ReplayData } from "./replay/replay-data";
import { type Clock, MINUTE } from "./time";
import { listen, type StandIn } from "./wire/stand-in-server";

export interface ReplayOptions {
  providerDirectory: string;
  feedsDirectory: string;
  /** The recorded day to make today, as YYYY-MM-DD. Without it one is chosen. */
  day?: string;
  now: Clock;
  /** When the replay's database was made (now). The recorded day is moved to this one. */
  createdAt?: number;
}

export interface ReplayStandIn extends StandIn {
  /** Today's matches that were recorded with lineups, as "Home v Away". */
  fullMatches: string[];
}

const NEWEST_ARTICLE_AGE = 10 * MINUTE;

/** A provider and publishers that repeat recordings as if they were today's. */
export async function startReplayStandIn(options: ReplayOptions): Promise<ReplayStandIn> {
  const { providerDirectory, feedsDirectory, day, now, createdAt = now() } = options;
  const feeds = await readFeeds(feedsDirectory, createdAt - NEWEST_ARTICLE_AGE);
  const recordings = await readRecordings(providerDirectory);
  const matches = recordedFixtures(recordings);
  const feedTexts = feeds.map(({ text }) => text);
  const recordedDay = day ? askedMatchDay(matches, day) : chooseMatchDay(matches, feedTexts);
  if (recordedDay === undefined) {
    throw new Error(`${providerDirectory} holds no recorded match of the twenty competitions`);
  }
  const timeline = { shift: wholeDaysBetween(recordedDay, createdAt), today: localDay(createdAt) };
  const standIn = await listen({ data: new ReplayData(recordings, matches, timeline), feeds });
  const fullMatches = matches
    .filter((match) => match.lineups?.length && localDay(kickoffOf(match)) === recordedDay)
    .map(({ teams }) => `${teams.home.name} v ${teams.away.name}`);
  return Object.assign(standIn, { fullMatches });
}
