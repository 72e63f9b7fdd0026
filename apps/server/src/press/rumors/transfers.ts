import type { MoveKind } from "@football/domain/api/rumors";
import { inBatches } from "../../platform/database/batches";
import type { Database } from "../../platform/database/schema";
import type { TransferReport } from "../../provider/reports";
import { reviseSubjects } from "./subjects";

const kinds: Partial<Record<TransferReport["kind"], MoveKind>> = {
  transfer: "permanent",
  loan: "loan",
  free: "free",
};

/** Keeps the provider's records. Returns whether the caller must announce "rumors" after its commit. */
export async function storeTransfers(
  db: Database,
  reports: readonly TransferReport[],
): Promise<boolean> {
  const rows = reports.flatMap(({ playerId, date, kind, from, to }) =>
    // The end of a loan decides nothing about where a player goes next.
    to.name === null || kind === "loan_return" || (to.id !== null && to.id === from.id)
      ? []
      : {
          playerId,
          date,
          toName: to.name,
          toTeamId: to.id,
          fromName: from.name,
          fromTeamId: from.id,
          kind: kinds[kind] ?? null,
        },
  );
  let changed = false;
  await inBatches(rows, 500, async (batch) => {
    const added = await db
      .insertInto("transfers")
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .returning("playerId")
      .execute();
    if (added.length === 0) return;
    const rumored = await db
      .selectFrom("rumorSubjects")
      .select("subject")
      .where(
        "subject",
        "in",
        added.map(({ playerId }) => playerId),
      )
      .execute();
    await reviseSubjects(
      db,
      rumored.map(({ subject }) => subject),
    );
    changed ||= rumored.length > 0;
  });
  return changed;
}
