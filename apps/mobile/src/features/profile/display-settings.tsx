import type { Language } from "@football/domain/languages";
import { Card } from "@football/ui/card";
import { SectionTitle } from "@football/ui/section-title";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { languageOptions } from "../../i18n/language-names";
import { useLanguage } from "../../i18n/use-locale";
import { languageChosen } from "../../store/account";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";

const themeChoices = ["system", "light", "dark"] as const;

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation("profile");
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const theme = useAppSelector((state) => state.preferences.theme);

  function chooseLanguage(chosen: Language): void {
    dispatch(preferencesChanged({ language: chosen }));
    dispatch(languageChosen(chosen));
  }

  return (
    <>
      <SectionTitle title={t("settings")} />
      <Card gap="$sm" padding="$md">
        <Text variant="label">{t("language")}</Text>
        <SegmentedTabs
          label={t("language")}
          options={languageOptions}
          value={language}
          onChange={chooseLanguage}
        />
        <Text variant="label" marginTop="$sm">
          {t("theme.title")}
        </Text>
        <SegmentedTabs
          label={t("theme.title")}
          options={themeChoices.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
          onChange={(chosen) => dispatch(preferencesChanged({ theme: chosen }))}
        />
      </Card>
    </>
  );
}
