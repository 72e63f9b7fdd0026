import type { Language } from "@football/domain/languages";
import { Button } from "@football/ui/button";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../store/hooks";
import { newsLanguageSet } from "../../store/news-choices";

/** Where a list is thin, offers the languages that would add to it. */
export function LanguageOffer({
  languages = [],
}: {
  languages: Language[] | undefined;
}): ReactNode {
  const { t } = useTranslation("feed");
  const dispatch = useAppDispatch();
  if (languages.length === 0) return null;
  return (
    <Column gap="$sm" padding="$md" borderRadius="$tile" backgroundColor="$highlight">
      <Text variant="label">{t("offer.title")}</Text>
      {languages.map((language) => (
        <Button
          key={language}
          variant="outline"
          label={t(`offer.${language}`)}
          onPress={() => dispatch(newsLanguageSet({ language, on: true }))}
        />
      ))}
    </Column>
  );
}
