import { sigmoid } from "../../../platform/linear-model";

/** One hidden layer of rectified units. Each list of weights ends with its bias. */
export interface Network {
  hidden: number[][];
  output: number[];
}

function weightedSum(weights: readonly number[], inputs: readonly number[]): number {
  let sum = weights[inputs.length] ?? 0;
  for (let index = 0; index < inputs.length; index++) sum += weights[index]! * inputs[index]!;
  return sum;
}

export function activations(network: Network, inputs: readonly number[]): number[] {
  return network.hidden.map((unit) => Math.max(0, weightedSum(unit, inputs)));
}

export function probability(network: Network, hidden: readonly number[]): number {
  return sigmoid(weightedSum(network.output, hidden));
}
