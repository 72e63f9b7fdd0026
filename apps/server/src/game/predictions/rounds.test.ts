import { DAY } from "@football/domain/time";
import { expect, test } from "vitest";
import { startTestServer } from "../../../test/harness";

test("gives the current round of the first competition that plays soon, and followed teams' matches", async () => {
  const server = await startTestServer();
  const { standIn, clock } = server;
  const match = (round: number, days: number) =>
    standIn.match({
      competition: 140,
      round: `Regular Season - ${round}`,
      kickoff: clock.now() + days * DAY,
    });
  match(9, -6).finish({ home: 1, away: 0 });
  const current = [match(10, 1), match(10, 2), match(10, 60)];
  match(11, 8);
  standIn.match({ competition: 39, kickoff: clock.now() + 20 * DAY });
  await server.runJobs();

  const round = await server.call("GET /game/round");
  expect(round).toMatchObject({
    competitionId: "140",
    previous: "Regular Season - 9",
    following: "Regular Season - 11",
  });
  expect(round.items.map(({ id }) => Number(id))).toEqual(current.map(({ id }) => id));

  const last = await server.call("GET /game/round", {
    query: { competitionId: "140", round: "Regular Season - 11" },
  });
  expect(last).toMatchObject({ previous: "Regular Season - 10", following: null });
  expect(await server.call("GET /game/round", { query: { competitionId: "78" } })).toMatchObject({
    round: null,
    items: [],
  });

  const teams = round.items.map(({ awayTeamId }) => awayTeamId).join(",");
  const { items } = await server.call("GET /game/team-matches", { query: { teams } });
  expect(items).toEqual(round.items.slice(0, 2));
});
