/** What is known about one quantity: a normal distribution. */
export interface Belief {
  mean: number;
  variance: number;
}

/** A belief and the sign with which it enters what was observed. */
export type Term = [belief: Belief, sign: 1 | -1];

export function sumOf(terms: Term[]): number {
  return terms.reduce((sum, [{ mean }, sign]) => sum + sign * mean, 0);
}

/**
 * One Kalman step. `surprise` is the slope of the result's log-likelihood in the sum of the terms,
 * and `information` its curvature. The least certain terms take most of the change.
 */
export function observe(terms: Term[], surprise: number, information: number): void {
  const damping = 1 + information * terms.reduce((sum, [{ variance }]) => sum + variance, 0);
  for (const [belief, sign] of terms) {
    belief.mean += (sign * belief.variance * surprise) / damping;
    belief.variance *= 1 - (belief.variance * information) / damping;
  }
}

/** Lets a belief fade towards `rest`, keeping the share `kept` of its distance. */
export function fade(belief: Belief, rest: Belief, kept: number): void {
  belief.mean = rest.mean + (belief.mean - rest.mean) * kept;
  belief.variance = rest.variance + (belief.variance - rest.variance) * kept * kept;
}
