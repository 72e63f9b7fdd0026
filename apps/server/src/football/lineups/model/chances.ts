import { type Candidate, candidatesFor } from "./candidates";
import { featuresOf } from "./features";
import type { Fixture, History } from "./history";
import { activations, type Network, probability } from "./network";
import weights from "./starters.weights.json" with { type: "json" };

/** Each was trained without one fold of the teams. The server averages them all. */
export const trainedNetworks: Network[] = weights;

export interface Prospect extends Candidate {
  /** Reported missing, or sent off in the competition's previous match. */
  ruledOut: boolean;
  /** That he starts, from 0 to 1. */
  chance: number;
}

/** Everyone whom the history names, the likeliest starter first. */
export function prospectsFor(
  fixture: Fixture,
  history: History,
  networks: Network[] = trainedNetworks,
): Prospect[] {
  const candidates = candidatesFor(fixture, history);
  return featuresOf(candidates, fixture, history)
    .map((inputs, index) => {
      const candidate = candidates[index]!;
      const ruledOut = candidate.fitness === 0 || candidate.discipline.sentOff;
      const sum = networks.reduce(
        (all, net) => all + probability(net, activations(net, inputs)),
        0,
      );
      return { ...candidate, ruledOut, chance: ruledOut ? 0 : sum / networks.length };
    })
    .sort((a, b) => b.chance - a.chance);
}
