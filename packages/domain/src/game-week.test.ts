import { expect, test } from "vitest";
import { weekStart } from "./game-week";
import { isoTime } from "./time";

test.each([
  ["2026-03-09T00:30:00Z", "2026-03-02T06:00:00.000Z"],
  ["2026-03-09T06:00:00Z", "2026-03-09T06:00:00.000Z"],
])("%s belongs to the week from %s", (time, start) => {
  expect(isoTime(weekStart(Date.parse(time)))).toBe(start);
});
