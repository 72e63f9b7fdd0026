import { type SpoilerDelay, spoilerDelays } from "@football/domain/spoiler-delay";
import { Card } from "@football/ui/card";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { preferencesChanged } from "../../store/preferences";

export function SpoilerSetting(): ReactNode {
  const { t } = useTranslation("alerts");
  const dispatch = useAppDispatch();
  const delay = useAppSelector((state) => state.preferences.spoilerDelay);
  return (
    <Card gap="$sm">
      <Column>
        <Text variant="label">{t("spoilers.title")}</Text>
        <Text variant="caption" muted>
          {t("spoilers.hint")}
        </Text>
      </Column>
      <SegmentedTabs
        label={t("spoilers.title")}
        options={spoilerDelays.map((seconds) => ({
          value: String(seconds),
          label: seconds === 0 ? t("spoilers.off") : t("spoilers.delay", { seconds }),
        }))}
        value={String(delay)}
        onChange={(value) =>
          dispatch(preferencesChanged({ spoilerDelay: Number(value) as SpoilerDelay }))
        }
      />
    </Card>
  );
}
