import type { ProviderHealth, ProviderQuota } from "@football/domain/api/health";
import { isoTime } from "@football/domain/time";
import type { DataContext } from "../platform/context";
import type { Database } from "../platform/database/schema";
import { readState, writeState } from "../platform/database/state";

const FRESHNESS = "provider-freshness";
const IMPORT_PROGRESS = "provider-import";
const QUOTA = "provider-quota";

export const unknownQuota: ProviderQuota = { state: "unknown", limit: null, remaining: null };

interface Freshness {
  /** When live scores were last read. */
  updatedAt: number | null;
  /** Null while the provider fails. It also lapses if polling stops for any other reason. */
  trustedUntil: number | null;
}

export async function recordFreshness(db: Database, news: Partial<Freshness>): Promise<void> {
  await writeState(db, FRESHNESS, { ...(await readState<Freshness>(db, FRESHNESS)), ...news });
}

/** From 0 to 1. It never falls, though the work left grows as the import learns of it. */
export async function recordImportProgress(db: Database, progress: number): Promise<void> {
  const recorded = (await readState<number>(db, IMPORT_PROGRESS)) ?? 0;
  if (progress > recorded) await writeState(db, IMPORT_PROGRESS, progress);
}

export function recordQuota(db: Database, quota: ProviderQuota): Promise<void> {
  return writeState(db, QUOTA, quota);
}

export async function readProviderHealth({ db, now }: DataContext): Promise<ProviderHealth> {
  const freshness = await readState<Partial<Freshness>>(db, FRESHNESS);
  const progress = (await readState<number>(db, IMPORT_PROGRESS)) ?? 0;
  const quota = (await readState<ProviderQuota>(db, QUOTA)) ?? unknownQuota;
  const isAffordable = quota.state !== "low" && quota.state !== "spent";
  return {
    available: isAffordable && (!freshness || now() < (freshness.trustedUntil ?? 0)),
    quota,
    updatedAt: freshness?.updatedAt ? isoTime(freshness.updatedAt) : null,
    importProgress: progress < 1 ? Math.floor(progress * 100) / 100 : null,
  };
}
