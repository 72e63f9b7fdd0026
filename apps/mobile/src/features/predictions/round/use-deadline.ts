import { lockTime } from "@football/domain/pick-lock";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { lockFactsOf } from "../match-window";
import { isUnpicked, type RoundEntry } from "./use-round-entries";

/** "Next deadline: Today, 20:45", if a match with a firm time is still to pick. */
export function useDeadline(entries: RoundEntry[]): string | undefined {
  const { t } = useTranslation("leagues");
  const format = useFormat();
  const locks = entries
    .filter(isUnpicked)
    .flatMap(({ match }) => lockTime(lockFactsOf(match)) ?? []);
  if (locks.length === 0) return undefined;
  return t("toPick.deadline", { time: format.dayAndTime(Math.min(...locks)) });
}
