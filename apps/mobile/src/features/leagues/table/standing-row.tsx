import { tieOf } from "@football/domain/league-standings";
import { Avatar } from "@football/ui/avatar";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/use-format";
import type { LiveRow } from "./live-rows";

function Movement({ places }: { places: number }): ReactNode {
  if (places === 0) return null;
  const color = places > 0 ? "success" : "danger";
  return (
    <Row>
      <Icon icon={places > 0 ? ArrowUp : ArrowDown} size={11} color={color} />
      <Text variant="micro" weight="semibold" color={`$${color}`} tabular>
        {Math.abs(places)}
      </Text>
    </Row>
  );
}

interface StandingRowProps {
  row: LiveRow;
  /** The ranked rows, among which a tie is explained. */
  ranked: LiveRow[];
  own: boolean;
  onPress: () => void;
}

function useRowWords(
  { row, ranked, own }: StandingRowProps,
  moved: number,
): Record<"name" | "note" | "sentence", string> {
  const { t } = useTranslation(["leagues", "leaderboard"]);
  const { rank, displayName, points, exactScores, roundWins, pending } = row;
  const name = own ? t("leaderboard:you", { name: displayName }) : displayName;
  const tie = tieOf(row, ranked);
  const exact = t("leaderboard:exactScores", { count: exactScores });
  const placed = tie ? t(`tie.${tie}`, { exact }) : exact;
  const note = rank === null ? t("leaderboard:unranked") : placed;
  const parts = [
    rank !== null && t("place", { rank }),
    name,
    t("leaderboard:points", { count: points, points }),
    pending > 0 && t("live.pending", { count: pending }),
    note,
    roundWins > 0 && t("roundWins", { count: roundWins }),
    moved !== 0 && t(moved > 0 ? "moved.up" : "moved.down", { count: Math.abs(moved) }),
  ];
  return { name, note, sentence: parts.filter(Boolean).join(", ") };
}

export function StandingRow(props: StandingRowProps): ReactNode {
  const { row, own, onPress } = props;
  const { rank, previousRank, points, roundWins, pending } = row;
  const format = useFormat();
  const moved = rank !== null && previousRank !== null ? previousRank - rank : 0;
  const { name, note, sentence } = useRowWords(props, moved);
  return (
    <Pressable
      {...spokenAs(sentence)}
      testID={own ? "league-own-row" : "league-row"}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      minHeight={56}
      paddingLeft="$xs"
      paddingRight="$sm"
      paddingVertical="$xs"
      borderRadius={own ? "$box" : 0}
      borderBottomWidth={1}
      borderColor={own ? "$highlight" : "$divider"}
      backgroundColor={own ? "$highlight" : undefined}
      onPress={onPress}
    >
      <Column minWidth={28} alignItems="center">
        <Text variant="label" tabular>
          {rank ?? "–"}
        </Text>
        <Movement places={moved} />
      </Column>
      <Avatar name={row.displayName} size={34} />
      <Column flex={1}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" muted>
          {note}
        </Text>
      </Column>
      {roundWins > 0 && (
        <Row gap="$xxs">
          <Icon icon={Trophy} size={14} color="warning" />
          <Text variant="caption" weight="semibold" color="$warning" tabular>
            {roundWins}
          </Text>
        </Row>
      )}
      <Column minWidth={36} alignItems="flex-end">
        <Text variant="title" tabular>
          {format.number(points)}
        </Text>
        {pending > 0 && (
          <Text variant="micro" weight="semibold" color="$live" tabular>{`+${pending}`}</Text>
        )}
      </Column>
    </Pressable>
  );
}
