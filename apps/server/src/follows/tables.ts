import type { FollowTarget } from "@football/domain/api/follows";

export interface FollowTables {
  follows: FollowTarget & { id: string; userId: string; createdAt: number };
}
