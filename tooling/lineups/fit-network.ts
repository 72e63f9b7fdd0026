import {
  activations,
  type Network,
  probability,
} from "@football/server/football/lineups/model/network";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export interface Example {
  inputs: number[];
  /** 1 or 0. */
  label: number;
}

const HIDDEN_UNITS = 24;
const STEPS = 8000;
const BATCH = 128;
const LEARNING_RATE = 0.01;
const WEIGHT_DECAY = 3e-4;

function addScaled(gradient: number[], inputs: number[], scale: number): void {
  for (let index = 0; index < inputs.length; index++) gradient[index]! += scale * inputs[index]!;
  gradient[inputs.length]! += scale;
}

/** The log loss's gradient for each hidden unit, then for the output. */
function gradientOf(network: Network, batch: Example[]): number[][] {
  const decay = (weights: number[]): number[] => weights.map((weight) => WEIGHT_DECAY * weight);
  const hiddenGradients = network.hidden.map(decay);
  const outputGradient = decay(network.output);
  for (const { inputs, label } of batch) {
    const hidden = activations(network, inputs);
    const error = (probability(network, hidden) - label) / batch.length;
    addScaled(outputGradient, hidden, error);
    hiddenGradients.forEach((gradient, unit) => {
      if (hidden[unit]! > 0) addScaled(gradient, inputs, error * network.output[unit]!);
    });
  }
  return [...hiddenGradients, outputGradient];
}

/** Adam on random batches, slowing to a stop. The same seed gives the same network. */
export function fitNetwork(examples: Example[], seed: number): Network {
  const generator = xoroshiro128plus(seed);
  const random = (): number => uniformFloat64(generator);
  const randomWeights = (inputs: number): number[] =>
    Array.from({ length: inputs + 1 }, () => (random() - 0.5) / 2);
  const network = {
    hidden: Array.from({ length: HIDDEN_UNITS }, () => randomWeights(examples[0]!.inputs.length)),
    output: randomWeights(HIDDEN_UNITS),
  };
  const units = [...network.hidden, network.output].map((weights) => ({
    weights,
    momentum: weights.map(() => 0),
    variance: weights.map(() => 0),
  }));
  for (let step = 0; step < STEPS; step++) {
    const batch = Array.from(
      { length: BATCH },
      () => examples[Math.floor(random() * examples.length)]!,
    );
    const rate = LEARNING_RATE * (1 - step / STEPS);
    gradientOf(network, batch).forEach((gradient, unit) => {
      const { weights, momentum, variance } = units[unit]!;
      gradient.forEach((slope, index) => {
        momentum[index] = 0.9 * momentum[index]! + 0.1 * slope;
        variance[index] = 0.99 * variance[index]! + 0.01 * slope ** 2;
        weights[index]! -= (rate * momentum[index]) / (Math.sqrt(variance[index]) + 1e-6);
      });
    });
  }
  return network;
}
