import type { Match, Probabilities } from "@football/domain/api/matches";
import { OutcomeBar } from "@football/ui/outcome-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { useNames } from "../../../i18n/use-names";

export function OutcomeShares({
  match,
  shares,
}: {
  match: Match;
  shares: Probabilities;
}): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const names = useNames();
  const outcome = (
    label: string,
    share: number,
  ): { label: string; share: number; value: string } => ({
    label,
    share,
    value: format.percent(share),
  });
  return (
    <OutcomeBar
      home={outcome(names.shortTeam(match.homeTeam), shares.home)}
      draw={outcome(t("draw"), shares.draw)}
      away={outcome(names.shortTeam(match.awayTeam), shares.away)}
    />
  );
}
