import { PressableCard } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { ScrollBody } from "@football/ui/screen";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { languageOptions } from "../../i18n/language-names";
import { useLanguage } from "../../i18n/use-locale";
import { useAppDispatch } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";
import { WelcomeCard } from "./welcome-card";

export function LanguageStep(): ReactNode {
  const { t } = useTranslation("onboarding");
  const dispatch = useAppDispatch();
  const language = useLanguage();
  return (
    <ScrollBody>
      <WelcomeCard />
      <Text role="heading" aria-level={2} variant="title" marginTop="$sm">
        {t("language")}
      </Text>
      <Column role="radiogroup" aria-label={t("language")} gap="$sm">
        {languageOptions.map(({ value, label }) => {
          const chosen = value === language;
          return (
            <PressableCard
              key={value}
              role="radio"
              aria-checked={chosen}
              flexDirection="row"
              alignItems="center"
              justifyContent="space-between"
              paddingVertical="$md"
              borderColor={chosen ? "$action" : "$divider"}
              backgroundColor={chosen ? "$highlight" : "$card"}
              onPress={() => dispatch(preferencesChanged({ language: value }))}
            >
              <Text variant="title">{label}</Text>
              <Icon
                icon={chosen ? CircleCheck : Circle}
                size={22}
                color={chosen ? "action" : "outline"}
              />
            </PressableCard>
          );
        })}
      </Column>
    </ScrollBody>
  );
}
