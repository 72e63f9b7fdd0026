import type { Position } from "@football/domain/api/catalog";
import type { Slot } from "@football/domain/api/lineups";
import { formationRows, layoutOf, slotsOf } from "@football/domain/lineup-layout";
import type { LineupReport } from "../../provider/reports";

interface Picked {
  id: string;
  position: Position;
}

/** From 0 to 1: left to right, and goal line to front line. */
interface Spot {
  across: number;
  depth: number;
}

const RECENT_MATCHES = 10;
const DECAY = 0.7;
/** What a change of formation costs, against the squared distances of players from their spots. */
const HABIT = 0.25;
const usualDepths: Record<Position, number> = {
  goalkeeper: 0,
  defender: 0.3,
  midfielder: 0.65,
  forward: 1,
};

function spotOf({ row, column }: Slot, rows: number[]): Spot {
  const inRow = rows[row - 1]!;
  const back = usualDepths.defender;
  return {
    across: 0.5 + (column - (inRow + 1) / 2) / Math.max(inRow, 3),
    depth: row === 1 ? 0 : back + ((1 - back) * (row - 2)) / (rows.length - 2),
  };
}

/** How ill a spot suits a player: mostly its distance from the nearest that he has lately had. */
function misfit(player: Picked, past: Spot[], spot: Spot): number {
  if ((player.position === "goalkeeper") !== (spot.depth === 0)) return Infinity;
  const distances = past.map(
    (had, age) => (had.across - spot.across) ** 2 + 2 * (had.depth - spot.depth) ** 2 + age / 200,
  );
  const asNewcomer = 2 * (usualDepths[player.position] - spot.depth) ** 2;
  return past.length > 0 ? 0.7 * Math.min(...distances) + 0.3 * distances[0]! : asNewcomer;
}

interface Assignment {
  cost: number;
  /** Each player's slot, by index. */
  slots: number[];
}

/** The cheapest way to give each player one slot, built up over the sets of slots taken. */
function assign(costs: number[][]): Assignment {
  const allTaken = 2 ** costs.length - 1;
  const cheapest = new Float64Array(allTaken + 1).fill(Infinity, 1);
  const lastSlot = new Uint8Array(allTaken + 1);
  const playersPlaced = new Uint8Array(allTaken + 1);
  for (let taken = 0; taken < allTaken; taken++) {
    const player = playersPlaced[taken]!;
    for (let slot = 0; slot < costs.length; slot++) {
      const next = taken | (1 << slot);
      const cost = cheapest[taken]! + costs[player]![slot]!;
      if (next === taken || cost >= cheapest[next]!) continue;
      cheapest[next] = cost;
      lastSlot[next] = slot;
      playersPlaced[next] = player + 1;
    }
  }
  const slots: number[] = [];
  const cost = cheapest[allTaken]!;
  for (let taken = allTaken; taken > 0 && cost < Infinity; taken ^= 1 << lastSlot[taken]!) {
    slots.unshift(lastSlot[taken]!);
  }
  return { cost, slots };
}

/**
 * Stands eleven players in whichever of the team's recent formations suits them best. Null if the
 * team has no trustworthy layout to go by. Sheets come newest first.
 */
export function placeProbable(
  players: Picked[],
  sheets: LineupReport[],
): { formation: string; slots: Slot[] } | null {
  const recent = sheets.slice(0, RECENT_MATCHES).flatMap(({ formation, starters }) => {
    const rows = formationRows(formation);
    const drawn = formation && rows && layoutOf(formation, starters) === "pitch";
    return drawn ? { formation, rows, starters } : [];
  });
  const pastSpots = players.map(({ id }) =>
    recent.flatMap(({ rows, starters }) => {
      const slot = starters.find((starter) => starter.id === id)?.slot;
      return slot ? spotOf(slot, rows) : [];
    }),
  );

  const formations = new Map(recent.map(({ formation, rows }) => [formation, rows]));
  const options = [...formations].flatMap(([formation, rows]) => {
    const slots = slotsOf(rows);
    if (slots.length !== players.length) return [];
    const spots = slots.map((slot) => spotOf(slot, rows));
    const fit = assign(
      players.map((player, index) => spots.map((spot) => misfit(player, pastSpots[index]!, spot))),
    );
    const habit = recent.reduce(
      (sum, match, age) => sum + Number(match.formation === formation) * DECAY ** age,
      0,
    );
    const cost = fit.cost - HABIT * habit;
    return cost === Infinity ? [] : { cost, formation, slots: fit.slots.map((at) => slots[at]!) };
  });
  return options.sort((a, b) => a.cost - b.cost)[0] ?? null;
}
