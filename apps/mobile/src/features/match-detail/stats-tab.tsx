import type { MatchDetail, MatchStat } from "@football/domain/api/matches";
import { statMeasures, type StatSection, statSections } from "@football/domain/match-stats";
import { AnimatedBar } from "@football/ui/animated-bar";
import { Card } from "@football/ui/card";
import { EmptyState } from "@football/ui/empty-state";
import { SectionTitle } from "@football/ui/section-title";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ChartBar from "lucide-react-native/icons/chart-bar";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";

function Stat({ stat: { type, home, away } }: { stat: MatchStat }): ReactNode {
  const { t } = useTranslation("matches");
  const format = useFormat();
  const write = (value: number): string => {
    if (statMeasures[type] === "percent") return format.percent(value / 100);
    return statMeasures[type] ? format.decimal(value, 2) : format.number(value);
  };
  // Goals prevented can be below zero.
  const shareOf = (value: number): number =>
    Math.max(0, value) / (Math.max(0, home) + Math.max(0, away) || 1);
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
          share={shareOf(home)}
          color={home > away ? "action" : "silver"}
        />
        <AnimatedBar flex={1} share={shareOf(away)} color={away > home ? "action" : "silver"} />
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
  const sections = (Object.keys(statSections) as StatSection[])
    .map((name) => ({
      name,
      stats: statSections[name].flatMap(
        (type) => match.stats.find((stat) => stat.type === type) ?? [],
      ),
    }))
    .filter(({ stats }) => stats.length > 0);
  return sections.map(({ name, stats }, index) => (
    <Fragment key={name}>
      {name !== "overview" && <SectionTitle title={t(`stats.section.${name}`)} />}
      <Card gap="$lg">
        {index === 0 && (
          <Row gap="$md">
            <Text variant="caption" weight="semibold" muted flex={1}>
              {names.team(match.homeTeam)}
            </Text>
            <Text variant="caption" weight="semibold" muted flex={1} textAlign="right">
              {names.team(match.awayTeam)}
            </Text>
          </Row>
        )}
        {stats.map((stat) => (
          <Stat key={stat.type} stat={stat} />
        ))}
      </Card>
    </Fragment>
  ));
}
