import type { MatchStat } from "@football/domain/api/matches";
import { statMeasures, type StatType, statTypes } from "@football/domain/match-stats";
import { z } from "zod";
import { figure, id, keyword, optional, readable } from "./fields";

const statNames: Record<StatType, string> = {
  possession: "ball possession",
  expectedGoals: "expected_goals",
  shots: "total shots",
  shotsOnTarget: "shots on goal",
  corners: "corner kicks",
  goals: "goals",
  assists: "assists",
  goalAttempts: "goal attempts",
  shotsOffTarget: "shots off goal",
  blockedShots: "blocked shots",
  shotsInsideBox: "shots insidebox",
  shotsOutsideBox: "shots outsidebox",
  counterAttacks: "counter attacks",
  offsides: "offsides",
  passes: "total passes",
  accuratePasses: "passes accurate",
  passAccuracy: "passes %",
  crosses: "cross attacks",
  freeKicks: "free kicks",
  throwIns: "throwins",
  saves: "goalkeeper saves",
  goalsPrevented: "goals_prevented",
  fouls: "fouls",
  yellowCards: "yellow cards",
  redCards: "red cards",
  substitutions: "substitutions",
  treatments: "medical treatment",
};

/** A goalkeeper can prevent fewer goals than expected. */
const negative = z
  .union([z.number(), z.string().transform(Number)])
  .pipe(z.number().min(-99).lt(0));

export const wireTeamStats = z.object({
  team: z.object({ id }),
  statistics: readable(z.object({ type: keyword, value: z.unknown() })),
});
export type WireTeamStats = z.output<typeof wireTeamStats>;

const values = { usual: optional(figure), signed: optional(figure.or(negative)) };

/** Null as the provider sent it, and undefined where it is missing or unreadable. */
function valueOf(side: WireTeamStats | undefined, type: StatType): number | null | undefined {
  const value = side?.statistics.find((stat) => stat.type === statNames[type])?.value;
  if (value === null) return null;
  return values[type === "goalsPrevented" ? "signed" : "usual"].parse(value) ?? undefined;
}

/** `teamIds` is home then away. */
export function readStats(teams: WireTeamStats[], teamIds: string[]): MatchStat[] {
  const sides = teamIds.map((teamId) => teams.find(({ team }) => team.id === teamId));
  const stats = statTypes.flatMap((type) => {
    const [home, away] = sides.map((side) => valueOf(side, type));
    return home === undefined || away === undefined ? [] : { type, home, away };
  });
  if (stats.every(({ home, away }) => (home ?? away) === null)) return [];
  // A count of none is often sent as null. On both sides that means unknown, except for cards.
  return stats
    .filter(({ type, home, away }) =>
      statMeasures[type]
        ? home !== null && away !== null
        : (home ?? away) !== null || type.endsWith("Cards"),
    )
    .map(({ type, home, away }) => ({ type, home: home ?? 0, away: away ?? 0 }));
}
