import type { Followed } from "../../src/store/follows";

export function followedTeam(targetId: string, name: string): Followed {
  return { targetType: "team", targetId, name, imageUrl: null, national: false };
}
