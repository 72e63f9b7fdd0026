import { playedTogether } from "@football/domain/league-calendar";
import { isInPlay } from "@football/domain/match-polling";
import { lockTime, pickWindow } from "@football/domain/pick-lock";
import { DAY } from "@football/domain/time";
import type { LeagueFixture, Round } from "./calendar";

/** How long a round that has ended stays the current one, from its last kickoff. */
const AFTERGLOW = DAY;
/** How early a match is offered at the latest. Longer than a reminder's lead, which links to it. */
const NOTICE = 2 * DAY;

/** Whether a first pick can be made. */
export function isOpen(match: LeagueFixture, now: number): boolean {
  return pickWindow(match, now, false) === "open";
}

/** The rounds to pick: that of the next open match, rearranged ones aside, and any about to begin. */
function openRounds(rounds: Round[], now: number): Round[] {
  const ahead = rounds.filter(({ matches }) =>
    playedTogether(matches).some((match) => isOpen(match, now) && match.kickoff > now - DAY),
  );
  return ahead.filter(({ startsAt }, index) => index === 0 || startsAt <= now + NOTICE);
}

/** The open rounds, and what else locks soon or before they are over. Soonest first. */
export function matchesToPick(rounds: Round[], now: number): LeagueFixture[] {
  const open = openRounds(rounds, now);
  const horizon = Math.max(now + NOTICE, ...open.map(({ endsAt }) => endsAt));
  const isDue = (match: LeagueFixture): boolean =>
    isOpen(match, now) && (match.kickoff <= horizon || open.length === 0);
  const together = open.flatMap(({ matches }) => playedTogether(matches));
  return [
    ...new Set([...together, ...rounds.flatMap(({ matches }) => matches.filter(isDue))]),
  ].sort((one, other) => one.kickoff - other.kickoff);
}

/** What members are chased for in a round: only matches that their list offers them. */
export function dueIn(round: Round, rounds: Round[], now: number): LeagueFixture[] {
  const offered = new Set(matchesToPick(rounds, now).map(({ id }) => id));
  return round.matches.filter((match) => offered.has(match.id) && isOpen(match, now));
}

export function currentRound(rounds: Round[], now: number): Round | undefined {
  // A rearranged match brings its round back while it is on.
  const live = rounds.findLast(({ matches }) => matches.some(isInPlay));
  if (live) return live;
  const latest = rounds.findLast(({ state }) => state !== "upcoming");
  if (latest && (latest.state === "under_way" || now < latest.endsAt + AFTERGLOW)) return latest;
  return rounds.find(({ state, endsAt }) => state === "upcoming" && endsAt > now - DAY) ?? latest;
}

/** Null while none of them has a firm time. */
export function firstLock(matches: LeagueFixture[]): number | null {
  const times = matches.flatMap((match) => lockTime(match) ?? []);
  return times.length > 0 ? Math.min(...times) : null;
}
