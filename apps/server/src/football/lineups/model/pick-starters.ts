import { STARTERS } from "@football/domain/lineup-layout";
import { type Candidate, candidatesFor } from "./candidates";
import { featuresOf } from "./features";
import type { Fixture, History } from "./history";
import { activations, type Network, probability } from "./network";
import weights from "./starters.weights.json" with { type: "json" };

/** Each was trained without one fold of the teams. The server averages them all. */
export const trainedNetworks: Network[] = weights;

/** A position may have as many starters as it had in any of this many recent matches. */
const SHAPE_MATCHES = 10;

function mostStartersAt(position: Candidate["position"], candidates: Candidate[]): number {
  if (position === "goalkeeper") return 1;
  const group = candidates.filter((candidate) => candidate.position === position);
  const counts = Array.from(
    { length: SHAPE_MATCHES },
    (_, back) => group.filter(({ roles }) => roles[back] === "started").length,
  );
  return Math.max(position === "forward" ? 3 : 5, ...counts);
}

function rank(fixture: Fixture, history: History, networks: Network[]): Candidate[] {
  const candidates = candidatesFor(fixture, history);
  return featuresOf(candidates, fixture, history)
    .map((inputs, index) => ({
      candidate: candidates[index]!,
      score: networks.reduce((sum, net) => sum + probability(net, activations(net, inputs)), 0),
    }))
    .sort((a, b) => b.score - a.score)
    .map(({ candidate }) => candidate);
}

/** The likeliest starters, goalkeeper first. Fewer than eleven if the history has too few. */
export function pickStarters(
  fixture: Fixture,
  history: History,
  networks: Network[] = trainedNetworks,
): Candidate[] {
  const ranked = rank(fixture, history, networks);
  const eligible = ranked.filter(({ fitness, discipline }) => fitness > 0 && !discipline.sentOff);
  const picked = eligible.filter(({ position }) => position === "goalkeeper").slice(0, 1);
  for (const candidate of eligible) {
    const taken = picked.filter(({ position }) => position === candidate.position).length;
    if (taken < mostStartersAt(candidate.position, ranked)) picked.push(candidate);
    if (picked.length === STARTERS) return picked;
  }
  const reserves = eligible.filter((c) => c.position !== "goalkeeper" && !picked.includes(c));
  return [...picked, ...reserves].slice(0, STARTERS);
}
