import type { PickedGoals } from "./points";

/** Who plays whom. The provider may change it after picks were made. */
export interface Pairing {
  homeTeamId: string;
  awayTeamId: string;
}

export const pairingChanges = ["swapped", "replaced"] as const;
export type PairingChange = (typeof pairingChanges)[number];

export type PairedPick = PickedGoals & Pairing;

export function pairingOf({ homeTeamId, awayTeamId }: Pairing): Pairing {
  return { homeTeamId, awayTeamId };
}

export function pairingChange(from: Pairing, to: Pairing): PairingChange | null {
  if (from.homeTeamId === to.homeTeamId && from.awayTeamId === to.awayTeamId) return null;
  const isSwap = from.homeTeamId === to.awayTeamId && from.awayTeamId === to.homeTeamId;
  return isSwap ? "swapped" : "replaced";
}

/** Each team keeps its goals, so a pick turns with a swap. It says nothing about other teams. */
export function pickFor<Pick extends PairedPick>(match: Pairing, pick: Pick): Pick | undefined {
  const change = pairingChange(pick, match);
  if (change !== "swapped") return change ? undefined : pick;
  return { ...pick, ...pairingOf(match), homeGoals: pick.awayGoals, awayGoals: pick.homeGoals };
}
