import { groupBy } from "./groups";
import { DAY } from "./time";

interface InRound {
  round: string;
  kickoff: string;
  status: string;
}

/** A postponed match does not move it. */
function middleKickoff(matches: readonly InRound[]): number {
  const times = matches.map(({ kickoff }) => Date.parse(kickoff)).sort((a, b) => a - b);
  return times[times.length >> 1] ?? 0;
}

function roundTimes(matches: readonly InRound[]): { round: string; time: number }[] {
  return [...groupBy(matches, ({ round }) => round)]
    .map(([round, ofRound]) => ({ round, time: middleKickoff(ofRound) }))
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
