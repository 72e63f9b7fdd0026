import type { Currency, Fee } from "@football/domain/api/rumors";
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

type Move = z.output<typeof transfer>;

const currencies: Record<string, Currency> = { "€": "EUR", "£": "GBP", $: "USD" };

/** A fee stands in the place of the kind: "€ 7.2M", "€ 875K". */
function feeOf(type: string | null): Fee | null {
  const [, sign = "", figure, unit] =
    /^([€£$]) ?(\d{1,3}(?:\.\d+)?) ?([mk])$/.exec(type ?? "") ?? [];
  const currency = currencies[sign];
  return currency
    ? { amount: Math.round(Number(figure) * (unit === "m" ? 1e6 : 1e3)), currency }
    : null;
}

/** The end of a loan often comes with no kind, and is told by the loan before it. */
function kindOf({ type, date, teams }: Move, history: Move[]): TransferReport["kind"] {
  const stated = classify(type, kinds);
  if (stated) return stated;
  const previous = history.findLast((other) => other.date < date);
  const endsLoan =
    previous &&
    classify(previous.type, kinds) === "loan" &&
    previous.teams.out.name === teams.in.name;
  return endsLoan ? "loan_return" : "unknown";
}

/** One player's moves. */
export const wireTransfers = z
  .object({ player: z.object({ id, name: text }), transfers: readable(transfer) })
  .transform(({ player, transfers }): TransferReport[] => {
    const history = transfers.toSorted((one, other) => one.date - other.date);
    return transfers.map((move) => ({
      playerId: player.id,
      playerName: player.name,
      date: move.date,
      kind: kindOf(move, history),
      fee: feeOf(move.type),
      from: move.teams.out,
      to: move.teams.in,
    }));
  });
