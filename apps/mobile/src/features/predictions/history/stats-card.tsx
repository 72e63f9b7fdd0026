import { usePredictionStats } from "@football/client/predictions";
import type { PredictionStats } from "@football/domain/api/predictions";
import { Card } from "@football/ui/card";
import { Column, Divider, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";

const CHART_HEIGHT = 56;

function WeekChart({ weeks }: Pick<PredictionStats, "weeks">): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const best = Math.max(1, ...weeks.map(({ points }) => points));
  const spoken = weeks.map(
    ({ start, points }) => `${format.shortDate(start)}: ${t("points", { count: points })}`,
  );
  return (
    <Column gap="$xs">
      <Text variant="label">{t("stats.byWeek")}</Text>
      <Row role="img" accessible aria-label={spoken.join(", ")} gap="$sm" alignItems="flex-end">
        {weeks.map(({ start, points }, index) => (
          <Column key={start} flex={1} flexBasis={0} gap="$xxs">
            <Text variant="micro" weight="semibold" muted={points === 0} centered tabular>
              {points}
            </Text>
            <Column
              height={3 + (CHART_HEIGHT * points) / best}
              borderRadius={3}
              backgroundColor={index === weeks.length - 1 ? "$action" : "$navy"}
            />
          </Column>
        ))}
      </Row>
      <Row justifyContent="space-between">
        <Text variant="micro" muted>
          {weeks[0] && format.shortDate(weeks[0].start)}
        </Text>
        <Text variant="micro" muted>
          {t("stats.thisWeek")}
        </Text>
      </Row>
    </Column>
  );
}

/** Nothing until a pick has been scored. */
export function StatsCard(): ReactNode {
  const { t } = useTranslation("predictions");
  const format = useFormat();
  const stats = usePredictionStats().data;
  if (!stats?.scored) return null;
  const figures = [
    { label: t("stats.exactScores"), value: format.number(stats.exactScores) },
    { label: t("stats.hitRate"), value: format.percent(stats.hits / stats.scored) },
    { label: t("stats.streak", { best: stats.bestStreak }), value: format.number(stats.streak) },
  ];
  return (
    <Card gap="$md" padding="$md">
      <Row gap="$sm" alignItems="flex-start">
        {figures.map(({ label, value }) => (
          <Column key={label} flex={1} flexBasis={0}>
            <Text variant="heading" centered tabular>
              {value}
            </Text>
            <Text variant="caption" muted centered>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      <Divider />
      <WeekChart weeks={stats.weeks} />
    </Card>
  );
}
