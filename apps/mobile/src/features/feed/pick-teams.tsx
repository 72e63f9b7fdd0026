import { Button } from "@football/ui/button";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Stands above the trending news of a reader who follows nothing yet. */
export function PickTeams({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation("feed");
  return (
    <Row flexWrap="wrap" gap="$md" padding="$md" borderRadius="$tile" backgroundColor="$highlight">
      <Column flexGrow={100} flexShrink={1} flexBasis={150}>
        <Text variant="label">{t("pickTeams.title")}</Text>
        <Text variant="caption" muted>
          {t("pickTeams.hint")}
        </Text>
      </Column>
      <Button label={t("pickTeams.action")} flexGrow={1} onPress={onPress} />
    </Row>
  );
}
