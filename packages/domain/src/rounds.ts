import { DAY } from "./time";

interface InRound {
  round: string;
  kickoff: string;
  status: string;
}

/** When each round is played: its middle kickoff, which a postponed match does not move. */
function roundTimes(matches: readonly InRound[]): { round: string; time: number }[] {
  const kickoffs = new Map<string, number[]>();
  for (const { round, kickoff } of matches) {
    kickoffs.set(round, [...(kickoffs.get(round) ?? []), Date.parse(kickoff)]);
  }
  return [...kickoffs]
    .map(([round, times]) => ({ round, time: times.sort((a, b) => a - b)[times.length >> 1] ?? 0 }))
    .sort((a, b) => a.time - b.time);
}

/** A season's rounds in playing order. */
export function roundsOf(matches: readonly InRound[]): string[] {
  return roundTimes(matches).map(({ round }) => round);
}

/** The round under way, else the next one, else the last. */
export function currentRound(matches: readonly InRound[], now: number): string | undefined {
  const rounds = roundTimes(matches);
  const latestBegun = rounds.findLastIndex(({ time }) => time <= now);
  const latest = rounds[latestBegun]?.round;
  const unfinished = matches.some(
    ({ round, status, kickoff }) =>
      round === latest &&
      (status === "live" ||
        status === "halftime" ||
        (status === "scheduled" && Math.abs(Date.parse(kickoff) - now) < 3 * DAY)),
  );
  return unfinished ? latest : (rounds[latestBegun + 1]?.round ?? latest);
}
