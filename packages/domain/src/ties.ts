import type { Match, Score } from "./api/matches";

/** The provider numbers the rounds that count for a table, as in "Group Stage - 3". */
export function isKnockoutRound(round: string): boolean {
  return round !== "" && !/ - \d+$/.test(round);
}

type SecondLeg = Pick<Match, "aggregate" | "homeScore" | "awayScore">;

/** A tie's aggregate when its second leg stood at `score`. At 0–0 it is the first leg's result. */
export function aggregateAt(match: SecondLeg, score: Score): Score | undefined {
  const { aggregate, homeScore, awayScore } = match;
  return (
    aggregate && {
      home: aggregate.home - (homeScore ?? 0) + score.home,
      away: aggregate.away - (awayScore ?? 0) + score.away,
    }
  );
}
