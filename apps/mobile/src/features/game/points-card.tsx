import { useLeaderboard } from "@football/client/leaderboard";
import { useLeagues } from "@football/client/leagues";
import { Card } from "@football/ui/card";
import { Icon, type IconShape } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { openLeague } from "../../navigation/links";
import { Figure } from "../leaderboard/figure";
import { useRefreshGameOn } from "../predictions/use-refresh-game";

const LEAGUES_SHOWN = 2;

interface LinkRowProps {
  icon: IconShape;
  label: string;
  note?: string;
  onPress: () => void;
}

function LinkRow({ icon, label, note, onPress }: LinkRowProps): ReactNode {
  return (
    <Pressable
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      paddingHorizontal="$lg"
      backgroundColor="$navyDeep"
      onPress={onPress}
    >
      <Icon icon={icon} size={18} color="onNavy" />
      <Text variant="label" flex={1} color="$onNavy" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="small" color="$onNavyMuted">
        {note}
      </Text>
      <Icon icon={ChevronRight} size={18} color="onNavy" />
    </Pressable>
  );
}

export function PointsCard(): ReactNode {
  const { t } = useTranslation(["leaderboard", "leagues"]);
  const format = useFormat();
  const overall = useLeaderboard({ period: "overall" }).data?.me;
  const week = useLeaderboard({ period: "week" }).data?.me;
  useRefreshGameOn(overall?.points);
  const leagues = useLeagues().data?.items ?? [];
  const figure = (value: number | null | undefined): string =>
    value == null ? "–" : format.number(value);
  return (
    <Card navy flush>
      <Row gap="$sm" padding="$md" alignItems="flex-start">
        <Figure label={t("totalPoints")} value={figure(overall?.points)} />
        <Figure label={t("rank")} value={figure(overall?.rank)} />
        <Figure label={t("period.week")} value={figure(week?.points)} />
      </Row>
      {leagues.slice(0, LEAGUES_SHOWN).map(({ id, name, me: { rank } }) => (
        <LinkRow
          key={id}
          icon={Trophy}
          label={name}
          note={rank === null ? undefined : t("leagues:place", { rank })}
          onPress={() => openLeague(id)}
        />
      ))}
      <LinkRow icon={Users} label={t("leagues:title")} onPress={() => router.push("/leagues")} />
    </Card>
  );
}
