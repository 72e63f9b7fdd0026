import type { Probabilities } from "./api/matches";

/** Shares rounded to hundredths that still add up to one: 44, 29 and 27, never 44, 29 and 28. */
export function wholePercents(shares: Probabilities): Probabilities {
  const outcomes = ["home", "draw", "away"] as const;
  const percents = { home: 0, draw: 0, away: 0 };
  for (const outcome of outcomes) percents[outcome] = Math.floor(shares[outcome] * 100);
  const left = 100 - percents.home - percents.draw - percents.away;
  const remainder = (outcome: keyof Probabilities): number =>
    shares[outcome] * 100 - percents[outcome];
  const nearestFirst = [...outcomes].sort((a, b) => remainder(b) - remainder(a));
  for (const outcome of nearestFirst.slice(0, left)) percents[outcome] += 1;
  return { home: percents.home / 100, draw: percents.draw / 100, away: percents.away / 100 };
}
