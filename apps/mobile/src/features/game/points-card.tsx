import { refreshGame, useLeaderboard } from "@football/client/leaderboard";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column role="group" aria-label={label} flexGrow={1} flexShrink={1}>
      <Text
        variant={value.length > 5 ? "heading" : "hero"}
        lineHeight={38}
        color="$onNavy"
        centered
        tabular
      >
        {value}
      </Text>
      <Text variant="caption" color="$onNavyMuted" centered>
        {label}
      </Text>
    </Column>
  );
}

/** New points mean that a match was scored, and so every other figure of the game has moved. */
function useRefreshOnChange(points: number | undefined): void {
  const queryClient = useQueryClient();
  const seen = useRef(points);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== points) void refreshGame(queryClient);
    seen.current = points;
  }, [points, queryClient]);
}

export function PointsCard(): ReactNode {
  const { t } = useTranslation(["leaderboard", "leagues"]);
  const format = useFormat();
  const overall = useLeaderboard({ period: "overall" }).data?.me;
  const week = useLeaderboard({ period: "week" }).data?.me;
  useRefreshOnChange(overall?.points);
  const figure = (value: number | null | undefined): string =>
    value == null ? "–" : format.number(value);
  return (
    <Card navy flush>
      <Row gap="$sm" padding="$md" alignItems="flex-start">
        <Figure label={t("totalPoints")} value={figure(overall?.points)} />
        <Figure label={t("rank")} value={figure(overall?.rank)} />
        <Figure label={t("period.week")} value={figure(week?.points)} />
      </Row>
      <Pressable
        flexDirection="row"
        alignItems="center"
        gap="$sm"
        paddingHorizontal="$lg"
        backgroundColor="$navyDeep"
        onPress={() => router.push("/leagues")}
      >
        <Icon icon={Users} size={18} color="onNavy" />
        <Text variant="label" flex={1} color="$onNavy">
          {t("leagues:title")}
        </Text>
        <Icon icon={ChevronRight} size={18} color="onNavy" />
      </Pressable>
    </Card>
  );
}
