import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { scoreText } from "@football/domain/score-text";
import { Card } from "@football/ui/card";
import { Notice } from "@football/ui/notice";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { tones } from "@football/ui/theme";
import type { TFunction } from "i18next";
import History from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import { type PickStanding, standingOf, toneOf } from "../../picks/pick-standing";
import { pickText } from "../../picks/pick-text";
import { ShareButton } from "../share/share-button";

function headlineOf(t: TFunction<"predictions">, standing: PickStanding): string {
  switch (standing.kind) {
    case "void":
      return t("state.void");
    case "waiting":
      return t("receipt.waiting");
    case "provisional":
      return t("asItStands", { count: standing.points });
    case "final":
      return t("points", { count: standing.points });
  }
}

function Line({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row gap="$md" alignItems="flex-start" justifyContent="space-between">
      <Text variant="small" muted flexShrink={1}>
        {label}
      </Text>
      <Text variant="small" weight="semibold" flexShrink={1} textAlign="right" tabular>
        {value}
      </Text>
    </Row>
  );
}

/** What a locked pick is worth, and everything that went into it. */
export function Receipt({ match, pick }: { match: Match; pick: Prediction }): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const standing = standingOf(pick, match);
  const isVoid = standing.kind === "void";
  const { fill, text } = tones[toneOf(standing)];
  const { result, tier, correctedFrom, savedTooLate } = pick;
  return (
    <Card flush>
      <Column padding="$md" backgroundColor={`$${fill}`}>
        <Text
          role="status"
          variant={standing.kind === "final" ? "heading" : "title"}
          color={`$${text}`}
          centered
        >
          {headlineOf(t, standing)}
        </Text>
      </Column>
      <Column gap="$sm" padding="$md">
        <Line label={t("pickLabel")} value={pickText(pick)} />
        <Line label={t("receipt.saved")} value={format.dayAndTime(pick.submittedAt)} />
        {result && !isVoid && <Line label={t("receipt.scoreUsed")} value={scoreText(result)} />}
        {tier && !isVoid && <Line label={t("receipt.rule")} value={t(`tier.${tier}`)} />}
        {isVoid && <Line label={t("receipt.earned")} value={t("points", { count: 0 })} />}
        {correctedFrom && result && (
          <Notice
            icon={History}
            tone="warning"
            title={t("receipt.corrected")}
            message={t("receipt.correctedHint", {
              earlier: scoreText(correctedFrom),
              result: scoreText(result),
            })}
          />
        )}
        {savedTooLate && (
          <Notice
            icon={History}
            tone="warning"
            message={isVoid ? t("receipt.late") : t("receipt.lateEdit")}
          />
        )}
        {!isVoid && (
          <Row marginTop="$xs">
            <ShareButton match={match} pick={pick} />
          </Row>
        )}
      </Column>
    </Card>
  );
}
