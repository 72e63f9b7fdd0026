import { expect, it } from "vitest";
import { type Fixture, matchdaysOf, roundsFrom, roundState } from "./league-calendar";
import { DAY } from "./time";

const SATURDAY = Date.parse("2026-03-14T15:00:00Z");
let made = 0;

function fixture(round: string, day: number, rest: Partial<Fixture> = {}) {
  const id = String(++made);
  const teams = { homeTeamId: `h${id}`, awayTeamId: `a${id}` };
  const unplayed = { status: "scheduled" as const, playSeen: false, wasPostponed: false };
  return {
    id,
    season: "2026",
    round,
    kickoff: SATURDAY + day * DAY,
    ...teams,
    ...unplayed,
    ...rest,
  };
}

function roundsOf(weekly: boolean, ...competitions: Fixture[][]) {
  const rule = { weekly, from: -Infinity, until: Infinity };
  return roundsFrom(competitions.flatMap(matchdaysOf), rule).map(({ id, matches }) => {
    const days = matches.map(({ kickoff }) => (kickoff - SATURDAY) / DAY);
    return `${id}: ${days.join(" ")}`;
  });
}

it("keeps a matchday whole in the week of most of its matches, however far one is moved", () => {
  const league = [0, 1, 2, 60].map((day) => fixture("Regular Season - 1", day));
  const cup = [3, 4].map((day) => fixture("League Stage - 1", day));
  expect(roundsOf(true, league, cup)).toEqual([
    "week-2026-03-09: 0 1 2 60",
    "week-2026-03-16: 3 4",
  ]);
});

it("makes a round of each leg, and one of groups that play side by side", () => {
  const cup = [
    fixture("Group A - 6", 0),
    fixture("Group B - 6", 1),
    fixture("Round of 16", 10, { homeTeamId: "x", awayTeamId: "y" }),
    fixture("Round of 16", 17, { homeTeamId: "y", awayTeamId: "x" }),
  ];
  expect(roundsOf(false, cup)).toEqual([
    "2026-group-stage-6: 0 1",
    "2026-round-of-16: 10",
    "2026-round-of-16-leg-2: 17",
  ]);
});

it("does not keep a matchday open for a match that is played after the next one", () => {
  const first = [0, 0, 1, 7].map((day) => fixture("Regular Season - 1", day));
  const second = [3, 4, 4].map((day) => fixture("Regular Season - 2", day));
  const [matchday] = matchdaysOf([...first, ...second]);
  expect(matchday?.matches.map(({ rearranged }) => rearranged)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

it("lets a round begin and end without the matches that were moved out of it", () => {
  const played = { status: "finished", playSeen: true } as const;
  const stateOf = (...matches: Fixture[]) => {
    const [matchday] = matchdaysOf(
      matches.map((match) => ({ ...match, result: match.status === "finished" ? {} : null })),
    );
    return roundState(matchday?.matches ?? []);
  };
  const one = (day: number, rest?: Partial<Fixture>) => fixture("Regular Season - 1", day, rest);

  expect(stateOf(one(-30, played), one(0), one(1))).toBe("upcoming");
  expect(stateOf(one(0, played), one(1))).toBe("under_way");
  expect(stateOf(one(0, played), one(1, played), one(30))).toBe("finished");
  expect(stateOf(one(0, played), one(3, { wasPostponed: true }))).toBe("finished");
  expect(stateOf(one(0, played), one(1, { status: "cancelled" }))).toBe("finished");
});
