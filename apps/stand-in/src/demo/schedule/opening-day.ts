import { MINUTE } from "../../time";
import type { Slot } from "./fixture";

/** By home club: minutes from a new demo's start to the kickoff, and to a certain goal. */
const SHOWCASE: Partial<Record<string, { kickoffIn: number; goalIn?: number }>> = {
  "Manchester City": { kickoffIn: -180 },
  "Atlético Madrid": { kickoffIn: -135 },
  "Real Madrid": { kickoffIn: -75, goalIn: 4 },
  Flamengo: { kickoffIn: -75, goalIn: 11 },
  Arsenal: { kickoffIn: -15, goalIn: 2 },
  "Paris Saint Germain": { kickoffIn: -15, goalIn: 7 },
  Inter: { kickoffIn: 30 },
  "Bayern München": { kickoffIn: 45 },
  "Boca Juniors": { kickoffIn: 90 },
  Benfica: { kickoffIn: 120 },
  Chelsea: { kickoffIn: 180 },
};

const QUARTER_HOUR = 15 * MINUTE;

/** The great derbies are moved to the hours around a new demo's first start. */
export function showcaseSlot(homeClub: string, createdAt: number): Slot | undefined {
  const plan = SHOWCASE[homeClub];
  if (!plan) return undefined;
  return {
    kickoff: Math.floor(createdAt / QUARTER_HOUR) * QUARTER_HOUR + plan.kickoffIn * MINUTE,
    sureGoalAt: plan.goalIn && createdAt + plan.goalIn * MINUTE,
  };
}
