// A table does not say which matches it counts, and the provider updates it some time after them.
import type { Standing, Tally } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import { addTo } from "@football/domain/groups";
import { isInPlay } from "@football/domain/match-polling";
import { isKnockoutRound } from "@football/domain/ties";

/** A match that has begun, from one team's side. */
export interface Outing {
  kickoff: string;
  /** The round without its number, such as "2nd Phase". */
  stage: string;
  inPlay: boolean;
  scored: number;
  conceded: number;
}

/** Each team's matches for a table, oldest first. `season` is by kickoff. */
export function outingsByTeam(season: Match[]): Map<string, Outing[]> {
  const outings = new Map<string, Outing[]>();
  for (const match of season) {
    const { homeScore: home, awayScore: away, status, round } = match;
    const inPlay = isInPlay(match);
    if (!inPlay && status !== "finished") continue;
    if (home === null || away === null || isKnockoutRound(round)) continue;
    const outing = { kickoff: match.kickoff, stage: round.replace(/ - \d+$/, ""), inPlay };
    addTo(outings, match.homeTeamId, { ...outing, scored: home, conceded: away });
    addTo(outings, match.awayTeamId, { ...outing, scored: away, conceded: home });
  }
  return outings;
}

export function tallyOf(outings: Outing[]): Record<keyof Tally, number> {
  const tally = { played: outings.length, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const { scored, conceded } of outings) {
    tally[scored > conceded ? "won" : scored < conceded ? "lost" : "drawn"] += 1;
    tally.goalsFor += scored;
    tally.goalsAgainst += conceded;
  }
  return tally;
}

function isTallyOfLast(row: Standing, outings: Outing[], stage: string): boolean {
  if (row.played === null || row.played > outings.length) return false;
  if (row.played > 0 && outings.at(-1)?.stage !== stage) return false;
  const tally = tallyOf(outings.slice(outings.length - row.played));
  return Object.entries(tally).every(([name, value]) => row[name as keyof Tally] === value);
}

/**
 * What a row lacks: nothing, if it adds up to the team's latest matches, or the last one, if it adds
 * up to those before. Undefined if it does neither, as after an awarded match or if it is of an
 * earlier stage than the one being played.
 */
export function uncounted(row: Standing, outings: Outing[], stage: string): Outing[] | undefined {
  const lacksLast = isTallyOfLast(row, outings.slice(0, -1), stage);
  // Both can hold, as for a row of zeros. Then a match in play, or just one too many, is not in it.
  const isExpected = outings.at(-1)?.inPlay || row.played === outings.length - 1;
  if (isTallyOfLast(row, outings, stage) && !(lacksLast && isExpected)) return [];
  return lacksLast ? outings.slice(-1) : undefined;
}
