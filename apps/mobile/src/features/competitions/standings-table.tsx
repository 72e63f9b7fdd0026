import type { Standing } from "@football/domain/api/catalog";
import { TeamBadge } from "@football/ui/avatar";
import { Card } from "@football/ui/card";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useNames } from "../../i18n/use-names";
import { openTeam } from "../../navigation/links";
import { useFollowedIds } from "../follows/use-follows";

const POSITION_WIDTH = 30;
const NARROW_WINDOW = 360;

function goalDifference({ goalsFor, goalsAgainst }: Standing): string {
  const difference = (goalsFor ?? 0) - (goalsAgainst ?? 0);
  return difference > 0 ? `+${difference}` : String(difference).replace("-", "−");
}

const columns = [
  { name: "played", width: 24, read: (row: Standing) => row.played },
  { name: "won", width: 22, read: (row: Standing) => row.won },
  { name: "drawn", width: 22, read: (row: Standing) => row.drawn },
  { name: "lost", width: 22, read: (row: Standing) => row.lost },
  { name: "difference", width: 32, read: goalDifference },
  { name: "points", width: 30, read: (row: Standing) => row.points },
] as const;

function StandingRow({ row, followed }: { row: Standing; followed: boolean }): ReactNode {
  const { t } = useTranslation("competitions");
  const names = useNames();
  const narrow = useWindowDimensions().width < NARROW_WINDOW;
  const figures = columns.map(({ name, read }) => `${t(`column.${name}`)} ${read(row)}`);
  return (
    <Pressable
      testID={`standing-${row.teamId}`}
      {...spokenAs([`${row.position}. ${names.team(row.team)}`, ...figures].join(", "))}
      flexDirection="row"
      alignItems="center"
      paddingRight="$xs"
      borderTopWidth={1}
      borderColor="$divider"
      backgroundColor={followed ? "$highlight" : "transparent"}
      onPress={() => openTeam(row.teamId)}
    >
      <Text variant="caption" muted tabular centered width={POSITION_WIDTH}>
        {row.position}
      </Text>
      {!narrow && <TeamBadge name={row.team.name} imageUrl={row.team.badgeUrl} size={22} />}
      <Text
        variant="caption"
        weight={followed ? "bold" : "semibold"}
        flex={1}
        marginLeft={narrow ? 0 : "$sm"}
      >
        {names.shortTeam(row.team)}
      </Text>
      {columns.map(({ name, width, read }) => (
        <Text
          key={name}
          variant="caption"
          weight={name === "points" ? "bold" : "regular"}
          tabular
          centered
          minWidth={width}
        >
          {read(row)}
        </Text>
      ))}
    </Pressable>
  );
}

export function StandingsTable({ rows }: { rows: Standing[] }): ReactNode {
  const { t } = useTranslation("competitions");
  const followedIds = useFollowedIds("team");
  return (
    <Card flush>
      {/* Each row reads out its own column names in full. */}
      <Row aria-hidden paddingVertical="$sm" paddingRight="$xs" backgroundColor="$track">
        <Text variant="micro" weight="semibold" muted flex={1} marginLeft={POSITION_WIDTH}>
          {t("team")}
        </Text>
        {columns.map(({ name, width }) => (
          <Text key={name} variant="micro" weight="semibold" muted centered minWidth={width}>
            {t(`shortColumn.${name}`)}
          </Text>
        ))}
      </Row>
      {rows.map((row) => (
        <StandingRow key={row.teamId} row={row} followed={followedIds.includes(row.teamId)} />
      ))}
    </Card>
  );
}
