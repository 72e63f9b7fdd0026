import type { FeedHealth } from "@football/domain/api/health";
import { isoTime } from "@football/domain/time";
import type { DataContext } from "../../platform/context";

export async function readFeedHealth({ db }: DataContext): Promise<FeedHealth> {
  const rows = await db.selectFrom("newsSources").select(["failures", "readAt"]).execute();
  const lastRead = Math.max(0, ...rows.map(({ readAt }) => readAt ?? 0));
  return {
    sources: rows.length,
    failing: rows.filter(({ failures }) => failures > 0).length,
    updatedAt: lastRead ? isoTime(lastRead) : null,
  };
}
