import type { MatchStat, Score } from "@football/domain/api/matches";

export interface Shots {
  all: Score;
  onTarget: Score;
}

export function shotsIn(stats: MatchStat[]): Shots | undefined {
  const all = stats.find(({ type }) => type === "shots");
  const onTarget = stats.find(({ type }) => type === "shotsOnTarget");
  return all && onTarget && { all, onTarget };
}

/** The share of its past that the rate keeps at each match: it follows about a season. */
const MEMORY = 0.997;

/** Turns shots into goals at a competition's own rate, since each counts its shots differently. */
export class ShotRate {
  #goals = 30;
  #shots = 150;

  constructor(private readonly offTargetWorth: number) {}

  /** The goals that each side's shots would usually bring. */
  learn({ all, onTarget }: Shots, goals: Score): Score {
    const worth = (side: keyof Score): number =>
      onTarget[side] + this.offTargetWorth * Math.max(0, all[side] - onTarget[side]);
    this.#goals = this.#goals * MEMORY + goals.home + goals.away;
    this.#shots = this.#shots * MEMORY + worth("home") + worth("away");
    const rate = this.#goals / this.#shots;
    return { home: worth("home") * rate, away: worth("away") * rate };
  }
}
