import type { Fee, Rumor } from "@football/domain/api/rumors";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { type MoveState, statusOf } from "./status";

type Parties = Pick<Rumor, "player" | "from" | "to">;

interface MoveWords {
  fee: (fee: Fee) => string;
  /** €55–60m, or one figure where the reports agree. */
  fees: (fees: Rumor["fees"]) => string | undefined;
  /** "Loan" or "Free transfer". A permanent move goes without saying. */
  kind: (kind: Rumor["kind"]) => string | undefined;
  /** The whole move in one sentence, for sharing and for screen readers. */
  sentence: (move: Parties & MoveState) => string;
}

export function joinFacts(...facts: (string | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}

export function useMoveWords(): MoveWords {
  const { t } = useTranslation("rumors");
  const format = useFormat();
  const fee = ({ amount, currency }: Fee): string => format.fee(amount, currency);
  // Reports may name different currencies.
  const range = (low: Fee, high: Fee): string =>
    low.currency === high.currency
      ? format.fee(low.amount, low.currency, high.amount)
      : `${fee(low)}–${fee(high)}`;
  return {
    fee,
    fees: (fees) => (fees ? range(fees.low, fees.high) : undefined),
    kind: (kind) => (kind && kind !== "permanent" ? t(`kind.${kind}`) : undefined),
    sentence: (move) =>
      t(move.from ? "sentence.fromTo" : "sentence.to", {
        player: move.player.name,
        from: move.from?.name,
        to: move.to.name,
        status: t(`status.${statusOf(move)}`),
      }),
  };
}
