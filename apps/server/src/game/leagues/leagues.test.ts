import { MAX_LEAGUES_PER_USER } from "@football/domain/league-rules";
import { HOUR, MINUTE } from "@football/domain/time";
import { expect, test } from "vitest";
import { pick } from "../../../test/game-world";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import type { TestServer } from "../../../test/test-server";

async function foundLeague(server: TestServer) {
  const ana = await server.signIn({ displayName: "Ana" });
  const ben = await server.signIn({ displayName: "Ben" });
  const cleo = await server.signIn({ displayName: "Cleo" });
  const league = await ana.call("POST /leagues", { body: { name: "  The   Office " } });
  for (const fan of [cleo, ben]) {
    server.clock.advance(1);
    await fan.call("POST /leagues/join", { body: { code: league.code.toLowerCase() } });
  }
  return { ana, ben, cleo, league, params: { id: league.id } };
}

describeOnEachDatabase("private leagues", (start) => {
  test("show only one's own pick until play is seen, and then everyone's", async () => {
    const server = await start();
    const match = server.standIn.match({ kickoff: server.clock.now() + HOUR });
    await server.runJobs();
    const { ana, ben, params } = await foundLeague(server);
    const stranger = await server.signIn();
    await pick(ana, match.id, "2-1");
    await pick(ben, match.id, "0-3");
    await pick(stranger, match.id, "1-1");
    const ofMatch = { params: { matchId: String(match.id) } };
    const seenByAna = async () => ({
      league: (await ana.call("GET /leagues/:id/picks", { params })).items[0]?.picks
        .map((one) => one.displayName)
        .sort(),
      friends: (await ana.call("GET /predictions/:matchId/friends", ofMatch)).items.map(
        (one) => one.displayName,
      ),
      crowd: (await server.call("GET /predictions/:matchId/crowd", ofMatch)).total,
    });

    server.clock.advance(HOUR - MINUTE);
    expect(await seenByAna()).toEqual({ league: ["Ana"], friends: [], crowd: 0 });
    // The kickoff time alone shows nothing, since the match may yet be postponed.
    server.clock.advance(2 * MINUTE);
    expect(await seenByAna()).toEqual({ league: ["Ana"], friends: [], crowd: 0 });
    match.kickOff();
    await server.runJobs();
    expect(await seenByAna()).toEqual({ league: ["Ana", "Ben"], friends: ["Ben"], crowd: 3 });

    match.finish({ home: 0, away: 1 });
    await server.runJobs();
    expect((await ana.call("GET /leagues/:id/table", { params, query: {} })).items).toMatchObject([
      { displayName: "Ben", rank: 1, points: 2 },
      { displayName: "Ana", rank: 2, points: 0 },
      { displayName: "Cleo", rank: null },
    ]);
    expect((await ben.call("GET /leagues")).items).toMatchObject([
      { name: "The Office", memberCount: 3, me: { rank: 1 } },
    ]);
  });

  test("list the last ten begun matches that a member picked, then the next three", async () => {
    const server = await start();
    // Two at a time, so that ties have to be broken.
    const matches = Array.from({ length: 18 }, (_, n) =>
      server.standIn.match({ kickoff: server.clock.now() + HOUR + Math.floor(n / 2) * MINUTE }),
    );
    await server.runJobs();
    const { ana, ben, params } = await foundLeague(server);
    const stranger = await server.signIn();
    for (const [n, { id }] of matches.entries()) {
      await pick(n === 10 || n === 13 ? stranger : ben, id, "1-0");
    }
    server.clock.advance(HOUR + 10 * MINUTE);
    for (const match of matches.slice(0, 12)) match.kickOff();
    await server.runJobs();

    const { items } = await ana.call("GET /leagues/:id/picks", { params });
    const places = items.map(({ match }) => matches.findIndex(({ id }) => String(id) === match.id));
    expect(places).toEqual([11, 9, 8, 7, 6, 5, 4, 3, 2, 1, 12, 14, 15]);
    expect(items.at(-1)).toMatchObject({ picks: [], pickCount: 1 });

    const elsewhere = await ben.call("POST /leagues", {
      body: { name: "Liga", competitionId: "140" },
    });
    const ofElsewhere = { params: { id: elsewhere.id } };
    expect(await ben.call("GET /leagues/:id/picks", ofElsewhere)).toEqual({ items: [] });
  });

  test("show a begun match's picks by today's members, names and result", async () => {
    const server = await start();
    const match = server.standIn.match({ kickoff: server.clock.now() + HOUR });
    await server.runJobs();
    const { ana, ben, league, params } = await foundLeague(server);
    const dan = await server.signIn({ displayName: "Dan" });
    await pick(ben, match.id, "0-3");
    await pick(dan, match.id, "1-1");
    server.clock.advance(HOUR);
    match.kickOff();
    await server.runJobs();
    const shown = async () => {
      const { items } = await ana.call("GET /leagues/:id/picks", { params });
      return items[0]?.picks.map(({ displayName, points }) => `${displayName} ${points}`).sort();
    };

    expect(await shown()).toEqual(["Ben null"]);
    await dan.call("POST /leagues/join", { body: { code: league.code } });
    expect(await shown()).toEqual(["Ben null", "Dan null"]);
    await ben.call("PATCH /account", { body: { displayName: "Benoît" } });
    expect(await shown()).toEqual(["Benoît null", "Dan null"]);
    await dan.call("DELETE /leagues/:id/members/:userId", {
      params: { ...params, userId: dan.id },
    });
    expect(await shown()).toEqual(["Benoît null"]);
    await expect(dan.call("GET /leagues/:id/picks", { params })).rejects.toThrow("404");
    match.finish({ home: 0, away: 3 });
    await server.runJobs();
    expect(await shown()).toEqual(["Benoît 5"]);
  });

  test("pass to the longest-standing member, and end with the last", async () => {
    const server = await start();
    const { ana, ben, cleo, params } = await foundLeague(server);

    await ana.call("DELETE /account");
    expect(await ben.call("GET /leagues/:id", { params })).toMatchObject({
      ownerId: cleo.id,
      memberCount: 2,
    });
    await cleo.call("DELETE /leagues/:id/members/:userId", {
      params: { ...params, userId: cleo.id },
    });
    expect(await ben.call("GET /leagues/:id", { params })).toMatchObject({ ownerId: ben.id });
    await ben.call("DELETE /account");
    expect(await server.db.selectFrom("leagues").selectAll().execute()).toEqual([]);
  });
});

test("a league is closed to outsiders, and only its owner manages it", async () => {
  const server = await startTestServer();
  const { ana, ben, params } = await foundLeague(server);
  const stranger = await server.signIn();
  const removeAna = { params: { ...params, userId: ana.id } };

  const byStranger = await Promise.allSettled([
    stranger.call("GET /leagues/:id", { params }),
    stranger.call("GET /leagues/:id/table", { params, query: {} }),
    stranger.call("GET /leagues/:id/picks", { params }),
    stranger.call("POST /leagues/:id/code", { params }),
    stranger.call("DELETE /leagues/:id/members/:userId", removeAna),
  ]);
  const byMember = await Promise.allSettled([
    ben.call("POST /leagues/:id/code", { params }),
    ben.call("DELETE /leagues/:id/members/:userId", removeAna),
  ]);

  for (const outcome of byStranger) expect(outcome).toMatchObject({ reason: { status: 404 } });
  for (const outcome of byMember) expect(outcome).toMatchObject({ reason: { status: 403 } });
  expect(
    JSON.stringify(await ben.call("GET /leagues/:id/table", { params, query: {} })),
  ).not.toContain("@");
});

test("guessing codes is refused for an hour, right ones included, and looking at one is free", async () => {
  const server = await startTestServer();
  const { ben, league } = await foundLeague(server);
  const guesser = await server.signIn();
  const look = (fan: typeof ben, code: string) =>
    fan.call("GET /invites/:code", { params: { code } });

  for (let tries = 0; tries < 120; tries++) {
    await look(ben, league.code);
    await expect(look(guesser, "AAAAAAAA")).rejects.toMatchObject({ status: 404 });
  }
  await look(ben, league.code);
  await expect(look(guesser, league.code)).rejects.toMatchObject({ status: 429 });
  await expect(look(guesser, "AAAAAAAA")).rejects.toMatchObject({ status: 429 });
  server.clock.advance(HOUR);
  await look(guesser, league.code);
});

test("renewing the code, or removing a member, ends the old invite", async () => {
  const server = await startTestServer();
  const { ana, ben, league, params } = await foundLeague(server);
  const join = (code: string) => ben.call("POST /leagues/join", { body: { code } });

  const renewed = await ana.call("POST /leagues/:id/code", { params });
  await expect(join(league.code)).rejects.toMatchObject({ code: "unknown_invite" });
  expect(await join(renewed.inviteUrl)).toMatchObject({ memberCount: 3 });

  await ana.call("DELETE /leagues/:id/members/:userId", { params: { ...params, userId: ben.id } });
  await expect(join(renewed.code)).rejects.toMatchObject({ code: "unknown_invite" });
  await expect(ben.call("GET /leagues/:id", { params })).rejects.toMatchObject({ status: 404 });
  const { code } = await ana.call("GET /leagues/:id", { params });
  expect(await ben.call("GET /invites/:code", { params: { code } })).toEqual({
    name: "The Office",
    competitionId: null,
    memberCount: 2,
    joinedLeagueId: null,
  });
});

describeOnEachDatabase("a league past the user's limit", (start) => {
  test("is refused whole, even among requests sent at once", async () => {
    const server = await start();
    const fan = await server.signIn();
    const create = () => fan.call("POST /leagues", { body: { name: "Another" } });
    await Promise.all(Array.from({ length: MAX_LEAGUES_PER_USER - 1 }, create));
    await Promise.allSettled(Array.from({ length: 8 }, create));

    await expect(create()).rejects.toMatchObject({ status: 409, code: "too_many_leagues" });
    expect(await server.db.selectFrom("leagues").select("id").execute()).toHaveLength(
      MAX_LEAGUES_PER_USER,
    );
  });
});
