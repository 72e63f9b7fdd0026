import type { Topic } from "./changes";

export interface CoreTables {
  state: { key: string; value: string };
  changes: { topic: Topic; version: number };
  rateLimits: { key: string; count: number; expiresAt: number };
}
