import type { Rumor } from "@football/domain/api/rumors";
import { Avatar } from "@football/ui/avatar";
import { Card, PressableCard } from "@football/ui/card";
import { Skeleton } from "@football/ui/skeleton";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { MoveRoute } from "./move-route";
import { StageBadge } from "./stage-badge";
import type { MoveState } from "./status";
import { joinFacts, type Parties, useMoveWords } from "./use-move-words";

interface MoveCardProps {
  testID: string;
  move: Parties & MoveState & Pick<Rumor, "position" | "age">;
  terms: string;
  /** Who says so, and when. */
  footnote: string;
  onPress: (() => void) | undefined;
}

/** A rumor or a done deal in the transfer centre. */
export function MoveCard({ testID, move, terms, footnote, onPress }: MoveCardProps): ReactNode {
  const words = useMoveWords();
  const { player } = move;
  const facts = words.player(move);
  const frame = {
    testID,
    ...spokenAs(joinFacts(words.sentence({ ...move, claimedBy: null }), terms, footnote, facts)),
    gap: "$md",
    padding: "$md",
  } as const;
  const content = (
    <>
      <Row gap="$md">
        <Avatar name={player.name} imageUrl={player.imageUrl} size={44} />
        <Column flex={1} gap="$xxs">
          <Row columnGap="$sm" flexWrap="wrap" justifyContent="space-between">
            <Text variant="title" flexShrink={1}>
              {player.name}
            </Text>
            {terms ? (
              <Text variant="label" tabular>
                {terms}
              </Text>
            ) : null}
          </Row>
          {facts ? (
            <Text variant="caption" muted>
              {facts}
            </Text>
          ) : null}
        </Column>
      </Row>
      <MoveRoute move={move} />
      <Row columnGap="$sm" rowGap="$xs" flexWrap="wrap">
        <StageBadge move={move} />
        <Text variant="caption" muted flexShrink={1}>
          {footnote}
        </Text>
      </Row>
    </>
  );
  return onPress ? (
    <PressableCard {...frame} onPress={onPress}>
      {content}
    </PressableCard>
  ) : (
    <Card {...frame}>{content}</Card>
  );
}

export function MoveCardSkeletons({ count }: { count: number }): ReactNode {
  return (
    <Column gap="$md">
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={146} borderRadius="$box" />
      ))}
    </Column>
  );
}
