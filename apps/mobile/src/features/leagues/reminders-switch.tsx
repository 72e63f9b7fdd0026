import { SwitchRow } from "@football/ui/switch-row";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface RemindersSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function RemindersSwitch(props: RemindersSwitchProps): ReactNode {
  const { t } = useTranslation("leagues");
  return <SwitchRow label={t("mails.label")} hint={t("mails.hint")} {...props} />;
}
