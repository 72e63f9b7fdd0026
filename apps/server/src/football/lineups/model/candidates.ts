import type { Position } from "@football/domain/api/catalog";
import { type Discipline, disciplineOf, matchesThatCount } from "./bans";
import type { Fixture, History, PastMatch } from "./history";

/** `idle` is a match without minutes in a source that does not list the bench. */
export type Role = "started" | "came_on" | "unused" | "left_out" | "excused" | "idle";

export interface Candidate {
  id: string;
  position: Position;
  /** His part in each match of the history, and his share of its 90 minutes. */
  roles: Role[];
  played: number[];
  discipline: Discipline;
  /** His chance of being fit, from 0 to 1. */
  fitness: number;
}

export function recencyMean(values: readonly number[], decay: number): number {
  let sum = 0;
  let total = 0;
  let weight = 1;
  for (const value of values) {
    sum += weight * value;
    total += weight;
    weight *= decay;
  }
  return total === 0 ? 0 : sum / total;
}

function listsBench(match: PastMatch): boolean {
  return [...match.appearances.values()].some(({ started, minutes }) => !started && minutes === 0);
}

function isRuledOut(playerId: string, { availability }: Fixture): boolean {
  return availability?.chances.has(playerId) || availability?.squad?.has(playerId) === false;
}

function rolesOf(playerId: string, matches: [Fixture, ...History], benchListed: boolean): Role[] {
  const [, ...history] = matches;
  return history.map((match, back) => {
    const appearance = match.appearances.get(playerId);
    if (appearance?.started) return "started";
    if (appearance) return appearance.minutes > 0 ? "came_on" : "unused";
    // An injury is often reported only after the first match that it costs.
    if (isRuledOut(playerId, match) || isRuledOut(playerId, matches[back]!)) return "excused";
    return benchListed ? "left_out" : "idle";
  });
}

/** Where he last started, since a bench lists only a player's nominal position. */
function positionOf(playerId: string, history: History): Position {
  const appearances = history.flatMap((match) => match.appearances.get(playerId) ?? []);
  const placed = appearances.filter(({ position }) => position !== null);
  return (placed.find(({ started }) => started) ?? placed[0])?.position ?? "midfielder";
}

/** Everyone whom the history names and who is still at the club. */
export function candidatesFor(fixture: Fixture, history: History): Candidate[] {
  const benchListed = history.slice(0, 5).some(listsBench);
  const counted = matchesThatCount(fixture, history);
  const ids = new Set(history.flatMap((match) => [...match.appearances.keys()]));
  return [...ids]
    .filter((id) => fixture.availability?.squad?.has(id) ?? true)
    .map((id) => ({
      id,
      position: positionOf(id, history),
      roles: rolesOf(id, [fixture, ...history], benchListed),
      played: history.map((match) => Math.min(1, (match.appearances.get(id)?.minutes ?? 0) / 90)),
      discipline: disciplineOf(id, counted),
      fitness: fixture.availability?.chances.get(id) ?? 1,
    }));
}
