import type { FollowTarget } from "@football/domain/api/follows";

declare module "../../platform/database/schema" {
  interface Tables {
    follows: FollowTarget & { id: string; userId: string; createdAt: number };
  }
}
