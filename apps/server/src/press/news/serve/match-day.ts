import type { Match } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import { DAY, HOUR } from "@football/domain/time";
import { matchList } from "../../../football/matches/lists";
import { matchesBetween } from "../../../football/matches/queries";
import type { DataContext } from "../../../platform/context";

/** From kickoff. An evening's result is still news the next morning. */
const RESULT_IS_FRESH = 20 * HOUR;
/** A match without live coverage can stay "scheduled" long after it was played. */
const LATEST_START = 2 * HOUR;
/** Far enough to see across an international break. */
const DAYS_AHEAD = 16;
const MOST_SHOWN = 10;

const matchesAround = matchList((db, day: number) =>
  matchesBetween(db, { from: day - DAY, to: day + DAYS_AHEAD * DAY, includeLive: true }),
);

/** Of matches in kickoff order: those in play, then fresh results and each team's next, nearest first. */
export function chooseMatchDay(matches: Match[], teamIds: string[], now: number): Match[] {
  const followed = new Set(teamIds);
  const awaitingNext = new Set(teamIds);
  const age = ({ kickoff }: Match): number => now - Date.parse(kickoff);
  const distance = (match: Match): number => (isInPlay(match) ? -1 : Math.abs(age(match)));

  function belongs(match: Match): boolean {
    const sides = [match.homeTeamId, match.awayTeamId];
    if (!sides.some((id) => followed.has(id))) return false;
    if (match.status === "finished") return age(match) < RESULT_IS_FRESH;
    if (match.status !== "scheduled") return isInPlay(match);
    return age(match) < LATEST_START && sides.filter((id) => awaitingNext.delete(id)).length > 0;
  }

  return matches
    .filter(belongs)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MOST_SHOWN);
}

export async function readMatchDay(context: DataContext, teamIds: string[]): Promise<Match[]> {
  const now = context.now();
  return chooseMatchDay(await matchesAround(context, now - (now % DAY)), teamIds, now);
}
