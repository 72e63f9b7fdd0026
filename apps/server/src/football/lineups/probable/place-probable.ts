import type { Slot } from "@football/domain/api/lineups";
import { slotsOf } from "@football/domain/lineup-layout";
import { assign, spotOf } from "@football/domain/pitch-spots";
import { type Layout, misfit, type Player } from "./misfit";

const DECAY = 0.7;
/** What a change of formation costs, against the squared distances of players from their spots. */
const HABIT = 0.25;

/**
 * Stands eleven players in whichever of the team's recent formations suits them best. Null if the
 * team has no trustworthy layout to go by.
 */
export function placeProbable(
  players: Player[],
  recent: Layout[],
): { formation: string; rows: number[]; slots: Slot[] } | null {
  const formations = new Map(recent.map(({ formation, rows }) => [formation, rows]));
  const options = [...formations].flatMap(([formation, rows]) => {
    const slots = slotsOf(rows);
    if (slots.length !== players.length) return [];
    const spots = slots.map((slot) => spotOf(slot, rows));
    const fit = assign(players.map((player) => spots.map((spot) => misfit(player, spot, recent))));
    const habit = recent.reduce(
      (sum, match, age) => sum + Number(match.formation === formation) * DECAY ** age,
      0,
    );
    const cost = fit.cost - HABIT * habit;
    if (cost === Infinity) return [];
    return { cost, formation, rows, slots: fit.slots.map((at) => slots[at]!) };
  });
  return options.sort((a, b) => a.cost - b.cost)[0] ?? null;
}
