import type { Absence } from "@football/domain/api/lineups";
import { Badge } from "@football/ui/badge";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";

export function AbsenceBadge({ absence: { status } }: { absence: Absence }): ReactNode {
  const { t } = useTranslation("lineups");
  return (
    <Badge tone={status === "missing" ? "danger" : "warning"} label={t(`absences.${status}`)} />
  );
}

/** "Knee injury", with the day of the provider's last word where that is wanted. */
export function useAbsenceText(): (absence: Absence, dated: boolean) => string {
  const { t } = useTranslation("lineups");
  const format = useFormat();
  return ({ reason, asOf }, dated) => {
    const why = t(`absences.reason.${reason}`);
    return dated && asOf ? `${why} · ${t("absences.asOf", { date: format.shortDate(asOf) })}` : why;
  };
}
