import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Pressable } from "@football/ui/pressable";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { COLUMN_WIDTH, space } from "@football/ui/theme";
import { type ReactNode, use } from "react";
import { useWindowDimensions } from "react-native";
import { openSubject } from "../../navigation/links";
import { OnLeaveList } from "./use-reading";
import type { Tag } from "./use-tags";

// Estimated, since measuring would lay out every card twice. If it is wrong, the row wraps.
const LETTER_WIDTH = 7;
const CHIP_FRAME = 44;

function leadingTagsThatFit(tags: Tag[], width: number, fontScale: number): Tag[] {
  let used = 0;
  return tags.filter(({ name }, index) => {
    used += name.length * LETTER_WIDTH * fontScale + CHIP_FRAME;
    return index === 0 || used <= width;
  });
}

function TagChip({ kind, id, name, imageUrl, followed }: Tag): ReactNode {
  const Picture = kind === "team" ? TeamBadge : Avatar;
  const onLeave = use(OnLeaveList);

  function open(): void {
    onLeave?.();
    openSubject(kind, id);
  }

  return (
    <Pressable role="link" maxWidth="100%" onPress={open}>
      <Row
        gap={5}
        minHeight={28}
        paddingLeft={5}
        paddingRight={10}
        borderRadius="$pill"
        backgroundColor={followed ? "$infoFill" : "$track"}
      >
        <Picture name={name} imageUrl={imageUrl} size={18} />
        <Text
          variant="caption"
          weight="semibold"
          flexShrink={1}
          color={followed ? "$info" : "$color"}
        >
          {name}
        </Text>
      </Row>
    </Pressable>
  );
}

/** As many of a card's tags as fit on one line. Its article shows them all. */
export function TagRow({ tags, spaced }: { tags: Tag[]; spaced: boolean }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH) - 2 * (space.lg + space.md);
  return (
    <Row
      flexWrap="wrap"
      columnGap={6}
      paddingHorizontal="$md"
      paddingTop={spaced ? "$xs" : 0}
      paddingBottom="$xs"
    >
      {leadingTagsThatFit(tags, room, fontScale).map((tag, slot) => (
        // Keyed by position, so that a recycled card reuses its chips.
        <TagChip key={slot} {...tag} />
      ))}
    </Row>
  );
}
