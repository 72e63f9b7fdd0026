import { layoutOf, slotsOf } from "@football/domain/lineup-layout";
import fc from "fast-check";
import { expect, it } from "vitest";
import type { LineupReport } from "../../provider/reports";
import { mergeSheet } from "./sheet";

const slots = slotsOf([1, 4, 4, 2]);
const player = (id: number, name = `Player${id}`) => ({
  id: String(id),
  name,
  number: id,
  position: null,
  slot: null,
});
const good: LineupReport = {
  teamId: "1",
  formation: "4-4-2",
  coach: null,
  kit: null,
  goalkeeperKit: null,
  starters: slots.map((slot, index) => ({ ...player(index + 1), slot })),
  subs: [player(12)],
};

it("takes a namesake with another id for a change of player", () => {
  const stored = {
    ...good,
    starters: good.starters.with(5, { ...player(6, "Marcos Silva"), slot: slots[5]! }),
  };
  const starters = good.starters.with(5, player(20, "M. Silva"));
  expect(mergeSheet(stored, { ...good, starters }).starters[5]?.id).toBe("20");
});

it("lists each player once, and loses a good layout only to a different eleven", () => {
  const listed = fc
    .record({ id: fc.integer({ min: 1, max: 13 }), slot: fc.option(fc.constantFrom(...slots)) })
    .map(({ id, slot }) => ({ ...player(id), slot }));
  const report = fc.record({
    formation: fc.constantFrom(null, "4-4-2", "4-3-3"),
    starters: fc.array(listed, { minLength: 1, maxLength: 30, size: "max" }),
    subs: fc.array(listed),
  });
  fc.assert(
    fc.property(report, (fields) => {
      const reported = { ...good, ...fields };
      const merged = mergeSheet(good, reported);
      const ids = [...merged.starters, ...merged.subs].map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
      expect(merged.starters).toHaveLength(11);
      const changed = merged.starters.some(({ id }) => Number(id) > 11);
      expect(changed || layoutOf(merged.formation, merged.starters) === "pitch").toBe(true);
      expect(mergeSheet(merged, reported)).toEqual(merged);
    }),
    { seed: 4, numRuns: 300 },
  );
});
