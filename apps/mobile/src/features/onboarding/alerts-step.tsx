import { Card } from "@football/ui/card";
import { ScrollBody } from "@football/ui/screen";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertToggles } from "../alerts/alert-toggles";
import { StepHeading } from "./step-heading";

export function AlertsStep(): ReactNode {
  const { t } = useTranslation(["onboarding", "alerts"]);
  return (
    <ScrollBody>
      <StepHeading title={t("notifications.title")} text={t("notifications.text")} />
      <Card paddingVertical="$sm">
        <AlertToggles />
      </Card>
      <Text variant="caption" muted>
        {t("alerts:onlyWhileOpen")}
      </Text>
    </ScrollBody>
  );
}
