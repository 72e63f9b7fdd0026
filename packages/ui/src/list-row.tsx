import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Shown at the right, as part of the row. */
  trailing?: ReactNode;
  /** A control at the right that is pressed apart from the row. */
  action?: ReactNode;
  highlighted?: boolean;
  /** A hairline above the row. */
  divided?: boolean;
  onPress?: () => void;
}

const body = {
  flex: 1,
  flexDirection: "row",
  alignItems: "center",
  gap: "$md",
  minHeight: 56,
  paddingHorizontal: "$md",
  paddingVertical: "$sm",
} as const;

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, leading, trailing, action, highlighted, divided, onPress } = props;
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" muted>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {onPress && !action && !trailing && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  return (
    <Row
      backgroundColor={highlighted ? "$highlight" : undefined}
      borderTopWidth={divided ? 1 : 0}
      borderColor="$divider"
      paddingRight={action ? "$sm" : 0}
    >
      {onPress ? (
        <Pressable {...body} onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        <Row {...body}>{content}</Row>
      )}
      {action}
    </Row>
  );
}
