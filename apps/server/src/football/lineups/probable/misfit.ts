import type { Position } from "@football/domain/api/catalog";
import { formationRows, layoutOf } from "@football/domain/lineup-layout";
import { distanceBetween, type Spot, spotOf, usualDepths } from "@football/domain/pitch-spots";
import type { LineupReport } from "../../../provider/reports";

const RECENT_MATCHES = 10;

export interface Player {
  id: string;
  position: Position;
}

export interface Layout extends Pick<LineupReport, "starters"> {
  formation: string;
  rows: number[];
}

/** Those of the latest sheets whose slots can be trusted. Sheets come newest first. */
export function recentLayouts(sheets: LineupReport[]): Layout[] {
  return sheets.slice(0, RECENT_MATCHES).flatMap(({ formation, starters }) => {
    const rows = formationRows(formation);
    const drawn = formation && rows && layoutOf(formation, starters) === "pitch";
    return drawn ? { formation, rows, starters } : [];
  });
}

/** How ill a spot suits a player: mostly its distance from the nearest that he has lately had. */
export function misfit({ id, position }: Player, spot: Spot, layouts: Layout[]): number {
  if ((position === "goalkeeper") !== (spot.depth === 0)) return Infinity;
  const distances = layouts
    .flatMap(({ rows, starters }) => {
      const slot = starters.find((starter) => starter.id === id)?.slot;
      return slot ? spotOf(slot, rows) : [];
    })
    .map((had, age) => distanceBetween(had, spot) + age / 200);
  if (distances.length === 0)
    return distanceBetween({ ...spot, depth: usualDepths[position] }, spot);
  return 0.7 * Math.min(...distances) + 0.3 * distances[0]!;
}
