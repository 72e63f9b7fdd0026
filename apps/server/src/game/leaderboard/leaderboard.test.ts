import { WEEK } from "@football/domain/game-week";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { finishMatch, importMatches, pick, placeOf } from "../../../test/game-world";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { settleMatches } from "./settle";

test("players on 12, 10, 10 and 7 points rank 1, 2, 2, 4, in the table and on their own rows", async () => {
  const server = await startTestServer();
  const ids = await importMatches(server, 3);
  const sheets = {
    Ana: ["2-1", "2-1", "3-0"],
    Ben: ["2-1", "3-2", "3-0"],
    Cleo: ["3-0", "3-2", "2-1"],
    Dan: ["2-1", "3-0", "0-0"],
  };
  const fans = [];
  for (const [displayName, scores] of Object.entries(sheets)) {
    const fan = await server.signIn({ displayName });
    await Promise.all(ids.map((id, index) => pick(fan, id, scores[index] ?? "")));
    fans.push(fan);
  }
  for (const id of ids) await finishMatch(server, id, "2-1");
  await server.runJobs("settle-picks");

  const { items, me } = await (await server.signIn()).call("GET /leaderboard");
  expect(items).toEqual([
    { rank: 1, displayName: "Ana", points: 12, exactScores: 2 },
    { rank: 2, displayName: "Ben", points: 10, exactScores: 1 },
    { rank: 2, displayName: "Cleo", points: 10, exactScores: 1 },
    { rank: 4, displayName: "Dan", points: 7, exactScores: 1 },
  ]);
  expect(me).toMatchObject({ rank: null, points: 0 });
  expect((await Promise.all(fans.map(placeOf))).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});

test("weeks and seasons have boards of their own, and old weeks are dropped", async () => {
  const server = await startTestServer();
  const [england = ""] = await importMatches(server, 1, 39);
  const [spain = ""] = await importMatches(server, 1, 140);
  const fan = await server.signIn();
  await pick(fan, england, "2-1");
  await pick(fan, spain, "1-0");
  for (const id of [england, spain]) await finishMatch(server, id, "2-1");
  await server.runJobs("settle-picks");
  const points = async (
    period: "overall" | "week" | "last_week" | "season",
    competitionId?: string,
  ) => (await fan.call("GET /leaderboard", { query: { period, competitionId } })).me.points;

  expect([
    await points("week"),
    await points("season", "39"),
    await points("season", "140"),
  ]).toEqual([8, 5, 3]);
  await expect(points("season")).rejects.toMatchObject({ status: 400 });
  server.clock.advance(WEEK);
  await server.runJobs("prune-weeks");
  expect([await points("week"), await points("last_week")]).toEqual([0, 8]);
  server.clock.advance(WEEK);
  await server.runJobs("prune-weeks");
  expect(await points("overall")).toBe(8);
  expect(await server.db.selectFrom("totals").selectAll().execute()).toHaveLength(3);
});

describeOnEachDatabase("a large leaderboard", (start, engine) => {
  test("ranks players beyond the top 100, scored by two servers at once, and closes up after a deletion", async () => {
    const server = await start();
    const [matchId = ""] = await importMatches(server, 1);
    const fans = await Promise.all(Array.from({ length: 105 }, () => server.signIn()));
    await Promise.all(
      fans.map((fan, index) => pick(fan, matchId, index < 102 ? "2-1" : `${index - 101}-0`)),
    );
    const [leaver, beyond] = [fans[0], fans[104]];
    if (!leaver || !beyond) throw new Error("too few fans");
    await leaver.call("POST /leagues", { body: { name: "Solo" } });
    await finishMatch(server, matchId, "2-1");
    // Two connections to one file would block each other within this one process.
    const sibling = engine === "postgres" ? await server.startSibling() : server;
    const options = { signal: new AbortController().signal, playersPerStep: 7 };
    await Promise.all([
      settleMatches(server.context, options),
      settleMatches(sibling.context, options),
    ]);
    await server.context.changes.sync();

    const board = await beyond.call("GET /leaderboard");
    expect(board).toMatchObject({ players: 105, me: { rank: 104, points: 2, index: null } });
    expect(board.items.map(({ rank, points }) => [rank, points])).toEqual(Array(100).fill([1, 5]));

    await leaver.call("DELETE /account");
    for (const { name } of await server.db.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(server.db);
      expect(JSON.stringify(rows), name).not.toContain(leaver.id);
    }
    await server.runJobs("settle-picks");
    const after = await beyond.call("GET /leaderboard");
    expect(after).toMatchObject({ players: 104, me: { rank: 103 } });
    expect(after.items).toHaveLength(100);
  });
});
