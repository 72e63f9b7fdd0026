import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import { LongList, type LongListHandle } from "@football/ui/long-list";
import { useScrollToTop } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useNames } from "../../i18n/use-names";
import { openCompetition } from "../../navigation/links";
import { CompetitionBadge } from "../../components/competition-badge";
import { MatchCard } from "./match-card";
import type { MatchDayItem } from "./match-day";
import { MatchRow } from "./match-row";

// A heading and its rows are separate list items that together look like one card.
const cardPiece = { backgroundColor: "$card", borderColor: "$divider", borderWidth: 1 } as const;

function CompetitionHeading({ id }: { id: string }): ReactNode {
  const names = useNames();
  return (
    <Pressable
      {...cardPiece}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      marginTop="$md"
      paddingHorizontal="$md"
      paddingVertical="$xs"
      borderTopLeftRadius="$tile"
      borderTopRightRadius="$tile"
      backgroundColor="$track"
      onPress={() => openCompetition(id)}
    >
      <CompetitionBadge id={id} size={22} />
      <Text variant="small" weight="semibold" flex={1}>
        {names.competition(id)}
        <Text variant="caption" muted>{`  ${names.competitionCountry(id)}`}</Text>
      </Text>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Pressable>
  );
}

function renderItem(item: MatchDayItem): ReactElement {
  if (item.kind === "heading") return <CompetitionHeading id={item.competitionId} />;
  if (item.kind === "pinned") {
    return (
      <Column paddingTop="$md">
        <MatchCard match={item.match} />
      </Column>
    );
  }
  const radius = item.last ? "$tile" : 0;
  return (
    <Column
      {...cardPiece}
      borderTopWidth={0}
      borderBottomLeftRadius={radius}
      borderBottomRightRadius={radius}
    >
      <MatchRow match={item.match} />
    </Column>
  );
}

interface MatchDayListProps {
  items: MatchDayItem[];
  empty: ReactElement;
}

export function MatchDayList({ items, empty }: MatchDayListProps): ReactNode {
  const list = useRef<LongListHandle>(null);
  useScrollToTop(list);
  return (
    <LongList
      ref={list}
      items={items}
      renderItem={renderItem}
      keyOf={({ key }) => key}
      kindOf={({ kind }) => kind}
      rowHeight={60}
      empty={empty}
      inset={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}
    />
  );
}
