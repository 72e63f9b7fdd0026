import { HOUR } from "@football/domain/time";
import type { Updateable } from "kysely";
import { recheckResults } from "../src/game/leaderboard/recheck";
import type { Tables } from "../src/platform/database/schema";
import type { TestServer } from "./test-server";

export type Fan = Awaited<ReturnType<TestServer["signIn"]>>;
type MatchChange = Updateable<Tables["matches"]>;

export function goals(score: string) {
  const [homeGoals = 0, awayGoals = 0] = score.split("-").map(Number);
  return { homeGoals, awayGoals };
}

export function pick(fan: Fan, matchId: string | number, score: string, baseRevision?: number) {
  const params = { matchId: String(matchId) };
  return fan.call("PUT /predictions/:matchId", { params, body: { ...goals(score), baseRevision } });
}

export function pickOf(fan: Fan, matchId: string | number) {
  return fan.call("GET /predictions/:matchId", { params: { matchId: String(matchId) } });
}

export async function placeOf(fan: Fan) {
  return (await fan.call("GET /leaderboard")).me;
}

/** Imports matches from the provider, an hour ahead, for tests that then edit them in place. */
export async function importMatches(server: TestServer, count: number, competition?: number) {
  const kickoff = server.clock.now() + HOUR;
  const matches = Array.from({ length: count }, () =>
    server.standIn.match({ kickoff, competition }),
  );
  await server.runJobs();
  return matches.map(({ id }) => String(id));
}

export async function changeMatch(server: TestServer, id: string, change: MatchChange) {
  await server.db.updateTable("matches").set(change).where("id", "=", id).execute();
  await recheckResults(server.db, [id]);
  await server.context.changes.announce("matches", "fixtures");
}

/** Stores a result as the provider's job would, without scoring it. */
export function finishMatch(server: TestServer, id: string, score: string) {
  const { homeGoals, awayGoals } = goals(score);
  const startedAt = server.clock.now() + 1;
  return changeMatch(server, id, {
    status: "finished",
    playSeenAt: startedAt,
    startedAt,
    homeScore: homeGoals,
    awayScore: awayGoals,
    regularHomeScore: homeGoals,
    regularAwayScore: awayGoals,
  });
}
