import { useForecast } from "@football/client/forecast";
import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { scoreText } from "@football/domain/score-text";
import { Card } from "@football/ui/card";
import { SectionTitle } from "@football/ui/section-title";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { OutcomeShares } from "../../matches/outcome-shares";
import { ScoreChip } from "../score-chip";
import { usePickDraft } from "../use-pick-draft";

const SCORES_SHOWN = 3;

export function ForecastCard({
  match,
  saved,
}: {
  match: Match;
  saved: Prediction | undefined;
}): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const scores = useForecast(match.id).data?.scores.slice(0, SCORES_SHOWN) ?? [];
  const { shown, change } = usePickDraft(match, saved, true);
  if (!match.probabilities) return null;
  return (
    <Card gap="$md" padding="$md">
      <SectionTitle title={t("forecast.title")} paddingTop={0} />
      <OutcomeShares match={match} shares={match.probabilities} />
      {scores.length > 0 && (
        <Column>
          <Text variant="caption" muted>
            {t("forecast.likeliest")}
          </Text>
          <Row columnGap="$sm" flexWrap="wrap">
            {scores.map((score) => (
              <ScoreChip
                key={scoreText(score)}
                score={score}
                note={format.percent(score.probability)}
                current={shown}
                onPick={change}
              />
            ))}
          </Row>
        </Column>
      )}
    </Card>
  );
}
