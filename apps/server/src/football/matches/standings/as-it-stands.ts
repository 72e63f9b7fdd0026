import type { Place, Standing } from "@football/domain/api/catalog";
import { type Outing, tallyOf } from "./counted";

const POINTS = { won: 3, drawn: 1 };

type LivePlace = NonNullable<Standing["live"]>;

function placeAfter(row: Standing, outings: Outing[]): LivePlace {
  const added = tallyOf(outings);
  const plus = (figure: number | null, more: number): number | null =>
    figure === null ? null : figure + more;
  const playing = outings.find(({ inPlay }) => inPlay);
  return {
    position: row.position,
    zone: row.zone,
    played: plus(row.played, added.played),
    won: plus(row.won, added.won),
    drawn: plus(row.drawn, added.drawn),
    lost: plus(row.lost, added.lost),
    goalsFor: plus(row.goalsFor, added.goalsFor),
    goalsAgainst: plus(row.goalsAgainst, added.goalsAgainst),
    points: plus(row.points, POINTS.won * added.won + POINTS.drawn * added.drawn),
    inPlay: playing && { scored: playing.scored, conceded: playing.conceded },
  };
}

function isAhead(a: Place, b: Place): boolean {
  const lead = (figure: "points" | "goalsFor" | "goalsAgainst"): number =>
    (a[figure] ?? 0) - (b[figure] ?? 0);
  return (lead("points") || lead("goalsFor") - lead("goalsAgainst") || lead("goalsFor")) > 0;
}

/**
 * Adds `live` to every row, if any lacks a match. Tie-breaks differ between leagues, so teams that
 * are not playing keep the provider's order, and the others go by points, goal difference and goals.
 */
export function asItStands(table: Standing[], lacking: (row: Standing) => Outing[]): Standing[] {
  if (table.every((row) => lacking(row).length === 0)) return table;
  const rows = table.map((row) => ({ ...row, live: placeAfter(row, lacking(row)) }));
  const order = rows.filter((row) => lacking(row).length === 0);
  for (const row of rows.filter((each) => !order.includes(each))) {
    const next = order.findIndex(({ live }) => isAhead(row.live, live));
    order.splice(next === -1 ? order.length : next, 0, row);
  }
  for (const [index, { live }] of order.entries()) {
    live.position = index + 1;
    live.zone = table[index]?.zone ?? null;
  }
  return rows;
}
