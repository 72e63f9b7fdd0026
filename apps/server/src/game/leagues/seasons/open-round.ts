import { playedTogether } from "@football/domain/league-calendar";
import { lockTime, pickWindow } from "@football/domain/pick-lock";
import { DAY } from "@football/domain/time";
import type { LeagueFixture, Round } from "./calendar";

/** How long a round that has ended stays the current one, from its last kickoff. */
const AFTERGLOW = DAY;

/** Whether a first pick can be made. */
export function isOpen(match: LeagueFixture, now: number): boolean {
  return pickWindow(match, now, false) === "open";
}

/** The round of the next match to pick, rearranged ones aside. */
export function openRound(rounds: Round[], now: number): Round | undefined {
  return rounds.find(({ matches }) =>
    playedTogether(matches).some((match) => isOpen(match, now) && match.kickoff > now - DAY),
  );
}

/** The open round, and what else locks before it is over. Soonest first. */
export function matchesToPick(rounds: Round[], now: number): LeagueFixture[] {
  const open = openRound(rounds, now);
  const isDue = (match: LeagueFixture): boolean =>
    isOpen(match, now) && match.kickoff <= (open?.endsAt ?? Infinity);
  const together = open ? playedTogether(open.matches) : [];
  return [
    ...new Set([...together, ...rounds.flatMap(({ matches }) => matches.filter(isDue))]),
  ].sort((one, other) => one.kickoff - other.kickoff);
}

export function currentRound(rounds: Round[], now: number): Round | undefined {
  const latest = rounds.findLast(({ state }) => state !== "upcoming");
  if (latest && (latest.state === "under_way" || now < latest.endsAt + AFTERGLOW)) return latest;
  return rounds.find(({ state, endsAt }) => state === "upcoming" && endsAt > now - DAY) ?? latest;
}

/** Null while none of them has a firm time. */
export function firstLock(matches: LeagueFixture[]): number | null {
  const times = matches.flatMap((match) => lockTime(match) ?? []);
  return times.length > 0 ? Math.min(...times) : null;
}
