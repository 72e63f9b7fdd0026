import type { ArticleMove } from "@football/domain/api/rumors";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { openRumor } from "../../navigation/links";
import { MoveRoute } from "./move-route";
import { StageBadge } from "./stage-badge";
import { joinFacts, useMoveWords } from "./use-move-words";

/** What an article says about a move. It opens the rumor, so it goes beside a pressable headline. */
export function MoveStrip({ move }: { move: ArticleMove }): ReactNode {
  const words = useMoveWords();
  const terms = joinFacts(words.kind(move.kind), move.fee ? words.fee(move.fee) : undefined);
  return (
    <Pressable
      testID="move-strip"
      {...spokenAs(joinFacts(words.sentence(move), terms))}
      flexDirection="row"
      alignItems="center"
      gap="$xs"
      paddingVertical="$sm"
      paddingLeft={10}
      paddingRight="$sm"
      borderRadius="$box"
      borderWidth={1}
      borderColor="$divider"
      backgroundColor="$background"
      onPress={() => openRumor(move.rumorId)}
    >
      <Column flex={1} gap="$xs">
        <Row columnGap="$sm" rowGap="$xxs" flexWrap="wrap" justifyContent="space-between">
          <Text variant="small" weight="semibold" flexShrink={1}>
            {move.player.name}
            {terms ? <Text variant="small" muted>{` · ${terms}`}</Text> : null}
          </Text>
          <StageBadge move={move} />
        </Row>
        <MoveRoute move={move} compact />
      </Column>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Pressable>
  );
}
