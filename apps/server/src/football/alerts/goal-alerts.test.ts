import { SECOND } from "@football/domain/time";
import fc from "fast-check";
import { expect, it } from "vitest";
import type { ReportedColumns } from "../matches/tables";
import { followScore, startTally } from "./goal-alerts";
import type { RaisedAlert } from "./tables";

function at([homeScore, awayScore]: readonly [number, number]) {
  const match = { homeTeamId: "H", awayTeamId: "A", minute: 10, homeScore, awayScore };
  return { match: match as ReportedColumns, events: [] };
}

const anyScore = fc.tuple(fc.nat(3), fc.nat(3));
const anyPolls = fc.array(fc.tuple(anyScore, fc.integer({ min: 1, max: 30 })), { maxLength: 20 });

it("leaves a fan with the true score, however the reported one has moved", () => {
  fc.assert(
    fc.property(anyPolls, anyScore, (polls, final) => {
      let tally = startTally(at([0, 0]));
      let now = 0;
      const heard: RaisedAlert[] = [];
      for (const [score, seconds] of [...polls, [final, 1], [final, 20]] as const) {
        now += seconds * SECOND;
        const step = followScore(tally, at(score), now);
        tally = step.tally;
        heard.push(...step.alerts);
      }

      expect(new Set(heard.map(({ eventId }) => eventId)).size).toBe(heard.length);
      const standing = new Map<string | null, RaisedAlert>();
      for (const alert of heard) {
        if (alert.type === "goal") standing.set(alert.eventId, alert);
        else expect(standing.delete(alert.correctedEventId)).toBe(true);
      }
      const goalsFor = (id: string) => [...standing.values()].filter(({ teamId }) => teamId === id);
      expect([goalsFor("H").length, goalsFor("A").length]).toEqual(final);
    }),
    { seed: 1, numRuns: 300 },
  );
});
