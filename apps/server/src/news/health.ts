import type { FeedHealth } from "@football/domain/api/health";
import type { DataContext } from "../context";

export async function readFeedHealth(_context: DataContext): Promise<FeedHealth> {
  return { sources: 0, failing: 0, updatedAt: null };
}
