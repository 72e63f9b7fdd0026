import { DAY, HOUR } from "@football/domain/time";
import fc from "fast-check";
import { expect, it } from "vitest";
import { describeOnEachDatabase } from "../../../test/harness";
import { detailOf } from "../../../test/match-day";
import { priorOf } from "./competition-priors";
import { Ratings } from "./ratings";
import { outcomeChances } from "./score-grid";

const fixture = (competitionId: string, homeTeamId: string, awayTeamId: string, day = 0) => ({
  competitionId,
  season: String(2000 + Math.floor(day / 365)),
  kickoff: day * DAY,
  homeTeamId,
  awayTeamId,
});

it("gives three real probabilities that add up to one, whatever the results were", () => {
  const team = fc.constantFrom("a", "b", "c", "d");
  const goals = fc.nat(15);
  const result = fc.tuple(fc.constantFrom("39", "140", "2"), team, team, goals, goals, fc.nat(200));
  fc.assert(
    fc.property(fc.array(result, { maxLength: 80, size: "max" }), (results) => {
      const ratings = new Ratings(priorOf);
      let day = 0;
      for (const [competition, homeId, awayId, home, away, wait] of results) {
        if (homeId !== awayId)
          ratings.learn(fixture(competition, homeId, awayId, (day += wait)), { home, away });
      }
      const { home, draw, away } = outcomeChances(ratings.forecast(fixture("2", "a", "b", day)));
      expect(home + draw + away).toBeCloseTo(1);
      expect(Math.min(home, draw, away)).toBeGreaterThan(0);
    }),
    { seed: 7 },
  );
});

it("lifts a whole league when one of its clubs beats another league's", () => {
  const ratings = new Ratings(priorOf);
  ratings.learn(fixture("94", "Porto", "Braga"), { home: 1, away: 1 });
  ratings.learn(fixture("88", "Ajax", "PSV"), { home: 1, away: 1 });
  const bragaWins = () => outcomeChances(ratings.forecast(fixture("3", "Braga", "PSV"))).home;
  const before = bragaWins();
  ratings.learn(fixture("2", "Ajax", "Porto"), { home: 0, away: 4 });
  expect(bragaWins()).toBeGreaterThan(before);
});

describeOnEachDatabase("forecasts", (start) => {
  it("learn from the shots of earlier matches, and never from a match's own", async () => {
    const server = await start();
    const { standIn, clock } = server;
    const draw = (shots: number, daysAgo: number) =>
      standIn
        .match({ kickoff: clock.now() - daysAgo * DAY })
        .statistics({ "Total Shots": [shots, 30 - shots], "Shots on Goal": [shots / 3, 3] })
        .finish({ home: 1, away: 1 });
    const [pressing, pressed] = [draw(27, 1), draw(3, 1)];
    const rematches = [pressing, pressed].map(({ state: { home, away } }) =>
      standIn.match({ home, away, kickoff: clock.now() + DAY }),
    );
    await server.runJobs();
    const homeWins = async (match: typeof pressing) =>
      (await detailOf(server, match)).probabilities?.home ?? Number.NaN;

    // Each is the first match of two unknown teams, so only its own shots could tell them apart.
    expect(await homeWins(pressing)).toBeCloseTo(await homeWins(pressed), 1);
    expect(await homeWins(rematches[0]!)).toBeGreaterThan((await homeWins(rematches[1]!)) + 0.1);
  });

  it("follow the stored results until kickoff, and then hold still", async () => {
    const server = await start();
    const { standIn, clock } = server;
    const [strong, weak] = [standIn.team({ name: "Strong" }), standIn.team({ name: "Weak" })];
    const rout = (daysAgo: number) =>
      standIn
        .match({ home: strong, away: weak, kickoff: clock.now() - daysAgo * DAY })
        .finish({ home: 4, away: 0 });
    const today = standIn.match({ home: weak, away: strong, kickoff: clock.now() + HOUR });
    const nextWeek = standIn.match({ home: weak, away: strong, kickoff: clock.now() + 7 * DAY });
    const awayWins = async (match: typeof today) =>
      (await detailOf(server, match)).probabilities?.away ?? Number.NaN;
    await server.runJobs();
    const unknown = await awayWins(today);

    for (const daysAgo of [50, 40, 30, 20, 10]) rout(daysAgo);
    await server.runJobs();
    const atKickoff = await awayWins(today);
    expect(atKickoff).toBeGreaterThan(unknown + 0.2);
    const { scores } = await server.call("GET /matches/:id/forecast", {
      params: { id: String(today.id) },
    });
    expect(scores[0]?.away).toBeGreaterThan(scores[0]?.home ?? Infinity);

    clock.advance(3 * HOUR);
    today.finish({ home: 5, away: 0 });
    await server.runJobs();
    expect(await awayWins(today)).toBe(atKickoff);
    expect(await awayWins(nextWeek)).toBeLessThan(atKickoff - 0.05);
  });
});
