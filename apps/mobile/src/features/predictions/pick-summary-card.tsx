import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { Card } from "@football/ui/card";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardNotes } from "./card-notes";
import { LineupsNotice } from "../lineups/lineups-notice";
import { MatchSummary } from "./match-summary";
import { lockReason } from "./match-window";
import { PointsBadge } from "./points-badge";
import { pickText } from "../picks/pick-text";
import { useUnsentPick } from "./use-pick-draft";
import { usePickNotes } from "./use-pick-notes";

interface PickSummaryCardProps {
  match: Match;
  pick: Prediction | undefined;
  open?: boolean;
}

/** A match beside the user's pick and its points, read-only. */
export function PickSummaryCard({ match, pick, open = false }: PickSummaryCardProps): ReactNode {
  const { t } = useTranslation("predictions");
  const unsent = useUnsentPick(match, pick);
  const notes = [
    ...usePickNotes(match, pick, open),
    ...(open && unsent ? [t("note.unsent", { score: pickText(unsent) })] : []),
    ...(lockReason(match, "locked") === "begun" ? [t("lock.begun")] : []),
  ];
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
      {open && <LineupsNotice match={match} pick={pick} margin="$sm" marginTop={0} />}
      {notes.length > 0 && (
        <Column gap="$xs" padding="$md" paddingTop={0}>
          <CardNotes notes={notes} />
        </Column>
      )}
    </Card>
  );
}
