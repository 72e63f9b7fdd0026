import { DAY } from "@football/domain/time";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { send } from "../../../../test/api-caller";
import { finishMatch, pick } from "../../../../test/game-world";
import { startTestServer } from "../../../../test/harness";
import {
  foundLeague,
  gridOf,
  kickOff,
  playOut,
  schedule,
  tableOf,
} from "../../../../test/league-world";

const premierLeague = { competitionIds: ["39"] };

test("a round has a winner and a recap, and moves the table", async () => {
  const server = await startTestServer();
  const { ana, ben, cleo, params } = await foundLeague(server, premierLeague);
  const [first, second, third] = await schedule(server, [
    { hours: 1 },
    { hours: 170, matchday: 2 },
    { hours: 175, matchday: 2 },
  ]);
  for (const [fan, ...scores] of [
    [ana, "1-0", "0-1", "0-1"],
    [ben, "2-1", "0-1", "1-1"],
    [cleo, "0-2", "3-2", "0-0"],
  ] as const) {
    for (const [index, { id }] of [first, second, third].entries()) {
      await pick(fan, id, scores[index] ?? "");
    }
  }
  await playOut(server, first, "1-0");
  await playOut(server, second, "3-2");
  expect((await gridOf(ben, params, 1)).round).toMatchObject({ state: "under_way", winnerIds: [] });
  await playOut(server, third, "2-2");

  const { items, recap } = await ben.call("GET /leagues/:id/table", { params, query: {} });
  expect(items).toMatchObject([
    { displayName: "Cleo", rank: 1, previousRank: 3, points: 8, roundWins: 1 },
    { displayName: "Ben", rank: 2, previousRank: 2, points: 6, roundWins: 0 },
    { displayName: "Ana", rank: 3, previousRank: 1, points: 5, roundWins: 1 },
  ]);
  expect(recap).toMatchObject({
    winners: [{ displayName: "Cleo" }],
    winningPoints: 8,
    climber: { displayName: "Cleo", places: 2 },
    loneExact: { displayName: "Cleo", match: { id: String(second.id) } },
    me: { rank: 2, points: 3, seasonRank: 2 },
  });
  const ofAna = { params: { ...params, userId: ana.id }, query: {} };
  expect(await ben.call("GET /leagues/:id/members/:userId", ofAna)).toMatchObject({
    rounds: [
      { place: { points: 0 }, ownPlace: { points: 3 } },
      { place: { points: 5 }, ownPlace: { points: 3 } },
    ],
    headToHead: { won: 1, drawn: 0, lost: 1 },
  });
});

test("a round does not wait for a postponed match, and says when that changes its winner", async () => {
  const server = await startTestServer();
  const { ana, ben, params } = await foundLeague(server, premierLeague);
  const [played, postponed] = await schedule(server, [{ hours: 1 }, { hours: 5 }]);
  await pick(ana, played.id, "2-0");
  await pick(ben, postponed.id, "1-1");
  postponed.postpone();
  await playOut(server, played, "1-0");
  const won = { state: "finished", winnerIds: [ana.id], formerWinnerIds: [] };
  expect((await gridOf(ana, params)).round).toMatchObject(won);

  postponed.reschedule(server.clock.now() + 3 * DAY);
  await server.runJobs();
  expect(await gridOf(ana, params)).toMatchObject({
    round: won,
    recap: { outstanding: 1 },
    missing: [{ displayName: "Ana", unpicked: 1 }, { displayName: "Cleo" }],
  });
  await playOut(server, postponed, "1-1");
  expect((await gridOf(ana, params)).recap).toMatchObject({
    winners: [{ displayName: "Ben" }],
    formerWinners: [{ displayName: "Ana" }],
  });
});

test("live points are provisional, and a member is told which goal they need", async () => {
  const server = await startTestServer();
  const { ana, ben, params } = await foundLeague(server, premierLeague);
  const [match] = await schedule(server, [{ hours: 1 }]);
  await pick(ana, match.id, "1-0");
  await pick(ben, match.id, "1-1");
  await kickOff(server, match);
  const ofMatch = { params: { matchId: String(match.id) } };

  expect(await ana.call("GET /leagues/:id/table", { params, query: {} })).toMatchObject({
    live: true,
    items: [
      { displayName: "Ana", points: 0, livePoints: 0, rank: null, liveRank: 2 },
      { displayName: "Ben", points: 0, livePoints: 3, rank: null, liveRank: 1 },
      { displayName: "Cleo", liveRank: null },
    ],
  });
  const need = { side: "home", kind: "pass", takesLead: true, rivals: [{ displayName: "Ben" }] };
  expect((await ana.call("GET /predictions/:matchId/stakes", ofMatch)).items).toMatchObject([
    { ...need, leagueName: "The Office", roundId: "2026-regular-season-1" },
    { ...need, roundId: null },
  ]);

  match.set({ status: "ET" });
  await server.runJobs();
  expect((await ana.call("GET /predictions/:matchId/stakes", ofMatch)).items).toEqual([]);
});

test("the matches to pick are those of the open round of each league", async () => {
  const server = await startTestServer();
  const { ana } = await foundLeague(server, premierLeague);
  await ana.call("POST /leagues", { body: { name: "Liga", competitionIds: ["140"] } });
  const [english, spanish, , next] = await schedule(server, [
    { hours: 1 },
    { hours: 20, competition: 140 },
    { hours: 2, competition: 144 },
    { hours: 170, matchday: 2 },
  ]);
  const toPick = async () =>
    (await ana.call("GET /game/league-matches", { query: {} })).items.map(({ id }) => Number(id));

  expect(await toPick()).toEqual([english.id, spanish.id]);
  await kickOff(server, english);
  expect(await toPick()).toEqual([spanish.id, next.id]);
});

test("members are chased only for matches that their list offers", async () => {
  const server = await startTestServer();
  const { ana, params } = await foundLeague(server, premierLeague);
  const [monday, tuesday, , later] = await schedule(server, [
    { hours: 2 },
    { hours: 23, matchday: 2 },
    { hours: 900, matchday: 2 },
    { hours: 300, matchday: 3 },
  ]);
  await pick(ana, monday.id, "1-0");
  await ana.call("PUT /leagues/:id/reminders", { params, body: { reminders: true } });
  await server.runJobs("league-reminders");

  const { items } = await ana.call("GET /game/league-matches", { query: {} });
  expect(items.map(({ id }) => Number(id))).toEqual([monday.id, tuesday.id]);
  expect(server.mails).toMatchObject([{ subject: "The Office: 1 match to pick" }]);
  await pick(ana, tuesday.id, "1-0");
  expect((await gridOf(ana, params, 1)).missing).toMatchObject([
    { displayName: "Ben", unpicked: 1 },
    { displayName: "Cleo", unpicked: 1 },
  ]);
  const far = await gridOf(ana, params, 2);
  expect(far).toMatchObject({ matches: [{ id: String(later.id) }], missing: [] });
  await expect(
    ana.call("POST /leagues/:id/rounds/:roundId/nudge", {
      params: { ...params, roundId: far.round.id },
    }),
  ).rejects.toMatchObject({ code: "nothing_due" });
});

test("a rearranged match brings its round back while it is on, and speaks of it only there", async () => {
  const server = await startTestServer();
  const { ana, ben, params } = await foundLeague(server, premierLeague);
  const [first, second, rearranged] = await schedule(server, [
    { hours: 1 },
    { hours: 170, matchday: 2 },
    { hours: 250 },
    { hours: 340, matchday: 3 },
  ]);
  const current = async () =>
    (await ana.call("GET /leagues/:id/rounds", { params, query: {} })).currentId;
  await pick(ana, rearranged.id, "1-0");
  await pick(ben, rearranged.id, "0-0");
  await playOut(server, first, "1-0");
  await playOut(server, second, "1-0");
  await kickOff(server, rearranged);
  const roundId = "2026-regular-season-1";
  expect(await current()).toBe(roundId);
  expect((await gridOf(ana, params)).stakes).toMatchObject([{ roundId }, { roundId: null }]);
  const table = await ana.call("GET /leagues/:id/table", { params, query: {} });
  expect(table.stakes).toMatchObject([{ roundId: null }]);
  await playOut(server, rearranged, "1-0");
  expect(await current()).toBe("2026-regular-season-3");
});

test("a season that began in one competition's break does not end in the middle of its next", async () => {
  const server = await startTestServer();
  const [english, brazilian] = await schedule(server, [
    { hours: 1 },
    { hours: 300, competition: 71 },
  ]);
  await playOut(server, english, "1-0");
  const { ana, params } = await foundLeague(server, {
    competitionIds: ["39", "71"],
    startsAt: "now",
  });
  const seasonNow = async () => (await ana.call("GET /leagues/:id", { params })).season;
  server.standIn.rollOver();
  const [opener, closer] = await schedule(server, [{ hours: 100 }, { hours: 600, matchday: 2 }]);
  await pick(ana, opener.id, "1-0");
  await playOut(server, opener, "1-0");
  server.clock.advance(9 * DAY);
  await finishMatch(server, String(brazilian.id), "0-0");
  await server.runDueJobs("league-seasons");
  expect(await seasonNow()).toBe(1);

  await playOut(server, closer, "1-0");
  server.standIn.rollOver();
  await server.runJobs();
  expect(await seasonNow()).toBe(2);
});

test("the owner ends a season once, and it is kept with those who were in it", async () => {
  const server = await startTestServer();
  const { ana, ben, cleo, params } = await foundLeague(server, premierLeague);
  const [match] = await schedule(server, [{ hours: 1 }]);
  const end = () => ana.call("POST /leagues/:id/seasons", { params, body: { ends: 1 } });
  await pick(ben, match.id, "1-0");
  await pick(cleo, match.id, "2-0");
  await expect(end()).rejects.toMatchObject({ code: "season_unplayed" });
  await playOut(server, match, "1-0");
  await end();
  expect(await end()).toMatchObject({ season: 2, memberCount: 3 });

  await ana.call("PATCH /leagues/:id", { params, body: { startsAt: "season" } });
  expect(await tableOf(ana, params)).toEqual(["Ana –", "Ben –", "Cleo –"]);
  await ben.call("DELETE /leagues/:id/members/:userId", { params: { ...params, userId: ben.id } });
  await cleo.call("DELETE /account");
  expect(await tableOf(ana, params, { season: 1 })).toEqual(["Ben 5", "Ana –"]);
  expect((await ana.call("GET /leagues/:id/seasons", { params })).items).toMatchObject([
    { season: 1, podium: [{ displayName: "Ben", rank: 1 }] },
  ]);
});

test("at the roll-over a league starts again, and its season and the public board stay readable", async () => {
  const server = await startTestServer();
  const { ana, params } = await foundLeague(server, premierLeague);
  const [played, last] = await schedule(server, [{ hours: 1 }, { hours: 170, matchday: 2 }]);
  await pick(ana, played.id, "1-0");
  await playOut(server, played, "1-0");
  const seasonNow = async () => (await ana.call("GET /leagues/:id", { params })).season;
  server.standIn.rollOver();
  await server.runJobs();
  expect(await seasonNow()).toBe(1);
  server.clock.advance(7 * DAY);
  await finishMatch(server, String(last.id), "0-0");
  await server.runDueJobs("league-seasons");

  expect(await seasonNow()).toBe(2);
  expect((await tableOf(ana, params))[0]).toBe("Ana –");
  expect((await tableOf(ana, params, { season: 1 }))[0]).toBe("Ana 5");
  const query = { period: "season", competitionId: "39" } as const;
  expect((await server.call("GET /leaderboard/seasons", { query })).items).toEqual(["2026"]);
  expect((await ana.call("GET /leaderboard", { query })).items).toEqual([]);
  const past = await ana.call("GET /leaderboard", { query: { ...query, season: "2026" } });
  expect(past.me).toMatchObject({ rank: 1, points: 5 });
});

test("the Predict tab keeps a round for some hours after its last match", async () => {
  const server = await startTestServer();
  const [last] = await schedule(server, [{ hours: 1 }, { hours: 170, matchday: 2 }]);
  const shown = async () => (await server.call("GET /game/round", { query: {} })).round;
  await playOut(server, last, "1-0");
  expect(await shown()).toBe("Regular Season - 1");
  server.clock.advance(DAY);
  expect(await shown()).toBe("Regular Season - 2");
});

test("the export opens as a sheet in which names and scores stay text", async () => {
  const server = await startTestServer();
  const { ana, ben, league, params } = await foundLeague(server, premierLeague);
  const odd = ["=1+1", "@SUM(A1)", "007", "1-2", "1E5", "Jan 23", "3 mai", "TRUE"];
  const plain = ['Zoë; "Z", x', "1860 Fan", "Ana 10"];
  for (const displayName of [...odd, ...plain]) {
    const fan = await server.signIn({ displayName });
    await fan.call("POST /leagues/join", { body: { code: league.code } });
  }
  const [played, coming] = await schedule(server, [{ hours: 1 }, { hours: 30 }]);
  await pick(ben, played.id, "2-1");
  await pick(ben, coming.id, "7-7");
  await playOut(server, played, "3-2");

  const input = { params, query: { language: "fr" } };
  const response = await send(server.url, "GET /leagues/:id/export.csv", input, ana.token);
  const bytes = Buffer.from(await response.arrayBuffer());
  const [head, ...rows] = parse(bytes, { bom: true, delimiter: ";" });
  expect(bytes.toString("hex", 0, 3)).toBe("efbbbf");
  expect(head?.slice(0, 3)).toEqual(["Rang", "Nom", "Points"]);
  expect(head?.slice(5)).toEqual([expect.stringMatching(/ 3–2 .* \(2026-03-14\)$/)]);
  expect(rows[0]).toEqual(["1", "Ben", "3", "0", "0", "2–1 (3)"]);
  expect(rows.map(([, name]) => name)).toEqual(
    expect.arrayContaining([...odd.map((name) => `'${name}`), ...plain]),
  );
});
