import { randomUUID } from "node:crypto";
import type { RouteInput } from "@football/domain/api";
import { MAX_LEAGUES_PER_USER } from "@football/domain/league-rules";
import { HOUR, MINUTE } from "@football/domain/time";
import { expect, test } from "vitest";
import { pick } from "../../../test/game-world";
import { describeOnEachDatabase, startTestServer } from "../../../test/harness";
import { foundLeague, gridOf, playOut, schedule, tableOf } from "../../../test/league-world";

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
      league: Object.values((await gridOf(ana, params)).picks)
        .map((cells) => (cells[match.id] === "hidden" ? "hidden" : "shown"))
        .sort(),
      friends: (await ana.call("GET /predictions/:matchId/friends", ofMatch)).items.map(
        (one) => one.displayName,
      ),
      crowd: (await server.call("GET /predictions/:matchId/crowd", ofMatch)).total,
    });

    server.clock.advance(HOUR - MINUTE);
    expect(await seenByAna()).toEqual({ league: ["hidden", "shown"], friends: [], crowd: 0 });
    // The kickoff time alone shows nothing, since the match may yet be postponed.
    server.clock.advance(2 * MINUTE);
    expect(await seenByAna()).toEqual({ league: ["hidden", "shown"], friends: [], crowd: 0 });
    match.kickOff();
    await server.runJobs();
    expect(await seenByAna()).toEqual({ league: ["shown", "shown"], friends: ["Ben"], crowd: 3 });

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

  test("count only their own competitions, from their own start", async () => {
    const server = await start();
    const { ana, ben, params } = await foundLeague(server);
    const [early, late, belgian, european] = await schedule(server, [
      { hours: 1 },
      { hours: 30 },
      { hours: 30, competition: 144 },
      { hours: 30, competition: 2 },
    ]);
    for (const match of [early, late, belgian, european]) await pick(ana, match.id, "1-0");
    await pick(ben, early.id, "2-1");
    await playOut(server, early, "1-0");
    const after = async (body: RouteInput<"PATCH /leagues/:id">["body"]) => {
      await ana.call("PATCH /leagues/:id", { params, body });
      return tableOf(ana, params);
    };

    expect(await after({ startsAt: "now" })).toEqual(["Ana –", "Ben –", "Cleo –"]);
    expect(await after({ startsAt: "round" })).toEqual(["Ana 5", "Ben 3", "Cleo –"]);
    for (const match of [late, belgian, european]) await playOut(server, match, "1-0");
    expect((await after({ startsAt: "season" }))[0]).toBe("Ana 20");
    expect((await after({ competitionIds: ["39"] }))[0]).toBe("Ana 10");
    expect((await after({ competitionIds: ["39", "2"], name: "Renamed" }))[0]).toBe("Ana 15");
    expect(await ben.call("GET /leagues/:id", { params })).toMatchObject({
      name: "Renamed",
      competitionIds: ["2", "39"],
      startsAt: null,
    });
  });

  test("are made once, however often Create is retried", async () => {
    const server = await start();
    const [ana, stranger] = [await server.signIn(), await server.signIn()];
    const body = { id: randomUUID(), name: "The Office" };
    await Promise.all([ana.call("POST /leagues", { body }), ana.call("POST /leagues", { body })]);
    await ana.call("POST /leagues", { body: { ...body, name: "The Office 2" } });

    await expect(stranger.call("POST /leagues", { body })).rejects.toMatchObject({ status: 404 });
    expect((await ana.call("GET /leagues")).items).toMatchObject([{ name: "The Office 2" }]);
  });

  test("can be handed over to a member", async () => {
    const server = await start();
    const { ana, ben, params } = await foundLeague(server);
    const handTo = (ownerId: string) =>
      ana.call("PATCH /leagues/:id", { params, body: { ownerId } });
    await expect(handTo((await server.signIn()).id)).rejects.toMatchObject({ status: 404 });
    expect(await handTo(ben.id)).toMatchObject({ ownerId: ben.id });
    await expect(handTo(ana.id)).rejects.toMatchObject({ code: "owner_only" });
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
  await schedule(server, [{ hours: 1 }]);
  const ofRound = { params: { ...params, roundId: (await gridOf(ana, params)).round.id } };

  const byStranger = await Promise.allSettled([
    stranger.call("GET /leagues/:id", { params }),
    stranger.call("GET /leagues/:id/table", { params, query: {} }),
    stranger.call("GET /leagues/:id/rounds", { params, query: {} }),
    stranger.call("GET /leagues/:id/rounds/:roundId", { ...ofRound, query: {} }),
    stranger.call("GET /leagues/:id/members/:userId", { ...removeAna, query: {} }),
    stranger.call("GET /leagues/:id/seasons", { params }),
    stranger.call("GET /leagues/:id/export.csv", { params, query: {} }),
    stranger.call("GET /game/league-matches", { query: { leagueId: params.id } }),
    stranger.call("PUT /leagues/:id/reminders", { params, body: { reminders: true } }),
    stranger.call("PATCH /leagues/:id", { params, body: { ownerId: stranger.id } }),
    stranger.call("POST /leagues/:id/code", { params }),
    stranger.call("DELETE /leagues/:id/members/:userId", removeAna),
  ]);
  const byMember = await Promise.allSettled([
    ben.call("POST /leagues/:id/code", { params }),
    ben.call("PATCH /leagues/:id", { params, body: { name: "Mine" } }),
    ben.call("POST /leagues/:id/seasons", { params, body: { ends: 1 } }),
    ben.call("POST /leagues/:id/rounds/:roundId/nudge", ofRound),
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
  const { code } = await ana.call("GET /leagues/:id", { params });
  expect(await server.call("GET /invites/:code", { params: { code } })).toEqual({
    name: "The Office",
    competitionIds: null,
    memberCount: 2,
    joinedLeagueId: null,
  });
});

test("a removed member is told until they dismiss it, and one who left is not", async () => {
  const server = await startTestServer();
  const { ana, ben, cleo, params } = await foundLeague(server);
  const route = "DELETE /leagues/:id/members/:userId";
  await ana.call(route, { params: { ...params, userId: ben.id } });
  await cleo.call(route, { params: { ...params, userId: cleo.id } });
  await ana.call("PATCH /leagues/:id", { params, body: { name: "Without Ben" } });
  const look = () => ben.call("GET /leagues/:id", { params });

  expect((await cleo.call("GET /leagues")).removals).toEqual([]);
  expect((await ben.call("GET /leagues")).removals).toEqual([{ ...params, name: "The Office" }]);
  await expect(look()).rejects.toMatchObject({ status: 404, code: "removed_from_league" });
  await ben.call("DELETE /leagues/:id/removal", { params });
  expect((await ben.call("GET /leagues")).removals).toEqual([]);
  await expect(look()).rejects.toMatchObject({ status: 404, code: "not_found" });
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
