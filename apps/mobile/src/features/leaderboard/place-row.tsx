import { Avatar } from "@football/ui/avatar";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import type { NamedPlace } from "./podium";

export function PlaceRow({ place, own }: { place: NamedPlace; own: boolean }): ReactNode {
  const { t } = useTranslation("leaderboard");
  const format = useFormat();
  const { rank, displayName, points, exactScores } = place;
  return (
    <Row
      testID={own ? "leaderboard-own-row" : "leaderboard-row"}
      gap={10}
      minHeight={54}
      paddingLeft="$sm"
      paddingRight="$md"
      paddingVertical="$xs"
      borderRadius={own ? "$box" : 0}
      borderBottomWidth={1}
      borderColor={own ? "$highlight" : "$divider"}
      backgroundColor={own ? "$highlight" : undefined}
    >
      <Text variant="label" minWidth={26} muted={!own} centered tabular>
        {rank === null ? "–" : format.number(rank)}
      </Text>
      <Avatar name={displayName} size={34} />
      <Column flex={1}>
        <Text variant="label" numberOfLines={1}>
          {own ? t("you", { name: displayName }) : displayName}
        </Text>
        <Text variant="caption" muted>
          {rank === null ? t("unranked") : t("exactScores", { count: exactScores })}
        </Text>
      </Column>
      <Text variant="title" tabular>
        {format.number(points)}
        <Text variant="caption" muted>{` ${t("unit", { count: points })}`}</Text>
      </Text>
    </Row>
  );
}
