import { z } from "zod";
import type { TransferReport } from "../reports";
import { classify, id, keyword, mention, optional, readable, text } from "./fields";

const kinds: [RegExp, TransferReport["kind"]][] = [
  [/(return|back|end) .*loan/, "loan_return"],
  [/loan/, "loan"],
  [/free/, "free"],
  [/transfer|swap|\d/, "transfer"],
];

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
      from: teams.out,
      to: teams.in,
    })),
  );
