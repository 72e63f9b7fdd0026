import { z } from "zod";
import type { TransferReport } from "../reports";
import { classify, id, keyword, mention, optional, readable, text } from "./fields";

type Fee = NonNullable<TransferReport["fee"]>;

const currencies: [RegExp, Fee["currency"]][] = [
  [/€/, "EUR"],
  [/£/, "GBP"],
  [/\$/, "USD"],
];

const kinds: [RegExp, TransferReport["kind"]][] = [
  [/(return|back|end) .*loan/, "loan_return"],
  [/loan/, "loan"],
  [/free/, "free"],
  [/transfer|swap|\d/, "transfer"],
];

const multipliers: Record<string, number> = { k: 1e3, m: 1e6 };

/** Reads "€ 88.2M", "9.5M €" and "€ 500K". */
function readFee(type: string | null): Fee | null {
  const currency = classify(type, currencies);
  const [, digits, unit = ""] = /(\d{1,4}(?:\.\d+)?) ?([km])/.exec(type ?? "") ?? [];
  if (!currency || !digits) return null;
  return { amount: Math.round(Number(digits) * (multipliers[unit] ?? 1)), currency };
}

const transfer = z.object({
  // A date such as "010113" could be read in three ways, so its move is left out.
  date: z.iso.date().transform((day) => Date.parse(day)),
  type: optional(keyword),
  teams: z.object({ in: mention, out: mention }),
});

/** One player's moves. */
export const wireTransfers = z
  .object({ player: z.object({ id, name: text }), transfers: readable(transfer) })
  .transform(({ player, transfers }): TransferReport[] =>
    transfers.map(({ date, type, teams }) => ({
      playerId: player.id,
      playerName: player.name,
      date,
      kind: classify(type, kinds) ?? "unknown",
      fee: readFee(type),
      from: teams.out,
      to: teams.in,
    })),
  );
