import type { Match } from "./api/matches";
import { groupBy } from "./groups";
import { roundsOf } from "./rounds";

/** The one or two legs between two teams, by kickoff. */
export type Legs = [Match, ...Match[]];

export interface BracketRound {
  round: string;
  ties: Legs[];
  /** How many of its ties lead to each tie of the next round, if the draw shows that. */
  feeds: 1 | 2 | null;
}

const bracketRound =
  /^(.+ - )?(knockout round play-offs|round of \d+|\d+th finals|(quarter|semi)-finals|final)$/i;

/** A round on the way to a final. Qualifying rounds and third-place matches are not. */
export function isBracketRound(round: string): boolean {
  return bracketRound.test(round);
}

const teamsOf = ([{ homeTeamId, awayTeamId }]: Legs): string[] => [homeTeamId, awayTeamId];

/** Puts each tie level with the one that its winner plays next. */
function alignWith(next: Legs[], round: string, ties: Legs[]): BracketRound {
  const feeders = next.map((later) =>
    teamsOf(later).flatMap((id) => ties.filter((tie) => teamsOf(tie).includes(id))),
  );
  const ordered = [...new Set([...feeders.flat(), ...ties])];
  const feeds = ([1, 2] as const).find(
    (count) =>
      count * next.length === ties.length && feeders.every(({ length }) => length === count),
  );
  return { round, ties: ordered, feeds: feeds ?? null };
}

/** The rounds drawn so far of a season's latest knockout: Argentina has two a year. */
export function bracketOf(season: Match[]): BracketRound[] {
  const matches = season.filter(({ round }) => isBracketRound(round));
  const stageOf = (round = ""): string | undefined => bracketRound.exec(round)?.[1];
  const rounds = roundsOf(matches).filter(
    (round, _, all) => stageOf(round) === stageOf(all.at(-1)),
  );
  return rounds.reduceRight<BracketRound[]>((later, round) => {
    const ties = groupBy(
      matches.filter((match) => match.round === round),
      (match) => teamsOf([match]).sort().join(),
    );
    return [alignWith(later[0]?.ties ?? [], round, [...ties.values()] as Legs[]), ...later];
  }, []);
}
