import { DAY, MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../../test/harness";
import { importAll, poll } from "../../../../test/match-day";
import type { TestServer } from "../../../../test/test-server";

async function tableOf({ call }: TestServer) {
  return (await call("GET /competitions/:id/standings", { params: { id: "39" } })).items;
}

const won = (goals: number) => ({ win: 1, goalsFor: goals });
const lost = (goals: number) => ({ lose: 1, goalsAgainst: goals });

function playFirstRound({ standIn, clock }: TestServer, group?: string) {
  const team = (name: string) => standIn.team({ name });
  const [a, b, c, d] = [team("A"), team("B"), team("C"), team("D")];
  const kickoff = clock.now() - 7 * DAY;
  standIn.match({ home: a, away: d, kickoff }).finish({ home: 2, away: 0 });
  standIn.match({ home: b, away: c, kickoff }).finish({ home: 1, away: 0 });
  const rows = [
    { team: a, ...won(2), description: "Promotion - Champions League" },
    { team: b, ...won(1) },
    { team: c, ...lost(1) },
    { team: d, ...lost(2), description: "Relegation" },
  ];
  standIn.standings({ group, rows });
  return { a, b, c, d };
}

describeOnEachDatabase("tables", (start) => {
  it("show positions as they stand, until the provider counts the match", async () => {
    const server = await start();
    const { a, b, c, d } = playFirstRound(server);
    const asItStands = async () =>
      (await tableOf(server)).map(({ live }) => live && [live.position, live.points, live.zone]);
    await importAll(server);
    expect(await asItStands()).toEqual(Array(4).fill(undefined));

    const match = server.standIn.match({ home: b, away: d, round: "Regular Season - 2" }).kickOff();
    await poll(server);
    expect((await asItStands()).map((place) => place?.[1])).toEqual([3, 4, 0, 1]);

    match.goal("home");
    await poll(server);
    const afterGoal = [
      [2, 3, null],
      [1, 6, "champions_league"],
      [3, 0, null],
      [4, 0, "relegation"],
    ];
    expect(await asItStands()).toEqual(afterGoal);
    expect((await tableOf(server))[1]).toMatchObject({
      position: 2,
      points: 3,
      live: { played: 2, inPlay: { scored: 1, conceded: 0 } },
    });

    match.finish();
    await importAll(server);
    expect(await asItStands()).toEqual(afterGoal);

    const rows = [
      { team: b, win: 2, goalsFor: 2 },
      { team: a, ...won(2) },
      { team: c, ...lost(1) },
      { team: d, lose: 2, goalsAgainst: 3 },
    ];
    server.standIn.standings({ rows });
    server.clock.advance(MINUTE);
    await importAll(server);
    expect(await asItStands()).toEqual(Array(4).fill(undefined));
  });

  it("put the phase being played before the one that is over", async () => {
    const server = await start();
    const { standIn, clock } = server;
    const { a, b, c, d } = playFirstRound(server, "Apertura");
    const second = { round: "2nd Phase - 1", kickoff: clock.now() - DAY };
    standIn.match({ ...second, home: d, away: a }).finish({ home: 3, away: 0 });
    standIn.match({ ...second, home: c, away: b }).finish({ home: 1, away: 0 });
    const rows = [won(3), won(1), lost(1), lost(3)].map((row, n) => ({
      ...row,
      team: [d, c, b, a][n]!,
    }));
    standIn.standings({ group: "Clausura", rows });
    await importAll(server);
    const table = await tableOf(server);
    expect([...new Set(table.map(({ group }) => group))]).toEqual(["Clausura", "Apertura"]);
    expect(table.filter(({ live }) => live)).toEqual([]);
  });
});
