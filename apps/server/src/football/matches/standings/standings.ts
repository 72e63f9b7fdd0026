import type { Standing } from "@football/domain/api/catalog";
import type { Match } from "@football/domain/api/matches";
import { asItStands } from "./as-it-stands";
import { type Outing, outingsByTeam, uncounted } from "./counted";

interface Table {
  rows: Standing[];
  hasBegun: boolean;
  /** Most of its rows add up to their teams' latest matches. */
  isCurrent: boolean;
  /** The stage of the latest match of any of its teams. */
  stage: string;
}

/** Each team's likeliest table: a current one, and a group before the table of the whole year. */
function mainTables(tables: Table[]): Table[] {
  const standing = ({ hasBegun, isCurrent }: Table): number =>
    hasBegun ? 1 + Number(isCurrent) : 0;
  const overlap = (a: Table, b: Table): boolean =>
    a.rows.some((row) => b.rows.some(({ teamId }) => teamId === row.teamId));
  const isGroup = (table: Table): number => Number(tables.some((other) => !overlap(table, other)));
  const likeliest = tables.toSorted((a, b) => standing(b) - standing(a) || isGroup(b) - isGroup(a));
  const main: Table[] = [];
  for (const table of likeliest) if (!main.some((other) => overlap(table, other))) main.push(table);
  return main;
}

/** The tables being played come first, and show how they stand with the matches in play. */
export function arrangeStandings(stored: Standing[][], season: Match[]): Standing[] {
  const outings = outingsByTeam(season);
  const outingsOf = ({ teamId }: Standing): Outing[] => outings.get(teamId) ?? [];
  const tables = stored.map((rows): Table => {
    const latest = rows.flatMap((row) => outingsOf(row).slice(-1));
    const stage = latest.sort((a, b) => b.kickoff.localeCompare(a.kickoff))[0]?.stage ?? "";
    const addingUp = rows.filter((row) => uncounted(row, outingsOf(row), stage));
    return {
      rows,
      stage,
      hasBegun: rows.some(({ played }) => played),
      isCurrent: 2 * addingUp.length > rows.length,
    };
  });
  const main = mainTables(tables);
  return tables
    .toSorted((a, b) => Number(main.includes(b)) - Number(main.includes(a)))
    .flatMap((table) => {
      const lacking = (row: Standing): Outing[] =>
        uncounted(row, outingsOf(row), table.stage) ??
        outingsOf(row).filter(({ inPlay }) => inPlay);
      const isPlayed = table.isCurrent && (table.hasBegun || main.includes(table));
      return isPlayed ? asItStands(table.rows, lacking) : table.rows;
    });
}
