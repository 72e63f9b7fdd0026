import { DAY, WEEK } from "../time";
import type { RecordedFixture } from "./recordings";

export const kickoffOf = ({ fixture }: RecordedFixture): number => fixture.timestamp * 1000;

/** Midnight by this machine's zone, which is taken to be the viewer's too. */
export const localDay = (time: number): number => new Date(time).setHours(0, 0, 0, 0);

export const wholeDaysBetween = (from: number, to: number): number =>
  Math.round((localDay(to) - localDay(from)) / DAY) * DAY;

/** The day written as YYYY-MM-DD, which must have a recorded match. */
export function askedMatchDay(matches: RecordedFixture[], date: string): number {
  const day = new Date(`${date}T00:00`).getTime();
  if (matches.some((match) => localDay(kickoffOf(match)) === day)) return day;
  throw new Error(`no match was recorded on "${date}". Name a day with one, as YYYY-MM-DD`);
}

/**
 * The recorded day that makes the best today: its matches are recorded in full, the feeds write
 * about their clubs, and the weeks around it hold other matches.
 */
export function chooseMatchDay(
  matches: RecordedFixture[],
  feedTexts: string[],
): number | undefined {
  const mentions = new Map<string, number>();
  const feedsNaming = (club: string): number => {
    const count = mentions.get(club) ?? feedTexts.filter((text) => text.includes(club)).length;
    mentions.set(club, count);
    return count;
  };

  const interest = new Map<number, number>();
  for (const match of matches) {
    const { events, lineups, teams } = match;
    const depth = lineups?.length ? 1 : events?.length ? 0.1 : 0.0001;
    const day = localDay(kickoffOf(match));
    const talk = 1 + feedsNaming(teams.home.name) + feedsNaming(teams.away.name);
    interest.set(day, Math.max(interest.get(day) ?? 0, depth * talk));
  }

  const kickoffs = matches.map(kickoffOf);
  const scored = [...interest].map(([day, best]) => {
    const neighbours = kickoffs.filter((kickoff) => Math.abs(kickoff - day) < WEEK).length;
    return { day, score: best * Math.sqrt(neighbours) };
  });
  return scored.sort((a, b) => b.score - a.score)[0]?.day;
}
