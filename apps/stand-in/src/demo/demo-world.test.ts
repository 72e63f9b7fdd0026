import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { DAY, MINUTE, startOfDay } from "../time";
import { isFinished, isInPlay } from "../wire/statuses";
import { COMPETITIONS } from "../world/competitions";
import { type Match, otherSide, SIDES } from "../world/model";
import { CLUBS } from "./clubs/all-clubs";
import { DemoWorld } from "./demo-world";
import { createUniverse } from "./universe";

const CREATED = Date.parse("2026-07-14T09:07:00Z");
const universe = createUniverse(1, CREATED);
const worldAt = (time: number, of = universe) =>
  new DemoWorld(
    of,
    () => time,
    () => "http://demo.example",
  );

const minutesOn = (days: number) =>
  fc.integer({ min: 0, max: (days * DAY) / MINUTE }).map((minutes) => CREATED + minutes * MINUTE);

function matchesAround(time: number, before: number, after: number): Match[] {
  const world = worldAt(time);
  return universe.schedule
    .between(time - before, time + after)
    .flatMap(({ id }) => world.match(id) ?? []);
}

describe("whenever it is looked at", () => {
  test("two matches are live, one is not in its break, and another has its lineups out", () => {
    const check = (time: number) => {
      const near = matchesAround(time, 120 * MINUTE, 60 * MINUTE);
      const live = near.filter(({ status }) => isInPlay(status));
      expect(live.length).toBeGreaterThanOrEqual(2);
      expect(live.some(({ status }) => status !== "HT")).toBe(true);
      const next = near.find(({ status }) => status === "NS")!;
      expect(worldAt(time).details(next).lineups.home?.starters).toHaveLength(11);
    };
    fc.assert(fc.property(fc.oneof(minutesOn(2), minutesOn(400)), check), {
      seed: 1,
      numRuns: 150,
    });
  });

  test("the fortnight around has matches every day, in every state", () => {
    const check = (time: number) => {
      const matches = matchesAround(time, 18 * DAY, 18 * DAY).filter(
        ({ kickoff }) => Math.abs(kickoff - time) < 7 * DAY,
      );
      expect(
        new Set(matches.map(({ kickoff }) => startOfDay(kickoff))).size,
      ).toBeGreaterThanOrEqual(14);
      expect(matches.map(({ status }) => status)).toEqual(
        expect.arrayContaining(["FT", "NS", "PST", "CANC"]),
      );
    };
    fc.assert(fc.property(minutesOn(400), check), { seed: 2, numRuns: 8, examples: [[CREATED]] });
  });
});

test("a new demo opens on big derbies, and a goal comes within minutes", () => {
  const live = (time: number) =>
    matchesAround(time, DAY, 0).filter(({ status }) => isInPlay(status));
  const arsenal = (time: number) => live(time).find(({ home }) => home.name === "Arsenal")!;
  expect(live(CREATED).map(({ away }) => away.name)).toEqual(
    expect.arrayContaining(["Liverpool", "Barcelona"]),
  );
  expect(arsenal(CREATED + 3 * MINUTE).goals!.home).toBeGreaterThan(arsenal(CREATED).goals!.home);
});

test("a new demo opens between the legs of a knockout round, whose winners play on", () => {
  const [league, season] = [2, 2025];
  const ofRound = (time: number, name: string) =>
    worldAt(time)
      .matches({ league, season })
      .filter(({ round }) => round === name);
  expect(ofRound(CREATED, "Quarter-finals").map(({ status }) => status)).toEqual([
    ...Array(4).fill("FT"),
    ...Array(4).fill("NS"),
  ]);
  const legs = ofRound(CREATED, "Round of 16");
  for (const { home: club } of ofRound(CREATED, "Quarter-finals")) {
    const leads = legs.flatMap((leg) =>
      SIDES.filter((side) => leg[side].id === club.id).flatMap((side) =>
        [leg.goals, leg.penalty].map((score) => (score ? score[side] - score[otherSide(side)] : 0)),
      ),
    );
    expect(leads).toHaveLength(4);
    expect(leads.reduce((sum, lead) => sum + lead)).toBeGreaterThan(0);
  }
});

test("a restart weeks later agrees with every result, event and name served before", () => {
  const first = worldAt(CREATED);
  const restarted = worldAt(CREATED + 50 * DAY, createUniverse(1, CREATED));
  const finished = matchesAround(CREATED, 3 * DAY, 0).filter(({ status }) => isFinished(status));
  expect(finished.length).toBeGreaterThan(50);
  for (const match of finished) {
    expect(restarted.match(match.id)).toEqual(match);
    expect(JSON.stringify(restarted.details(match))).toBe(JSON.stringify(first.details(match)));
  }
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  "no team plays within 48 hours, in a demo made %i days on",
  (day) => {
    const created = CREATED + day * (DAY + 200 * MINUTE);
    const { schedule } = createUniverse(1, created);
    const previous = new Map<number, number>();
    const clashes = schedule
      .between(created - 100 * DAY, created + 200 * DAY)
      .flatMap((match) => [match, { ...match, kickoff: match.postponedFrom ?? 0 }])
      .filter(({ kickoff }) => kickoff > 0)
      .sort((a, b) => a.kickoff - b.kickoff)
      .filter(({ home, away, kickoff }) => {
        const last = Math.max(previous.get(home.id) ?? 0, previous.get(away.id) ?? 0);
        previous.set(home.id, kickoff).set(away.id, kickoff);
        return kickoff - last < 2 * DAY;
      });
    expect(clashes.map(({ id, home, away }) => `${id} ${home.name} v ${away.name}`)).toEqual([]);
  },
);

test("no kickoff slot is left empty in the first year", () => {
  const kickoffs = universe.schedule
    .between(CREATED - DAY, CREATED + 365 * DAY)
    .flatMap(({ kickoff, cancelled }) => (cancelled ? [] : kickoff))
    .sort((a, b) => a - b);
  const gaps = kickoffs.slice(1).map((kickoff, index) => kickoff - kickoffs[index]!);
  expect(Math.max(...gaps)).toBe(45 * MINUTE);
});

test.each(COMPETITIONS)("the tables of $name ($id) add up to its results", ({ id }) => {
  const world = worldAt(CREATED);
  const { seasons } = world.competitions().find((competition) => competition.id === id)!;
  expect(seasons.map(({ current }) => current)).toEqual([false, true]);
  for (const { year } of seasons) {
    const results = world
      .matches({ league: id, season: year })
      .filter(({ status }) => isFinished(status));
    expect(results.length).toBeGreaterThan(0);
    const counted = results.filter(({ round }) => / - \d+$/.test(round));
    const rows = world.tables(id, year).flatMap((table) => table.rows);
    const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
    expect(total(rows.map(({ goalsFor }) => goalsFor))).toBe(
      total(counted.map(({ goals }) => goals!.home + goals!.away)),
    );
    expect(total(rows.map(({ points }) => points))).toBe(
      total(counted.map(({ goals }) => (goals!.home === goals!.away ? 2 : 3))),
    );
  }
});

test("events add up to the score and involve only players who are on the pitch", () => {
  const time = CREATED + 20 * DAY;
  const played = matchesAround(time, 10 * DAY, 0).filter(({ goals }) => goals);
  expect(played.length).toBeGreaterThan(300);
  for (const match of played) {
    const { events, lineups } = worldAt(time).details(match);
    const [home, away] = SIDES.map(
      (side) => new Set(lineups[side]!.starters.map(({ player }) => player.id)),
    );
    const playing = { home: home!, away: away! };
    expect([playing.home.size, playing.away.size]).toEqual([11, 11]);
    const score = { home: 0, away: 0 };
    for (const { side, type, detail, player, assist } of events) {
      expect(playing[detail === "Own Goal" ? otherSide(side) : side].has(player!.id)).toBe(true);
      if (type === "Goal" && detail !== "Missed Penalty") score[side] += 1;
      if (type === "subst" || detail === "Red Card") playing[side].delete(player!.id);
      if (type === "subst") playing[side].add(assist!.id);
    }
    expect(score).toEqual(match.goals);
  }
});

test("no two players share a name, and no two team-mates a shirt, transfers included", () => {
  const squads = [...CLUBS.values()].map((club) => worldAt(CREATED + 400 * DAY).squad(club));
  const names = squads.flat().map(({ firstname, lastname }) => `${firstname} ${lastname}`);
  expect(new Set(names).size).toBe(24 * CLUBS.size);
  for (const squad of squads)
    expect(new Set(squad.map(({ number }) => number)).size).toBe(squad.length);
});

test("a transfer record moves the player between squads", () => {
  const { player, from, to, date } = worldAt(CREATED).transfers().at(-1)!;
  const clubsAt = (time: number) =>
    [from, to].filter((club) =>
      worldAt(time)
        .squad(club)
        .some(({ id }) => id === player.id),
    );
  expect([clubsAt(date - 1), clubsAt(date)]).toEqual([[from], [to]]);
});
