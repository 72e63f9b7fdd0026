import { hash } from "node:crypto";
import { inBatches } from "../../platform/database/batches";
import type { Database } from "../../platform/database/schema";
import { OWN_ORIGIN } from "../../platform/http/own-origin";

const pictureFields = new Set(["badgeUrl", "photoUrl"]);

function rehostWithin(report: unknown, addressOf: (source: string) => string): void {
  if (typeof report !== "object" || report === null) return;
  for (const [field, value] of Object.entries(report)) {
    if (typeof value !== "string") rehostWithin(value, addressOf);
    else if (pictureFields.has(field) && !value.startsWith(OWN_ORIGIN)) {
      Object.assign(report, { [field]: addressOf(value) });
    }
  }
}

/** Gives every badge and photo in the reports an address of ours, and notes where it comes from. */
export function createRehoster(db: Database): (reports: unknown[]) => Promise<void> {
  const noted = new Set<string>();
  return async (reports) => {
    const unnoted = new Map<string, string>();
    rehostWithin(reports, (source) => {
      const id = hash("sha256", source, "base64url").slice(0, 16);
      if (!noted.has(id)) unnoted.set(id, source);
      return `${OWN_ORIGIN}/pictures/${id}`;
    });
    // One order for all writers, so that their row locks cannot deadlock.
    await inBatches(
      [...unnoted].sort(([a], [b]) => (a < b ? -1 : 1)),
      500,
      async (batch) => {
        await db
          .insertInto("pictures")
          .values(batch.map(([id, source]) => ({ id, source })))
          .onConflict((conflict) => conflict.column("id").doNothing())
          .execute();
        for (const [id] of batch) noted.add(id);
      },
    );
  };
}
