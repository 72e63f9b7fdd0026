import { sizeForWholeWords } from "@football/domain/pitch-names";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { PressableCard } from "@football/ui/card";
import { EmptyState, type EmptyStateProps } from "@football/ui/empty-state";
import { Icon } from "@football/ui/icon";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space, TAP_SIZE } from "@football/ui/theme";
import { inGroupsOf, LongList } from "@football/ui/long-list";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useNames } from "../../i18n/use-names";
import type { Followed } from "../../store/follows";
import { FollowButton } from "./follow-button";
import { useFollowToggle } from "./use-follows";

export interface Candidate {
  target: Followed;
  /** A second line that tells namesakes apart. */
  note?: string;
  /** With this a tap opens it, and a star follows it. Without, the tap follows. */
  onOpen?: () => void;
}

const COLUMNS = 3;
/** What a tile's name cannot use of its third of the window. */
const TILE_FRAME = 26;

function Tile({ target, note, onOpen }: Candidate): ReactNode {
  const name = useNames().team(target);
  const { following, toggle } = useFollowToggle(target);
  const { width, fontScale } = useWindowDimensions();
  const fitting = sizeForWholeWords(name, (width / COLUMNS - TILE_FRAME) / fontScale);
  const Picture = target.targetType === "team" ? TeamBadge : Avatar;
  return (
    <PressableCard
      {...(!onOpen && { role: "checkbox", "aria-checked": following })}
      position="relative"
      flexGrow={1}
      alignItems="center"
      justifyContent="flex-start"
      minHeight={102}
      margin="$xs"
      paddingTop="$md"
      paddingBottom={onOpen ? TAP_SIZE - space.xs : "$sm"}
      paddingHorizontal={3}
      borderRadius="$tile"
      borderColor={following ? "$action" : "$divider"}
      backgroundColor={following ? "$highlight" : "$card"}
      onPress={onOpen ?? toggle}
    >
      <Picture name={name} imageUrl={target.imageUrl} size={48} />
      <Text
        variant="caption"
        weight="semibold"
        fontSize={Math.max(10, Math.min(12, fitting))}
        centered
        marginTop="$sm"
        maxWidth="100%"
      >
        {name}
      </Text>
      {note ? (
        <Text variant="micro" muted centered maxWidth="100%">
          {note}
        </Text>
      ) : null}
      {following && !onOpen && (
        <Column
          position="absolute"
          top={5}
          right={5}
          padding={3}
          borderRadius="$round"
          backgroundColor="$action"
        >
          <Icon icon={Check} size={13} color="onAction" />
        </Column>
      )}
    </PressableCard>
  );
}

function renderRow(candidates: Candidate[]): ReactElement {
  return (
    <Row alignItems="stretch">
      {candidates.map((candidate, slot) => (
        <Column key={slot} position="relative" width={`${100 / COLUMNS}%`}>
          <Tile {...candidate} />
          {candidate.onOpen && (
            <Column position="absolute" bottom={space.xs} alignSelf="center">
              <FollowButton target={candidate.target} compact />
            </Column>
          )}
        </Column>
      ))}
    </Row>
  );
}

interface FollowGridProps {
  candidates: Candidate[];
  empty: EmptyStateProps;
}

export function FollowGrid({ candidates, empty }: FollowGridProps): ReactNode {
  if (candidates.length === 0) return <EmptyState {...empty} />;
  return (
    <LongList
      items={inGroupsOf(COLUMNS, candidates)}
      keyOf={(row) => row.map(({ target }) => target.targetId).join()}
      renderItem={renderRow}
      rowHeight={candidates[0]?.onOpen ? 140 : 110}
      inset={{ paddingHorizontal: space.lg - space.xs, paddingBottom: space.md }}
    />
  );
}
