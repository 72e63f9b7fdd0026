import { MAX_LEAGUE_MEMBERS } from "@football/domain/league-rules";
import {
  MAX_BODY_BYTES,
  MAX_FOLLOWS,
  MAX_MATCH_RANGE_DAYS,
  MAX_SEARCH_LENGTH,
} from "@football/domain/limits";
import { MAX_PICK_GOALS } from "@football/domain/points";
import { DAY, isoTime, MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { importMatches, pick } from "../game-world";
import { startTestServer } from "../harness";

const ids = (count: number) => Array.from({ length: count }, (_, id) => String(id));

it("takes a request at each limit of size, and refuses one just past it", async () => {
  const server = await startTestServer();
  const [matchId = ""] = await importMatches(server, 1);
  const fan = await server.signIn();
  const { call } = fan;
  const padded = (bytes: number) => ({ displayName: "Ana", padding: "x".repeat(bytes - 34) });
  const teams = (count: number) =>
    ids(count).map((targetId) => ({ targetType: "team" as const, targetId }));
  const limits: [number, (size: number) => Promise<unknown>][] = [
    [MAX_BODY_BYTES, (bytes) => call("PATCH /account", { body: padded(bytes) })],
    [MAX_FOLLOWS, (count) => call("POST /follows/merge", { body: { follows: teams(count) } })],
    [MAX_FOLLOWS, (count) => call("GET /feed", { query: { teams: ids(count).join() } })],
    [MAX_FOLLOWS, (count) => call("GET /predictions", { query: { matchIds: ids(count).join() } })],
    [MAX_SEARCH_LENGTH, (length) => call("GET /search", { query: { q: "a".repeat(length) } })],
    [
      MAX_MATCH_RANGE_DAYS,
      (days) => call("GET /matches", { query: { from: isoTime(0), to: isoTime(days * DAY) } }),
    ],
    [MAX_PICK_GOALS, (goals) => pick(fan, matchId, `${goals}-0`)],
  ];
  for (const [limit, ask] of limits) {
    await ask(limit);
    await expect(ask(limit + 1)).rejects.toThrow(new RegExp(`^(400|413) .*${limit}`));
  }
});

it("fills a league and no more, and stops a user who guesses codes", async () => {
  const server = await startTestServer();
  const { code } = await (await server.signIn()).call("POST /leagues", { body: { name: "Full" } });
  const join = async () => (await server.signIn()).call("POST /leagues/join", { body: { code } });
  for (let members = 1; members < MAX_LEAGUE_MEMBERS; members++) await join();
  await expect(join()).rejects.toThrow("409");

  const { call } = await server.signIn();
  const guess = () => call("GET /invites/:code", { params: { code: "AAAAAAAA" } });
  for (let tries = 0; tries < 120; tries++) await expect(guess()).rejects.toThrow("404");
  await expect(guess()).rejects.toThrow("429");
});

it("sends an address twenty mails a day, and says when to ask again", async () => {
  const server = await startTestServer();
  const body = JSON.stringify({ email: "ana@example.com" });
  const ask = () => fetch(`${server.url}/api/auth/email-link`, { method: "POST", body });
  for (let mails = 0; mails < 20; mails++) {
    expect((await ask()).status).toBe(200);
    server.clock.advance(15 * MINUTE);
  }
  const { status, headers } = await ask();
  expect([status, headers.get("retry-after")]).toEqual([429, String(19 * 3600)]);
});
