import { cameOn } from "@football/domain/lineup-on-pitch";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "./sides";

export type Stage = "start" | "latest";

export function hasChanged({ lineup }: Side): boolean {
  const left = lineup?.starters.some((p) => p.offMinute !== null || p.sentOffMinute !== null);
  return Boolean(left || lineup?.subs.some(cameOn));
}

interface HeadingProps {
  sides: Side[];
  over: boolean;
  stage: Stage;
  onChange: (stage: Stage) => void;
}

/** Names the elevens on show, or chooses between them once a player has left the pitch. */
export function LineupsHeading({ sides, over, stage, onChange }: HeadingProps): ReactNode {
  const { t } = useTranslation("lineups");
  const guessed = sides.some(({ probable }) => probable);
  return (
    <Column flex={1}>
      {sides.some(hasChanged) ? (
        <SegmentedTabs
          label={t("view.label")}
          value={stage}
          onChange={onChange}
          options={[
            { value: "start", label: t("view.start") },
            { value: "latest", label: over ? t("view.end") : t("view.now") },
          ]}
        />
      ) : (
        <Text role="heading" aria-level={2} variant="title">
          {sides.some(({ lineup }) => lineup) ? t("view.start") : t("probable.title")}
        </Text>
      )}
      {guessed && (
        <Text variant="caption" muted>
          {t("probable.hint")}
        </Text>
      )}
    </Column>
  );
}
