import { type Tier, tierPoints, tiers } from "@football/domain/points";
import { Badge } from "@football/ui/badge";
import { IconButton } from "@football/ui/icon-button";
import { Sheet } from "@football/ui/sheet";
import { Column, Divider, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import CircleHelp from "lucide-react-native/icons/circle-question-mark";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

const EXAMPLE_PICK = "2–1";
const exampleResults: Record<Tier, string> = {
  exact: "2–1",
  difference: "3–2",
  outcome: "3–0",
  miss: "1–2",
};
const notes = ["regularTime", "lock", "postponed", "ties"] as const;

/** A button that opens the rules. */
export function RulesButton(): ReactNode {
  const { t } = useTranslation(["predictions", "common"]);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={CircleHelp}
        label={t("rules.title")}
        color="muted"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t("rules.title")}
        closeLabel={t("common:close")}
        onClose={() => setOpen(false)}
      >
        {tiers.map((tier) => (
          <Row key={tier} gap="$md">
            <Badge
              label={t("pts", { count: tierPoints[tier] })}
              tone={tier === "miss" ? "neutral" : "success"}
              minWidth={54}
              justifyContent="center"
            />
            <Column flex={1}>
              <Text variant="label">{t(`tier.${tier}`)}</Text>
              <Text variant="caption" muted>
                {t("rules.example", { pick: EXAMPLE_PICK, result: exampleResults[tier] })}
              </Text>
            </Column>
          </Row>
        ))}
        <Divider />
        {notes.map((note) => (
          <Text key={note} variant="small">
            {t(`rules.${note}`)}
          </Text>
        ))}
      </Sheet>
    </>
  );
}
