import type { BoardQuery } from "@football/domain/api/leaderboard";
import { MINUTE, SECOND } from "@football/domain/time";
import fc from "fast-check";
import type { KyselyPlugin } from "kysely";
import { expect, test } from "vitest";
import {
  createWorld,
  histories,
  type Move,
  moveMatch,
  recount,
  savePick,
  type World,
} from "../../../test/game-history";
import { describeOnEachDatabase } from "../../../test/harness";
import { readScoringState } from "./scoring-state";
import { settleMatches } from "./settle";

const boards: BoardQuery[] = [
  { period: "overall" },
  { period: "week" },
  { period: "season", competitionId: "39" },
];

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

function shownPlaces({ fans }: World) {
  const placesOn = (query: BoardQuery) =>
    Promise.all(fans.map(async ({ call }) => (await call("GET /leaderboard", { query })).me));
  return Promise.all(boards.map(placesOn));
}

/** A job that stops before it has published anything must leave every total as it was. */
async function crash(world: World, afterQueries: number) {
  const { db, changes } = world.server.context;
  const shown = async () => {
    await changes.announce("leaderboard");
    return { edition: (await readScoringState(db)).published, places: await shownPlaces(world) };
  };
  const before = await shown();
  await settle(world, db.withPlugin(crashAfter(afterQueries))).catch((error: Error) => {
    if (error.message !== "crash") throw error;
  });
  const after = await shown();
  if (after.edition === before.edition) expect(after.places).toEqual(before.places);
}

async function play(world: World, moves: Move[]) {
  const { server, fans } = world;
  for (const move of moves) {
    server.clock.advance(SECOND);
    if (move.kind === "pick") await savePick(world, move);
    else if (move.kind === "clock") server.clock.advance(move.minutes * MINUTE);
    else if (move.kind === "settle") await settle(world);
    else if (move.kind === "crash") await crash(world, move.afterQueries);
    else if (move.kind !== "delete account") await moveMatch(world, move);
    else if (fans.length > 1) await fans.splice(move.fan, 1)[0]?.call("DELETE /account");
  }

  await server.restart();
  await server.runJobs("settle-picks");
  expect(await shownPlaces(world)).toMatchObject(boards.map((board) => recount(world, board)));
  const points = recount(world, { period: "overall" }).map((place) => place.points);
  const stats = await Promise.all(fans.map(({ call }) => call("GET /game/stats")));
  expect(stats.map((record) => record.points)).toEqual(points);
  const receipts = await Promise.all(fans.map(({ call }) => call("GET /predictions")));
  expect(
    receipts.map(({ items }) => items.reduce((sum, pick) => sum + (pick.points ?? 0), 0)),
  ).toEqual(points);
  await Promise.all(fans.map(({ call }) => call("DELETE /account")));
}

describeOnEachDatabase("totals", (start, engine) => {
  test("equal a recount after any edits, changes of fixture, corrections, clock steps and crashes", async () => {
    const numRuns = Number(process.env.RECOUNT_RUNS ?? (engine === "libsql" ? 14 : 4));
    const server = await start();
    // Enough others that withdrawing all three matches is not losing most of the list.
    for (let count = 0; count < 4; count++) server.standIn.match();
    await server.runJobs();
    const noon = server.clock.now();
    await fc.assert(
      fc.asyncProperty(histories, async (moves) => {
        server.clock.set(noon);
        await play(await createWorld(server), moves);
      }),
      { seed: 7, numRuns, endOnFailure: true },
    );
  }, 600_000);
});
