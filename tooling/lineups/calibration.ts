import { groupBy } from "@football/domain/groups";

export interface Forecast {
  chance: number;
  started: boolean;
}

export interface Tenth {
  /** The lowest chance in it. This and the shares below are percentages. */
  from: number;
  cases: number;
  expected: number;
  started: number;
}

/** A smaller tenth says too little to be held to a gap. */
const FEWEST_CASES = 200;

/** How often the players who were given each tenth of a chance went on to start. */
export function tenthsOf(forecasts: Forecast[]): Tenth[] {
  const groups = groupBy(forecasts, ({ chance }) => Math.min(9, Math.floor(10 * chance)));
  const percent = (values: number[]): number =>
    Number(((100 * values.reduce((sum, value) => sum + value)) / values.length).toFixed(1));
  return [...groups]
    .map(([tenth, group]) => ({
      from: 10 * tenth,
      cases: group.length,
      expected: percent(group.map(({ chance }) => chance)),
      started: percent(group.map(({ started }) => Number(started))),
    }))
    .sort((a, b) => a.from - b.from);
}

/** In percentage points. */
export function widestGap(tenths: Tenth[]): number {
  const gaps = tenths
    .filter(({ cases }) => cases >= FEWEST_CASES)
    .map(({ expected, started }) => Math.abs(expected - started));
  return Number(Math.max(0, ...gaps).toFixed(1));
}
