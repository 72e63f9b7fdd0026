import type { Match, Probabilities } from "@football/domain/api/matches";
import { wholePercents } from "@football/domain/whole-percents";
import { OutcomeBar } from "@football/ui/outcome-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";

interface OutcomeSharesProps {
  match: Match;
  shares: Probabilities;
  /** Shown in place of percentages. */
  counts?: Probabilities;
}

/** Home win, draw and away win on one bar, under the teams' names. */
export function OutcomeShares({ match, shares, counts }: OutcomeSharesProps): ReactNode {
  const { t } = useTranslation("matches");
  const format = useFormat();
  const names = useNames();
  const percents = wholePercents(shares);
  const figures = (outcome: keyof Probabilities): { share: number; value: string } => ({
    share: shares[outcome],
    value: counts ? format.number(counts[outcome]) : format.percent(percents[outcome]),
  });
  return (
    <OutcomeBar
      home={{ label: names.shortTeam(match.homeTeam), ...figures("home") }}
      draw={{ label: t("result.draw"), ...figures("draw") }}
      away={{ label: names.shortTeam(match.awayTeam), ...figures("away") }}
    />
  );
}
