import type { MatchDetail, MatchStat } from "@football/domain/api/matches";
import { AnimatedBar } from "@football/ui/animated-bar";
import { Card } from "@football/ui/card";
import { EmptyState } from "@football/ui/empty-state";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ChartBar from "lucide-react-native/icons/chart-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";

function Stat({ stat: { type, home, away } }: { stat: MatchStat }): ReactNode {
  const { t } = useTranslation("matches");
  const format = useFormat();
  const write = (value: number): string =>
    type === "possession" ? format.percent(value / 100) : format.number(value);
  const total = home + away || 1;
  return (
    <Column accessible testID={`stat-${type}`} gap="$sm">
      <Row gap="$sm">
        <Text variant="title" tabular muted={home < away} minWidth={44}>
          {write(home)}
        </Text>
        <Text variant="small" centered flex={1}>
          {t(`stats.${type}`)}
        </Text>
        <Text variant="title" tabular muted={away < home} minWidth={44} textAlign="right">
          {write(away)}
        </Text>
      </Row>
      <Row gap="$xs">
        <AnimatedBar
          flex={1}
          reversed
          share={home / total}
          color={home > away ? "action" : "silver"}
        />
        <AnimatedBar flex={1} share={away / total} color={away > home ? "action" : "silver"} />
      </Row>
    </Column>
  );
}

export function StatsTab({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("matches");
  const names = useNames();
  if (match.stats.length === 0) {
    const hint = t(match.status === "scheduled" ? "stats.upcoming" : "stats.missing");
    return <EmptyState icon={ChartBar} title={t("stats.empty")} hint={hint} />;
  }
  return (
    <Card gap="$lg">
      <Row gap="$md">
        <Text variant="caption" weight="semibold" muted flex={1}>
          {names.team(match.homeTeam)}
        </Text>
        <Text variant="caption" weight="semibold" muted flex={1} textAlign="right">
          {names.team(match.awayTeam)}
        </Text>
      </Row>
      {match.stats.map((stat) => (
        <Stat key={stat.type} stat={stat} />
      ))}
    </Card>
  );
}
