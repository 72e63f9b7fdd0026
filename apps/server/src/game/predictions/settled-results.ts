import type { Prediction } from "@football/domain/api/predictions";
import type { PairingChange } from "@football/domain/pairing";
import { scoreOf } from "../../football/matches/match-state";

export interface SettledResults {
  homeScore: number | null;
  awayScore: number | null;
  /** The result before the latest correction. */
  earlierHomeScore: number | null;
  earlierAwayScore: number | null;
}

/** A settlement's results, given how the teams have changed since it was made. */
export function resultsFor(
  change: PairingChange | null,
  settled: SettledResults,
): Pick<Prediction, "result" | "correctedFrom"> {
  if (change === "replaced") return { result: null, correctedFrom: null };
  const [home, away] = change ? (["away", "home"] as const) : (["home", "away"] as const);
  const earlier = { home: settled.earlierHomeScore, away: settled.earlierAwayScore };
  return {
    result: scoreOf(settled[`${home}Score`], settled[`${away}Score`]),
    correctedFrom: scoreOf(earlier[home], earlier[away]),
  };
}
