import type { Spot } from "@football/domain/pitch-spots";
import type { Prospect } from "../model/chances";
import { type Layout, misfit } from "./misfit";

/** About the next place along in his line. A reserve who suits a spot less is no rival for it. */
const WORST_FIT = 0.1;
const LOWEST_CHANCE = 0.03;

interface Place {
  starter: Prospect;
  /** Null where the XI is a list, and only positions can be compared. */
  spot: Spot | null;
}

/** The reserve who is likeliest to start and best suits the starter's place. */
export function nearestRival(
  { starter, spot }: Place,
  reserves: Prospect[],
  layouts: Layout[],
): Prospect | undefined {
  const claimOf = (reserve: Prospect): number => {
    const alike = reserve.position === starter.position;
    if (spot === null) return alike ? reserve.chance : 0;
    const fit = 1 - misfit(reserve, spot, layouts) / WORST_FIT;
    return reserve.chance * fit * (alike ? 1 : 0.5);
  };
  const [nearest] = reserves
    .filter(({ chance }) => chance >= LOWEST_CHANCE)
    .map((reserve) => ({ reserve, claim: claimOf(reserve) }))
    .filter(({ claim }) => claim > 0)
    .sort((a, b) => b.claim - a.claim);
  return nearest?.reserve;
}
