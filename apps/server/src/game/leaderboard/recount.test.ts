import type { BoardQuery } from "@football/domain/api/leaderboard";
import { pointsFor } from "@football/domain/points";
import { DAY, HOUR, SECOND } from "@football/domain/time";
import fc from "fast-check";
import type { KyselyPlugin } from "kysely";
import { expect, test } from "vitest";
import { Refusal } from "../../../test/api-caller";
import { changeMatch, type Fan, importMatches, pick } from "../../../test/game-world";
import { describeOnEachDatabase } from "../../../test/harness";
import type { TestServer } from "../../../test/test-server";
import { readScoringState } from "./scoring-state";
import { settleMatches } from "./settle";

const FANS = 4;
const MATCHES = 3;
const boards: BoardQuery[] = [
  { period: "overall" },
  { period: "week" },
  { period: "season", competitionId: "39" },
];

const score = fc.record({ home: fc.nat(2), away: fc.nat(2) });
const match = fc.nat(MATCHES - 1);
const fan = fc.nat(FANS - 1);
const kind = <const Kind>(name: Kind) => fc.constant(name);
const edit = fc.record({ kind: kind("pick"), fan, match, score });
const step = fc.oneof(
  { weight: 3, arbitrary: edit },
  { weight: 5, arbitrary: fc.record({ kind: kind("result"), match, score }) },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: kind("status"),
      match,
      status: fc.constantFrom("scheduled", "live", "postponed", "cancelled"),
    }),
  },
  fc.record({ kind: kind("early start"), match, seconds: fc.nat(20) }),
  fc.record({ kind: kind("new date"), match }),
  fc.record({ kind: kind("delete account"), fan }),
  { weight: 2, arbitrary: fc.record({ kind: kind("settle") }) },
  { weight: 4, arbitrary: fc.record({ kind: kind("crash"), afterQueries: fc.nat(45) }) },
);
const history = fc
  .tuple(
    fc.array(edit, { minLength: 8, maxLength: 14 }),
    fc.array(step, { minLength: 8, maxLength: 20 }),
  )
  .map((parts) => parts.flat());

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** What really happened, kept apart from the server's own records. */
interface World {
  server: TestServer;
  fans: Fan[];
  matches: {
    id: string;
    kickoff: number;
    startedAt?: number;
    result?: { home: number; away: number };
  }[];
  saves: { fanId: string; matchId: string; at: number; home: number; away: number }[];
}

function crashAfter(queries: number): KyselyPlugin {
  let left = queries;
  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (left-- <= 0) throw new Error("crash");
      return result;
    },
  };
}

function settle({ server: { context } }: World, db = context.db) {
  return settleMatches(
    { ...context, db },
    { signal: new AbortController().signal, playersPerStep: 2 },
  );
}

function shownTotals({ fans }: World, leagueId: string) {
  const table = (query: BoardQuery) =>
    fans[0]?.call("GET /leagues/:id/table", { params: { id: leagueId }, query });
  return Promise.all(boards.map(async (query) => (await table(query))?.items));
}

function recount({ server, fans, matches, saves }: World, board: BoardQuery) {
  const counted = matches.filter(
    ({ kickoff }) => board.period !== "week" || kickoff < server.clock.now() + DAY,
  );
  const tallies = fans.map(({ id }) => {
    const earned = counted.flatMap(({ id: matchId, result, startedAt = Infinity }) => {
      const save = saves.findLast(
        (one) => one.fanId === id && one.matchId === matchId && one.at < startedAt,
      );
      return save && result ? pointsFor(save, result) : [];
    });
    const points = earned.reduce((sum, value) => sum + value, 0);
    return {
      points,
      exactScores: earned.filter((value) => value === 5).length,
      ranked: earned.length > 0,
    };
  });
  return tallies.map(({ points, exactScores, ranked }) => {
    const better = tallies.filter(
      (other) =>
        other.points > points || (other.points === points && other.exactScores > exactScores),
    );
    return { points, exactScores, rank: ranked ? better.length + 1 : null };
  });
}

async function moveMatch({ server, matches }: World, move: Extract<Step, { match: number }>) {
  const moved = matches[move.match];
  if (!moved || move.kind === "pick") return;
  const now = server.clock.now();
  if (move.kind === "new date") moved.kickoff += 7 * DAY;
  if (move.kind === "early start" && moved.startedAt) moved.startedAt -= move.seconds * SECOND;
  if (move.kind === "result" || (move.kind === "status" && move.status === "live"))
    moved.startedAt ??= now;
  if (move.kind === "result") moved.result = move.score;
  if (move.kind === "status") moved.result = undefined;
  await changeMatch(server, moved.id, {
    kickoff: moved.kickoff,
    startedAt: moved.startedAt ?? null,
    playSeenAt: moved.startedAt ?? null,
    ...(move.kind === "status" && { status: move.status }),
    ...(move.kind === "result" && {
      status: "finished",
      regularHomeScore: move.score.home,
      regularAwayScore: move.score.away,
    }),
  });
}

async function savePick(
  { server, fans, matches, saves }: World,
  move: Extract<Step, { kind: "pick" }>,
) {
  const [player, matchId = ""] = [fans[move.fan], matches[move.match]?.id];
  if (!player) return;
  try {
    await pick(player, matchId, `${move.score.home}-${move.score.away}`);
    saves.push({ fanId: player.id, matchId, at: server.clock.now(), ...move.score });
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 409)) throw error;
  }
}

/** Whether the job stopped before it had published anything, which must leave every total as it was. */
async function crash(world: World, afterQueries: number) {
  const { db, changes } = world.server.context;
  const edition = async () => (await readScoringState(db)).published;
  const before = await edition();
  await settle(world, db.withPlugin(crashAfter(afterQueries))).catch((error: Error) => {
    if (error.message !== "crash") throw error;
  });
  await changes.announce("leaderboard");
  return (await edition()) === before;
}

async function play(server: TestServer, matchIds: string[], steps: Step[]) {
  const fans = await Promise.all(Array.from({ length: FANS }, () => server.signIn()));
  const league = await fans[0]?.call("POST /leagues", { body: { name: "Recount" } });
  if (!league) throw new Error("no league");
  await Promise.all(
    fans.map(({ call }) => call("POST /leagues/join", { body: { code: league.code } })),
  );
  const kickoff = server.clock.now() + HOUR;
  for (const id of matchIds) await changeMatch(server, id, { kickoff });
  const world: World = {
    server,
    fans,
    matches: matchIds.map((id) => ({ id, kickoff })),
    saves: [],
  };

  for (const move of steps) {
    server.clock.advance(SECOND);
    if (move.kind === "pick") await savePick(world, move);
    else if (move.kind === "settle") await settle(world);
    else if (move.kind === "delete account") {
      if (fans.length > 1) await fans.splice(move.fan, 1)[0]?.call("DELETE /account");
    } else if (move.kind === "crash") {
      const before = await shownTotals(world, league.id);
      if (await crash(world, move.afterQueries))
        expect(await shownTotals(world, league.id)).toEqual(before);
    } else await moveMatch(world, move);
  }

  await server.restart();
  await server.runJobs("settle-picks");
  for (const query of boards) {
    const shown = await Promise.all(
      fans.map(async ({ call }) => (await call("GET /leaderboard", { query })).me),
    );
    expect(shown).toMatchObject(recount(world, query));
  }
  const stats = await Promise.all(fans.map(({ call }) => call("GET /game/stats")));
  expect(stats.map(({ points }) => points)).toEqual(
    recount(world, { period: "overall" }).map(({ points }) => points),
  );
  await Promise.all(fans.map(({ call }) => call("DELETE /account")));
}

describeOnEachDatabase("totals", (start, engine) => {
  test("equal a recount after any edits, status changes, corrections, crashes and restarts", async () => {
    const numRuns = Number(process.env.RECOUNT_RUNS ?? (engine === "libsql" ? 16 : 5));
    const server = await start();
    const unused = await importMatches(server, MATCHES * numRuns);
    await fc.assert(
      fc.asyncProperty(history, (steps) => play(server, unused.splice(0, MATCHES), steps)),
      { seed: 7, numRuns, endOnFailure: true },
    );
  }, 600_000);
});
