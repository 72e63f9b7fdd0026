import { languages } from "@football/domain/languages";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { SectionTitle } from "@football/ui/section-title";
import { Column, Divider, Row } from "@football/ui/stack";
import { SwitchRow } from "@football/ui/switch-row";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../store/hooks";
import { newsLanguageSet, publisherUnmuted } from "../../store/news-choices";
import { useMuted, useNewsLanguages } from "../feed/use-news-choices";

export function NewsSettings(): ReactNode {
  const { t } = useTranslation("feed");
  const dispatch = useAppDispatch();
  const { language, also } = useNewsLanguages();
  const muted = useMuted();
  return (
    <>
      <SectionTitle title={t("related.title")} />
      <Card gap="$sm" padding="$md">
        <Column role="group" aria-label={t("settings.languages")}>
          <Text variant="small" muted>
            {t("settings.languages")}
          </Text>
          {languages
            .filter((value) => value !== language)
            .map((value) => (
              <SwitchRow
                key={value}
                label={t(`settings.${value}`)}
                value={also.includes(value)}
                onChange={(on) => dispatch(newsLanguageSet({ language: value, on }))}
              />
            ))}
        </Column>
        <Divider />
        <Text variant="small" muted>
          {t(muted.length > 0 ? "settings.muted" : "settings.noneMuted")}
        </Text>
        {muted.map((publisher) => (
          <Row key={publisher.publisher} gap="$md">
            <Text variant="label" flex={1}>
              {publisher.sourceName}
            </Text>
            <Button
              variant="outline"
              label={t("settings.unmute")}
              aria-label={t("mute.undo", { name: publisher.sourceName })}
              onPress={() => dispatch(publisherUnmuted(publisher))}
            />
          </Row>
        ))}
      </Card>
    </>
  );
}
