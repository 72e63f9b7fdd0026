import type { LeagueRow } from "@football/domain/api/league-tables";
import fc from "fast-check";
import { expect, test } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";
import {
  createWorld,
  makeMove,
  matchesIn,
  type ModelMatch,
  type ModelSeason,
  type Move,
  moves,
  openMatches,
  save,
  update,
  type World,
} from "../../../test/league-season";

const RUNS = Number(process.env.RECOUNT_RUNS ?? 4);

// The rules once more, written apart from the code under test.
function pointsOf([h, a]: number[], [home, away]: number[]) {
  const [picked, real] = [Number(h) - Number(a), Number(home) - Number(away)];
  if (picked === real) return h === home ? 5 : 3;
  return picked * real > 0 ? 2 : 0;
}

function recount({ members }: ModelSeason, matches: ModelMatch[], statuses: string[]) {
  const counted = matches.filter(({ status }) => statuses.includes(status));
  const sums = members.map(({ id }) => {
    const earned = counted.flatMap(({ picks, score }) => {
      const own = picks.get(id);
      return own ? pointsOf(own, score) : [];
    });
    const points = earned.reduce<number>((sum, each) => sum + each, 0);
    const exact = earned.filter((each) => each === 5).length;
    return { id, points, exact, worth: earned.length > 0 ? points * 100 + exact : -1 };
  });
  return Object.fromEntries(
    sums.map(({ id, points, exact, worth }) => {
      const rank = worth < 0 ? null : sums.filter((other) => other.worth > worth).length + 1;
      return [id, { rank, points, exact }];
    }),
  );
}

function expectTable(rows: LeagueRow[], season: ModelSeason, matches: ModelMatch[]) {
  const by = (place: (row: LeagueRow) => object) =>
    Object.fromEntries(rows.map((row) => [row.userId, place(row)]));
  expect(by(({ rank, points, exactScores }) => ({ rank, points, exact: exactScores }))).toEqual(
    recount(season, matches, ["finished"]),
  );
  expect(
    by((row) => ({ rank: row.liveRank, points: row.livePoints, exact: row.liveExactScores })),
  ).toEqual(recount(season, matches, ["finished", "live"]));
}

/** Every reply that the owner can get about a season. */
async function readSeason({ fans: [{ call, id: userId }], params }: World, season?: number) {
  const query = { season };
  const { items } = await call("GET /leagues/:id/rounds", { params, query });
  const [table, record, csv, ...grids] = await Promise.all([
    call("GET /leagues/:id/table", { params, query }),
    call("GET /leagues/:id/members/:userId", { params: { ...params, userId }, query }),
    call("GET /leagues/:id/export.csv", { params, query }),
    ...items.map(({ id: roundId }) =>
      call("GET /leagues/:id/rounds/:roundId", { params: { ...params, roundId }, query }),
    ),
  ]);
  return { table, record, csv, grids };
}

async function checkSeason(world: World, season: ModelSeason, number: number) {
  const { table, grids } = await readSeason(world, number);
  const matches = matchesIn(world, season);
  expectTable(table.items, season, matches);

  const rounds = grids.map((grid) => ({
    grid,
    own: world.matches.filter(({ id }) => grid.matches.some((match) => match.id === id)),
  }));
  const standing = (list: ModelMatch[]) =>
    list.flatMap(({ id, status }) => (status === "cancelled" ? [] : id)).sort();
  expect(standing(rounds.flatMap(({ own }) => own))).toEqual(standing(matches));
  const matchdays = rounds.flatMap(({ own }) => [...new Set(own.map(({ matchday }) => matchday))]);
  expect(matchdays).toEqual([...new Set(matchdays)]);

  for (const { grid, own } of rounds) {
    expectTable(grid.items, season, own);
    const leaders = Object.entries(recount(season, own, ["finished"]))
      .flatMap(([id, { rank, points }]) => (rank === 1 && points > 0 ? id : []))
      .sort();
    expect(grid.round.winnerIds).toEqual(grid.round.state === "finished" ? leaders : []);
  }
  const wins = grids.flatMap(({ round }) => round.winnerIds);
  for (const { userId, roundWins } of table.items) {
    expect(roundWins).toBe(wins.filter((id) => id === userId).length);
  }
}

/** If the others change every pick that is still open, the owner must not be able to tell. */
async function checkSecrecy(world: World) {
  const before = await readSeason(world);
  const edits = openMatches(world).flatMap((match) =>
    world.fans.slice(1).flatMap((fan) => {
      const [home, away = 0] = match.picks.get(fan.id) ?? [];
      return home === undefined ? [] : save(fan, match, (home + 1) % 3, away);
    }),
  );
  await Promise.all(edits);
  expect(await readSeason(world)).toEqual(before);
}

/** Scores a goal, and holds what the owner was told that it would do against what it did. */
async function scoreGoal(world: World, { a, b }: Move) {
  const { fans, params } = world;
  const [{ call, id: ownId }] = fans;
  const live = matchesIn(world, world.current).filter(({ status }) => status === "live");
  const match = live[a % live.length];
  if (!match) return 0;
  const side = b % 2 ? "away" : "home";
  const { table, grids } = await readSeason(world);
  const round = grids.find(({ matches }) => matches.some(({ id }) => id === match.id));
  const [home, away] = match.score;
  await update(world, match, { score: side === "home" ? [home + 1, away] : [home, away + 1] });

  const told = (round?.stakes ?? []).filter(
    (stake) => stake.matchId === match.id && stake.side === side,
  );
  for (const [roundId, before] of [
    [null, table],
    [round?.round.id, round],
  ] as const) {
    const query = { round: roundId ?? undefined };
    const after = await call("GET /leagues/:id/table", { params, query });
    const gap = (rows: LeagueRow[] = [], id: string) => {
      const [own, rival] = [ownId, id].map(
        (one) => rows.find(({ userId }) => userId === one)?.liveRank,
      );
      return own && rival ? Math.sign(rival - own) : 0;
    };
    const crossed = (to: number) =>
      after.items
        .map(({ userId }) => userId)
        .filter((id) => gap(after.items, id) === to && gap(before?.items, id) !== to);
    const [kind, rivals] = crossed(1).length > 0 ? ["pass", crossed(1)] : ["passed", crossed(-1)];
    const stake = told.find((each) => each.roundId === roundId);
    expect(stake?.rivals.map(({ userId }) => userId).sort() ?? []).toEqual(rivals.sort());
    if (!stake) continue;
    expect(stake.kind).toBe(kind);
    const first = after.items.flatMap(({ userId, liveRank }) => (liveRank === 1 ? userId : []));
    if (stake.takesLead) expect(first).toEqual([kind === "pass" ? ownId : stake.rivals[0]?.userId]);
  }
  return told.length;
}

async function checkEverything(world: World) {
  const seasons = [...world.past, world.current];
  const league = await world.fans[0].call("GET /leagues/:id", { params: world.params });
  expect(league.season).toBe(seasons.length);
  for (const [index, season] of seasons.entries()) await checkSeason(world, season, index + 1);
}

describeOnEachDatabase("a league's season", (start, engine) => {
  test(
    "equals a recount, whatever happens in it, and gives no pick away",
    async () => {
      const seen = { stakes: 0, pastSeasons: 0, mails: 0 };
      const property = fc.asyncProperty(
        fc.array(fc.nat(10), { minLength: 60, maxLength: 60 }),
        fc.array(moves, { minLength: 45, maxLength: 45 }),
        async (picks, steps) => {
          const server = await start();
          const world = await createWorld(server, picks);
          for (const [index, move] of steps.entries()) {
            if (move.kind === "goal") seen.stakes += await scoreGoal(world, move);
            else await makeMove(world, move);
            if (index % 5 === 4) await checkEverything(world);
            if (index % 15 === 7) await checkSecrecy(world);
          }
          // The only score in a mail is the result of the recap's lone exact score.
          const lines = server.mails.flatMap(({ text }) => text.split("\n"));
          expect(lines.filter((line) => /\d–\d/.test(line) && !line.startsWith("Only "))).toEqual(
            [],
          );
          seen.mails += server.mails.length;
          seen.pastSeasons += world.past.length;
        },
      );
      const seed = engine === "libsql" ? 15 : 16;
      await fc.assert(property, { seed, numRuns: RUNS, endOnFailure: true });
      expect(Object.entries(seen).filter(([, count]) => count === 0)).toEqual([]);
    },
    60_000 * RUNS,
  );
});
