import { DAY, MINUTE } from "@football/domain/time";
import { expect, it } from "vitest";
import { stageSeason } from "../../../test/club-season";
import { describeOnEachDatabase } from "../../../test/harness";
import { ageOf } from "../catalog/players";

describeOnEachDatabase("a player's page", (start) => {
  it("adds up his stored matches by competition, and follows a correction", async () => {
    const server = await start();
    const { home, rival, past, update } = stageSeason(server);
    const striker = home.shirt(10);
    const [first, second, third, fourth] = [past[0]!, past[1]!, past[2]!, past[3]!];
    first.goal("home", { minute: 10 });
    first.playerFigures("home", striker, { rating: 8, shots: 3, passes: 30, passesAccurate: 24 });
    second.card("home", "Yellow", { minute: 20, player: striker });
    second.substitute("home", { off: striker, on: home.shirt(17), minute: 60 });
    second.playerFigures("home", striker, { rating: 6.5, shots: 1, passes: 10 });
    third.announceLineup("home", { starters: home.players.slice(0, 11).with(9, home.shirt(17)) });
    fourth.details.lineups = {};
    const kickoff = server.clock.now() - 150 * MINUTE;
    const cup = server.standIn.match({ home: rival, away: home, competition: 2, kickoff });
    const goal = cup.announceLineups().goal("away", { minute: 5 });
    cup.finish();
    await update();

    const params = { id: String(striker.id) };
    const page = () => server.call("GET /players/:id", { params });
    const { seasons, form, number, age } = await page();
    expect([number, age]).toEqual([10, expect.any(Number)]);
    expect(seasons).toMatchObject([
      { competitionId: "39", played: 4, counted: 3, appearances: 2, starts: 2, minutes: 150 },
      { competitionId: "2", played: 1, counted: 1, goals: 1, rating: null, withFigures: 0 },
    ]);
    expect(seasons[0]).toMatchObject({ goals: 1, yellowCards: 1, rating: 7.25, withFigures: 2 });
    expect(seasons[0]?.figures).toEqual({ shots: 4, passes: 40, passAccuracy: 80 });
    expect(form.map(({ rating }) => rating)).toEqual([8, 6.5]);

    const query = { season: seasons[0]!.season };
    const log = await server.call("GET /players/:id/matches", { params, query });
    expect(log.totals).toMatchObject({ appearances: 3, goals: 2, minutes: 240 });
    expect(log.items).toMatchObject([
      { matchId: String(cup.id), home: false, goalsFor: 1, opponent: { name: "Fulham" } },
      { role: "started", goals: 1 },
      { minutes: 60 },
      { role: "unused", minutes: null },
    ]);

    goal.player = home.shirt(9);
    await update();
    expect((await page()).seasons[1]).toMatchObject({ goals: 0, appearances: 1 });
    cup.cancel();
    await update();
    expect((await page()).seasons).toHaveLength(1);
  });
});

it("counts a player's age from his birthday, or takes his squad's word", () => {
  const birthday = Date.parse("2026-02-05");
  const born = { birthDate: "1992-02-05", age: 20 };
  expect([ageOf(born, birthday - DAY), ageOf(born, birthday)]).toEqual([33, 34]);
  expect(ageOf({ birthDate: null, age: 20 }, birthday)).toBe(20);
});
