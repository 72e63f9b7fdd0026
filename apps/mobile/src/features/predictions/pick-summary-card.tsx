import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { Card } from "@football/ui/card";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MatchSummary } from "./match-summary";
import { PointsBadge } from "./points-badge";
import { pickText } from "../picks/pick-text";

interface PickSummaryCardProps {
  match: Match;
  pick: Prediction | undefined;
}

/** A match beside the user's pick and its points, read-only. */
export function PickSummaryCard({ match, pick }: PickSummaryCardProps): ReactNode {
  const { t } = useTranslation("predictions");
  return (
    <Card flush>
      <MatchSummary match={match}>
        <Text variant="micro" muted centered>
          {pick ? t("pickLabel") : t("state.none")}
        </Text>
        {pick && (
          <>
            <Text variant="heading" tabular>
              {pickText(pick)}
            </Text>
            <PointsBadge pick={pick} match={match} />
          </>
        )}
        {pick?.correctedFrom && (
          <Text variant="micro" color="$warning" centered>
            {t("receipt.corrected")}
          </Text>
        )}
      </MatchSummary>
    </Card>
  );
}
