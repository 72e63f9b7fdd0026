import type { RouteInput } from "@football/domain/api";
import { HOUR } from "@football/domain/time";
import { type Fan, goals } from "./game-world";
import type { TestServer } from "./test-server";

type ScriptedMatch = ReturnType<TestServer["standIn"]["match"]>;
type Params = { id: string };

interface Slot {
  /** From now. */
  hours: number;
  matchday?: number;
  competition?: number;
  season?: number;
}

/** Ana's league, which Cleo and then Ben have joined. */
export async function foundLeague(
  server: TestServer,
  definition: Partial<RouteInput<"POST /leagues">["body"]> = {},
) {
  await server.runJobs();
  const ana = await server.signIn({ displayName: "Ana" });
  const ben = await server.signIn({ displayName: "Ben" });
  const cleo = await server.signIn({ displayName: "Cleo" });
  const body = { name: "  The   Office ", ...definition };
  const league = await ana.call("POST /leagues", { body });
  for (const fan of [cleo, ben]) {
    server.clock.advance(1);
    await fan.call("POST /leagues/join", { body: { code: league.code.toLowerCase() } });
  }
  return { ana, ben, cleo, league, params: { id: league.id } };
}

export async function schedule<const Slots extends Slot[]>(server: TestServer, slots: Slots) {
  const matches = slots.map(({ hours, matchday = 1, ...script }) =>
    server.standIn.match({
      ...script,
      kickoff: server.clock.now() + hours * HOUR,
      round: `Regular Season - ${matchday}`,
    }),
  );
  await server.runJobs();
  return matches as { [Index in keyof Slots]: ScriptedMatch };
}

/** Moves the clock on to a match's kickoff, if that is still to come, and starts it. */
export async function kickOff(server: TestServer, match: ScriptedMatch) {
  const { kickoff } = await server.call("GET /matches/:id", {
    params: { id: String(match.id) },
    query: {},
  });
  server.clock.set(Math.max(server.clock.now(), Date.parse(kickoff)));
  match.kickOff();
  await server.runJobs();
}

export async function playOut(server: TestServer, match: ScriptedMatch, score: string) {
  const { homeGoals: home, awayGoals: away } = goals(score);
  await kickOff(server, match);
  server.clock.advance(2 * HOUR);
  match.finish({ home, away });
  await server.runJobs();
}

/** ["Ana 5", "Ben –"] */
export async function tableOf(
  fan: Fan,
  params: Params,
  query: RouteInput<"GET /leagues/:id/table">["query"] = {},
) {
  const { items } = await fan.call("GET /leagues/:id/table", { params, query });
  return items.map(({ displayName, rank, points }) => `${displayName} ${rank ? points : "–"}`);
}

/** By its place in the season. */
export async function gridOf(fan: Fan, params: Params, index = 0) {
  const { items } = await fan.call("GET /leagues/:id/rounds", { params, query: {} });
  const roundId = items[index]?.id ?? "none";
  return fan.call("GET /leagues/:id/rounds/:roundId", {
    params: { ...params, roundId },
    query: {},
  });
}

/** Leaves every trace that a league can keep of a fan who has a scored pick: a mail, a season, a removal. */
export async function beRemovedAfterASeason(server: TestServer, fan: Fan) {
  const owner = await server.signIn();
  const { id, code } = await owner.call("POST /leagues", { body: { name: "Old friends" } });
  await fan.call("POST /leagues/join", { body: { code, reminders: true } });
  await schedule(server, [{ hours: 1 }]);
  await owner.call("POST /leagues/:id/seasons", { params: { id }, body: { ends: 1 } });
  await owner.call("DELETE /leagues/:id/members/:userId", { params: { id, userId: fan.id } });
}
