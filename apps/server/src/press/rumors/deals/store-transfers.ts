import type { MoveKind } from "@football/domain/api/rumors";
import { sql } from "kysely";
import { inBatches } from "../../../platform/database/batches";
import type { Database } from "../../../platform/database/schema";
import type { TransferReport } from "../../../provider/reports";
import { reviseSubjects } from "../subjects";

const kinds: Partial<Record<TransferReport["kind"], MoveKind>> = {
  transfer: "permanent",
  loan: "loan",
  free: "free",
};

/** What the provider may add or correct later. */
const details = ["kind", "playerName", "feeAmount", "feeCurrency"] as const;

/** Keeps the provider's records. Returns whether the caller must announce "rumors" after its commit. */
export async function storeTransfers(
  db: Database,
  reports: readonly TransferReport[],
): Promise<boolean> {
  const rows = reports.flatMap(({ playerId, playerName, date, kind, fee, from, to }) =>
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
          playerName,
          feeAmount: fee?.amount ?? null,
          feeCurrency: fee?.currency ?? null,
        },
  );
  // One statement may not write a row twice.
  const distinct = new Map(rows.map((row) => [`${row.playerId} ${row.date} ${row.toName}`, row]));
  let changed = false;
  await inBatches([...distinct.values()], 500, async (batch) => {
    const added = await db
      .insertInto("transfers")
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(["playerId", "date", "toName"])
          .doUpdateSet(
            Object.fromEntries(details.map((name) => [name, sql.ref(`excluded.${name}`)])),
          )
          .where((eb) =>
            eb.or(
              details.map((name) =>
                eb(`transfers.${name}`, "is distinct from", eb.ref(`excluded.${name}`)),
              ),
            ),
          ),
      )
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
    changed = true;
  });
  return changed;
}
