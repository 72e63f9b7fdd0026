import type { Deal, Fee, MoveParty, Rumor } from "@football/domain/api/rumors";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { isLoneClaim, type MoveState, statusOf } from "./status";

export type Parties = Pick<Rumor, "player" | "from" | "to">;

interface MoveWords {
  club: (club: MoveParty) => string;
  /** "Forward · 23 years", as far as they are known. */
  player: (facts: Pick<Rumor, "position" | "age">) => string;
  fee: (fee: Fee) => string;
  /** €55–60m, or one figure where the reports agree. */
  fees: (fees: Rumor["fees"]) => string | undefined;
  /** "Loan" or "Free transfer". A permanent move goes without saying. */
  kind: (kind: Rumor["kind"]) => string | undefined;
  /** A record's kind and fee, or that it gives neither. */
  terms: (deal: Deal) => string;
  /** The day of a record, which is the same day in every time zone. */
  day: (date: string) => string;
  /** How many publishers tell of it, or whose word a deal or a denial is. */
  sources: (rumor: Rumor) => string;
  /** The whole move in one sentence, for sharing, alerts and screen readers. */
  sentence: (move: Parties & MoveState) => string;
}

export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}

export function useMoveWords(): MoveWords {
  const { t } = useTranslation("rumors");
  const format = useFormat();
  const names = useNames();
  const fee = ({ amount, currency }: Fee): string => format.fee(amount, currency);
  const whoseWord = (move: MoveState): string | undefined =>
    move.claimedBy && (isLoneClaim(move) || statusOf(move) === "denied")
      ? t("accordingTo", { publisher: move.claimedBy })
      : undefined;
  return {
    club: names.team,
    player: ({ position, age }) =>
      joinFacts(position && names.position(position), age ? t("age", { age }) : null),
    fee,
    fees: (fees) =>
      fees ? format.fee(fees.low.amount, fees.low.currency, fees.high.amount) : undefined,
    kind: (kind) => (kind && kind !== "permanent" ? t(`kind.${kind}`) : undefined),
    terms: (deal) => joinFacts(t(`kind.${deal.kind ?? "unknown"}`), deal.fee && fee(deal.fee)),
    day: (date) => format.date(new Date(`${date}T12:00`)),
    sources: (rumor) => whoseWord(rumor) ?? t("publishers", { count: rumor.sourceCount }),
    sentence: (move) =>
      joinFacts(
        t(move.from ? "sentence.fromTo" : "sentence.to", {
          player: move.player.name,
          from: move.from && names.team(move.from),
          to: names.team(move.to),
          status: t(`status.${statusOf(move)}`),
        }),
        whoseWord(move),
      ),
  };
}
