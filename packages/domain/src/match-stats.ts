/** A match's statistics, in the sections and the order that they are shown in. */
export const statSections = {
  overview: ["possession", "expectedGoals", "shots", "shotsOnTarget", "corners"],
  attack: [
    "goals",
    "assists",
    "goalAttempts",
    "shotsOffTarget",
    "blockedShots",
    "shotsInsideBox",
    "shotsOutsideBox",
    "counterAttacks",
    "offsides",
  ],
  passing: ["passes", "accuratePasses", "passAccuracy", "crosses", "freeKicks", "throwIns"],
  goalkeeping: ["saves", "goalsPrevented"],
  discipline: ["fouls", "yellowCards", "redCards"],
  stoppages: ["substitutions", "treatments"],
} as const;

export type StatSection = keyof typeof statSections;
export type StatType = (typeof statSections)[StatSection][number];

export const statTypes: StatType[] = Object.values(statSections).flat();

/** The statistics that are not counts of something. */
export const statMeasures: Partial<Record<StatType, "percent" | "decimal">> = {
  possession: "percent",
  passAccuracy: "percent",
  expectedGoals: "decimal",
  goalsPrevented: "decimal",
};
