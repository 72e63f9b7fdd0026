import fc from "fast-check";
import { expect, test } from "vitest";
import { type LockFacts, pickWindow } from "./pick-lock";

const kickoff = Date.parse("2025-10-26T15:15:00Z");
const scheduled: LockFacts = { status: "scheduled", detail: null, kickoff, playSeen: false };

test("picks are open strictly before kickoff", () => {
  expect(pickWindow(scheduled, kickoff - 1, false)).toBe("open");
  expect(pickWindow(scheduled, kickoff, true)).toBe("locked");
});

test("a time still to be confirmed locks nothing", () => {
  const placeholder: LockFacts = { ...scheduled, detail: "time_to_be_confirmed" };
  expect(pickWindow(placeholder, kickoff + 1, false)).toBe("open");
});

test("a postponement keeps a pick open past the old kickoff, and takes no new one", () => {
  const postponed: LockFacts = { ...scheduled, status: "postponed" };
  expect(pickWindow(postponed, kickoff + 1, true)).toBe("open");
  expect(pickWindow(postponed, kickoff - 1, false)).toBe("awaiting_date");
});

test("nothing reopens a pick once play has been seen", () => {
  const played = fc.record<LockFacts>({
    status: fc.constantFrom("scheduled", "live", "halftime", "finished", "postponed", "cancelled"),
    detail: fc.constantFrom(null, "suspended", "time_to_be_confirmed"),
    kickoff: fc.nat(),
    playSeen: fc.constant(true),
  });
  fc.assert(
    fc.property(played, fc.nat(), fc.boolean(), (match, now, hasPick) => {
      expect(pickWindow(match, now, hasPick)).not.toBe("open");
    }),
    { seed: 3 },
  );
});
