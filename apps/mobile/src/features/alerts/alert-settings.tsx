import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { Notice } from "@football/ui/notice";
import { SectionTitle } from "@football/ui/section-title";
import { SwitchRow } from "@football/ui/switch-row";
import { Text } from "@football/ui/text";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { needsHomeScreen, openSystemSettings } from "../../device/notifications";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";
import { AlertToggles } from "./alert-toggles";
import { SpoilerSetting } from "./spoiler-setting";
import { usePermission } from "./use-permission";

function PermissionNotice(): ReactNode {
  const { t } = useTranslation("alerts");
  const { permission, ask } = usePermission();

  if (permission === "askable") {
    return (
      <Notice icon={Bell} message={t("permission.askable")}>
        <Button label={t("permission.allow")} onPress={() => void ask()} />
      </Notice>
    );
  }
  if (permission !== "denied") return null;
  const inBrowser = needsHomeScreen ? "permission.addToHomeScreen" : "permission.offInBrowser";
  const message = t(openSystemSettings ? "permission.offHint" : inBrowser);
  return (
    <Notice icon={BellOff} tone="warning" title={t("permission.off")} message={message}>
      {openSystemSettings && (
        <Button
          label={t("permission.openSettings")}
          variant="outline"
          onPress={() => void openSystemSettings?.()}
        />
      )}
    </Notice>
  );
}

export function AlertSettings(): ReactNode {
  const { t } = useTranslation("alerts");
  const dispatch = useAppDispatch();
  const reminders = useAppSelector((state) => state.preferences.reminders);
  return (
    <>
      <SectionTitle title={t("title")} />
      <PermissionNotice />
      <Card paddingVertical="$sm">
        <AlertToggles />
        <SwitchRow
          label={t("reminders")}
          hint={t("remindersHint")}
          value={reminders}
          onChange={(on) => dispatch(preferencesChanged({ reminders: on }))}
        />
      </Card>
      <SpoilerSetting />
      <Text variant="caption" muted>
        {t("onlyWhileOpen")}
      </Text>
    </>
  );
}
