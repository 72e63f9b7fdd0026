import type { Place, Standing, Tally } from "@football/domain/api/catalog";
import type { Format } from "../../i18n/format";

export const tableViews = ["overall", "form", "home", "away"] as const;
export type TableView = (typeof tableViews)[number];

type ColumnName =
  | "played"
  | "won"
  | "drawn"
  | "lost"
  | "difference"
  | "goals"
  | "points"
  | "average";

export interface TableColumn {
  name: ColumnName;
  width: number;
  /** The figure by which the table is ordered. */
  decisive: boolean;
  write: (row: Standing) => string;
}

const columnsByView: Record<TableView, ColumnName[]> = {
  overall: ["played", "won", "drawn", "lost", "difference", "points", "average"],
  form: ["points"],
  home: ["played", "won", "drawn", "lost", "goals"],
  away: ["played", "won", "drawn", "lost", "goals"],
};

const UNKNOWN = "–";
const DIGIT_WIDTH = 7.6;
const COLUMN_GAP = 10;
/** In digits, for the headings that are longer than their figures. */
const headingLengths: Partial<Record<ColumnName, number>> = {
  difference: 2.5,
  points: 2.5,
  goals: 4,
};

/** A row as it stands, matches in play included. */
export function placeOf(row: Standing): Place {
  return row.live ?? row;
}

export function hasView(rows: Standing[], view: TableView): boolean {
  return view === "overall" || rows.some((row) => row[view]);
}

function figureOf(
  name: ColumnName,
  row: Standing,
  tally: Tally | undefined,
  format: Format,
): string | null {
  const signed = (value: number | null | undefined): string | null =>
    value?.toString().replace("-", "−") ?? null;
  if (name === "average") return row.average === undefined ? null : format.decimal(row.average, 3);
  if (name === "points") return signed(placeOf(row).points);
  if (name !== "goals" && name !== "difference") return signed(tally?.[name]);
  if (tally?.goalsFor == null || tally.goalsAgainst === null) return null;
  if (name === "goals") return `${tally.goalsFor}–${tally.goalsAgainst}`;
  const difference = tally.goalsFor - tally.goalsAgainst;
  return difference > 0 ? `+${difference}` : signed(difference);
}

/** The columns that a table has figures for, each as wide as its longest. */
export function columnsOf(rows: Standing[], view: TableView, format: Format): TableColumn[] {
  const tallyOf = (row: Standing): Tally | undefined =>
    view === "home" || view === "away" ? row[view] : placeOf(row);
  const decisive = rows.some(({ average }) => average !== undefined) ? "average" : "points";
  return columnsByView[view].flatMap((name) => {
    const figure = (row: Standing): string | null => figureOf(name, row, tallyOf(row), format);
    const longest = Math.max(...rows.map((row) => figure(row)?.length ?? 0));
    if (longest === 0) return [];
    return {
      name,
      width: DIGIT_WIDTH * Math.max(longest, headingLengths[name] ?? 1.5) + COLUMN_GAP,
      decisive: name === decisive,
      write: (row) => figure(row) ?? UNKNOWN,
    };
  });
}
