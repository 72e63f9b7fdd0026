import { expect, it } from "vitest";
import type { MatchStatus } from "./api/matches";
import { pollDelay } from "./match-polling";
import { isoTime, MINUTE, SECOND } from "./time";

const now = Date.parse("2026-03-14T15:00:00Z");
const match = (status: MatchStatus, minutesAway: number) => ({
  status,
  kickoff: isoTime(now + minutesAway * MINUTE),
});

it.each([
  ["live", -30, 15 * SECOND],
  ["halftime", -50, 15 * SECOND],
  ["finished", -120, 5 * MINUTE],
  ["postponed", 1, 5 * MINUTE],
  ["scheduled", 60, 5 * MINUTE],
  ["scheduled", 2, 2 * MINUTE + SECOND],
  ["scheduled", -2, 15 * SECOND],
  ["scheduled", -180, 5 * MINUTE],
] as const)("a %s match %i minutes away is asked for after %i ms", (status, minutesAway, delay) => {
  expect(pollDelay([match(status, minutesAway)], now)).toBe(delay);
});

it("asks often for lineups that are due, and rests once they are out", () => {
  const delay = (minutesAway: number, lineupsOut: boolean) =>
    pollDelay([{ ...match("scheduled", minutesAway), lineupsOut }], now);
  expect([delay(92, false), delay(60, false)]).toEqual([2 * MINUTE + SECOND, 15 * SECOND]);
  expect(delay(60, true)).toBe(5 * MINUTE);
});

it("keeps the pace of a list's most urgent match", () => {
  expect(pollDelay([match("finished", -200), match("live", -5)], now)).toBe(15 * SECOND);
  expect(pollDelay([], now)).toBe(5 * MINUTE);
});
