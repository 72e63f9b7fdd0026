import { expect, it } from "vitest";
import { currentRound, roundsOf } from "./rounds";
import { DAY, isoTime } from "./time";

const match = (round: string, day: number, status = "scheduled") => ({
  round,
  status,
  kickoff: isoTime(day * DAY),
});
// One match of the first round was moved to long after the second.
const season = (statuses: string) =>
  [
    match("1", 0),
    match("1", 1),
    match("1", 40),
    match("2", 7),
    match("2", 8),
    match("2", 9),
    match("3", 14),
  ].map((each, index) => ({ ...each, status: statuses[index] === "F" ? "finished" : each.status }));

it("keeps a round in its place when one of its matches is moved", () => {
  expect(roundsOf(season("").reverse())).toEqual(["1", "2", "3"]);
});

it.each([
  ["before the season", -5, "", "1"],
  ["between rounds, whatever was moved", 3, "FF", "2"],
  ["while a round's last match is to come", 8.5, "FF-FF", "2"],
  ["once that is played", 10, "FF-FFF", "3"],
  ["after the season", 50, "FFFFFFF", "3"],
])("finds the current round %s", (_, day, statuses, round) => {
  expect(currentRound(season(statuses), day * DAY)).toBe(round);
});
