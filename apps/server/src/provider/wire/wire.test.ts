import fc from "fast-check";
import { expect, it } from "vitest";
import { wireMatch } from "./match";

const team = (id: number, name: string) => ({ id, name, logo: `https://media.example/${id}.png` });
const [home, away] = [team(1, "Brighton &amp;amp; Hove"), team(2, "St. Patrick&apos;s")];
const lineup = (of: typeof home) => ({
  team: { ...of, colors: { player: { primary: "EA0000", number: "ffffff" } } },
  formation: "4-4-2",
  startXI: [{ player: { id: null, name: "A. Keeper", number: 1, pos: "G", grid: "1:1" } }],
  substitutes: [{ player: { id: 9, name: "B. Sub", pos: null, grid: null } }],
});

const fixture = {
  fixture: { id: 5, timestamp: 1_770_000_000, status: { short: "2H", elapsed: 90, extra: 2 } },
  league: { id: 39, season: 2025, round: "Regular Season - 1" },
  teams: { home, away },
  goals: { home: 1, away: 0 },
  score: { halftime: { home: 1, away: 0 }, fulltime: { home: null, away: null } },
  events: [
    {
      time: { elapsed: -5 },
      team: { id: null, name: away.name },
      type: "Card",
      detail: "Red card",
    },
    { time: { elapsed: 9 }, team: home, type: "Goal", detail: "Missed Penalty" },
    { time: { elapsed: 20 }, team: home, type: "Var", detail: null },
    { time: { elapsed: 30 }, team: home, type: "Subst", detail: "Substitution 1" },
    { time: { elapsed: 40 }, team: home, type: "Drinks" },
  ],
  lineups: [lineup(away), lineup(home)],
  statistics: [away, home].map((of) => ({
    team: of,
    statistics: [{ type: "Ball Possession", value: `${48 + of.id}%` }],
  })),
  players: [
    {
      team: home,
      players: [
        {
          player: { id: 0, name: "A. Keeper" },
          statistics: [{ games: { rating: "–" }, goals: { saves: 3, conceded: null } }],
        },
      ],
    },
  ],
};

it("reads the provider's oddities as what they mean", () => {
  const report = wireMatch.parse(fixture);
  expect(report).toMatchObject({
    homeTeam: { name: "Brighton & Hove" },
    awayTeam: { name: "St. Patrick's" },
    regularScore: null,
    events: [
      { kind: "red", minute: null, teamId: "2", playerName: null },
      { kind: "missed_penalty" },
      { kind: "var", note: "review" },
      { kind: "sub" },
    ],
  });
  expect(report.details).toMatchObject({
    lineups: [
      { teamId: "1", kit: { shirt: "#ea0000" }, starters: [{ id: null, slot: { row: 1 } }] },
      { teamId: "2" },
    ],
    playerFigures: [{ playerId: null, rating: null, figures: { saves: 3 } }],
  });
  expect(report.details?.stats[0]).toEqual({ type: "possession", home: 49, away: 50 });
});

it.each([
  ["20", { passes: 27, passesAccurate: 20 }],
  ["20%", { passes: 27, passAccuracy: 20 }],
  [74, { passes: 27, passAccuracy: 74 }],
  [null, { passes: 27 }],
])("reads a pass accuracy of %s", (accuracy, figures) => {
  const statistics = [{ games: {}, passes: { total: 27, accuracy } }];
  const players = [{ team: home, players: [{ player: { name: "A. Passer" }, statistics }] }];
  const { details } = wireMatch.parse({ ...fixture, players });
  expect(details?.playerFigures[0]?.figures).toEqual(figures);
});

function pathsIn(value: unknown): string[][] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

function replaced(value: unknown, [key, ...path]: string[], rubbish: unknown): unknown {
  if (key === undefined) return rubbish;
  const copy = structuredClone(value) as Record<string, unknown>;
  return Object.assign(copy, { [key]: replaced(copy[key], path, rubbish) });
}

const required =
  /^(fixture(\.id|\.timestamp)?|league(\.id|\.season)?|teams(\.\w+(\.id|\.name)?)?|goals.*)$/;

it("loses a match only to a field that it cannot do without, and lets no rubbish through", () => {
  const rubbish = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constantFrom("\0", "\ud800", 2 ** 40));
  fc.assert(
    fc.property(fc.constantFrom(...pathsIn(fixture)), rubbish, (path, value) => {
      const { success, data } = wireMatch.safeParse(replaced(fixture, path, value));
      expect(success || required.test(path.join("."))).toBe(true);
      // PostgreSQL refuses these in text, and a number of this size in an integer column.
      expect(JSON.stringify(data ?? "")).not.toMatch(/\\u0000|\\ud800|:1099511627776/);
    }),
    { seed: 1, numRuns: 600 },
  );
});
